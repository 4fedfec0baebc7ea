import { describe, expect, it } from 'vitest';
import { registerMember } from '../support/factories.js';
import {
  advanceOrder,
  buildOrderInput,
  createCompletedOrder,
  createOrderingStore,
  createPendingOrder,
  createReadyOrder,
  sendOrderRequest,
} from '../support/orderFactories.js';

const COMPLETION = { status: 'completed', expectedStatus: 'ready' };

function submitWithKey({ memberClient, item }, overrides = {}) {
  return memberClient.sendRequest('createOrder', { body: buildOrderInput(item, overrides), idempotencyKey: 'key-1' });
}

function getSubmission(memberClient) {
  return memberClient.callOperation('getOrderSubmission', { params: { idempotencyKey: 'key-1' } });
}

describe('Idempotency-Key', () => {
  it('returns the first order when a submit is repeated after the store has paused', async () => {
    const fixture = await createOrderingStore();
    const { body: order } = await submitWithKey(fixture);
    await fixture.ownerClient.callOperation('setStorePause', { body: { duration: 'rest_of_day' } });

    expect((await submitWithKey(fixture)).body).toMatchObject({ id: order.id, number: 1 });
  });

  it('is refused with another body', async () => {
    const fixture = await createOrderingStore();
    await submitWithKey(fixture);

    expect((await submitWithKey(fixture, { note: 'No onions' })).body.code).toBe('IDEMPOTENCY_KEY_REUSED');
  });

  it('is not stored by a refused request', async () => {
    const fixture = await createOrderingStore();
    await submitWithKey(fixture, { expectedTotal: 1 });

    expect((await submitWithKey(fixture)).status).toBe(200);
  });

  it('is scoped to the caller', async () => {
    const fixture = await createOrderingStore();
    await submitWithKey(fixture);
    const { memberClient } = await registerMember(fixture.store);

    expect((await submitWithKey({ ...fixture, memberClient })).body.number).toBe(2);
  });

  it('is scoped to the operation', async () => {
    const { ownerClient, order } = await createReadyOrder();
    await sendOrderRequest(ownerClient, 'recordPayment', order, { paymentMethod: 'cash' }, 'key-1');

    const response = await sendOrderRequest(ownerClient, 'updateOrderStatus', order, COMPLETION, 'key-1');

    expect(response.body.status).toBe('completed');
  });

  it('adds points once when Complete is repeated', async () => {
    const { ownerClient, order } = await createReadyOrder({ total: 4800, paymentMethod: 'cash' });
    await sendOrderRequest(ownerClient, 'updateOrderStatus', order, COMPLETION, 'key-1');

    const response = await sendOrderRequest(ownerClient, 'updateOrderStatus', order, COMPLETION, 'key-1');

    expect(response.body.member.points).toBe(48);
  });

  it('refunds once when a refund is repeated', async () => {
    const { ownerClient, order } = await createCompletedOrder({ total: 4800, paymentMethod: 'cash' });
    const refund = { amount: 1000, reason: 'Cold' };
    await sendOrderRequest(ownerClient, 'refundOrder', order, refund, 'key-1');

    expect((await sendOrderRequest(ownerClient, 'refundOrder', order, refund, 'key-1')).body.refundedTotal).toBe(1000);
  });
});

describe('getOrderSubmission', () => {
  it('returns the id of the order that the key made', async () => {
    const fixture = await createOrderingStore();
    const { body: order } = await submitWithKey(fixture);

    expect(await getSubmission(fixture.memberClient)).toEqual({ orderId: order.id });
  });

  it("returns null for another device's key", async () => {
    const fixture = await createOrderingStore();
    await submitWithKey(fixture);
    const { memberClient } = await registerMember(fixture.store, { phone: fixture.member.phone });

    expect(await getSubmission(memberClient)).toEqual({ orderId: null });
  });
});

describe('expectedStatus', () => {
  it('lets one of two concurrent status changes succeed', async () => {
    const { ownerClient, order } = await createPendingOrder();

    const responses = await Promise.all(
      ['accepted', 'cancelled'].map((status) =>
        sendOrderRequest(ownerClient, 'updateOrderStatus', order, { status, expectedStatus: 'pending' }),
      ),
    );

    expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
  });

  it('returns the current order when it is stale', async () => {
    const { ownerClient, order } = await createPendingOrder();
    await advanceOrder(ownerClient, order, 'cancelled');

    const response = await sendOrderRequest(ownerClient, 'updateOrderStatus', order, {
      status: 'accepted',
      expectedStatus: 'pending',
    });

    expect(response.body).toMatchObject({
      code: 'ORDER_STATUS_CONFLICT',
      details: { order: { id: order.id, status: 'cancelled' } },
    });
  });
});
