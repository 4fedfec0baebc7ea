import { infiniteQueryOptions, toPagedList } from '@/common/api/paging';
import { staffApi, type LedgerPage, type ListLedgerEntriesApiArg } from '@/common/api/staffApi.generated';
import type { QueryResult } from '@/src/components/feedback/QueryState';
import { usePolling } from '@/src/hooks/usePolling';

export type LedgerFilter = Pick<ListLedgerEntriesApiArg, 'kind' | 'category' | 'paymentMethod'>;

export function isFilterActive(filter: LedgerFilter): boolean {
  return Object.values(filter).some((value) => value !== undefined);
}

interface LedgerQuery extends QueryResult<Omit<LedgerPage, 'nextOffset'>> {
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMore(): void;
}

const { useLedgerPagesInfiniteQuery } = staffApi.injectEndpoints({
  endpoints: (build) => ({
    ledgerPages: build.infiniteQuery<LedgerPage, ListLedgerEntriesApiArg, number>({
      infiniteQueryOptions,
      query: ({ queryArg, pageParam }) => ({ url: '/ledger-entries', params: { ...queryArg, offset: pageParam } }),
      providesTags: ['Ledger'],
    }),
  }),
});

/** The loaded entries with their period and totals. Those of earlier arguments are never shown in their place. */
export function useLedger(queryArg: ListLedgerEntriesApiArg): LedgerQuery {
  const result = useLedgerPagesInfiniteQuery(queryArg, usePolling());
  const { data: entries = [], ...list } = toPagedList({ ...result, data: result.currentData });
  const firstPage = result.currentData?.pages[0];
  return { ...list, data: firstPage && { ...firstPage, entries } };
}
