import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { useRefundOrderMutation, type Order } from '@/common/api/staffApi.generated';
import { formatOrderNumber } from '@/common/formatters';
import { AppText } from '@/src/components/AppText';
import { Button } from '@/src/components/Button';
import { Banner } from '@/src/components/feedback/Banner';
import { showToast } from '@/src/components/feedback/toast';
import { AmountField } from '@/src/components/form/AmountField';
import { ReasonField } from '@/src/components/form/ReasonField';
import { createAmountSchema, createRequiredTextSchema, toAmount, toAmountText } from '@/src/components/form/validation';
import { Sheet } from '@/src/components/layout/Sheet';
import { bindTextField, useForm } from '@/src/hooks/useForm';
import { useFormatters } from '@/src/hooks/useFormatters';
import { useMembership } from '@/src/hooks/useMembership';

export function RefundSheet({ order, onClose }: { order: Order; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { currencyDigits } = useMembership().store;
  const { formatMoney } = useFormatters();
  const [refundOrder] = useRefundOrderMutation();
  const refundableAmount = order.total - order.refundedTotal;
  const limitMessage = t('orders.refund.limit', { amount: formatMoney(refundableAmount) });
  const reasons = [t('orders.refund.wrongItem'), t('orders.refund.missingItem'), t('orders.refund.complaint')];

  const form = useForm({
    initialValues: { amount: toAmountText(refundableAmount, currencyDigits), reason: '' },
    validationSchema: object({
      amount: createAmountSchema(currencyDigits, { minAmount: 1 }).test(
        'refundable',
        limitMessage,
        (text = '') => toAmount(text, currencyDigits) <= refundableAmount,
      ),
      reason: createRequiredTextSchema(),
    }),
    errorFields: { REFUND_TOO_LARGE: 'amount' },
    onSubmit: async (values, idempotencyHeader) => {
      const body = { amount: toAmount(values.amount, currencyDigits), reason: values.reason };
      await refundOrder({ ...idempotencyHeader, orderId: order.id, body }).unwrap();
      showToast(t('orders.refund.recorded'));
      onClose();
    },
  });
  const enteredAmount = toAmount(form.values.amount, currencyDigits);
  const isAmountValid = enteredAmount > 0 && enteredAmount <= refundableAmount;
  const amount = formatMoney(enteredAmount);

  return (
    <Sheet
      title={t('orders.refund.title', { number: formatOrderNumber(order.number) })}
      hasUnsavedChanges={form.dirty}
      onClose={onClose}
      footer={
        <>
          <Button grow={1} variant="neutral" label={t('common.back')} onPress={onClose} />
          <Button
            grow={2}
            tone="error"
            label={isAmountValid ? t('orders.refund.confirm', { amount }) : t('orders.refund.action')}
            isLoading={form.isSubmitting}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <AppText color="textSecondary">
        {t(order.memberName ? 'orders.refund.memberMessage' : 'orders.refund.message')}
      </AppText>
      <AmountField
        label={t('orders.refund.amount')}
        hint={limitMessage}
        selectTextOnFocus
        {...bindTextField(form, 'amount')}
      />
      <ReasonField suggestions={reasons} {...bindTextField(form, 'reason')} />
      {order.paymentMethod && isAmountValid && (
        <Banner icon="cash-refund" message={t(`orders.refundInstructions.${order.paymentMethod}`, { amount })} />
      )}
    </Sheet>
  );
}
