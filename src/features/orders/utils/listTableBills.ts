import type { Order } from '@/common/api/staffApi.generated';
import { isPayable } from '@/src/components/orders/paymentState';
import type { TableBill } from '@/src/hooks/useOrderActions';

/** Groups the unpaid orders by dining table, in the sequence of each table's first order. */
export function listTableBills(orders: Order[]): TableBill[] {
  const billsByDiningTableId = new Map<string, TableBill>();
  for (const order of orders.filter(isPayable)) {
    const { diningTableId, diningTableLabel } = order;
    if (diningTableId !== null && diningTableLabel !== null) {
      const earlierOrders = billsByDiningTableId.get(diningTableId)?.orders ?? [];
      billsByDiningTableId.set(diningTableId, { diningTableId, diningTableLabel, orders: [...earlierOrders, order] });
    }
  }
  return [...billsByDiningTableId.values()];
}
