import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { orderLines } from '../../src/database/schema/index.js';
import { createItem } from '../support/factories.js';
import { createOrderingStore, submitOrder } from '../support/orderFactories.js';
import { database } from '../support/testServer.js';

const REGULAR = { id: randomUUID(), name: 'Regular', priceDelta: 0, soldOut: false };
const LARGE = { id: randomUUID(), name: 'Large', priceDelta: 200, soldOut: false };
const SIZE_GROUP = { id: randomUUID(), name: 'Size', minSelections: 1, maxSelections: 1, choices: [REGULAR, LARGE] };

function updateItem({ ownerClient, item }, body) {
  return ownerClient.callOperation('updateItem', { params: { itemId: item.id }, body });
}

function buildLine(item, choices = []) {
  return { itemId: item.id, quantity: 1, choiceIds: choices.map((choice) => choice.id) };
}

/** The item costs 850, and 1050 in size Large. */
async function createStoreWithSizes() {
  const fixture = await createOrderingStore({ price: 850 });
  await updateItem(fixture, { cost: 240, optionGroups: [SIZE_GROUP] });
  return fixture;
}

function submitLargeItem(fixture) {
  return submitOrder(fixture, { lines: [buildLine(fixture.item, [LARGE])], expectedTotal: 1050 });
}

describe('options', () => {
  it('adds the priceDelta of a choice to unitPrice', async () => {
    const response = await submitLargeItem(await createStoreWithSizes());

    expect(response.body.lines).toMatchObject([{ unitPrice: 1050, options: [{ groupName: 'Size', name: 'Large' }] }]);
  });

  it.each([
    ['fewer than minSelections', []],
    ['more than maxSelections', [REGULAR, LARGE]],
  ])('names the group that has %s', async (_name, choices) => {
    const fixture = await createStoreWithSizes();

    const response = await submitOrder(fixture, { lines: [buildLine(fixture.item, choices)] });

    expect(response.body).toMatchObject({ code: 'OPTION_SELECTION_INVALID', details: { groupName: 'Size' } });
  });

  it('ignores a price in the request', async () => {
    const fixture = await createOrderingStore({ price: 850 });

    const response = await submitOrder(fixture, { lines: [{ ...buildLine(fixture.item), unitPrice: 1 }] });

    expect(response.body.total).toBe(850);
  });
});

describe('a stale cart', () => {
  it('gets the index of the line whose item gained a required group from a quote', async () => {
    const fixture = await createOrderingStore();
    const lines = [buildLine(await createItem(fixture.ownerClient)), buildLine(fixture.item)];
    await updateItem(fixture, { optionGroups: [SIZE_GROUP] });

    const response = await fixture.memberClient.sendRequest('quoteMemberOrder', { body: { mode: 'pickup', lines } });

    expect(response.body).toMatchObject({
      code: 'OPTION_SELECTION_INVALID',
      details: { lineIndex: 1, groupName: 'Size' },
    });
  });

  it('gets the indexes of all unavailable lines before any option refusal', async () => {
    const fixture = await createStoreWithSizes();
    const soldOutItem = await createItem(fixture.ownerClient, { soldOut: true });

    const response = await submitOrder(fixture, {
      lines: [buildLine(fixture.item), buildLine(soldOutItem), buildLine(soldOutItem)],
    });

    expect(response.body).toMatchObject({ code: 'LINES_UNAVAILABLE', details: { lineIndexes: [1, 2] } });
  });

  it.each([
    ['item is sold out', { soldOut: true }],
    ['choice is sold out', { optionGroups: [{ ...SIZE_GROUP, choices: [REGULAR, { ...LARGE, soldOut: true }] }] }],
    ['choice is deleted', { optionGroups: [{ ...SIZE_GROUP, choices: [REGULAR] }] }],
  ])('is refused when its %s', async (_name, changes) => {
    const fixture = await createStoreWithSizes();
    await updateItem(fixture, changes);

    expect((await submitLargeItem(fixture)).body).toMatchObject({
      code: 'LINES_UNAVAILABLE',
      details: { lineIndexes: [0] },
    });
  });

  it('is refused when its item is deleted', async () => {
    const fixture = await createOrderingStore();
    await fixture.ownerClient.callOperation('deleteItem', { params: { itemId: fixture.item.id } });

    expect((await submitOrder(fixture)).body.code).toBe('LINES_UNAVAILABLE');
  });

  it("is refused when its item's category is deleted", async () => {
    const fixture = await createOrderingStore();
    await fixture.ownerClient.callOperation('deleteCategory', { params: { categoryId: fixture.item.categoryId } });

    expect((await submitOrder(fixture)).body.code).toBe('LINES_UNAVAILABLE');
  });

  it('gets 404 for an itemId that the store never had', async () => {
    const response = await submitOrder(await createOrderingStore(), { lines: [buildLine({ id: randomUUID() })] });

    expect(response.status).toBe(404);
  });

  it('makes no order when a price has changed', async () => {
    const fixture = await createOrderingStore({ price: 850 });
    await updateItem(fixture, { price: 900 });

    await submitOrder(fixture, { expectedTotal: 850 });

    expect((await fixture.ownerClient.callOperation('listOrders')).orders).toEqual([]);
  });
});

describe('the snapshot in an order line', () => {
  const EXPECTED_LINES = [{ name: 'Pork dumplings', options: [{ name: 'Large' }], unitPrice: 1050, unitCost: 240 }];

  function listStoredLines(order) {
    return database.select().from(orderLines).where(eq(orderLines.orderId, order.id));
  }

  it('is unchanged after the item is edited', async () => {
    const fixture = await createStoreWithSizes();
    const { body: order } = await submitLargeItem(fixture);

    await updateItem(fixture, { name: 'Beef dumplings', price: 990, cost: 300, optionGroups: [] });

    expect(await listStoredLines(order)).toMatchObject(EXPECTED_LINES);
  });

  it('is unchanged after the item is deleted', async () => {
    const fixture = await createStoreWithSizes();
    const { body: order } = await submitLargeItem(fixture);

    await fixture.ownerClient.callOperation('deleteItem', { params: { itemId: fixture.item.id } });

    expect(await listStoredLines(order)).toMatchObject(EXPECTED_LINES);
  });
});
