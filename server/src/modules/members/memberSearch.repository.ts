import { and, count, like, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { countWhere, sumWhere } from '../../database/aggregates.js';
import type { Executor } from '../../database/connection.js';
import { definePreparedQuery, getOnlyRow, toContainsPattern } from '../../database/queryHelpers.js';
import { members, toSearchableName } from '../../database/schema/index.js';
import { PAGE_SIZE } from '../../http/pagination.js';
import { isStoreMember } from './members.repository.js';
import type { MemberSummary, MemberTotals } from './members.schemas.js';

const MIN_SELECTIVE_FRAGMENT_LENGTH = 4;
/** From this many matches on, reading the members in order fills a page sooner than sorting the matches does. */
const MAX_SORTED_MATCH_COUNT = 5000;

const SUMMARY_COLUMNS = {
  id: members.id,
  name: members.name,
  phone: members.phone,
  points: members.points,
  balance: members.balance,
  lastVisitAt: members.lastVisitAt,
};

function sortByLatestVisit(columns: Record<'lastVisitAt' | 'registeredAt' | 'id', SQLWrapper>): SQL {
  return sql`${columns.lastVisitAt} desc nulls last, ${columns.registeredAt} desc nulls last, ${columns.id}`;
}

/** Sorts at most `maxMatchCount` matches, which the trigram index finds. */
const getPhoneSearchQuery = definePreparedQuery((executor) => {
  const matches = executor
    .select({ ...SUMMARY_COLUMNS, registeredAt: members.registeredAt })
    .from(members)
    .where(
      and(isStoreMember(sql.placeholder('storeId')), sql`${members.phone} like any(${sql.placeholder('patterns')})`),
    )
    .limit(sql.placeholder('maxMatchCount'))
    .as('matches');
  const { id, name, phone, points, balance, lastVisitAt } = matches;
  return executor
    .select({
      member: { id, name, phone, points, balance, lastVisitAt },
      matchCount: sql`count(*) over ()`.mapWith(Number),
    })
    .from(matches)
    .orderBy(sortByLatestVisit(matches))
    .limit(PAGE_SIZE + 1)
    .offset(sql.placeholder('offset'))
    .prepare('search_members_by_phone');
});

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
    .orderBy(sortByLatestVisit(members))
    .limit(PAGE_SIZE + 1)
    .offset(offset);
}

export async function searchMembersByPhone(
  executor: Executor,
  storeId: string,
  phoneFragments: string[],
  offset: number,
): Promise<MemberSummary[]> {
  const patterns = phoneFragments.map(toContainsPattern);
  if (phoneFragments.every((fragment) => fragment.length >= MIN_SELECTIVE_FRAGMENT_LENGTH)) {
    const maxMatchCount = offset + MAX_SORTED_MATCH_COUNT;
    const rows = await getPhoneSearchQuery(executor).execute({ storeId, patterns, maxMatchCount, offset });
    const hasSortedAllMatches = (rows[0]?.matchCount ?? 0) < maxMatchCount;
    if (hasSortedAllMatches) {
      return rows.map((row) => row.member);
    }
  }
  return listMemberPage(executor, storeId, or(...patterns.map((pattern) => like(members.phone, pattern))), offset);
}

/** Matches the names that contain `text`, whatever their letter case and diacritics. */
export function matchName(text: string): SQL {
  return like(members.searchableName, toSearchableName(toContainsPattern(text)));
}

/** Matches names that contain all of `words`, in any sequence. Without words it lists every member. */
export function searchMembersByName(
  executor: Executor,
  storeId: string,
  words: string[],
  offset: number,
): Promise<MemberSummary[]> {
  return listMemberPage(executor, storeId, and(...words.map(matchName)), offset);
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
