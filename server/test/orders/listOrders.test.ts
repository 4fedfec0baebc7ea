import { expect, it } from 'vitest';
import { createCompletedOrder, createOrderingStore, createReadyOrder, submitOrder } from '../support/orderFactories.js';
import { clock } from '../support/testServer.js';

const TUESDAY_NOON = '2027-02-02T12:00:00-05:00';

async function listBoardOrders(staffClient) {
  return (await staffClient.callOperation('listOrders')).orders;
}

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
