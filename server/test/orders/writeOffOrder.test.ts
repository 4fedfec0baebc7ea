import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { orders } from '../../src/database/schema/index.js';
import {
  createCompletedOrder,
  createPendingOrder,
  createReadyOrder,
  listOrderLedgerEntries,
  sendOrderRequest,
} from '../support/orderFactories.js';
import { clock, database } from '../support/testServer.js';

function writeOffOrder({ ownerClient, order }) {
  return sendOrderRequest(ownerClient, 'writeOffOrder', order, {
    expectedStatus: order.status,
    reason: 'Never collected',
  });
}

it.each([
  ['ready', createReadyOrder],
  ['completed', createCompletedOrder],
])('writes off an unpaid %s order', async (_status, createOrder) => {
  expect((await writeOffOrder(await createOrder())).body).toMatchObject({
    status: 'written_off',
    statusReason: 'Never collected',
  });
});

it('writes no income', async () => {
  const fixture = await createCompletedOrder();

  await writeOffOrder(fixture);

  expect(await listOrderLedgerEntries(fixture.order)).toEqual([]);
});

it('adds no points', async () => {
  expect((await writeOffOrder(await createCompletedOrder({ total: 4800 }))).body.member.points).toBe(0);
});

it('sets settledBusinessDate to the date of the write-off', async () => {
  const fixture = await createReadyOrder();
  clock.setTime('2027-02-03T12:00:00-05:00');

  await writeOffOrder(fixture);

  expect(await database.select().from(orders).where(eq(orders.id, fixture.order.id))).toMatchObject([
    { settledBusinessDate: '2027-02-03' },
  ]);
});

it('refuses a pending order', async () => {
  expect((await writeOffOrder(await createPendingOrder())).body.code).toBe('ORDER_TRANSITION_INVALID');
});

it('refuses a paid order', async () => {
  expect((await writeOffOrder(await createReadyOrder({ paymentMethod: 'cash' }))).body.code).toBe('ORDER_ALREADY_PAID');
});

it('refuses a payment after the write-off', async () => {
  const fixture = await createReadyOrder();
  await writeOffOrder(fixture);

  const response = await sendOrderRequest(fixture.ownerClient, 'recordPayment', fixture.order, {
    paymentMethod: 'cash',
  });

  expect(response.body.code).toBe('ORDER_NOT_PAYABLE');
});

it('withholds the reason from the member', async () => {
  const fixture = await createReadyOrder();
  await writeOffOrder(fixture);

  const response = await sendOrderRequest(fixture.memberClient, 'getMemberOrder', fixture.order);

  expect(response.body).toMatchObject({ status: 'written_off', statusReason: null });
});
