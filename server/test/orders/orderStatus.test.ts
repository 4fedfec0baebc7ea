import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { orders } from '../../src/database/schema/index.js';
import { createStaff } from '../support/factories.js';
import {
  advanceOrder,
  createCompletedOrder,
  createOrderingStore,
  createPendingOrder,
  createReadyOrder,
  sendOrderRequest,
  submitOrder,
} from '../support/orderFactories.js';
import { clock, database } from '../support/testServer.js';

async function getCreditedStaffId(order) {
  const [storedOrder] = await database.select().from(orders).where(eq(orders.id, order.id));
  return storedOrder.staffId;
}

it('skips pending with autoAccept', async () => {
  expect((await submitOrder(await createOrderingStore({ autoAccept: true }))).body.status).toBe('accepted');
});

it('refuses to cancel a ready order', async () => {
  const { ownerClient, order } = await createReadyOrder();

  const response = await sendOrderRequest(ownerClient, 'updateOrderStatus', order, {
    status: 'cancelled',
    expectedStatus: 'ready',
  });

  expect(response.body.code).toBe('ORDER_TRANSITION_INVALID');
});

it('refuses a rejection without a reason', async () => {
  const { ownerClient, order } = await createPendingOrder();

  const response = await sendOrderRequest(ownerClient, 'updateOrderStatus', order, {
    status: 'rejected',
    expectedStatus: 'pending',
  });

  expect(response.body.details.issues).toMatchObject([{ path: 'body.reason' }]);
});

it('shows the reason of a rejection to the member', async () => {
  const { ownerClient, memberClient, order } = await createPendingOrder();

  await sendOrderRequest(ownerClient, 'updateOrderStatus', order, {
    status: 'rejected',
    expectedStatus: 'pending',
    reason: 'Too busy',
  });

  expect((await sendOrderRequest(memberClient, 'getMemberOrder', order)).body.statusReason).toBe('Too busy');
});

it('records each status change, payment and refund with its staff member and time', async () => {
  const { ownerClient, order } = await createCompletedOrder({ paymentMethod: 'card' });
  clock.setTime('2027-02-01T18:00:00.000Z');

  const response = await sendOrderRequest(ownerClient, 'refundOrder', order, { amount: 100, reason: 'Cold' });

  expect(response.body.events).toMatchObject([
    { type: 'created', staffName: null, occurredAt: '2027-02-01T17:00:00.000Z' },
    { type: 'status_changed', status: 'accepted', staffName: 'Sam Okoro' },
    { type: 'status_changed', status: 'ready', staffName: 'Sam Okoro' },
    { type: 'paid', amount: 850, paymentMethod: 'card', staffName: 'Sam Okoro' },
    { type: 'status_changed', status: 'completed', staffName: 'Sam Okoro' },
    { type: 'refunded', amount: 100, staffName: 'Sam Okoro', occurredAt: '2027-02-01T18:00:00.000Z' },
  ]);
});

it('credits the sale to the staff member who accepted the order', async () => {
  const { store, owner, order } = await createReadyOrder();
  const { staffClient } = await createStaff(store, ['orders.manage']);

  await advanceOrder(staffClient, order, 'completed');

  expect(await getCreditedStaffId(order)).toBe(owner.id);
});

it('credits an auto-accepted order to the staff member who completed it', async () => {
  const { ownerClient, store, order } = await createPendingOrder({ autoAccept: true });
  const { staffClient, staff } = await createStaff(store, ['orders.manage']);

  await advanceOrder(staffClient, await advanceOrder(ownerClient, order, 'ready'), 'completed');

  expect(await getCreditedStaffId(order)).toBe(staff.id);
});
