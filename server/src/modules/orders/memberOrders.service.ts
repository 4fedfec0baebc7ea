import { and, eq, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { orders } from '../../database/schema/index.js';
import { DomainError, requireFound } from '../../domain/errors/DomainError.js';
import type { MemberCaller } from '../../http/callers.js';
import { runIdempotent, type IdempotencyScope } from '../../http/idempotency.js';
import { toPage, type Page } from '../../http/pagination.js';
import { createOrderAction } from './orderAction.js';
import { toMemberOrder } from './orders.mappers.js';
import { listOrderPage, lockOrder } from './orders.repository.js';
import type { MemberOrder } from './orders.schemas.js';
import { transitionOrder } from './updateOrderStatus.js';

/** An unverified device sees only the orders that it made. */
function isVisibleTo({ member, device }: MemberCaller): SQL | undefined {
  return and(eq(orders.memberId, member.id), device.verified ? undefined : eq(orders.memberDeviceId, device.id));
}

export async function getMemberOrder(context: AppContext, caller: MemberCaller, orderId: string): Promise<MemberOrder> {
  const condition = and(eq(orders.id, orderId), isVisibleTo(caller));
  const [order] = await listOrderPage(context.database, caller.store.id, condition, 0);
  return toMemberOrder(requireFound(order, 'order', orderId), caller);
}

export async function listMemberOrders(
  context: AppContext,
  caller: MemberCaller,
  offset: number,
): Promise<Page<MemberOrder>> {
  const records = await listOrderPage(context.database, caller.store.id, isVisibleTo(caller), offset);
  return toPage(
    records.map((order) => toMemberOrder(order, caller)),
    offset,
  );
}

export async function cancelMemberOrder(
  context: AppContext,
  caller: MemberCaller,
  orderId: string,
  idempotencyScope: IdempotencyScope,
): Promise<MemberOrder> {
  await runIdempotent(context, idempotencyScope, async (transaction) => {
    const order = await lockOrder(transaction, caller.store.id, orderId, isVisibleTo(caller));
    if (order.status !== 'pending') {
      throw new DomainError('ORDER_TRANSITION_INVALID', `a member cannot cancel an order with status ${order.status}`);
    }
    if (order.paymentMethod !== null) {
      throw new DomainError(
        'ORDER_ALREADY_PAID',
        `order ${orderId} is paid, so staff must cancel it and return the payment`,
      );
    }
    await transitionOrder(createOrderAction(context, transaction, caller.store, null), order, 'cancelled');
  });
  return getMemberOrder(context, caller, orderId);
}
