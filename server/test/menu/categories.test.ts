import { expect, it } from 'vitest';
import { categories } from '../../src/database/schema/index.js';
import { createItem, createStore } from '../support/factories.js';
import { database } from '../support/testServer.js';

function createCategory(ownerClient, name) {
  return ownerClient.callOperation('createCategory', { body: { name } });
}

async function listCategoryNames(ownerClient) {
  return (await ownerClient.callOperation('getEditableMenu')).categories.map(({ name }) => name);
}

it('renames a category', async () => {
  const { ownerClient } = await createStore();
  const { id } = await createCategory(ownerClient, 'Rice');

  await ownerClient.callOperation('renameCategory', { params: { categoryId: id }, body: { name: 'Bowls' } });

  expect(await listCategoryNames(ownerClient)).toEqual(['Bowls']);
});

it.each([
  [0, ['Noodles', 'Rice', 'Drinks']],
  [2, ['Rice', 'Drinks', 'Noodles']],
  [99, ['Rice', 'Drinks', 'Noodles']],
])('moves the second category to index %i', async (index, expectedNames) => {
  const { ownerClient } = await createStore();
  await createCategory(ownerClient, 'Rice');
  const { id } = await createCategory(ownerClient, 'Noodles');
  await createCategory(ownerClient, 'Drinks');

  await ownerClient.callOperation('moveCategory', { params: { categoryId: id }, body: { index } });

  expect(await listCategoryNames(ownerClient)).toEqual(expectedNames);
});

it("deletes a category's items with it and keeps the others", async () => {
  const { ownerClient } = await createStore();
  const { categoryId } = await createItem(ownerClient);
  await createItem(ownerClient, { name: 'Milk tea' });

  await ownerClient.callOperation('deleteCategory', { params: { categoryId } });

  expect((await ownerClient.callOperation('getEditableMenu')).items).toMatchObject([{ name: 'Milk tea' }]);
});

it('refuses category 201', async () => {
  const { ownerClient, store } = await createStore();
  const rows = Array.from({ length: 200 }, (_, sortIndex) => ({ storeId: store.id, name: 'Rice', sortIndex }));
  await database.insert(categories).values(rows);

  const response = await ownerClient.sendRequest('createCategory', { body: { name: 'Drinks' } });

  expect(response.body).toMatchObject({ code: 'CATEGORY_LIMIT_REACHED', details: { maxCount: 200 } });
});

it.each([
  ['renameCategory', { name: 'Bowls' }],
  ['moveCategory', { index: 0 }],
  ['deleteCategory', undefined],
])("responds 404 to %s for another store's category", async (operationId, body) => {
  const { ownerClient } = await createStore();
  const { id } = await createCategory((await createStore()).ownerClient, 'Rice');

  expect((await ownerClient.sendRequest(operationId, { params: { categoryId: id }, body })).status).toBe(404);
});
