import { and, eq } from 'drizzle-orm';
import type { Executor } from '../../database/connection.js';
import { announcements, type AnnouncementRow } from '../../database/schema/index.js';

export async function findPinnedAnnouncement(
  executor: Executor,
  storeId: string,
): Promise<AnnouncementRow | undefined> {
  const [announcement] = await executor
    .select()
    .from(announcements)
    .where(and(eq(announcements.storeId, storeId), announcements.pinned));
  return announcement;
}
