import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { orders } from '../../src/database/schema/index.js';
import { createStaff, registerMember } from '../support/factories.js';
import {
  advanceOrder,
  createCompletedOrder,
  createOrderingStore,
  createPendingOrder,
  createReadyOrder,
  payOrder,
  sendOrderRequest,
  submitOrder,
} from '../support/orderFactories.js';
import { clock, database } from '../support/testServer.js';

async function getCreditedStaffId(order) {
  const [storedOrder] = await database.select().from(orders).where(eq(orders.id, order.id));
  return storedOrder.staffId;
}

describe('status changes', () => {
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
});

describe('payment', () => {
  it('records one of two concurrent payments', async () => {
    const { ownerClient, order } = await createReadyOrder();

    const responses = await Promise.all(
      ['cash', 'card'].map((paymentMethod) => sendOrderRequest(ownerClient, 'recordPayment', order, { paymentMethod })),
    );

    expect(responses.map((response) => response.body.code).sort()).toEqual(['ORDER_ALREADY_PAID', undefined]);
  });

  it('is refused for a cancelled order', async () => {
    const { ownerClient, order } = await createPendingOrder();
    await advanceOrder(ownerClient, order, 'cancelled');

    const response = await sendOrderRequest(ownerClient, 'recordPayment', order, { paymentMethod: 'cash' });

    expect(response.body.code).toBe('ORDER_NOT_PAYABLE');
  });

  it.each(['cancelled', 'rejected'])('is refunded when the order is %s', async (status) => {
    const { ownerClient, order } = await createPendingOrder({ total: 850 });
    await payOrder(ownerClient, order, 'card');

    const response = await sendOrderRequest(ownerClient, 'updateOrderStatus', order, {
      status,
      expectedStatus: 'pending',
      reason: 'Sold out',
    });

    expect(response.body).toMatchObject({ refundedTotal: 850, paymentMethod: 'card' });
  });
});

describe('cancellation by the member', () => {
  it('cancels a pending order', async () => {
    const { memberClient, order } = await createPendingOrder();

    expect((await sendOrderRequest(memberClient, 'cancelMemberOrder', order)).body.status).toBe('cancelled');
  });

  it('is refused for an accepted order', async () => {
    const { ownerClient, memberClient, order } = await createPendingOrder();
    await advanceOrder(ownerClient, order, 'accepted');

    expect((await sendOrderRequest(memberClient, 'cancelMemberOrder', order)).body.code).toBe(
      'ORDER_TRANSITION_INVALID',
    );
  });

  it('is refused for a paid order', async () => {
    const { ownerClient, memberClient, order } = await createPendingOrder();
    await payOrder(ownerClient, order);

    expect((await sendOrderRequest(memberClient, 'cancelMemberOrder', order)).body.code).toBe('ORDER_ALREADY_PAID');
  });

  it("responds 404 to another member's order", async () => {
    const { store, order } = await createPendingOrder();
    const { memberClient } = await registerMember(store);

    expect((await sendOrderRequest(memberClient, 'cancelMemberOrder', order)).status).toBe(404);
  });
});
