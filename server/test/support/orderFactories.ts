import { eq } from 'drizzle-orm';
import { ledgerEntries } from '../../src/database/schema/index.js';
import { createItem, createStore, registerMember } from './factories.js';
import { database } from './testServer.js';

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

export async function createCompletedOrder(options = {}) {
  const fixture = await createReadyOrder(options);
  return { ...fixture, order: await advanceOrder(fixture.ownerClient, fixture.order, 'completed') };
}

/** Submits an order for the fixture's item, and returns the response whatever its status. */
export function submitOrder({ memberClient, item }, overrides = {}) {
  return memberClient.sendRequest('createOrder', { body: buildOrderInput(item, overrides) });
}

export function createManualOrder({ ownerClient, item }, overrides = {}) {
  return ownerClient.callOperation('createManualOrder', { body: buildOrderInput(item, overrides) });
}

/** Calls an operation on one order, and returns the response whatever its status. */
export function sendOrderRequest(client, operationId, order, body?, idempotencyKey?) {
  return client.sendRequest(operationId, { params: { orderId: order.id }, body, idempotencyKey });
}

export function getOrder(staffClient, order) {
  return staffClient.callOperation('getOrder', { params: { orderId: order.id } });
}

export function listOrderLedgerEntries(order) {
  return database
    .select()
    .from(ledgerEntries)
    .where(eq(ledgerEntries.orderId, order.id))
    .orderBy(ledgerEntries.sequenceNumber);
}
