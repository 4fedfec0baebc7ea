import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ExternalPaymentMethod } from '@/common/api/staffApi.generated';
import { EXTERNAL_PAYMENT_METHODS, PaymentMethodTiles } from '@/src/components/orders/PaymentMethodTiles';
import { isPayable } from '@/src/components/orders/paymentState';
import { useOrderActions, type TableBill } from '@/src/hooks/useOrderActions';
import { useLatestOrderLookup } from '@/src/hooks/useOrders';
import { getDiningTableName } from '@/src/i18n/getDiningTableName';
import { sumNetTotals } from '../utils/sumNetTotals';
import { AmountDueSheet } from './AmountDueSheet';

export function TableBillSheet({ bill, onClose }: { bill: TableBill; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { payTableBill } = useOrderActions();
  const [paymentMethod, setPaymentMethod] = useState<ExternalPaymentMethod>('cash');
  const getLatestOrder = useLatestOrderLookup();
  const isBillPayable = bill.orders.map(getLatestOrder).every(isPayable);
  const orderCountText = t('orders.tableBills.orderCount', { count: bill.orders.length });
  return (
    <AmountDueSheet
      dueLabel={`${getDiningTableName(t, bill.diningTableLabel)} · ${orderCountText}`}
      total={sumNetTotals(bill.orders)}
      paymentMethod={paymentMethod}
      unpayableMessage={isBillPayable ? undefined : t('orders.tableBills.changed')}
      onConfirm={() => payTableBill(bill, paymentMethod)}
      onClose={onClose}
    >
      <PaymentMethodTiles methods={EXTERNAL_PAYMENT_METHODS} value={paymentMethod} onChange={setPaymentMethod} />
    </AmountDueSheet>
  );
}
