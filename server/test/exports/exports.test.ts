import { randomUUID } from 'node:crypto';
import Papa from 'papaparse';
import { expect, it } from 'vitest';
import { createItem, createStaff, createStore } from '../support/factories.js';
import { createExpense, createStoreWithSettledOrder, refundOrder } from '../support/ledgerFactories.js';
import { createMemberStore, topUpBalance } from '../support/memberFactories.js';
import { createManualOrder, createOrderingStore } from '../support/orderFactories.js';

const REGIONS = [
  { language: 'en', countryCode: 'US', currencyCode: 'USD' },
  { language: 'es', countryCode: 'ES', currencyCode: 'EUR' },
  { language: 'zh', countryCode: 'JP', currencyCode: 'JPY' },
  { language: 'en', countryCode: 'KW', currencyCode: 'KWD' },
];

async function exportFile(client, operationId, language = 'en') {
  return Buffer.from((await client.sendRequest(operationId, { headers: { 'Accept-Language': language } })).text);
}

async function exportRecords(client, operationId, query = {}) {
  return Papa.parse((await client.sendRequest(operationId, { query })).text, { header: true, skipEmptyLines: true })
    .data;
}

async function getMenuWithoutIds(client) {
  const menu = await client.callOperation('getEditableMenu');
  return JSON.parse(JSON.stringify(menu, (key, value) => (['id', 'categoryId'].includes(key) ? undefined : value)));
}

async function createMenuStore(region = {}) {
  const { ownerClient } = await createStore(region);
  const choices = [
    { id: randomUUID(), name: 'Small; "kids"', priceDelta: -115, soldOut: true },
    { id: randomUUID(), name: '大份', priceDelta: 1005, soldOut: false },
  ];
  await createItem(ownerClient, {
    name: '=Soup, "hot"',
    price: 1250,
    cost: 0,
    description: '- <b>Spicy</b>\nServes 2',
    allergens: 'soy, sesame',
    soldOut: true,
    optionGroups: [{ id: randomUUID(), name: 'Size', minSelections: 0, maxSelections: 2, choices }],
  });
  await createItem(ownerClient, { name: "'+1 egg", price: 1000 });
  return ownerClient;
}

it.each(REGIONS)(
  'imports a menu export in $language and $currencyCode into a new store with the same values',
  async ({ language, ...region }) => {
    const sourceClient = await createMenuStore(region);
    const { ownerClient } = await createStore(region);

    await ownerClient.callOperation('importMenu', { file: await exportFile(sourceClient, 'exportMenu', language) });

    expect(await getMenuWithoutIds(ownerClient)).toEqual(await getMenuWithoutIds(sourceClient));
  },
);

it.each(REGIONS)(
  'imports a members export in $language and $currencyCode into a new store with the same values',
  async ({ language, ...region }) => {
    const source = await createMemberStore(region);
    const { params } = source;
    await topUpBalance(source, { amount: 1250, bonus: 0 });
    await source.ownerClient.callOperation('updateMember', { params, body: { name: '@Zoë, "Z"', birthday: '01-02' } });
    await source.ownerClient.callOperation('adjustMemberPoints', { params, body: { amount: 1040, reason: 'Stamps' } });
    const { ownerClient } = await createStore(region);

    await ownerClient.callOperation('importMembers', {
      file: await exportFile(source.ownerClient, 'exportMembers', language),
    });

    const { entries } = await ownerClient.callOperation('searchMembers');
    expect(await ownerClient.callOperation('getMember', { params: { memberId: entries[0].id } })).toMatchObject({
      name: '@Zoë, "Z"',
      phone: '+12025550143',
      birthday: '01-02',
      points: 1040,
      balance: 1250,
    });
  },
);

it("adds nothing from the store's own menu export", async () => {
  const ownerClient = await createMenuStore();

  const result = await ownerClient.callOperation('importMenu', { file: await exportFile(ownerClient, 'exportMenu') });

  expect(result.addedCount).toBe(0);
});

it("changes nothing for the store's own members export", async () => {
  const { ownerClient, params } = await createMemberStore();
  await topUpBalance({ ownerClient, params });

  const result = await ownerClient.callOperation('importMembers', {
    file: await exportFile(ownerClient, 'exportMembers'),
  });

  expect(result).toEqual({ addedCount: 0, updatedCount: 0, balance: 0, points: 0 });
});

it('writes a byte order mark, semicolons and CRLF for a store in Spain', async () => {
  const { ownerClient } = await createStore({ countryCode: 'ES' });

  expect(String(await exportFile(ownerClient, 'exportMenu', 'es'))).toBe(
    '\ufeffCategoría;Nombre;Precio;Coste;Descripción;Alérgenos;Agotado;Grupos de opciones\r\n',
  );
});

it.each(['=1+1', '+1', '-1+1', '@SUM(A1)'])('escapes the note %s', async (note) => {
  const { ownerClient } = await createStore();
  await createExpense(ownerClient, { note });

  expect(await exportRecords(ownerClient, 'exportLedger')).toMatchObject([{ Note: `'${note}` }]);
});

it('writes a refund as a negative number', async () => {
  const { ownerClient, order } = await createStoreWithSettledOrder();
  await refundOrder(ownerClient, order, 1050);

  expect(await exportRecords(ownerClient, 'exportLedger')).toMatchObject([{ Income: '48.00' }, { Income: '-10.50' }]);
});

it('applies the ledger filters', async () => {
  const { ownerClient } = await createStoreWithSettledOrder();
  await createExpense(ownerClient);

  expect(await exportRecords(ownerClient, 'exportLedger', { kind: 'expense' })).toMatchObject([{ Expenses: '45.00' }]);
});

it("writes one row per order line, with the order's total on the first", async () => {
  const fixture = await createOrderingStore();
  const lines = [
    { itemId: fixture.item.id, quantity: 2 },
    { itemId: fixture.item.id, quantity: 1, note: 'Mild' },
  ];
  await createManualOrder(fixture, { lines, expectedTotal: 2550 });

  expect(await exportRecords(fixture.ownerClient, 'exportOrders')).toMatchObject([
    { 'Order number': '1', 'Line total': '17.00', 'Order total': '25.50' },
    { 'Order number': '1', 'Line total': '8.50', 'Order total': '' },
  ]);
});

it('masks phones in the orders export without members.view', async () => {
  const { store, member } = await createStoreWithSettledOrder();
  const { staffClient } = await createStaff(store, ['reports.view']);

  expect(await exportRecords(staffClient, 'exportOrders')).toMatchObject([{ Phone: `•••• ${member.phone.slice(-4)}` }]);
});

it('exports each of 2,000 members once across batches', async () => {
  const { ownerClient } = await createStore();
  const phones = Array.from({ length: 2000 }, (_, index) => `'+1${4_152_000_000 + index}`);
  await ownerClient.callOperation('importMembers', { file: Buffer.from(['Phone', ...phones].join('\n')) });

  expect((await exportRecords(ownerClient, 'exportMembers')).map((record) => record.Phone)).toEqual(phones);
});

it("exports the report's revenue and profit beside the previous period's", async () => {
  const { ownerClient } = await createStoreWithSettledOrder();

  expect(String(await exportFile(ownerClient, 'exportReport'))).toContain('Revenue,48.00,0.00\r\nProfit,33.00,0.00');
});
