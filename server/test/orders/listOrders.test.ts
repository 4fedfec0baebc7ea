import { describe, expect, it } from 'vitest';
import { createStore, registerMember } from '../support/factories.js';
import {
  createCompletedOrder,
  createManualOrder,
  createOrderingStore,
  createPendingOrder,
  createReadyOrder,
  submitOrder,
} from '../support/orderFactories.js';
import { clock } from '../support/testServer.js';

const TUESDAY_NOON = '2027-02-02T12:00:00-05:00';

async function listBoardOrders(staffClient) {
  return (await staffClient.callOperation('listOrders')).orders;
}

async function searchOrders(staffClient, query) {
  return (await staffClient.callOperation('searchOrders', { query })).entries;
}

describe('the board', () => {
  it("lists today's settled order", async () => {
    const { ownerClient } = await createCompletedOrder({ paymentMethod: 'cash' });

    expect(await listBoardOrders(ownerClient)).toMatchObject([{ status: 'completed' }]);
  });

  it("omits yesterday's settled order", async () => {
    const { ownerClient } = await createCompletedOrder({ paymentMethod: 'cash' });
    clock.setTime(TUESDAY_NOON);

    expect(await listBoardOrders(ownerClient)).toEqual([]);
  });

  it.each([
    ['open', createReadyOrder],
    ['unpaid', createCompletedOrder],
  ])("lists yesterday's %s order", async (_name, createOrder) => {
    const { ownerClient } = await createOrder();
    clock.setTime(TUESDAY_NOON);

    expect(await listBoardOrders(ownerClient)).toMatchObject([{ businessDate: '2027-02-01' }]);
  });

  it('lists an order that is scheduled for tomorrow', async () => {
    const fixture = await createOrderingStore();
    await submitOrder(fixture, { scheduledFor: TUESDAY_NOON });

    expect(await listBoardOrders(fixture.ownerClient)).toMatchObject([{ businessDate: '2027-02-02' }]);
  });
});

describe('searchOrders', () => {
  it('finds a number on every date, newest first', async () => {
    const fixture = await createPendingOrder();
    await createManualOrder(fixture);
    clock.setTime(TUESDAY_NOON);
    await createManualOrder(fixture);

    expect(await searchOrders(fixture.ownerClient, { text: '001' })).toMatchObject([
      { number: 1, businessDate: '2027-02-02' },
      { number: 1, businessDate: '2027-02-01' },
    ]);
  });

  it("finds part of a member's name whatever its letter case and diacritics", async () => {
    const fixture = await createPendingOrder();
    await submitOrder({ ...fixture, ...(await registerMember(fixture.store, { name: 'Zoë Lind' })) });

    expect(await searchOrders(fixture.ownerClient, { text: 'ZOE' })).toMatchObject([{ memberName: 'Zoë Lind' }]);
  });

  it('matches % literally', async () => {
    const { ownerClient } = await createPendingOrder();

    expect(await searchOrders(ownerClient, { text: '%' })).toEqual([]);
  });

  it('finds nothing for a number beyond the integer range', async () => {
    const { ownerClient } = await createPendingOrder();

    expect(await searchOrders(ownerClient, { text: '99999999999' })).toEqual([]);
  });

  it('filters by memberId', async () => {
    const fixture = await createPendingOrder();
    await createManualOrder(fixture);

    expect(await searchOrders(fixture.ownerClient, { memberId: fixture.member.id })).toMatchObject([{ number: 1 }]);
  });

  it("responds 404 to another store's memberId", async () => {
    const { member } = await createPendingOrder();
    const { ownerClient } = await createStore();

    expect((await ownerClient.sendRequest('searchOrders', { query: { memberId: member.id } })).status).toBe(404);
  });
});
