import type { AppContext } from '../../context.js';
import type { OrderRow } from '../../database/schema/index.js';
import type { Transaction } from '../../database/transaction.js';
import { DomainError } from '../../domain/errors/DomainError.js';
import { isTransitionAllowed, type OrderStatus } from '../../domain/orderStatus.js';
import type { StaffCaller } from '../../http/callers.js';
import { runIdempotent, type IdempotencyScope } from '../../http/idempotency.js';
import { notifyMember } from '../notifications/notifyMembers.js';
import { applyOrderChange, clampActionTime, createOrderAction, type OrderAction } from './orderAction.js';
import { markCouponUsed, releaseCoupon } from './orderCoupons.repository.js';
import { listOrderEvents, lockOrder } from './orders.repository.js';
import type { OrderDetail, StatusInput } from './orders.schemas.js';
import { getOrderDetail } from './orders.service.js';
import { returnPayment } from './refundOrder.js';
import { settleOrderIfDue } from './settleOrder.js';

/** Refuses with the current order if its status is no longer `expectedStatus`. */
export async function lockOrderWithStatus(
  transaction: Transaction,
  caller: StaffCaller,
  orderId: string,
  expectedStatus: OrderStatus,
): Promise<OrderRow> {
  const order = await lockOrder(transaction, caller.store.id, orderId);
  if (order.status !== expectedStatus) {
    throw new DomainError('ORDER_STATUS_CONFLICT', `status ${order.status} is not expectedStatus ${expectedStatus}`, {
      order: await getOrderDetail(transaction, caller, orderId),
    });
  }
  return order;
}

/** Moves a locked order to `status`, updates its coupon and notifies its member. It moves no money. */
export async function transitionOrder(
  action: OrderAction<string | null>,
  order: OrderRow,
  status: OrderStatus,
  reason?: string,
): Promise<OrderRow> {
  if (!isTransitionAllowed(order.mode, order.status, status)) {
    throw new DomainError(
      'ORDER_TRANSITION_INVALID',
      `a ${order.mode} order cannot go from ${order.status} to ${status}`,
    );
  }
  const staffId = order.staffId ?? (status === 'accepted' || status === 'completed' ? action.staffId : null);
  const updatedOrder = await applyOrderChange(
    action,
    order.id,
    { status, staffId, statusReason: reason ?? null },
    { type: 'status_changed', reason },
  );
  if (order.couponId !== null && (status === 'completed' || status === 'written_off')) {
    await markCouponUsed(action.transaction, order.couponId);
  }
  if (order.couponId !== null && (status === 'cancelled' || status === 'rejected')) {
    await releaseCoupon(action.transaction, order.couponId);
  }
  if (order.memberId !== null) {
    await notifyMember(action.context, action.transaction, action.store, {
      memberId: order.memberId,
      memberDeviceId: order.memberDeviceId,
      content: { type: 'order_status', orderId: order.id, number: order.number, mode: order.mode, status },
    });
  }
  return updatedOrder;
}

async function returnPaymentIfPaid(action: OrderAction, order: OrderRow, reason: string | undefined): Promise<void> {
  const paymentEvent = (await listOrderEvents(action.transaction, order.id)).find(({ type }) => type === 'paid');
  if (paymentEvent) {
    // A queued cancellation can predate a payment that another device took, but its refund cannot.
    await returnPayment(clampActionTime(action, paymentEvent.occurredAt), order, order.total, reason);
  }
}

export async function updateOrderStatus(
  context: AppContext,
  caller: StaffCaller,
  orderId: string,
  input: StatusInput,
  idempotencyScope: IdempotencyScope,
): Promise<OrderDetail> {
  await runIdempotent(context, idempotencyScope, async (transaction) => {
    const order = await lockOrderWithStatus(transaction, caller, orderId, input.expectedStatus);
    const reportedAction = createOrderAction(context, transaction, caller.store, caller.staff.id, input.occurredAt);
    const action = clampActionTime(reportedAction, order.createdAt);
    const updatedOrder = await transitionOrder(action, order, input.status, input.reason);
    if (input.status === 'cancelled' || input.status === 'rejected') {
      await returnPaymentIfPaid(action, updatedOrder, input.reason);
    }
    await settleOrderIfDue(action, updatedOrder);
  });
  return getOrderDetail(context.database, caller, orderId);
}
