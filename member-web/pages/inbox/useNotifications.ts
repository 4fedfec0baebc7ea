import { useEffect } from 'react';
import {
  memberApi,
  useMarkNotificationsReadMutation,
  type InboxNotification,
  type ListNotificationsApiResponse,
} from '@/common/api/memberApi.generated';
import { infiniteQueryOptions, toPagedList, type PagedList } from '@/common/api/paging';
import { POLLING_OPTIONS } from '../../hooks/pollingOptions';

const { useListNotificationPagesInfiniteQuery } = memberApi.injectEndpoints({
  endpoints: (build) => ({
    listNotificationPages: build.infiniteQuery<ListNotificationsApiResponse, void, number>({
      infiniteQueryOptions,
      query: ({ pageParam }) => ({ url: '/member/notifications', params: { offset: pageParam } }),
      providesTags: ['Notifications'],
    }),
  }),
});

/** Loads the inbox, and marks what it has loaded as read. */
export function useNotifications(): PagedList<InboxNotification> {
  const notificationList = toPagedList(useListNotificationPagesInfiniteQuery(undefined, POLLING_OPTIONS));
  const [markNotificationsRead] = useMarkNotificationsReadMutation();
  const unreadIds = (notificationList.data ?? []).filter(({ read }) => !read).map(({ id }) => id);
  const maxNotificationId = Math.max(0, ...unreadIds);

  useEffect(() => {
    if (maxNotificationId > 0) {
      void markNotificationsRead({ body: { maxNotificationId } });
    }
  }, [markNotificationsRead, maxNotificationId]);

  return notificationList;
}
