import { expect, it } from 'vitest';
import { registerMember } from '../support/factories.js';
import {
  buildOrderInput,
  createManualOrder,
  createOrderingStore,
  createPendingOrder,
  submitOrder,
} from '../support/orderFactories.js';
import { context, pushSender } from '../support/testServer.js';

it('makes the first order of the day pending with number 1', async () => {
  const { order } = await createPendingOrder();

  expect(order).toMatchObject({ status: 'pending', number: 1, businessDate: '2027-02-01' });
});

it('gives 50 concurrent orders the numbers 1 to 50', async () => {
  const { store, item } = await createOrderingStore();
  const members = await Promise.all(Array.from({ length: 50 }, () => registerMember(store)));

  const orders = await Promise.all(
    members.map(({ memberClient }) => memberClient.callOperation('createOrder', { body: buildOrderInput(item) })),
  );

  expect(orders.map((order) => order.number).sort((first, second) => first - second)).toEqual(
    Array.from({ length: 50 }, (_value, index) => index + 1),
  );
});

it('makes one order from concurrent submits with one Idempotency-Key', async () => {
  const { ownerClient, memberClient, item } = await createOrderingStore();
  const request = { body: buildOrderInput(item), idempotencyKey: 'submit-1' };

  await Promise.all([
    memberClient.callOperation('createOrder', request),
    memberClient.callOperation('createOrder', request),
  ]);

  expect((await ownerClient.callOperation('listOrders')).orders).toHaveLength(1);
});

it('refuses an expectedTotal that differs from the total', async () => {
  const { memberClient, item } = await createOrderingStore({ price: 850 });

  const response = await memberClient.sendRequest('createOrder', {
    body: buildOrderInput(item, { expectedTotal: 800 }),
  });

  expect(response.body).toMatchObject({ code: 'TOTAL_CHANGED', details: { total: 850 } });
});

it('takes the dining table from its token', async () => {
  const fixture = await createOrderingStore();
  const { url } = await fixture.ownerClient.callOperation('createDiningTable', { body: { label: '6' } });

  const response = await submitOrder(fixture, {
    mode: 'dine_in',
    diningTableToken: new URL(url).searchParams.get('table'),
  });

  expect(response.body.diningTableLabel).toBe('6');
});

it('refuses dine-in with an unknown diningTableToken', async () => {
  const response = await submitOrder(await createOrderingStore(), { mode: 'dine_in', diningTableToken: 'unknown' });

  expect(response.body.code).toBe('DINING_TABLE_TOKEN_INVALID');
});

it("pushes a member's order to staff", async () => {
  await createPendingOrder();
  await context.backgroundTasks.waitUntilIdle();

  expect(pushSender.pushes).toMatchObject([{ body: 'New order 001' }]);
});

it('does not push a manual order to staff', async () => {
  await createManualOrder(await createOrderingStore());
  await context.backgroundTasks.waitUntilIdle();

  expect(pushSender.pushes).toEqual([]);
});
