import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { payments } from '../../src/database/schema/index.js';
import {
  advanceOrder,
  createPendingOrder,
  createReadyOrder,
  listOrderLedgerEntries,
  payOrder,
  sendOrderRequest,
} from '../support/orderFactories.js';
import { clock, database } from '../support/testServer.js';

const COMPLETION = { status: 'completed', expectedStatus: 'ready' };
const SUNDAY_NOON = '2027-01-31T12:00:00-05:00';
const MONDAY_EVENING = '2027-02-01T21:00:00-05:00';
const TUESDAY_MORNING = '2027-02-02T09:00:00-05:00';

function listPayments(order) {
  return database.select().from(payments).where(eq(payments.orderId, order.id));
}

async function createReadyOrderOnMonday() {
  const fixture = await createReadyOrder();
  clock.setTime(TUESDAY_MORNING);
  return fixture;
}

it('counts cash taken on Monday and sent on Tuesday for Monday', async () => {
  const { ownerClient, order } = await createReadyOrderOnMonday();

  await sendOrderRequest(ownerClient, 'recordPayment', order, { paymentMethod: 'cash', occurredAt: MONDAY_EVENING });

  expect(await listPayments(order)).toMatchObject([{ businessDate: '2027-02-01' }]);
});

it("is capped at the server's time", async () => {
  const { ownerClient, order } = await createReadyOrder();

  await sendOrderRequest(ownerClient, 'recordPayment', order, { paymentMethod: 'cash', occurredAt: TUESDAY_MORNING });

  expect(await listPayments(order)).toMatchObject([{ businessDate: '2027-02-01' }]);
});

it("dates a payment from a device whose clock is a day behind at the order's creation", async () => {
  const { ownerClient, order } = await createReadyOrder();

  await sendOrderRequest(ownerClient, 'recordPayment', order, { paymentMethod: 'cash', occurredAt: SUNDAY_NOON });

  expect(await listPayments(order)).toMatchObject([{ businessDate: '2027-02-01' }]);
});

it("dates a status change from a device whose clock is a day behind at the order's creation", async () => {
  const { ownerClient, order } = await createReadyOrder();

  const response = await sendOrderRequest(ownerClient, 'updateOrderStatus', order, {
    ...COMPLETION,
    occurredAt: SUNDAY_NOON,
  });

  expect(response.body.events.at(-1).occurredAt).toBe('2027-02-01T17:00:00.000Z');
});

it("refunds on Tuesday when Monday's cancellation arrives after Tuesday's payment", async () => {
  const { ownerClient, order } = await createPendingOrder();
  clock.setTime(TUESDAY_MORNING);
  await payOrder(ownerClient, order);

  await sendOrderRequest(ownerClient, 'updateOrderStatus', order, {
    status: 'cancelled',
    expectedStatus: 'pending',
    occurredAt: MONDAY_EVENING,
  });

  expect(await listPayments(order)).toMatchObject([{ businessDate: '2027-02-02' }, { businessDate: '2027-02-02' }]);
});

it('settles on Monday when payment and Complete both occurred on Monday', async () => {
  const { ownerClient, order } = await createReadyOrderOnMonday();
  await sendOrderRequest(ownerClient, 'recordPayment', order, { paymentMethod: 'cash', occurredAt: MONDAY_EVENING });

  await sendOrderRequest(ownerClient, 'updateOrderStatus', order, { ...COMPLETION, occurredAt: MONDAY_EVENING });

  expect(await listOrderLedgerEntries(order)).toMatchObject([{ businessDate: '2027-02-01' }]);
});

it("settles on Tuesday when Monday's Complete arrives after Tuesday's payment", async () => {
  const { ownerClient, order } = await createReadyOrderOnMonday();
  await payOrder(ownerClient, order);

  await sendOrderRequest(ownerClient, 'updateOrderStatus', order, { ...COMPLETION, occurredAt: MONDAY_EVENING });

  expect(await listOrderLedgerEntries(order)).toMatchObject([{ businessDate: '2027-02-02' }]);
});

it("settles on Tuesday when Monday's payment arrives after Tuesday's Complete", async () => {
  const { ownerClient, order } = await createReadyOrderOnMonday();
  await advanceOrder(ownerClient, order, 'completed');

  await sendOrderRequest(ownerClient, 'recordPayment', order, { paymentMethod: 'cash', occurredAt: MONDAY_EVENING });

  expect(await listOrderLedgerEntries(order)).toMatchObject([{ businessDate: '2027-02-02' }]);
});
