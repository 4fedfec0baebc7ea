import { and, eq, inArray, type SQL } from 'drizzle-orm';
import type { Executor } from '../../database/connection.js';
import { members, notifications, type AnnouncementRow } from '../../database/schema/index.js';
import type { NotificationContent } from '../../domain/notificationContent.js';

export function toInboxContent({ id, text }: AnnouncementRow): NotificationContent {
  return { type: 'announcement', announcementId: id, text };
}

function isCopyOf(executor: Executor, announcement: AnnouncementRow): SQL | undefined {
  const storeMemberIds = executor
    .select({ id: members.id })
    .from(members)
    .where(eq(members.storeId, announcement.storeId));
  // A copy that was stored without an announcementId is identified by its text.
  const contents: NotificationContent[] = [
    toInboxContent(announcement),
    { type: 'announcement', text: announcement.text },
  ];
  return and(inArray(notifications.memberId, storeMemberIds), inArray(notifications.content, contents));
}

/** Keeps each copy's position in its inbox and its read state. */
export async function updateInboxCopies(
  executor: Executor,
  announcement: AnnouncementRow,
  text: string,
): Promise<void> {
  await executor
    .update(notifications)
    .set({ content: toInboxContent({ ...announcement, text }) })
    .where(isCopyOf(executor, announcement));
}

export async function deleteInboxCopies(executor: Executor, announcement: AnnouncementRow): Promise<void> {
  await executor.delete(notifications).where(isCopyOf(executor, announcement));
}
