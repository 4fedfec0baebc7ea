import type { OrderRow } from '../../database/schema/index.js';
import { calculatePoints } from '../../domain/money.js';
import { insertLedgerEntry } from '../ledger/ledger.repository.js';
import { appendPointTransaction } from '../members/memberTransactions.repository.js';
import { getActionColumns, type OrderAction } from './orderAction.js';
import { updateOrder } from './orders.repository.js';

/** Writes income and points once, when the locked order has become both paid and completed. */
export async function settleOrderIfDue(action: OrderAction, order: OrderRow): Promise<void> {
  if (!order.paid || order.status !== 'completed') {
    return;
  }
  const { transaction, store } = action;
  await updateOrder(transaction, order.id, { settledBusinessDate: action.businessDate });
  await insertLedgerEntry(transaction, {
    ...getActionColumns(action, order.id),
    kind: 'income',
    source: 'order',
    category: 'sales',
    amount: order.total,
    paymentMethod: order.paymentMethod,
  });
  const points = calculatePoints(order.total, store.currencyDigits);
  if (order.memberId !== null && points > 0) {
    await appendPointTransaction(transaction, {
      storeId: store.id,
      memberId: order.memberId,
      kind: 'order',
      amount: points,
      orderId: order.id,
      staffId: action.staffId,
      createdAt: action.occurredAt,
    });
  }
}
