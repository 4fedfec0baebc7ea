import { expect, it } from 'vitest';
import { listAuditEntries } from '../support/databaseRows.js';
import { createClient, createStaff, createStore } from '../support/factories.js';

async function createStoreWithTable(label = 'Patio') {
  const { ownerClient, store } = await createStore();
  const diningTable = await ownerClient.callOperation('createDiningTable', {
    body: { label },
    idempotencyKey: 'key-1',
  });
  return { ownerClient, store, diningTable, params: { diningTableId: diningTable.id } };
}

async function listLabels(staffClient) {
  return (await staffClient.callOperation('listDiningTables')).map(({ label }) => label);
}

function sendTokenLookup(store, diningTable) {
  const diningTableToken = new URL(diningTable.url).searchParams.get('table');
  return createClient().sendRequest('getDiningTableByToken', { params: { storeSlug: store.slug, diningTableToken } });
}

function sendCreateRange(ownerClient, firstNumber, lastNumber) {
  return ownerClient.sendRequest('createDiningTableRange', { body: { firstNumber, lastNumber } });
}

it('lists labels in natural order', async () => {
  const { ownerClient } = await createStore();
  await Promise.all(
    ['A10', '10', 'bar', 'A2', '2'].map((label) => ownerClient.callOperation('createDiningTable', { body: { label } })),
  );

  expect(await listLabels(ownerClient)).toEqual(['2', '10', 'A2', 'A10', 'bar']);
});

it('lists tables for staff without any permission', async () => {
  const { store } = await createStoreWithTable();
  const { staffClient } = await createStaff(store, []);

  expect(await listLabels(staffClient)).toEqual(['Patio']);
});

it('returns the same table for a repeated Idempotency-Key', async () => {
  const { ownerClient, diningTable } = await createStoreWithTable();

  expect(
    await ownerClient.callOperation('createDiningTable', { body: { label: 'Patio' }, idempotencyKey: 'key-1' }),
  ).toEqual(diningTable);
});

it('refuses a label that differs only in letter case', async () => {
  const { ownerClient } = await createStoreWithTable();

  const response = await ownerClient.sendRequest('createDiningTable', { body: { label: 'PATIO' } });

  expect(response.body.code).toBe('DINING_TABLE_LABEL_IN_USE');
});

it('creates one table for concurrent requests with one label', async () => {
  const { ownerClient } = await createStore();

  await Promise.all(
    Array.from({ length: 5 }, () => ownerClient.sendRequest('createDiningTable', { body: { label: '7' } })),
  );

  expect(await listLabels(ownerClient)).toEqual(['7']);
});

it('skips the numbers of a range that are in use', async () => {
  const { ownerClient } = await createStoreWithTable('2');

  await sendCreateRange(ownerClient, 1, 3);

  expect(await listLabels(ownerClient)).toEqual(['1', '2', '3']);
});

it('accepts a range whose numbers are all in use', async () => {
  const { ownerClient } = await createStoreWithTable('2');

  expect((await sendCreateRange(ownerClient, 2, 2)).status).toBe(204);
});

it('refuses a descending range', async () => {
  const { ownerClient } = await createStore();

  expect((await sendCreateRange(ownerClient, 5, 1)).body.code).toBe('VALIDATION_FAILED');
});

it('refuses more than 300 tables', async () => {
  const { ownerClient } = await createStoreWithTable();

  expect((await sendCreateRange(ownerClient, 1, 300)).body).toMatchObject({
    code: 'DINING_TABLE_LIMIT_REACHED',
    details: { maxCount: 300 },
  });
});

it('resolves the printed token to the new label after a rename', async () => {
  const { ownerClient, store, diningTable, params } = await createStoreWithTable('patio');

  await ownerClient.callOperation('renameDiningTable', { params, body: { label: 'Patio' } });

  expect((await sendTokenLookup(store, diningTable)).body).toEqual({ label: 'Patio' });
});

it("refuses a rename to another table's label", async () => {
  const { ownerClient, params } = await createStoreWithTable();
  await ownerClient.callOperation('createDiningTable', { body: { label: 'Bar' } });

  const response = await ownerClient.sendRequest('renameDiningTable', { params, body: { label: 'Bar' } });

  expect(response.body.code).toBe('DINING_TABLE_LABEL_IN_USE');
});

it('accepts the label of a deleted table', async () => {
  const { ownerClient, params } = await createStoreWithTable();
  await ownerClient.callOperation('deleteDiningTable', { params });

  await ownerClient.callOperation('createDiningTable', { body: { label: 'Patio' } });

  expect(await listLabels(ownerClient)).toEqual(['Patio']);
});

it.each(['deleteDiningTable', 'replaceDiningTableToken'])(
  'invalidates the printed token after %s',
  async (operationId) => {
    const { ownerClient, store, diningTable, params } = await createStoreWithTable();

    await ownerClient.callOperation(operationId, { params });

    expect((await sendTokenLookup(store, diningTable)).status).toBe(404);
  },
);

it('resolves the new token after a replacement', async () => {
  const { ownerClient, store, params } = await createStoreWithTable();

  const diningTable = await ownerClient.callOperation('replaceDiningTableToken', { params });

  expect((await sendTokenLookup(store, diningTable)).body).toEqual({ label: 'Patio' });
});

it('audits a replacement without the token', async () => {
  const { ownerClient, diningTable, params } = await createStoreWithTable();

  await ownerClient.callOperation('replaceDiningTableToken', { params });

  expect(await listAuditEntries(diningTable.id)).toEqual([
    { action: 'diningTable.tokenReplaced', oldValues: null, newValues: null, reason: null },
  ]);
});

it("responds 404 to another store's token", async () => {
  const { diningTable } = await createStoreWithTable();
  const { store } = await createStore();

  expect((await sendTokenLookup(store, diningTable)).status).toBe(404);
});

it.each(['renameDiningTable', 'deleteDiningTable', 'replaceDiningTableToken'])(
  "responds 404 to %s with another store's id",
  async (operationId) => {
    const { params } = await createStoreWithTable();
    const { ownerClient } = await createStore();

    expect((await ownerClient.sendRequest(operationId, { params, body: { label: 'Bar' } })).status).toBe(404);
  },
);
