import type { AppContext } from '../../context.js';
import type { OrderRow } from '../../database/schema/index.js';
import { DomainError } from '../../domain/errors/DomainError.js';
import { calculatePoints } from '../../domain/money.js';
import type { StaffCaller } from '../../http/callers.js';
import { runIdempotent, type IdempotencyScope } from '../../http/idempotency.js';
import { recordAudit } from '../audit/recordAudit.js';
import { insertLedgerEntry, insertPayment } from '../ledger/ledger.repository.js';
import { appendBalanceTransaction, appendPointTransaction } from '../members/memberTransactions.repository.js';
import {
  applyOrderChange,
  createOrderAction,
  getActionColumns,
  getMemberTransactionColumns,
  publishOrderChange,
  type OrderAction,
} from './orderAction.js';
import { lockOrderMember } from './orderMembers.repository.js';
import { lockOrder } from './orders.repository.js';
import type { OrderDetail, RefundInput } from './orders.schemas.js';
import { getOrderDetail } from './orders.service.js';

async function creditBalance(action: OrderAction, order: OrderRow, amount: number): Promise<void> {
  const member = await lockOrderMember(action.transaction, order);
  if (!member) {
    throw new DomainError('ORDER_MEMBER_MISSING', `order ${order.id} was paid from the balance of a deleted member`);
  }
  await appendBalanceTransaction(action.transaction, {
    ...getMemberTransactionColumns(action, order.id, member.id),
    kind: 'refund',
    amount,
  });
}

/** Returns `amount` by the order's original method. An order that is unpaid or totals 0 has nothing to return. */
export async function returnPayment(
  action: OrderAction,
  order: OrderRow,
  amount: number,
  reason: string | undefined,
): Promise<void> {
  const { paymentMethod } = order;
  if (paymentMethod === null) {
    return;
  }
  if (paymentMethod === 'balance') {
    await creditBalance(action, order, amount);
  }
  await applyOrderChange(
    action,
    order.id,
    { refundedTotal: order.refundedTotal + amount },
    { type: 'refunded', amount, paymentMethod, reason },
  );
  await insertPayment(action.transaction, {
    ...getActionColumns(action, order.id),
    kind: 'order_refund',
    paymentMethod,
    amount: -amount,
  });
}

/** Removes the points that the net total no longer earns. Points that the member has already spent are not recovered. */
async function deductRefundedPoints(action: OrderAction, order: OrderRow, amount: number): Promise<void> {
  const member = await lockOrderMember(action.transaction, order);
  if (!member) {
    return;
  }
  const { currencyDigits } = action.store;
  const netTotal = order.total - order.refundedTotal;
  const excessPoints = calculatePoints(netTotal, currencyDigits) - calculatePoints(netTotal - amount, currencyDigits);
  const deductedPoints = Math.min(excessPoints, member.points);
  if (deductedPoints > 0) {
    await appendPointTransaction(action.transaction, {
      ...getMemberTransactionColumns(action, order.id, member.id),
      kind: 'refund',
      amount: -deductedPoints,
    });
  }
}

function requireRefundable(order: OrderRow, amount: number): void {
  if (order.status !== 'completed' || !order.paid) {
    throw new DomainError(
      'ORDER_NOT_REFUNDABLE',
      `order ${order.id} has status ${order.status} and paid ${order.paid}`,
    );
  }
  const refundableAmount = order.total - order.refundedTotal;
  if (amount > refundableAmount) {
    throw new DomainError('REFUND_TOO_LARGE', `amount ${amount} exceeds refundableAmount ${refundableAmount}`, {
      refundableAmount,
    });
  }
}

export async function refundOrder(
  context: AppContext,
  caller: StaffCaller,
  orderId: string,
  { amount, reason }: RefundInput,
  idempotencyScope: IdempotencyScope,
): Promise<OrderDetail> {
  await runIdempotent(context, idempotencyScope, async (transaction) => {
    const order = await lockOrder(transaction, caller.store.id, orderId);
    requireRefundable(order, amount);
    const { paymentMethod } = order;
    const action = createOrderAction(context, transaction, caller.store, caller.staff.id);
    await returnPayment(action, order, amount, reason);
    await deductRefundedPoints(action, order, amount);
    await insertLedgerEntry(transaction, {
      ...getActionColumns(action, orderId),
      kind: 'income',
      source: 'refund',
      category: 'sales',
      amount: -amount,
      paymentMethod,
    });
    await recordAudit(context, transaction, caller, {
      action: 'order.refunded',
      targetId: orderId,
      newValues: { amount, paymentMethod },
      reason,
    });
    publishOrderChange(action, order);
  });
  return getOrderDetail(context.database, caller, orderId);
}
