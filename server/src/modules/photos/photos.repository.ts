import { and, eq, notExists } from 'drizzle-orm';
import type { Executor } from '../../database/connection.js';
import { getOnlyRow } from '../../database/queryHelpers.js';
import { items, photos } from '../../database/schema/index.js';
import { requireFound } from '../../domain/errors/DomainError.js';
import type { PhotoSize } from './photos.schemas.js';

export async function getPhotoContent(executor: Executor, photoId: string, size: PhotoSize): Promise<Buffer> {
  const [photo] = await executor.select({ content: photos[size] }).from(photos).where(eq(photos.id, photoId));
  return requireFound(photo, 'photo', photoId).content;
}

/** Returns the new photo's id. */
export async function insertPhoto(executor: Executor, values: typeof photos.$inferInsert): Promise<string> {
  return getOnlyRow(await executor.insert(photos).values(values).returning({ id: photos.id })).id;
}

export async function deleteUnusedPhotos(executor: Executor, storeId: string): Promise<void> {
  const referencingItems = executor.select({ id: items.id }).from(items).where(eq(items.photoId, photos.id));
  await executor.delete(photos).where(and(eq(photos.storeId, storeId), notExists(referencingItems)));
}
