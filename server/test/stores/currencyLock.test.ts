import { expect, it } from 'vitest';
import { balanceTransactions, ledgerEntries } from '../../src/database/schema/index.js';
import { createStore } from '../support/factories.js';
import { createOrderingStore, createPendingOrder } from '../support/orderFactories.js';
import { clock, database } from '../support/testServer.js';

function sendCurrencyChange(ownerClient, currencyCode) {
  return ownerClient.sendRequest('updateStore', { body: { currencyCode } });
}

it('changes currencyDigits with the currency of a store that has only items and members', async () => {
  const { ownerClient } = await createOrderingStore();

  expect((await sendCurrencyChange(ownerClient, 'JPY')).body).toMatchObject({ currencyCode: 'JPY', currencyDigits: 0 });
});

it('locks the currency after the first order', async () => {
  const { ownerClient } = await createPendingOrder();

  expect((await sendCurrencyChange(ownerClient, 'EUR')).body.code).toBe('CURRENCY_LOCKED');
});

it('locks the currency after the first ledger entry', async () => {
  const { ownerClient, store, owner } = await createStore();
  await database.insert(ledgerEntries).values({
    storeId: store.id,
    staffId: owner.id,
    kind: 'expense',
    source: 'manual',
    category: 'rent',
    amount: 100,
    businessDate: '2027-02-01',
    occurredAt: clock.now(),
  });

  expect((await sendCurrencyChange(ownerClient, 'EUR')).body.code).toBe('CURRENCY_LOCKED');
});

it('locks the currency after the first balance transaction', async () => {
  const { ownerClient, store, member } = await createOrderingStore();
  await database
    .insert(balanceTransactions)
    .values({ storeId: store.id, memberId: member.id, kind: 'top_up', amount: 100, createdAt: clock.now() });

  expect((await sendCurrencyChange(ownerClient, 'EUR')).body.code).toBe('CURRENCY_LOCKED');
});

it('accepts the current currencyCode while locked', async () => {
  const { ownerClient } = await createPendingOrder();

  expect((await sendCurrencyChange(ownerClient, 'USD')).status).toBe(200);
});

it('reports the lock after the first order', async () => {
  const { ownerClient } = await createPendingOrder();

  expect(await ownerClient.callOperation('getCurrencyLock')).toEqual({ isLocked: true });
});

it("reports no lock for another store's order", async () => {
  await createPendingOrder();
  const { ownerClient } = await createStore();

  expect(await ownerClient.callOperation('getCurrencyLock')).toEqual({ isLocked: false });
});
