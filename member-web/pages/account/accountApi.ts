import {
  memberApi,
  type ListAccountBalanceTransactionsApiResponse,
  type ListAccountPointTransactionsApiResponse,
  type ListMemberOrdersApiResponse,
  type MemberCode,
} from '@/common/api/memberApi.generated';
import { infiniteQueryOptions } from '@/common/api/paging';

export const accountApi = memberApi.injectEndpoints({
  endpoints: (build) => ({
    listOrderPages: build.infiniteQuery<ListMemberOrdersApiResponse, undefined, number>({
      infiniteQueryOptions,
      query: ({ pageParam: offset }) => ({ url: '/member/orders', params: { offset } }),
      providesTags: ['Orders'],
    }),
    listPointPages: build.infiniteQuery<ListAccountPointTransactionsApiResponse, undefined, number>({
      infiniteQueryOptions,
      query: ({ pageParam: offset }) => ({ url: '/member/point-transactions', params: { offset } }),
      providesTags: ['Members'],
    }),
    listBalancePages: build.infiniteQuery<ListAccountBalanceTransactionsApiResponse, undefined, number>({
      infiniteQueryOptions,
      query: ({ pageParam: offset }) => ({ url: '/member/balance-transactions', params: { offset } }),
      providesTags: ['Members'],
    }),
    // createMemberCode as a query: each request replaces the code, so two must never be in flight.
    getFreshMemberCode: build.query<MemberCode, undefined>({
      query: () => ({ url: '/member/device/code', method: 'POST' }),
      keepUnusedDataFor: 0,
    }),
  }),
});
