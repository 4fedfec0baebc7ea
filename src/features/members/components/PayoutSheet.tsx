import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { useCreatePayoutMutation, type ExternalPaymentMethod } from '@/common/api/staffApi.generated';
import { Banner } from '@/src/components/feedback/Banner';
import { showToast } from '@/src/components/feedback/toast';
import { AmountField } from '@/src/components/form/AmountField';
import { FormSheet } from '@/src/components/form/FormSheet';
import { ReasonField } from '@/src/components/form/ReasonField';
import { createAmountSchema, createRequiredTextSchema, toAmount, toAmountText } from '@/src/components/form/validation';
import { AmountHero } from '@/src/components/Hero';
import { PaymentMethodField } from '@/src/components/orders/PaymentMethodField';
import { bindTextField, useForm } from '@/src/hooks/useForm';
import { useFormatters } from '@/src/hooks/useFormatters';
import { useMembership } from '@/src/hooks/useMembership';
import type { MemberActionSheetProps } from './memberActionSheetProps';

export function PayoutSheet({ member, onClose }: MemberActionSheetProps): ReactNode {
  const { t } = useTranslation();
  const { currencyDigits } = useMembership().store;
  const { formatMoney } = useFormatters();
  const [createPayout] = useCreatePayoutMutation();
  const [paymentMethod, setPaymentMethod] = useState<ExternalPaymentMethod>('cash');
  const maxAmount = member.balance - member.bonusBalance;
  const form = useForm<{ amount: string; reason: string }>({
    initialValues: { amount: toAmountText(maxAmount, currencyDigits), reason: t('members.payout.defaultReason') },
    validationSchema: object({
      amount: createAmountSchema(currencyDigits, { minAmount: 1 }).test(
        'maxAmount',
        t('members.payout.tooLarge', { amount: formatMoney(maxAmount) }),
        (text = '') => toAmount(text, currencyDigits) <= maxAmount,
      ),
      reason: createRequiredTextSchema(),
    }),
    errorFields: { PAYOUT_TOO_LARGE: 'amount' },
    onSubmit: async (values, idempotencyHeader) => {
      const amount = toAmount(values.amount, currencyDigits);
      await createPayout({
        ...idempotencyHeader,
        memberId: member.id,
        body: { amount, paymentMethod, reason: values.reason },
      }).unwrap();
      showToast(t('members.payout.done', { amount: formatMoney(amount) }));
      onClose();
    },
  });

  return (
    <FormSheet
      title={t('members.payout.title')}
      submitLabel={t('members.payout.submit', { amount: formatMoney(toAmount(form.values.amount, currencyDigits)) })}
      form={form}
      onClose={onClose}
    >
      <AmountHero label={t('members.payout.available')} amountText={formatMoney(maxAmount)} />
      {member.bonusBalance > 0 && (
        <Banner
          icon="gift-outline"
          message={t('members.payout.bonusMessage', { bonus: formatMoney(member.bonusBalance) })}
        />
      )}
      <AmountField label={t('members.amount')} {...bindTextField(form, 'amount')} />
      <PaymentMethodField label={t('members.returnedBy')} value={paymentMethod} onChange={setPaymentMethod} />
      <ReasonField {...bindTextField(form, 'reason')} />
    </FormSheet>
  );
}
