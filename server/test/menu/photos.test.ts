import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import supertest from 'supertest';
import { expect, it } from 'vitest';
import { photos } from '../../src/database/schema/index.js';
import { createClient, createItem, createStore } from '../support/factories.js';
import { database, serverUrl } from '../support/testServer.js';

function createImage(width, height) {
  return sharp({ create: { width, height, channels: 3, background: 'orange' } });
}

const JPEG_FILE = await createImage(1600, 1200).jpeg().toBuffer();

async function uploadPhoto(file = JPEG_FILE) {
  const { ownerClient, store } = await createStore();
  const item = await createItem(ownerClient);
  const params = { itemId: item.id, categoryId: item.categoryId };
  const response = await ownerClient.sendRequest('setItemPhoto', { params, file });
  return { ownerClient, store, params, response, photo: response.body.photo };
}

async function readMetadata(path) {
  return sharp((await supertest(serverUrl).get(path)).body).metadata();
}

function countPhotos(store) {
  return database.$count(photos, eq(photos.storeId, store.id));
}

it.each([
  ['largePath', 1200, 900],
  ['thumbnailPath', 480, 360],
])('serves a 1600 x 1200 upload at %s as %i x %i', async (pathName, width, height) => {
  const { photo } = await uploadPhoto();

  expect(await readMetadata(photo[pathName])).toMatchObject({ format: 'webp', width, height });
});

it.each(['png', 'webp'])('accepts a %s file', async (format) => {
  const { response } = await uploadPhoto(await createImage(40, 20).toFormat(format).toBuffer());

  expect(response.status).toBe(200);
});

it('applies the EXIF orientation', async () => {
  const { photo } = await uploadPhoto(await createImage(40, 20).withMetadata({ orientation: 6 }).jpeg().toBuffer());

  expect(await readMetadata(photo.largePath)).toMatchObject({ width: 20, height: 40 });
});

it('removes EXIF data', async () => {
  const file = await createImage(40, 20)
    .withExif({ IFD0: { Artist: 'Sam Okoro' } })
    .jpeg()
    .toBuffer();
  const { photo } = await uploadPhoto(file);

  expect((await readMetadata(photo.largePath)).exif).toBeUndefined();
});

it('serves a photo without a token and with immutable caching', async () => {
  const { photo } = await uploadPhoto();

  expect((await supertest(serverUrl).get(photo.thumbnailPath)).headers).toMatchObject({
    'content-type': 'image/webp',
    'cache-control': 'public, max-age=31536000, immutable',
  });
});

it.each([
  ['an empty file', Buffer.alloc(0)],
  ['text', Buffer.from('Pork dumplings')],
  ['a truncated JPEG', JPEG_FILE.subarray(0, 2000)],
  ['an SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="10" height="10"/>')],
  ['a 5000 x 5000 image', await createImage(5000, 5000).jpeg().toBuffer()],
])('refuses %s', async (_description, file) => {
  expect((await uploadPhoto(file)).response.body.code).toBe('PHOTO_INVALID');
});

it('refuses a file over 8 MiB', async () => {
  expect((await uploadPhoto(Buffer.alloc(8 * 1024 * 1024 + 1))).response.status).toBe(413);
});

it('keeps the current photo when its replacement is refused', async () => {
  const { ownerClient, params, photo } = await uploadPhoto();

  await ownerClient.sendRequest('setItemPhoto', { params, file: Buffer.from('broken') });

  expect((await ownerClient.callOperation('getEditableMenu')).items).toMatchObject([{ photo }]);
});

it('stores one photo after concurrent replacements', async () => {
  const { ownerClient, store, params } = await uploadPhoto();

  await Promise.all([1, 2, 3].map(() => ownerClient.callOperation('setItemPhoto', { params, file: JPEG_FILE })));

  expect(await countPhotos(store)).toBe(1);
});

it.each(['deleteItemPhoto', 'deleteItem', 'deleteCategory'])('deletes the stored photo on %s', async (operationId) => {
  const { ownerClient, store, params } = await uploadPhoto();

  await ownerClient.callOperation(operationId, { params });

  expect(await countPhotos(store)).toBe(0);
});

it("responds 404 to an upload for another store's item", async () => {
  const { params } = await uploadPhoto();
  const { ownerClient } = await createStore();

  expect((await ownerClient.sendRequest('setItemPhoto', { params, file: JPEG_FILE })).status).toBe(404);
});

it('responds 404 for an unknown photoId', async () => {
  const response = await createClient().sendRequest('getPhoto', { params: { photoId: randomUUID(), size: 'large' } });

  expect(response.status).toBe(404);
});
