import { and, count, like, or, sql, type SQL } from 'drizzle-orm';
import { countWhere, sumWhere } from '../../database/aggregates.js';
import type { Executor } from '../../database/connection.js';
import { definePreparedQuery, getOnlyRow, toContainsPattern } from '../../database/queryHelpers.js';
import { members, toSearchableName } from '../../database/schema/index.js';
import { PAGE_SIZE } from '../../http/pagination.js';
import { isStoreMember } from './members.repository.js';
import type { MemberSummary, MemberTotals } from './members.schemas.js';

const MIN_SELECTIVE_FRAGMENT_LENGTH = 4;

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

function listMemberPage(
  executor: Executor,
  storeId: string,
  condition: SQL | undefined,
  offset: number,
): Promise<MemberSummary[]> {
  return executor
    .select(SUMMARY_COLUMNS)
    .from(members)
    .where(and(isStoreMember(storeId), condition))
    .orderBy(...LATEST_VISIT_FIRST)
    .limit(PAGE_SIZE + 1)
    .offset(offset);
}

export function searchMembersByPhone(
  executor: Executor,
  storeId: string,
  phoneFragments: string[],
  offset: number,
): Promise<MemberSummary[]> {
  const patterns = phoneFragments.map(toContainsPattern);
  // A short fragment matches so many members that reading them in order fills a page sooner than sorting them all.
  if (phoneFragments.some((fragment) => fragment.length < MIN_SELECTIVE_FRAGMENT_LENGTH)) {
    return listMemberPage(executor, storeId, or(...patterns.map((pattern) => like(members.phone, pattern))), offset);
  }
  return getPhoneSearchQuery(executor).execute({ storeId, patterns, offset });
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
  return listMemberPage(executor, storeId, and(...wordConditions), offset);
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
        newMemberCount: countWhere(isNewMember),
        balanceTotal: sumWhere(members.balance),
      })
      .from(members)
      .where(isStoreMember(storeId)),
  );
}
