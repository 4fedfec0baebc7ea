import type { OrderRow } from '../../database/schema/index.js';
import { calculatePoints } from '../../domain/money.js';
import { insertLedgerEntry } from '../ledger/ledger.repository.js';
import { appendPointTransaction } from '../members/memberTransactions.repository.js';
import { markOrderSettled } from './markOrderSettled.js';
import { getActionColumns, getMemberTransactionColumns, type OrderAction } from './orderAction.js';
import { lockOrderMember } from './orderMembers.repository.js';
import { getSettlementTime } from './orders.repository.js';

/** Writes income and points once, when the locked order has become both paid and completed. */
export async function settleOrderIfDue(action: OrderAction, order: OrderRow): Promise<void> {
  if (!order.paid || order.status !== 'completed') {
    return;
  }
  const { transaction, store } = action;
  // A queued action can arrive after its counterpart although it occurred before it.
  const settlement = { ...action, ...(await getSettlementTime(transaction, order.id)) };
  await markOrderSettled(settlement, order.id);
  await insertLedgerEntry(transaction, {
    ...getActionColumns(settlement, order.id),
    kind: 'income',
    source: 'order',
    category: 'sales',
    amount: order.total,
    paymentMethod: order.paymentMethod,
  });
  const member = await lockOrderMember(transaction, order);
  const points = calculatePoints(order.total, store.currencyDigits);
  if (member && points > 0) {
    await appendPointTransaction(transaction, {
      ...getMemberTransactionColumns(settlement, order.id, member.id),
      kind: 'order',
      amount: points,
    });
  }
}
