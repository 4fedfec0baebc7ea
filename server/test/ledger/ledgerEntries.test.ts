import { describe, expect, it } from 'vitest';
import { listAuditEntries } from '../support/databaseRows.js';
import { createStore } from '../support/factories.js';
import {
  createExpense,
  createStoreWithSettledOrder,
  EXPENSE_INPUT,
  listLedgerEntries,
  NEXT_DAY_TIME,
  refundOrder,
} from '../support/ledgerFactories.js';
import { clock } from '../support/testServer.js';

function sendUpdate(staffClient, entry, body) {
  return staffClient.sendRequest('updateLedgerEntry', { params: { ledgerEntryId: entry.id }, body });
}

function sendDeletion(staffClient, entry, query = {}) {
  return staffClient.sendRequest('deleteLedgerEntry', { params: { ledgerEntryId: entry.id }, query });
}

async function createAutomaticEntry() {
  const fixture = await createStoreWithSettledOrder();
  return { ...fixture, entry: (await listLedgerEntries(fixture.ownerClient)).entries[0] };
}

describe('listLedgerEntries', () => {
  it('totals income, expenses and net', async () => {
    const { ownerClient } = await createStoreWithSettledOrder({ price: 4800 });
    await createExpense(ownerClient, { amount: 4500 });

    expect((await listLedgerEntries(ownerClient)).totals).toEqual({ income: 4800, expenses: 4500, net: 300 });
  });

  it('links income to its order', async () => {
    const { order, entry } = await createAutomaticEntry();

    expect(entry).toMatchObject({ source: 'order', orderId: order.id, orderNumber: 1 });
  });

  it.each([
    [{}, [200, 100, 4800]],
    [{ kind: 'income' }, [4800]],
    [{ category: 'rent' }, [100]],
    [{ paymentMethod: 'cash' }, [200, 4800]],
    [{ periodType: 'month', startDate: '2027-01-01' }, [300]],
  ])('lists for the query %j the amounts %j', async (query, expectedAmounts) => {
    const { ownerClient } = await createStoreWithSettledOrder();
    await createExpense(ownerClient, { amount: 100, category: 'rent', paymentMethod: 'transfer' });
    await createExpense(ownerClient, { amount: 200 });
    await createExpense(ownerClient, { amount: 300, businessDate: '2027-01-31' });

    const { entries } = await listLedgerEntries(ownerClient, query);

    expect(entries.map(({ amount }) => amount)).toEqual(expectedAmounts);
  });

  it('puts entry 51 on a second page that has the totals of all entries', async () => {
    const { ownerClient } = await createStore();
    await createExpense(ownerClient, { amount: 1 });
    await Promise.all(Array.from({ length: 50 }, () => createExpense(ownerClient, { amount: 100 })));

    expect(await listLedgerEntries(ownerClient, { offset: 50 })).toMatchObject({
      entries: [{ amount: 1 }],
      totals: { expenses: 5001 },
      nextOffset: null,
    });
  });
});

describe('createLedgerEntry', () => {
  it('counts an expense entered offline on Monday and sent on Tuesday for Monday', async () => {
    const { ownerClient } = await createStore();
    clock.setTime(NEXT_DAY_TIME);

    const entry = await createExpense(ownerClient, { occurredAt: '2027-02-02T02:30:00Z' });

    expect(entry.businessDate).toBe('2027-02-01');
  });

  it("caps occurredAt at the server's time", async () => {
    const { ownerClient } = await createStore();

    expect((await createExpense(ownerClient, { occurredAt: NEXT_DAY_TIME })).businessDate).toBe('2027-02-01');
  });

  it('writes one entry for concurrent requests with one Idempotency-Key', async () => {
    const { ownerClient } = await createStore();
    const sendExpense = () =>
      ownerClient.callOperation('createLedgerEntry', { body: EXPENSE_INPUT, idempotencyKey: 'key-1' });

    await Promise.all([sendExpense(), sendExpense()]);

    expect((await listLedgerEntries(ownerClient)).entries).toHaveLength(1);
  });

  it.each([
    [{ businessDate: '2027-02-02' }, 'BUSINESS_DATE_IN_FUTURE'],
    [{ amount: 0 }, 'VALIDATION_FAILED'],
    [{ paymentMethod: 'balance' }, 'VALIDATION_FAILED'],
  ])('refuses %j with %s', async (overrides, expectedCode) => {
    const { ownerClient } = await createStore();

    const response = await ownerClient.sendRequest('createLedgerEntry', { body: { ...EXPENSE_INPUT, ...overrides } });

    expect(response.body.code).toBe(expectedCode);
  });
});

describe('updateLedgerEntry', () => {
  it('changes only the given fields', async () => {
    const { ownerClient } = await createStore();
    const entry = await createExpense(ownerClient, { note: 'Napkins' });

    const response = await sendUpdate(ownerClient, entry, { category: 'other' });

    expect(response.body).toMatchObject({ amount: 4500, category: 'other', note: 'Napkins' });
  });

  it('keeps the old values and the reason in the audit log', async () => {
    const { ownerClient, entry } = await createAutomaticEntry();

    await sendUpdate(ownerClient, entry, { amount: 4000, reason: 'Counterfeit note' });

    expect(await listAuditEntries(entry.id)).toMatchObject([
      {
        action: 'ledgerEntry.updated',
        oldValues: { amount: 4800 },
        newValues: { amount: 4000 },
        reason: 'Counterfeit note',
      },
    ]);
  });

  it('leaves the order and its points unchanged', async () => {
    const { ownerClient, order, entry } = await createAutomaticEntry();

    await sendUpdate(ownerClient, entry, { amount: 4000, reason: 'Counterfeit note' });

    expect(await ownerClient.callOperation('getOrder', { params: { orderId: order.id } })).toMatchObject({
      total: 4800,
      member: { points: 48 },
    });
  });

  it('keeps a refund negative', async () => {
    const { ownerClient, order } = await createStoreWithSettledOrder();
    await refundOrder(ownerClient, order, 1050);
    const { entries } = await listLedgerEntries(ownerClient);

    const response = await sendUpdate(ownerClient, entries[0], { amount: 1000, reason: 'Rounded' });

    expect(response.body.amount).toBe(-1000);
  });

  it.each([
    [{ amount: 4000 }, 'LEDGER_REASON_REQUIRED'],
    [{ paymentMethod: 'card', reason: 'Mistake' }, 'LEDGER_FIELD_READ_ONLY'],
    [{ businessDate: '2027-02-02', reason: 'Mistake' }, 'BUSINESS_DATE_IN_FUTURE'],
  ])('refuses %j for an automatic entry with %s', async (body, expectedCode) => {
    const { ownerClient, entry } = await createAutomaticEntry();

    expect((await sendUpdate(ownerClient, entry, body)).body.code).toBe(expectedCode);
  });
});

describe('deleteLedgerEntry', () => {
  it('deletes a manual entry without a reason', async () => {
    const { ownerClient } = await createStore();

    await sendDeletion(ownerClient, await createExpense(ownerClient));

    expect((await listLedgerEntries(ownerClient)).entries).toEqual([]);
  });

  it('requires a reason for an automatic entry', async () => {
    const { ownerClient, entry } = await createAutomaticEntry();

    expect((await sendDeletion(ownerClient, entry)).body.code).toBe('LEDGER_REASON_REQUIRED');
  });

  it('audits the old values once for two concurrent deletions', async () => {
    const { ownerClient } = await createStore();
    const entry = await createExpense(ownerClient);

    await Promise.all([sendDeletion(ownerClient, entry), sendDeletion(ownerClient, entry)]);

    expect(await listAuditEntries(entry.id)).toMatchObject([
      { action: 'ledgerEntry.created' },
      { action: 'ledgerEntry.deleted', oldValues: { amount: 4500, category: 'supplies' } },
    ]);
  });

  it("leaves the order's payment in the day's cash", async () => {
    const { ownerClient, entry } = await createAutomaticEntry();

    await ownerClient.callOperation('deleteLedgerEntry', {
      params: { ledgerEntryId: entry.id },
      query: { reason: 'Test order' },
    });

    expect((await ownerClient.callOperation('getDaySummary')).totals.cash.payments).toBe(4800);
  });
});
