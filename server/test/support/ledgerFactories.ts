import { createItem, createStore, registerMember } from './factories.js';
import { advanceOrder, buildOrderInput, payOrder } from './orderFactories.js';

/** Tuesday 2027-02-02, 12:00 in America/New_York: one day after DEFAULT_TIME. */
export const NEXT_DAY_TIME = '2027-02-02T17:00:00Z';

export const EXPENSE_INPUT = { amount: 4500, category: 'supplies', paymentMethod: 'cash' };

export function createExpense(staffClient, overrides = {}) {
  return staffClient.callOperation('createLedgerEntry', { body: { ...EXPENSE_INPUT, ...overrides } });
}

export function listLedgerEntries(staffClient, query = {}) {
  return staffClient.callOperation('listLedgerEntries', { query });
}

export function getReport(staffClient, query = {}) {
  return staffClient.callOperation('getReport', { query });
}

export function createTopUp(staffClient, member, body) {
  return staffClient.callOperation('createTopUp', {
    params: { memberId: member.id },
    body: { paymentMethod: 'cash', ...body },
  });
}

export function refundOrder(staffClient, order, amount) {
  return staffClient.callOperation('refundOrder', {
    params: { orderId: order.id },
    body: { amount, reason: 'Cold soup' },
  });
}

/** Enters, pays and completes a manual order for one unit of `item`. */
export async function settleManualOrder(staffClient, item, { paymentMethod = 'cash', ...overrides } = {}) {
  const order = await staffClient.callOperation('createManualOrder', { body: buildOrderInput(item, overrides) });
  await payOrder(staffClient, order, paymentMethod);
  return advanceOrder(staffClient, order, 'ready', 'completed');
}

/** Creates a store with one member and one item, whose price is 4800 and whose cost is 1500 by default. */
export async function createLedgerStore({ price = 4800, cost = 1500, ...storeOverrides } = {}) {
  const fixture = await createStore(storeOverrides);
  const item = await createItem(fixture.ownerClient, { price, cost });
  return { ...fixture, item, ...(await registerMember(fixture.store)) };
}

export async function createStoreWithSettledOrder(options = {}) {
  const fixture = await createLedgerStore(options);
  return {
    ...fixture,
    order: await settleManualOrder(fixture.ownerClient, fixture.item, { memberId: fixture.member.id }),
  };
}
