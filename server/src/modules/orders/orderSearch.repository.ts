import { and, eq, exists, inArray, type SQL } from 'drizzle-orm';
import type { Executor } from '../../database/connection.js';
import { members, orders } from '../../database/schema/index.js';
import { isStoreMember } from '../members/members.repository.js';
import { matchName } from '../members/memberSearch.repository.js';

/** From this many members with orders on, reading the newest orders first fills a page sooner than sorting theirs does. */
const MAX_LISTED_MEMBER_COUNT = 500;

/**
 * Matches the orders of the members whose name contains `text`. The planner assumes that every member has orders,
 * and would read all of the store's orders for a name that only members without any have, such as imported ones.
 */
export async function buildMemberNameCondition(executor: Executor, storeId: string, text: string): Promise<SQL> {
  const isMatchingMember = and(isStoreMember(storeId), matchName(text));
  const hasOrder = exists(executor.select({ id: orders.id }).from(orders).where(eq(orders.memberId, members.id)));
  const rows = await executor
    .select({ id: members.id })
    .from(members)
    .where(and(isMatchingMember, hasOrder))
    .limit(MAX_LISTED_MEMBER_COUNT);
  if (rows.length < MAX_LISTED_MEMBER_COUNT) {
    const memberIds = rows.map(({ id }) => id);
    return inArray(orders.memberId, memberIds);
  }
  return inArray(orders.memberId, executor.select({ id: members.id }).from(members).where(isMatchingMember));
}
