import type { AppContext } from '../../context.js';
import { DomainError } from '../../domain/errors/DomainError.js';
import type { StaffCaller } from '../../http/callers.js';
import { runIdempotent, type IdempotencyScope } from '../../http/idempotency.js';
import { recordAudit } from '../audit/recordAudit.js';
import { markOrderSettled } from './markOrderSettled.js';
import { createOrderAction } from './orderAction.js';
import type { OrderDetail, WriteOffInput } from './orders.schemas.js';
import { getOrderDetail } from './orders.service.js';
import { lockOrderWithStatus, transitionOrder } from './updateOrderStatus.js';

/** The order earns no income or points. Its settledBusinessDate makes its line costs count. */
export async function writeOffOrder(
  context: AppContext,
  caller: StaffCaller,
  orderId: string,
  { expectedStatus, reason }: WriteOffInput,
  idempotencyScope: IdempotencyScope,
): Promise<OrderDetail> {
  await runIdempotent(context, idempotencyScope, async (transaction) => {
    const order = await lockOrderWithStatus(transaction, caller, orderId, expectedStatus);
    if (order.paid) {
      throw new DomainError('ORDER_ALREADY_PAID', `order ${orderId} is paid and cannot be written off`);
    }
    const action = createOrderAction(context, transaction, caller.store, caller.staff.id);
    await transitionOrder(action, order, 'written_off', reason);
    await markOrderSettled(action, orderId);
    await recordAudit(context, transaction, caller, {
      action: 'order.writtenOff',
      targetId: orderId,
      newValues: { amount: order.total },
      reason,
    });
  });
  return getOrderDetail(context.database, caller, orderId);
}
