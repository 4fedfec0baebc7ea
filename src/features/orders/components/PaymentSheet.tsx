import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ExternalPaymentMethod, Order } from '@/common/api/staffApi.generated';
import { formatOrderNumber } from '@/common/formatters';
import { formatAmountInput, parseAmount } from '@/common/money';
import { Button } from '@/src/components/Button';
import { Chips } from '@/src/components/Chips';
import { showToast } from '@/src/components/feedback/toast';
import { AmountField } from '@/src/components/form/AmountField';
import { AmountHero } from '@/src/components/Hero';
import { Sheet } from '@/src/components/layout/Sheet';
import { EXTERNAL_PAYMENT_METHODS, PaymentMethodTiles } from '@/src/components/orders/PaymentMethodTiles';
import { ValueRow } from '@/src/components/ValueRow';
import { useFormatters } from '@/src/hooks/useFormatters';
import { useMembership } from '@/src/hooks/useMembership';
import { useOrderActions } from '@/src/hooks/useOrderActions';
import { useSubmit } from '@/src/hooks/useSubmit';
import { suggestCashAmounts } from '../utils/suggestCashAmounts';

interface PaymentSheetProps {
  order: Order;
  completesOrder?: boolean;
  onClose(): void;
}

export function PaymentSheet({ order, completesOrder, onClose }: PaymentSheetProps): ReactNode {
  const { t } = useTranslation();
  const { currencyDigits } = useMembership().store;
  const { formatMoney, formatShortMoney } = useFormatters();
  const { recordPayment, changeStatus } = useOrderActions();
  const [paymentMethod, setPaymentMethod] = useState<ExternalPaymentMethod>('cash');
  const [receivedText, setReceivedText] = useState(formatAmountInput(order.total, currencyDigits));
  const receivedAmount = parseAmount(receivedText, currencyDigits) ?? 0;
  const change = paymentMethod === 'cash' ? receivedAmount - order.total : 0;
  const amount = formatMoney(order.total);

  const payment = useSubmit(async () => {
    await recordPayment(order, paymentMethod);
    if (completesOrder) {
      await changeStatus(order, 'completed');
    }
    showToast(
      change > 0
        ? t('orders.payment.recordedWithChange', { amount: formatMoney(change) })
        : t('orders.payment.recorded'),
    );
    onClose();
  });

  const cashOptions = [
    { value: order.total, label: t('orders.payment.exact') },
    ...suggestCashAmounts(order.total, currencyDigits).map((value) => ({ value, label: formatShortMoney(value) })),
  ];

  return (
    <Sheet
      title={t('orders.recordPayment')}
      onClose={onClose}
      footer={
        <>
          <Button grow={1} variant="neutral" label={t('common.cancel')} onPress={onClose} />
          <Button
            grow={2}
            label={t('orders.payment.confirm', { amount })}
            disabled={change < 0}
            isLoading={payment.isSubmitting}
            onPress={payment.submit}
          />
        </>
      }
    >
      <AmountHero label={t('orders.payment.due', { number: formatOrderNumber(order.number) })} amountText={amount} />
      <PaymentMethodTiles methods={EXTERNAL_PAYMENT_METHODS} value={paymentMethod} onChange={setPaymentMethod} />
      {paymentMethod === 'cash' && (
        <>
          <AmountField
            label={t('orders.payment.cashReceived')}
            selectTextOnFocus
            value={receivedText}
            errorMessage={change < 0 ? t('orders.payment.tooLittle', { amount }) : undefined}
            onChangeText={setReceivedText}
          />
          <Chips
            options={cashOptions}
            value={receivedAmount}
            onChange={(value) => setReceivedText(formatAmountInput(value, currencyDigits))}
          />
          <ValueRow
            isTotal
            color="success"
            label={t('orders.payment.change')}
            value={formatMoney(Math.max(0, change))}
          />
        </>
      )}
    </Sheet>
  );
}
