import { createItem, createStore, registerMember } from './factories.js';

/** The body of a pickup order for one unit of `item`. */
export function buildOrderInput(item, overrides = {}) {
  return { mode: 'pickup', lines: [{ itemId: item.id, quantity: 1 }], expectedTotal: item.price, ...overrides };
}

/** Creates a store with one item and one member. */
export async function createOrderingStore({ price = 850, ...storeOverrides } = {}) {
  const { ownerClient, store, owner } = await createStore(storeOverrides);
  const item = await createItem(ownerClient, { price });
  return { ownerClient, store, owner, item, ...(await registerMember(store)) };
}

/** Moves `order` through each of `statuses` in turn, and returns the result. */
export async function advanceOrder(staffClient, order, ...statuses) {
  let currentOrder = order;
  for (const status of statuses) {
    currentOrder = await staffClient.callOperation('updateOrderStatus', {
      params: { orderId: order.id },
      body: { status, expectedStatus: currentOrder.status },
    });
  }
  return currentOrder;
}

export function payOrder(staffClient, order, paymentMethod = 'cash') {
  return staffClient.callOperation('recordPayment', { params: { orderId: order.id }, body: { paymentMethod } });
}

export async function createPendingOrder({ total = 850, ...storeOverrides } = {}) {
  const fixture = await createOrderingStore({ price: total, ...storeOverrides });
  const order = await fixture.memberClient.callOperation('createOrder', { body: buildOrderInput(fixture.item) });
  return { ...fixture, order };
}

export async function createReadyOrder({ paymentMethod, ...options } = {}) {
  const fixture = await createPendingOrder(options);
  const order = await advanceOrder(fixture.ownerClient, fixture.order, 'accepted', 'ready');
  return { ...fixture, order: paymentMethod ? await payOrder(fixture.ownerClient, order, paymentMethod) : order };
}
