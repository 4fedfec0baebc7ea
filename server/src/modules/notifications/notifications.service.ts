import type { AppContext } from '../../context.js';
import type { MemberCaller } from '../../http/callers.js';
import { toPage, type Page } from '../../http/pagination.js';
import { countUnreadNotifications, listNotificationPage, updateReadTime } from './notifications.repository.js';
import type { InboxNotification, InboxSummary } from './notifications.schemas.js';

export async function listNotifications(
  context: AppContext,
  caller: MemberCaller,
  offset: number,
): Promise<Page<InboxNotification>> {
  const rows = await listNotificationPage(context.database, caller, offset);
  return toPage(
    rows.map(({ sequenceNumber, content, createdAt, readAt }) => ({
      id: sequenceNumber,
      content,
      createdAt,
      read: readAt !== null,
    })),
    offset,
  );
}

export async function getInboxSummary(context: AppContext, caller: MemberCaller): Promise<InboxSummary> {
  return { unreadCount: await countUnreadNotifications(context.database, caller) };
}

export function markNotificationsRead(
  context: AppContext,
  caller: MemberCaller,
  maxNotificationId: number,
): Promise<void> {
  return updateReadTime(context.database, caller, maxNotificationId, context.clock.now());
}
