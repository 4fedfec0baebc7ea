import { eq } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { orders, type OrderRow } from '../../database/schema/index.js';
import type { StaffCaller } from '../../http/callers.js';
import { runIdempotent, type IdempotencyScope } from '../../http/idempotency.js';
import { clampActionTime, createOrderAction } from './orderAction.js';
import { lockOrder } from './orders.repository.js';
import type { TableBillInput } from './orders.schemas.js';
import { applyPayment } from './payOrder.js';

function compareByMemberId(first: OrderRow, second: OrderRow): number {
  return (first.memberId ?? '').localeCompare(second.memberId ?? '');
}

/** Pays every order in `orderIds`, or none. Orders and then members are locked in id sequence, which prevents deadlocks. */
export async function payTableBill(
  context: AppContext,
  { store, staff }: StaffCaller,
  diningTableId: string,
  { orderIds, paymentMethod, occurredAt }: TableBillInput,
  idempotencyScope: IdempotencyScope,
): Promise<void> {
  await runIdempotent(context, idempotencyScope, async (transaction) => {
    const lockedOrders: OrderRow[] = [];
    for (const orderId of new Set(orderIds.toSorted())) {
      lockedOrders.push(await lockOrder(transaction, store.id, orderId, eq(orders.diningTableId, diningTableId)));
    }
    const action = createOrderAction(context, transaction, store, staff.id, occurredAt);
    for (const order of lockedOrders.toSorted(compareByMemberId)) {
      await applyPayment(clampActionTime(action, order.createdAt), order, paymentMethod);
    }
  });
}
