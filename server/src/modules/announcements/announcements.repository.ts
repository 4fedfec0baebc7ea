import { and, desc, eq, type SQL } from 'drizzle-orm';
import type { Executor } from '../../database/connection.js';
import { announcements, type AnnouncementRow } from '../../database/schema/index.js';
import { requireFound } from '../../domain/errors/DomainError.js';
import { PAGE_SIZE } from '../../http/pagination.js';

function isPinnedInStore(storeId: string): SQL | undefined {
  return and(eq(announcements.storeId, storeId), announcements.pinned);
}

function isStoreAnnouncement(storeId: string, announcementId: string): SQL | undefined {
  return and(eq(announcements.storeId, storeId), eq(announcements.id, announcementId));
}

function selectAnnouncement(executor: Executor, storeId: string, announcementId: string) {
  return executor.select().from(announcements).where(isStoreAnnouncement(storeId, announcementId));
}

export async function findPinnedAnnouncement(
  executor: Executor,
  storeId: string,
): Promise<AnnouncementRow | undefined> {
  const [announcement] = await executor.select().from(announcements).where(isPinnedInStore(storeId));
  return announcement;
}

export async function getAnnouncement(
  executor: Executor,
  storeId: string,
  announcementId: string,
): Promise<AnnouncementRow> {
  const [announcement] = await selectAnnouncement(executor, storeId, announcementId);
  return requireFound(announcement, 'announcement', announcementId);
}

export async function lockAnnouncement(
  executor: Executor,
  storeId: string,
  announcementId: string,
): Promise<AnnouncementRow> {
  const [announcement] = await selectAnnouncement(executor, storeId, announcementId).for('no key update');
  return requireFound(announcement, 'announcement', announcementId);
}

export function listAnnouncementPage(executor: Executor, storeId: string, offset: number): Promise<AnnouncementRow[]> {
  return executor
    .select()
    .from(announcements)
    .where(eq(announcements.storeId, storeId))
    .orderBy(desc(announcements.pinned), desc(announcements.createdAt), announcements.id)
    .limit(PAGE_SIZE + 1)
    .offset(offset);
}

export async function insertAnnouncement(executor: Executor, values: typeof announcements.$inferInsert): Promise<void> {
  await executor.insert(announcements).values(values);
}

export async function updateAnnouncement(
  executor: Executor,
  storeId: string,
  announcementId: string,
  values: Partial<AnnouncementRow>,
): Promise<AnnouncementRow> {
  const [announcement] = await executor
    .update(announcements)
    .set(values)
    .where(isStoreAnnouncement(storeId, announcementId))
    .returning();
  return requireFound(announcement, 'announcement', announcementId);
}

export async function clearPinnedAnnouncement(executor: Executor, storeId: string): Promise<void> {
  await executor.update(announcements).set({ pinned: false }).where(isPinnedInStore(storeId));
}

/** Does nothing if the announcement was deleted while its pushes were being sent. */
export async function updatePushCount(executor: Executor, announcementId: string, pushCount: number): Promise<void> {
  await executor.update(announcements).set({ pushCount }).where(eq(announcements.id, announcementId));
}

export async function deleteAnnouncementRow(
  executor: Executor,
  storeId: string,
  announcementId: string,
): Promise<void> {
  await executor.delete(announcements).where(isStoreAnnouncement(storeId, announcementId));
}
