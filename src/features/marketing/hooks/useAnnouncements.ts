import { infiniteQueryOptions, toPagedList, type PagedList } from '@/common/api/paging';
import { staffApi, type Announcement, type ListAnnouncementsApiResponse } from '@/common/api/staffApi.generated';
import { usePolling } from '@/src/hooks/usePolling';

const { useListAnnouncementPagesInfiniteQuery } = staffApi.injectEndpoints({
  endpoints: (build) => ({
    listAnnouncementPages: build.infiniteQuery<ListAnnouncementsApiResponse, void, number>({
      infiniteQueryOptions,
      query: ({ pageParam }) => ({ url: '/announcements', params: { offset: pageParam } }),
      providesTags: ['Marketing'],
    }),
  }),
});

export function useAnnouncements(): PagedList<Announcement> {
  return toPagedList(useListAnnouncementPagesInfiniteQuery(undefined, usePolling()));
}
