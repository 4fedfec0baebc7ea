import { getDisplayedData, type QueryData } from './getDisplayedData';

interface Page<Entry> {
  entries: Entry[];
  nextOffset: number | null;
}

/** For `build.infiniteQuery` over an operation that takes `offset`. The page parameter is that offset. */
export const infiniteQueryOptions = {
  initialPageParam: 0,
  getNextPageParam: (lastPage: Page<unknown>): number | null => lastPage.nextOffset,
};

interface InfiniteQueryResult<Entry> extends QueryData<{ pages: Page<Entry>[] }> {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage(): unknown;
  refetch(): unknown;
}

export interface PagedList<Entry> {
  data: Entry[] | undefined;
  error: unknown;
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMore(): void;
  refetch(): unknown;
}

/** Joins the loaded pages. An entry that moved to the next page between two requests is listed once. */
export function toPagedList<Entry extends { id: string | number }>(
  result: InfiniteQueryResult<Entry>,
): PagedList<Entry> {
  const entries = getDisplayedData(result)?.pages.flatMap((page) => page.entries);
  return {
    data: entries && [...new Map(entries.map((entry) => [entry.id, entry])).values()],
    error: result.error,
    hasMore: result.hasNextPage,
    isLoadingMore: result.isFetchingNextPage,
    loadMore() {
      if (result.hasNextPage) {
        result.fetchNextPage();
      }
    },
    refetch: () => result.refetch(),
  };
}
