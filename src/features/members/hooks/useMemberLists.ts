import { infiniteQueryOptions, toPagedList, type PagedList } from '@/common/api/paging';
import {
  staffApi,
  type BalanceTransaction,
  type ListBalanceTransactionsApiResponse,
  type ListPointTransactionsApiResponse,
  type MemberSummary,
  type Order,
  type PointTransaction,
  type SearchMembersApiResponse,
  type SearchOrdersApiResponse,
} from '@/common/api/staffApi.generated';
import { usePolling } from '@/src/hooks/usePolling';

const memberListsApi = staffApi.injectEndpoints({
  endpoints: (build) => ({
    searchMemberPages: build.infiniteQuery<SearchMembersApiResponse, string, number>({
      infiniteQueryOptions,
      query: ({ queryArg: text, pageParam: offset }) => ({ url: '/members', params: { text, offset } }),
      providesTags: ['Members'],
    }),
    listMemberOrderPages: build.infiniteQuery<SearchOrdersApiResponse, string, number>({
      infiniteQueryOptions,
      query: ({ queryArg: memberId, pageParam: offset }) => ({ url: '/order-search', params: { memberId, offset } }),
      providesTags: ['Orders'],
    }),
    listPointTransactionPages: build.infiniteQuery<ListPointTransactionsApiResponse, string, number>({
      infiniteQueryOptions,
      query: ({ queryArg: memberId, pageParam: offset }) => ({
        url: `/members/${memberId}/point-transactions`,
        params: { offset },
      }),
      providesTags: ['Members'],
    }),
    listBalanceTransactionPages: build.infiniteQuery<ListBalanceTransactionsApiResponse, string, number>({
      infiniteQueryOptions,
      query: ({ queryArg: memberId, pageParam: offset }) => ({
        url: `/members/${memberId}/balance-transactions`,
        params: { offset },
      }),
      providesTags: ['Members'],
    }),
  }),
});

export function useMemberSearch(text: string): PagedList<MemberSummary> {
  return toPagedList(memberListsApi.useSearchMemberPagesInfiniteQuery(text, usePolling()));
}

export function useMemberOrders(memberId: string): PagedList<Order> {
  return toPagedList(memberListsApi.useListMemberOrderPagesInfiniteQuery(memberId, usePolling()));
}

export function usePointTransactions(memberId: string): PagedList<PointTransaction> {
  return toPagedList(memberListsApi.useListPointTransactionPagesInfiniteQuery(memberId, usePolling()));
}

export function useBalanceTransactions(memberId: string): PagedList<BalanceTransaction> {
  return toPagedList(memberListsApi.useListBalanceTransactionPagesInfiniteQuery(memberId, usePolling()));
}
