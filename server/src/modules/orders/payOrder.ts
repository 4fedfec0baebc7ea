import type { AppContext } from '../../context.js';
import type { OrderRow } from '../../database/schema/index.js';
import { DomainError } from '../../domain/errors/DomainError.js';
import type { PaymentMethod } from '../../domain/money.js';
import { STATUS_SEQUENCES } from '../../domain/orderStatus.js';
import type { StaffCaller } from '../../http/callers.js';
import { runIdempotent, type IdempotencyScope } from '../../http/idempotency.js';
import { insertPayment } from '../ledger/ledger.repository.js';
import {
  applyOrderChange,
  clampActionTime,
  createOrderAction,
  getActionColumns,
  publishOrderChange,
  type OrderAction,
} from './orderAction.js';
import { lockOrder } from './orders.repository.js';
import type { OrderDetail, PaymentInput } from './orders.schemas.js';
import { getOrderDetail } from './orders.service.js';
import { settleOrderIfDue } from './settleOrder.js';

export function requirePayable(order: OrderRow): void {
  if (!STATUS_SEQUENCES[order.mode].includes(order.status)) {
    throw new DomainError('ORDER_NOT_PAYABLE', `order ${order.id} has status ${order.status}`);
  }
  if (order.paid) {
    throw new DomainError('ORDER_ALREADY_PAID', `order ${order.id} is already paid`);
  }
}

/** Marks a locked order as paid, and settles it if it is completed. */
export async function applyPayment(action: OrderAction, order: OrderRow, paymentMethod: PaymentMethod): Promise<void> {
  requirePayable(order);
  const paidOrder = await applyOrderChange(
    action,
    order.id,
    { paid: true, paymentMethod },
    { type: 'paid', amount: order.total, paymentMethod },
  );
  await insertPayment(action.transaction, {
    ...getActionColumns(action, order.id),
    kind: 'order',
    paymentMethod,
    amount: order.total,
  });
  await settleOrderIfDue(action, paidOrder);
  publishOrderChange(action, order);
}

export async function recordPayment(
  context: AppContext,
  caller: StaffCaller,
  orderId: string,
  input: PaymentInput,
  idempotencyScope: IdempotencyScope,
): Promise<OrderDetail> {
  await runIdempotent(context, idempotencyScope, async (transaction) => {
    const order = await lockOrder(transaction, caller.store.id, orderId);
    const action = createOrderAction(context, transaction, caller.store, caller.staff.id, input.occurredAt);
    await applyPayment(clampActionTime(action, order.createdAt), order, input.paymentMethod);
  });
  return getOrderDetail(context.database, caller, orderId);
}
