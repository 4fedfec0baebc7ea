import { expect, it } from 'vitest';
import { registerMember } from '../support/factories.js';
import { advanceOrder, createPendingOrder, payOrder, sendOrderRequest } from '../support/orderFactories.js';

it('cancels a pending order', async () => {
  const { memberClient, order } = await createPendingOrder();

  expect((await sendOrderRequest(memberClient, 'cancelMemberOrder', order)).body.status).toBe('cancelled');
});

it('is refused for an accepted order', async () => {
  const { ownerClient, memberClient, order } = await createPendingOrder();
  await advanceOrder(ownerClient, order, 'accepted');

  expect((await sendOrderRequest(memberClient, 'cancelMemberOrder', order)).body.code).toBe('ORDER_TRANSITION_INVALID');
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
