import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PaymentMethod } from '@/common/api/staffApi.generated';
import { parseAmount } from '@/common/money';
import { Button } from '@/src/components/Button';
import { Chips } from '@/src/components/Chips';
import { Banner } from '@/src/components/feedback/Banner';
import { showToast } from '@/src/components/feedback/toast';
import { AmountField } from '@/src/components/form/AmountField';
import { toAmountText } from '@/src/components/form/validation';
import { AmountHero } from '@/src/components/Hero';
import { Sheet } from '@/src/components/layout/Sheet';
import { ValueRow } from '@/src/components/ValueRow';
import { useFormatters } from '@/src/hooks/useFormatters';
import { useMembership } from '@/src/hooks/useMembership';
import { useSubmit, type IdempotencyHeader } from '@/src/hooks/useSubmit';
import { suggestCashAmounts } from '../utils/suggestCashAmounts';

interface AmountDueSheetProps {
  dueLabel: string;
  total: number;
  paymentMethod: PaymentMethod;
  isConfirmDisabled?: boolean;
  /** Why the amount is no longer due. It disables the confirmation. */
  unpayableMessage?: string;
  /** Replaces Cancel. Dismissing the sheet also calls it, instead of `onClose`. */
  onPayLater?(): void;
  /** The choice of payment method, and any fields that belong to it. */
  children: ReactNode;
  onConfirm(idempotencyHeader: IdempotencyHeader): Promise<unknown>;
  onError?(error: unknown): void;
  onClose(): void;
}

/** Shows an amount due, calculates the change for cash, and closes after `onConfirm` succeeds. */
export function AmountDueSheet({
  dueLabel,
  total,
  paymentMethod,
  isConfirmDisabled,
  unpayableMessage,
  children,
  onPayLater,
  onConfirm,
  onError,
  onClose,
}: AmountDueSheetProps): ReactNode {
  const { t } = useTranslation();
  const { currencyDigits } = useMembership().store;
  const { formatMoney, formatShortMoney } = useFormatters();
  const [receivedText, setReceivedText] = useState(toAmountText(total, currencyDigits));
  const receivedAmount = parseAmount(receivedText, currencyDigits) ?? 0;
  const change = paymentMethod === 'cash' ? receivedAmount - total : 0;
  const amount = formatMoney(total);

  const payment = useSubmit(async (idempotencyHeader) => {
    await onConfirm(idempotencyHeader);
    showToast(
      change > 0
        ? t('orders.payment.recordedWithChange', { amount: formatMoney(change) })
        : t('orders.payment.recorded'),
    );
    onClose();
  }, onError);

  // The sheet's own payment also makes the order unpayable.
  const isUnpayable = unpayableMessage !== undefined && !payment.isSubmitting;
  const dismiss = onPayLater ?? onClose;
  const cashOptions = [
    { value: total, label: t('orders.payment.exact') },
    ...suggestCashAmounts(total, currencyDigits).map((value) => ({ value, label: formatShortMoney(value) })),
  ];

  return (
    <Sheet
      title={t('orders.recordPayment')}
      onClose={dismiss}
      footer={
        <>
          <Button
            grow={1}
            variant="neutral"
            label={t(onPayLater ? 'orders.payLater' : 'common.cancel')}
            onPress={dismiss}
          />
          <Button
            grow={2}
            label={t('orders.payment.confirm', { amount })}
            disabled={change < 0 || isConfirmDisabled || isUnpayable}
            isLoading={payment.isSubmitting}
            onPress={payment.submit}
          />
        </>
      }
    >
      {isUnpayable && <Banner icon="alert-circle-outline" tone="error" message={unpayableMessage} />}
      <AmountHero label={dueLabel} amountText={amount} />
      {children}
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
            onChange={(value) => setReceivedText(toAmountText(value, currencyDigits))}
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
