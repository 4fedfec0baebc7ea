import { and, count, eq, gte, inArray, ne, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../database/connection.js';
import { members, orders, type StoreRow } from '../../database/schema/index.js';
import { addDaysToDate, DAY_MS, getBusinessDate } from '../../domain/calendar.js';
import type { RuleSegment } from '../../domain/marketing.js';
import { isStoreMember } from '../members/members.repository.js';

const NEW_MEMBER_DAYS = 30;
const INACTIVE_DAYS = 30;
const FREQUENT_WINDOW_DAYS = 90;
const FREQUENT_MIN_ORDER_COUNT = 3;

/** For a member who has never ordered, inactivity counts from registration. */
export const lastActivityAt = sql`coalesce(${members.lastVisitAt}, ${members.registeredAt})`;

/** Sends the ids as one array parameter, because a statement takes at most 65,535 parameters. */
export function hasMemberId(memberIds: string[]): SQL {
  return sql`${members.id} = any(${sql.param(memberIds)}::uuid[])`;
}

/** A condition on the members table. It does not restrict the store. */
export function buildSegmentCondition(
  executor: Executor,
  store: StoreRow,
  segment: RuleSegment,
  now: Date,
): SQL | undefined {
  const today = getBusinessDate(now, store);
  switch (segment) {
    case 'all':
      return undefined;
    case 'new':
      return and(
        ne(members.source, 'import'),
        gte(members.registeredBusinessDate, addDaysToDate(today, -NEW_MEMBER_DAYS)),
      );
    case 'inactive':
      return sql`${lastActivityAt} <= ${new Date(now.getTime() - INACTIVE_DAYS * DAY_MS)}`;
    case 'frequent':
      return inArray(
        members.id,
        executor
          .select({ memberId: orders.memberId })
          .from(orders)
          .where(
            and(
              eq(orders.storeId, store.id),
              gte(orders.businessDate, addDaysToDate(today, -FREQUENT_WINDOW_DAYS)),
              eq(orders.status, 'completed'),
            ),
          )
          .groupBy(orders.memberId)
          .having(gte(count(), FREQUENT_MIN_ORDER_COUNT)),
      );
  }
}

export async function countStoreMembers(
  executor: Executor,
  storeId: string,
  memberCondition: SQL | undefined,
): Promise<number> {
  return executor.$count(members, and(isStoreMember(storeId), memberCondition));
}
