import { infiniteQueryOptions, toPagedList, type PagedList } from '@/common/api/paging';
import { staffApi, type Order, type SearchOrdersApiResponse } from '@/common/api/staffApi.generated';

const { useSearchOrderPagesInfiniteQuery } = staffApi.injectEndpoints({
  endpoints: (build) => ({
    searchOrderPages: build.infiniteQuery<SearchOrdersApiResponse, string, number>({
      infiniteQueryOptions,
      query: ({ queryArg, pageParam }) => ({ url: '/order-search', params: { text: queryArg, offset: pageParam } }),
      providesTags: ['Orders'],
    }),
  }),
});

export function useOrderSearch(text: string): PagedList<Order> {
  return toPagedList(useSearchOrderPagesInfiniteQuery(text));
}
