import type { AppContext } from '../../context.js';
import type { StaffCaller } from '../../http/callers.js';
import { RawResponse } from '../../http/defineRoute.js';
import { toEditableItem } from '../menu/menu.mappers.js';
import { updateItem } from '../menu/menu.repository.js';
import type { EditableItem } from '../menu/menu.schemas.js';
import { runMenuWrite } from '../menu/menu.service.js';
import { deleteUnusedPhotos, getPhotoContent, insertPhoto } from './photos.repository.js';
import type { PhotoSize } from './photos.schemas.js';
import { resizePhoto } from './resizePhoto.js';

/** Each upload gets a new photoId, so the content at a photo's URL never changes. */
export async function getPhoto(context: AppContext, photoId: string, size: PhotoSize): Promise<RawResponse> {
  const content = await getPhotoContent(context.database, photoId, size);
  return new RawResponse(content, { 'Cache-Control': 'public, max-age=31536000, immutable' });
}

export async function setItemPhoto(
  context: AppContext,
  { store }: StaffCaller,
  itemId: string,
  file: Buffer,
): Promise<EditableItem> {
  // Resizing is slow, so it runs before the transaction locks the store row.
  const contents = await resizePhoto(file);
  return runMenuWrite(context, store.id, async (transaction) => {
    const photoId = await insertPhoto(transaction, { ...contents, storeId: store.id });
    const item = await updateItem(transaction, store.id, itemId, { photoId });
    await deleteUnusedPhotos(transaction, store.id);
    return toEditableItem(item);
  });
}

export function deleteItemPhoto(context: AppContext, { store }: StaffCaller, itemId: string): Promise<void> {
  return runMenuWrite(context, store.id, async (transaction) => {
    await updateItem(transaction, store.id, itemId, { photoId: null });
    await deleteUnusedPhotos(transaction, store.id);
  });
}
