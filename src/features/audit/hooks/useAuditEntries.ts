import { infiniteQueryOptions, toPagedList, type PagedList } from '@/common/api/paging';
import {
  staffApi,
  type AuditEntry,
  type AuditTopic,
  type ListAuditEntriesApiArg,
  type ListAuditEntriesApiResponse,
} from '@/common/api/staffApi.generated';
import { usePolling } from '@/src/hooks/usePolling';

const { useListAuditPagesInfiniteQuery } = staffApi.injectEndpoints({
  endpoints: (build) => ({
    listAuditPages: build.infiniteQuery<ListAuditEntriesApiResponse, ListAuditEntriesApiArg, number>({
      infiniteQueryOptions,
      query: ({ queryArg, pageParam }) => ({ url: '/audit-entries', params: { ...queryArg, offset: pageParam } }),
      providesTags: ['Audit'],
    }),
  }),
});

export function useAuditEntries(topic: AuditTopic | undefined): PagedList<AuditEntry> {
  const result = useListAuditPagesInfiniteQuery({ topic }, usePolling());
  return toPagedList({ ...result, data: result.currentData });
}
