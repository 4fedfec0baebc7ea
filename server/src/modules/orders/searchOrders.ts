import { and, eq, inArray, like, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import type { Executor } from '../../database/connection.js';
import { toContainsPattern } from '../../database/queryHelpers.js';
import { members, orders, toSearchableName } from '../../database/schema/index.js';
import type { StaffCaller } from '../../http/callers.js';
import { toPage, type Page } from '../../http/pagination.js';
import { getMember, isStoreMember } from '../members/members.repository.js';
import { toOrder } from './orders.mappers.js';
import { listOrderPage } from './orders.repository.js';
import type { Order, OrderSearchQuery } from './orders.schemas.js';

const ORDER_NUMBER_PATTERN = /^#?(\d{1,9})$/;

function buildTextCondition(executor: Executor, storeId: string, text: string): SQL {
  const digits = ORDER_NUMBER_PATTERN.exec(text)?.[1];
  if (digits !== undefined) {
    return eq(orders.number, Number(digits));
  }
  const namePattern = toSearchableName(toContainsPattern(text));
  const matchingMemberIds = executor
    .select({ id: members.id })
    .from(members)
    .where(and(isStoreMember(storeId), like(toSearchableName(members.name), namePattern)));
  return inArray(orders.memberId, matchingMemberIds);
}

export async function searchOrders(
  { database }: AppContext,
  { store, role }: StaffCaller,
  { text, memberId, offset }: OrderSearchQuery,
): Promise<Page<Order>> {
  const member = memberId === undefined ? undefined : await getMember(database, store.id, memberId);
  const condition = and(
    member && eq(orders.memberId, member.id),
    text ? buildTextCondition(database, store.id, text) : undefined,
  );
  const records = await listOrderPage(database, store.id, condition, offset);
  return toPage(
    records.map((order) => toOrder(order, role.permissions)),
    offset,
  );
}
