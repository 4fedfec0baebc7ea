import type { AppContext } from '../../context.js';
import type { Executor } from '../../database/connection.js';
import type { DiningTableRow, StoreRow } from '../../database/schema/index.js';
import { DomainError } from '../../domain/errors/DomainError.js';
import { getAvailability, listOrderSlots } from '../../domain/openingHours.js';
import type { MemberCaller } from '../../http/callers.js';
import { findStoredKey, runIdempotent, type IdempotencyScope } from '../../http/idempotency.js';
import { consumeCallerRateLimit, type RateLimit } from '../../http/rateLimit.js';
import { findDiningTableByToken } from '../diningTables/diningTables.repository.js';
import { createOrderAction } from '../orders/orderAction.js';
import { toMemberOrder } from '../orders/orders.mappers.js';
import { getOrder } from '../orders/orders.repository.js';
import type { MemberOrder } from '../orders/orders.schemas.js';
import type { MemberOrderInput, OrderSubmission } from './checkout.schemas.js';
import { requireCouponAccess } from './priceOrder.js';
import { saveOrder } from './saveOrder.js';

const ORDER_RATE_LIMIT: RateLimit = { name: 'ordersPerMemberDevice', maxRequestCount: 30, windowSeconds: 600 };

function requireAvailableTime(store: StoreRow, { mode, scheduledFor }: MemberOrderInput, now: Date): void {
  const isAvailable = scheduledFor
    ? mode !== 'dine_in' && listOrderSlots(store, now).some((slot) => slot.getTime() === scheduledFor.getTime())
    : getAvailability(store, now).state === 'open';
  if (!isAvailable) {
    throw new DomainError(
      'ORDER_TIME_UNAVAILABLE',
      `store takes no ${mode} order for ${scheduledFor?.toISOString() ?? 'now'}`,
      {
        nextSlot: listOrderSlots(store, now)[0]?.toISOString() ?? null,
      },
    );
  }
}

async function getDiningTableByToken(
  executor: Executor,
  storeId: string,
  token: string | undefined,
): Promise<DiningTableRow> {
  const diningTable = token === undefined ? undefined : await findDiningTableByToken(executor, storeId, token);
  if (!diningTable) {
    throw new DomainError('DINING_TABLE_TOKEN_INVALID', 'diningTableToken is missing, unknown or replaced');
  }
  return diningTable;
}

export async function createMemberOrder(
  context: AppContext,
  caller: MemberCaller,
  input: MemberOrderInput,
  idempotencyScope: IdempotencyScope,
): Promise<MemberOrder> {
  const { store, member, device } = caller;
  await consumeCallerRateLimit(context, ORDER_RATE_LIMIT, idempotencyScope);
  // Validation runs inside runIdempotent, so a retry returns the order even if the store has closed since.
  const orderId = await runIdempotent(context, idempotencyScope, async (transaction, id) => {
    const action = createOrderAction(context, transaction, store, null);
    if (!store.modes.includes(input.mode)) {
      throw new DomainError('MODE_UNAVAILABLE', `mode ${input.mode} is turned off`);
    }
    requireAvailableTime(store, input, action.occurredAt);
    requireCouponAccess(caller, input.couponId);
    const diningTable =
      input.mode === 'dine_in' ? await getDiningTableByToken(transaction, store.id, input.diningTableToken) : undefined;
    await saveOrder(action, { ...input, id, memberId: member.id, memberDeviceId: device.id, diningTable });
  });
  return toMemberOrder(await getOrder(context.database, store.id, orderId), caller);
}

/** Lets a device learn the outcome of an unanswered submit without sending that order again. */
export async function getOrderSubmission(
  context: AppContext,
  { device }: MemberCaller,
  idempotencyKey: string,
): Promise<OrderSubmission> {
  const storedKey = await findStoredKey(context.database, {
    callerId: device.id,
    operationId: 'createOrder',
    key: idempotencyKey,
  });
  return { orderId: storedKey?.resourceId ?? null };
}
