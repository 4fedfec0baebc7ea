import { expect, it } from 'vitest';
import { getStoreById, updateStore } from '../../src/modules/stores/stores.repository.js';
import { ALL_WEEKDAYS, createClient, createStore } from '../support/factories.js';
import { advanceOrder, buildOrderInput, createOrderingStore } from '../support/orderFactories.js';
import { clock, database, logLines } from '../support/testServer.js';

async function getDisplayToken(store) {
  return (await getStoreById(database, store.id)).displayToken;
}

async function requestDisplay(store, displayToken?) {
  const params = { storeSlug: store.slug, displayToken: displayToken ?? (await getDisplayToken(store)) };
  return createClient().sendRequest('getNumberDisplay', { params });
}

async function createOrderWithStatuses({ ownerClient, memberClient, item }, statuses, overrides?) {
  clock.advanceBy(1000);
  const order = await memberClient.callOperation('createOrder', { body: buildOrderInput(item, overrides) });
  return advanceOrder(ownerClient, order, ...statuses);
}

it('returns the numbers of accepted and ready orders, and nothing else', async () => {
  const fixture = await createOrderingStore();
  await createOrderWithStatuses(fixture, []);
  await createOrderWithStatuses(fixture, ['accepted']);
  await createOrderWithStatuses(fixture, ['accepted', 'ready']);
  await createOrderWithStatuses(fixture, ['accepted', 'ready', 'completed']);

  expect((await requestDisplay(fixture.store)).body).toEqual({ preparingNumbers: [2], readyNumbers: [3] });
});

it('lists the order that became ready last first', async () => {
  const fixture = await createOrderingStore();
  await createOrderWithStatuses(fixture, ['accepted', 'ready']);
  await createOrderWithStatuses(fixture, ['accepted', 'ready']);

  expect((await requestDisplay(fixture.store)).body.readyNumbers).toEqual([2, 1]);
});

it('omits an order due on a later date', async () => {
  const openingHours = ALL_WEEKDAYS.map((weekday) => ({ weekday, startTime: '08:00', endTime: '11:00' }));
  const fixture = await createOrderingStore({ openingHours });
  await createOrderWithStatuses(fixture, ['accepted'], { scheduledFor: '2027-02-02T14:00:00Z' });

  expect((await requestDisplay(fixture.store)).body.preparingNumbers).toEqual([]);
});

it("does not show yesterday's uncollected 001 as ready while today's 001 is being prepared", async () => {
  const fixture = await createOrderingStore();
  await createOrderWithStatuses(fixture, ['accepted', 'ready']);
  clock.setTime('2027-02-02T17:00:00Z');
  await createOrderWithStatuses(fixture, ['accepted']);

  expect((await requestDisplay(fixture.store)).body).toEqual({ preparingNumbers: [1], readyNumbers: [] });
});

it("responds 404 to another store's displayToken", async () => {
  const { store } = await createStore();
  const { store: otherStore } = await createStore();

  expect((await requestDisplay(store, await getDisplayToken(otherStore))).status).toBe(404);
});

it('responds 404 to a displayToken that has been replaced', async () => {
  const { store } = await createStore();
  const replacedToken = await getDisplayToken(store);
  await updateStore(database, store.id, { displayToken: 'new-token' });

  expect((await requestDisplay(store, replacedToken)).status).toBe(404);
});

it('keeps displayToken out of the log', async () => {
  const { store } = await createStore();

  await requestDisplay(store);

  expect(logLines.join()).not.toContain(await getDisplayToken(store));
});
