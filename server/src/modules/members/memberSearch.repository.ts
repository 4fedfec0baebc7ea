import { and, count, like, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection.js';
import { definePreparedQuery, getOnlyRow, toContainsPattern } from '../../database/queryHelpers.js';
import { members, toSearchableName } from '../../database/schema/index.js';
import { PAGE_SIZE } from '../../http/pagination.js';
import { isStoreMember } from './members.repository.js';
import type { MemberSummary, MemberTotals } from './members.schemas.js';

const SUMMARY_COLUMNS = {
  id: members.id,
  name: members.name,
  phone: members.phone,
  points: members.points,
  balance: members.balance,
  lastVisitAt: members.lastVisitAt,
};

const LATEST_VISIT_FIRST = [
  sql`${members.lastVisitAt} desc nulls last`,
  sql`${members.registeredAt} desc nulls last`,
  members.id,
];

const getPhoneSearchQuery = definePreparedQuery((executor) =>
  executor
    .select(SUMMARY_COLUMNS)
    .from(members)
    .where(
      and(isStoreMember(sql.placeholder('storeId')), sql`${members.phone} like any(${sql.placeholder('patterns')})`),
    )
    // The first key does not change the order. It keeps the planner on the trigram index: filtering
    // members_last_visit_index would read every member of the store for a fragment with few matches.
    .orderBy(sql`${members.lastVisitAt} is null`, ...LATEST_VISIT_FIRST)
    .limit(PAGE_SIZE + 1)
    .offset(sql.placeholder('offset'))
    .prepare('search_members_by_phone'),
);

export function searchMembersByPhone(
  executor: Executor,
  storeId: string,
  phoneFragments: string[],
  offset: number,
): Promise<MemberSummary[]> {
  return getPhoneSearchQuery(executor).execute({ storeId, patterns: phoneFragments.map(toContainsPattern), offset });
}

/** Matches names that contain all of `words`, in any sequence. Without words it lists every member. */
export function searchMembersByName(
  executor: Executor,
  storeId: string,
  words: string[],
  offset: number,
): Promise<MemberSummary[]> {
  const wordConditions = words.map((word) =>
    like(toSearchableName(members.name), toSearchableName(toContainsPattern(word))),
  );
  return executor
    .select(SUMMARY_COLUMNS)
    .from(members)
    .where(and(isStoreMember(storeId), ...wordConditions))
    .orderBy(...LATEST_VISIT_FIRST)
    .limit(PAGE_SIZE + 1)
    .offset(offset);
}

export async function sumMemberTotals(
  executor: Executor,
  storeId: string,
  weekStartDate: string,
): Promise<MemberTotals> {
  const isNewMember = sql`${members.registeredBusinessDate} >= ${weekStartDate} and ${members.source} <> 'import'`;
  return getOnlyRow(
    await executor
      .select({
        memberCount: count(),
        newMemberCount: sql`count(*) filter (where ${isNewMember})`.mapWith(Number),
        balanceTotal: sql`coalesce(sum(${members.balance}), 0)`.mapWith(Number),
      })
      .from(members)
      .where(isStoreMember(storeId)),
  );
}
