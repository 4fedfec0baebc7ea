import { advanceOrder, createItem, createStore, recordCashPayment } from './factories';

/** Creates a store with one completed order of 48.00, paid in cash, whose item costs 15.00. */
export async function createStoreWithIncome(request, { storeOverrides = {}, itemOverrides = {} } = {}) {
  const fixture = await createStore(request, storeOverrides);
  const { ownerClient } = fixture;
  const item = await createItem(ownerClient, { price: 4800, cost: 1500, ...itemOverrides });
  const order = await ownerClient.callOperation('createManualOrder', {
    body: { mode: 'pickup', lines: [{ itemId: item.id, quantity: 1 }], expectedTotal: item.price },
  });
  await recordCashPayment(ownerClient, order);
  await advanceOrder(ownerClient, order, 'ready', 'completed');
  return fixture;
}

export function createExpense(ownerClient, overrides = {}) {
  return ownerClient.callOperation('createLedgerEntry', {
    body: { amount: 1250, category: 'supplies', paymentMethod: 'cash', note: 'Napkins', ...overrides },
  });
}
