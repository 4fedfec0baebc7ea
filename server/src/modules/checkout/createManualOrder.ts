import type { AppContext } from '../../context.js';
import { DomainError } from '../../domain/errors/DomainError.js';
import type { StaffCaller } from '../../http/callers.js';
import { runIdempotent, type IdempotencyScope } from '../../http/idempotency.js';
import { getDiningTable } from '../diningTables/diningTables.repository.js';
import { getMember } from '../members/members.repository.js';
import { createOrderAction } from '../orders/orderAction.js';
import type { OrderDetail } from '../orders/orders.schemas.js';
import { getOrderDetail } from '../orders/orders.service.js';
import type { ManualOrderInput } from './checkout.schemas.js';
import { saveOrder } from './saveOrder.js';

/** A manual order ignores opening hours, the pause and the mode switches, and starts as accepted. */
export async function createManualOrder(
  context: AppContext,
  caller: StaffCaller,
  input: ManualOrderInput,
  idempotencyScope: IdempotencyScope,
): Promise<OrderDetail> {
  const { store, staff } = caller;
  const orderId = await runIdempotent(context, idempotencyScope, async (transaction, id) => {
    const action = createOrderAction(context, transaction, store, staff.id);
    if (input.scheduledFor && input.scheduledFor < action.occurredAt) {
      throw new DomainError(
        'ORDER_TIME_UNAVAILABLE',
        `scheduledFor ${input.scheduledFor.toISOString()} is in the past`,
        { nextSlot: null },
      );
    }
    const member = input.memberId === undefined ? undefined : await getMember(transaction, store.id, input.memberId);
    const diningTable =
      input.mode === 'dine_in' && input.diningTableId !== undefined
        ? await getDiningTable(transaction, store.id, input.diningTableId)
        : undefined;
    await saveOrder(action, { ...input, id, memberId: member?.id, diningTable });
  });
  return getOrderDetail(context.database, caller, orderId);
}
