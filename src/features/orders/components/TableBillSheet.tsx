import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePayTableBillMutation, type ExternalPaymentMethod } from '@/common/api/staffApi.generated';
import { EXTERNAL_PAYMENT_METHODS, PaymentMethodTiles } from '@/src/components/orders/PaymentMethodTiles';
import { useIsOffline } from '@/src/hooks/useIsOffline';
import { useOrderActions } from '@/src/hooks/useOrderActions';
import type { IdempotencyHeader } from '@/src/hooks/useSubmit';
import { getDiningTableName } from '@/src/i18n/getDiningTableName';
import type { TableBill } from '../utils/listTableBills';
import { sumNetTotals } from '../utils/sumNetTotals';
import { AmountDueSheet } from './AmountDueSheet';

export function TableBillSheet({ bill, onClose }: { bill: TableBill; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { recordPayment } = useOrderActions();
  const [payTableBill, { isUninitialized }] = usePayTableBillMutation();
  const [paymentMethod, setPaymentMethod] = useState<ExternalPaymentMethod>('cash');

  async function confirmPayment(idempotencyHeader: IdempotencyHeader): Promise<void> {
    // An unanswered request may have been applied, so after one the bill is only retried with the same key.
    if (isOffline && isUninitialized) {
      for (const order of bill.orders) {
        await recordPayment(order, paymentMethod);
      }
      return;
    }
    const body = { orderIds: bill.orders.map((order) => order.id), paymentMethod };
    await payTableBill({ ...idempotencyHeader, diningTableId: bill.diningTableId, body }).unwrap();
  }

  return (
    <AmountDueSheet
      dueLabel={`${getDiningTableName(t, bill.diningTableLabel)} · ${t('orders.tableBills.orderCount', { count: bill.orders.length })}`}
      total={sumNetTotals(bill.orders)}
      paymentMethod={paymentMethod}
      onConfirm={confirmPayment}
      onClose={onClose}
    >
      <PaymentMethodTiles methods={EXTERNAL_PAYMENT_METHODS} value={paymentMethod} onChange={setPaymentMethod} />
    </AmountDueSheet>
  );
}
