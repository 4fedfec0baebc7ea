import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { items } from '../../src/database/schema/index.js';
import { createItem, createStore } from '../support/factories.js';
import { createPendingOrder } from '../support/orderFactories.js';
import { database } from '../support/testServer.js';

function updateItem(ownerClient, item, body) {
  return ownerClient.sendRequest('updateItem', { params: { itemId: item.id }, body });
}

function moveItem(ownerClient, item, index) {
  return ownerClient.callOperation('moveItem', { params: { itemId: item.id }, body: { index } });
}

async function createCategoryItems(ownerClient, names) {
  const category = await ownerClient.callOperation('createCategory', { body: { name: randomUUID() } });
  const createdItems = [];
  for (const name of names) {
    createdItems.push(await createItem(ownerClient, { categoryId: category.id, name }));
  }
  return createdItems;
}

async function listItemNames(ownerClient) {
  return (await ownerClient.callOperation('getEditableMenu')).items.map(({ name }) => name);
}

it('keeps the fields that an update omits', async () => {
  const { ownerClient } = await createStore();
  const item = await createItem(ownerClient, { cost: 240, description: 'Six pieces', allergens: 'gluten' });

  const { body } = await updateItem(ownerClient, item, { price: 900 });

  expect(body).toMatchObject({ price: 900, cost: 240, description: 'Six pieces', allergens: 'gluten' });
});

it('keeps an item sold out when an update omits soldOut', async () => {
  const { ownerClient } = await createStore();
  const item = await createItem(ownerClient);
  await ownerClient.callOperation('setItemSoldOut', { params: { itemId: item.id }, body: { soldOut: true } });

  expect((await updateItem(ownerClient, item, { name: 'Wontons' })).body.soldOut).toBe(true);
});

it('clears the cost when an update sets it to null', async () => {
  const { ownerClient } = await createStore();
  const item = await createItem(ownerClient, { cost: 240 });

  expect((await updateItem(ownerClient, item, { cost: null })).body.cost).toBeNull();
});

it('accepts an update without fields', async () => {
  const { ownerClient } = await createStore();

  expect((await updateItem(ownerClient, await createItem(ownerClient), {})).status).toBe(200);
});

it('appends an item to the category that it is moved to', async () => {
  const { ownerClient } = await createStore();
  const [soup] = await createCategoryItems(ownerClient, ['Soup']);
  const [tea] = await createCategoryItems(ownerClient, ['Tea', 'Juice']);

  await updateItem(ownerClient, soup, { categoryId: tea.categoryId });

  expect(await listItemNames(ownerClient)).toEqual(['Tea', 'Juice', 'Soup']);
});

it("responds 404 when an item is moved to another store's category", async () => {
  const { ownerClient } = await createStore();
  const { categoryId } = await createItem((await createStore()).ownerClient);

  expect((await updateItem(ownerClient, await createItem(ownerClient), { categoryId })).status).toBe(404);
});

it('refuses an option group that requires more selections than it has choices', async () => {
  const { ownerClient } = await createStore();
  const choices = [{ id: randomUUID(), name: 'Large', priceDelta: 200, soldOut: false }];
  const optionGroups = [{ id: randomUUID(), name: 'Size', minSelections: 2, maxSelections: 2, choices }];

  const response = await updateItem(ownerClient, await createItem(ownerClient), { optionGroups });

  expect(response.body.code).toBe('VALIDATION_FAILED');
});

it('moves an item within its own category', async () => {
  const { ownerClient } = await createStore();
  await createCategoryItems(ownerClient, ['Soup', 'Curry']);
  const [, , cola] = await createCategoryItems(ownerClient, ['Tea', 'Juice', 'Cola']);

  await moveItem(ownerClient, cola, 0);

  expect(await listItemNames(ownerClient)).toEqual(['Soup', 'Curry', 'Cola', 'Tea', 'Juice']);
});

it('applies both of two concurrent moves', async () => {
  const { ownerClient } = await createStore();
  const [tea, , , water] = await createCategoryItems(ownerClient, ['Tea', 'Juice', 'Cola', 'Water']);

  await Promise.all([moveItem(ownerClient, water, 0), moveItem(ownerClient, tea, 3)]);

  expect(await listItemNames(ownerClient)).toEqual(['Water', 'Juice', 'Cola', 'Tea']);
});

it('removes a deleted item from the menu', async () => {
  const { ownerClient } = await createStore();
  const [tea] = await createCategoryItems(ownerClient, ['Tea', 'Juice']);

  await ownerClient.callOperation('deleteItem', { params: { itemId: tea.id } });

  expect(await listItemNames(ownerClient)).toEqual(['Juice']);
});

it.each([
  ['updateItem', { name: 'Wontons', price: 1200 }],
  ['deleteItem', undefined],
])('changes no past order on %s', async (operationId, body) => {
  const { ownerClient, item, order } = await createPendingOrder({ total: 850 });

  await ownerClient.callOperation(operationId, { params: { itemId: item.id }, body });

  expect(await ownerClient.callOperation('getOrder', { params: { orderId: order.id } })).toMatchObject({
    total: 850,
    lines: [{ name: 'Pork dumplings', unitPrice: 850 }],
  });
});

it('refuses item 2001', async () => {
  const { ownerClient, store } = await createStore();
  const { categoryId } = await createItem(ownerClient);
  const row = { storeId: store.id, categoryId, name: 'Tea', price: 350 };
  await database.insert(items).values(Array.from({ length: 1999 }, (_, sortIndex) => ({ ...row, sortIndex })));

  const response = await ownerClient.sendRequest('createItem', { body: { categoryId, name: 'Cola', price: 300 } });

  expect(response.body).toMatchObject({ code: 'ITEM_LIMIT_REACHED', details: { maxCount: 2000 } });
});

it.each([
  ['updateItem', { price: 1 }],
  ['setItemSoldOut', { soldOut: true }],
  ['moveItem', { index: 0 }],
  ['deleteItem', undefined],
  ['deleteItemPhoto', undefined],
])("responds 404 to %s for another store's item", async (operationId, body) => {
  const { ownerClient } = await createStore();
  const { id } = await createItem((await createStore()).ownerClient);

  expect((await ownerClient.sendRequest(operationId, { params: { itemId: id }, body })).status).toBe(404);
});
