import type { AppContext } from '../../context.js';
import type { orderEvents, OrderRow, StoreRow } from '../../database/schema/index.js';
import type { Transaction } from '../../database/transaction.js';
import { getBusinessDate, resolveOccurredAt } from '../../domain/calendar.js';
import { publishChange } from '../changes/publishChange.js';
import { insertOrderEvent, updateOrder } from './orders.repository.js';

/** Who changes an order, when, and in which transaction. `staffId` is null when the member acts. */
export interface OrderAction<StaffId extends string | null = string> {
  context: AppContext;
  transaction: Transaction;
  store: StoreRow;
  staffId: StaffId;
  occurredAt: Date;
  businessDate: string;
}

type EventValues = Pick<typeof orderEvents.$inferInsert, 'type' | 'amount' | 'paymentMethod' | 'reason'>;

export function createOrderAction<StaffId extends string | null>(
  context: AppContext,
  transaction: Transaction,
  store: StoreRow,
  staffId: StaffId,
  reportedOccurredAt?: Date,
): OrderAction<StaffId> {
  const occurredAt = resolveOccurredAt(reportedOccurredAt, context.clock.now());
  return { context, transaction, store, staffId, occurredAt, businessDate: getBusinessDate(occurredAt, store) };
}

/** Returns `action`, dated no earlier than `earliestTime`. A device's clock sets `occurredAt`, and can be behind. */
export function clampActionTime(action: OrderAction, earliestTime: Date): OrderAction {
  if (action.occurredAt >= earliestTime) {
    return action;
  }
  return { ...action, occurredAt: earliestTime, businessDate: getBusinessDate(earliestTime, action.store) };
}

/** The columns that order events, payments and ledger entries share. */
export function getActionColumns<StaffId extends string | null>(
  { store, staffId, occurredAt, businessDate }: OrderAction<StaffId>,
  orderId: string,
): { storeId: string; orderId: string; staffId: StaffId; occurredAt: Date; businessDate: string } {
  return { storeId: store.id, orderId, staffId, occurredAt, businessDate };
}

/** The columns that point and balance transactions share. */
export function getMemberTransactionColumns(
  { store, staffId, occurredAt }: OrderAction,
  orderId: string,
  memberId: string,
): { storeId: string; memberId: string; orderId: string; staffId: string; createdAt: Date } {
  return { storeId: store.id, memberId, orderId, staffId, createdAt: occurredAt };
}

/** Makes the member's open pages refetch after a change that writes no notification. */
export function publishOrderChange({ context, transaction }: OrderAction, { storeId, memberId }: OrderRow): void {
  if (memberId !== null) {
    transaction.afterCommit(() => publishChange(context, { storeId, memberId, tags: ['Orders', 'Members'] }));
  }
}

/** Updates a locked order and appends the event that records the change. */
export async function applyOrderChange(
  action: OrderAction<string | null>,
  orderId: string,
  values: Partial<OrderRow>,
  event: EventValues,
): Promise<OrderRow> {
  const order = await updateOrder(action.transaction, orderId, { ...values, updatedAt: action.context.clock.now() });
  await insertOrderEvent(action.transaction, { ...getActionColumns(action, orderId), ...event, status: order.status });
  return order;
}
