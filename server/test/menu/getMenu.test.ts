import { expect, it, vi } from 'vitest';
import { incrementMenuVersion, updateItem } from '../../src/modules/menu/menu.repository.js';
import { createClient, createItem, createStore } from '../support/factories.js';
import { context, database } from '../support/testServer.js';

function requestMenu(store, headers = {}) {
  return createClient().sendRequest('getMenu', { params: { storeSlug: store.slug }, headers });
}

async function createCachedMenu() {
  const { ownerClient, store } = await createStore();
  const item = await createItem(ownerClient, { cost: 240 });
  const { headers } = await requestMenu(store);
  return { ownerClient, store, item, etag: headers.etag };
}

it('omits item costs', async () => {
  const { store } = await createCachedMenu();

  expect((await requestMenu(store)).body.items[0]).not.toHaveProperty('cost');
});

it('responds 304 to the current ETag', async () => {
  const { store, etag } = await createCachedMenu();

  expect((await requestMenu(store, { 'If-None-Match': etag })).status).toBe(304);
});

it('sends the new menu to a client whose ETag predates a write', async () => {
  const { ownerClient, store, item, etag } = await createCachedMenu();

  await ownerClient.callOperation('setItemSoldOut', { params: { itemId: item.id }, body: { soldOut: true } });

  expect((await requestMenu(store, { 'If-None-Match': etag })).body.items).toMatchObject([{ soldOut: true }]);
});

it('serves a write that reached the database without passing through this server', async () => {
  const { store, item } = await createCachedMenu();

  await updateItem(database, store.id, item.id, { price: 900 });
  await incrementMenuVersion(database, store.id);

  expect((await requestMenu(store)).body.items).toMatchObject([{ price: 900 }]);
});

it('caches two stores with the same menuVersion separately', async () => {
  await createCachedMenu();
  const { ownerClient, store } = await createStore();
  await createItem(ownerClient, { name: 'Milk tea' });

  expect((await requestMenu(store)).body.items).toMatchObject([{ name: 'Milk tea' }]);
});

it('runs one query for a cached menu', async () => {
  const { store } = await createCachedMenu();
  await context.backgroundTasks.waitUntilIdle();
  const querySpy = vi.spyOn(database.$client, 'query');

  await requestMenu(store);

  expect(querySpy).toHaveBeenCalledTimes(1);
});

it.each([
  ['gzip', 'gzip'],
  ['identity', undefined],
])('responds to Accept-Encoding %s with Content-Encoding %s', async (acceptedEncoding, expectedEncoding) => {
  const { store } = await createCachedMenu();

  const response = await requestMenu(store, { 'Accept-Encoding': acceptedEncoding });

  expect(response.headers['content-encoding']).toBe(expectedEncoding);
});

it('responds 404 for an unknown storeSlug', async () => {
  expect((await requestMenu({ slug: 'unknown' })).status).toBe(404);
});
