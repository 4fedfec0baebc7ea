import { expect, it } from 'vitest';
import {
  createManualOrder,
  createOrderingStore,
  createPendingOrder,
  getOrder,
  submitOrder,
} from '../support/orderFactories.js';
import { clock } from '../support/testServer.js';

const TUESDAY_NOON = '2027-02-02T12:00:00-05:00';

it("gives an order placed on Monday for Tuesday Tuesday's number 1", async () => {
  const fixture = await createPendingOrder();

  const response = await submitOrder(fixture, { scheduledFor: TUESDAY_NOON });

  expect(response.body).toMatchObject({ businessDate: '2027-02-02', number: 1 });
});

it("gives Tuesday's first manual order number 2 after an order placed on Monday for Tuesday", async () => {
  const fixture = await createOrderingStore();
  await submitOrder(fixture, { scheduledFor: TUESDAY_NOON });
  clock.setTime('2027-02-02T09:00:00-05:00');

  expect((await createManualOrder(fixture)).number).toBe(2);
});

it('continues the numbers after midnight until businessDayStartTime', async () => {
  const fixture = await createPendingOrder({ businessDayStartTime: '05:00' });
  clock.setTime('2027-02-02T04:59:00-05:00');

  expect(await createManualOrder(fixture)).toMatchObject({ businessDate: '2027-02-01', number: 2 });
});

it('restarts the numbers at businessDayStartTime', async () => {
  const fixture = await createPendingOrder({ businessDayStartTime: '05:00' });
  clock.setTime('2027-02-02T05:00:00-05:00');

  expect(await createManualOrder(fixture)).toMatchObject({ businessDate: '2027-02-02', number: 1 });
});

it('keeps the businessDate of an order when businessDayStartTime changes', async () => {
  clock.setTime('2027-02-02T01:00:00-05:00');
  const { ownerClient, order } = await createPendingOrder();

  await ownerClient.callOperation('updateStore', { body: { businessDayStartTime: '05:00' } });

  expect((await getOrder(ownerClient, order)).businessDate).toBe('2027-02-02');
});

it('uses no number for a refused order', async () => {
  const fixture = await createOrderingStore();
  await submitOrder(fixture, { expectedTotal: 1 });

  expect((await submitOrder(fixture)).body.number).toBe(1);
});
