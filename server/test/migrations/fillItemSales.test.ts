import { readFile } from 'node:fs/promises';
import { expect, it } from 'vitest';
import { createLedgerStore, getReport, settleManualOrder } from '../support/ledgerFactories.js';
import { advanceOrder, buildOrderInput } from '../support/orderFactories.js';
import { database } from '../support/testServer.js';

async function migrateFromEmptyItemSales() {
  await database.execute('truncate item_sales');
  await database.execute(await readFile(new URL('../../migrations/0003_fill_item_sales.sql', import.meta.url), 'utf8'));
}

it('reports the quantity, sales and cost of an order settled before the migration', async () => {
  const { ownerClient, item } = await createLedgerStore({ price: 4800, cost: 1500 });
  await settleManualOrder(ownerClient, item, { lines: [{ itemId: item.id, quantity: 2 }], expectedTotal: 9600 });

  await migrateFromEmptyItemSales();

  expect(await getReport(ownerClient)).toMatchObject({
    topItems: [{ quantity: 2, sales: 9600 }],
    profitBreakdown: { itemCosts: 3000 },
  });
});

it('reports only the cost of an order written off before the migration', async () => {
  const { ownerClient, item } = await createLedgerStore({ price: 4800, cost: 1500 });
  const order = await ownerClient.callOperation('createManualOrder', { body: buildOrderInput(item) });
  await advanceOrder(ownerClient, order, 'ready');
  await ownerClient.callOperation('writeOffOrder', {
    params: { orderId: order.id },
    body: { expectedStatus: 'ready', reason: 'Never collected' },
  });

  await migrateFromEmptyItemSales();

  expect(await getReport(ownerClient)).toMatchObject({ topItems: [], profitBreakdown: { itemCosts: 1500 } });
});

it('reports nothing for an order that is open during the migration', async () => {
  const { ownerClient, item } = await createLedgerStore({ price: 4800, cost: 1500 });
  await ownerClient.callOperation('createManualOrder', { body: buildOrderInput(item) });

  await migrateFromEmptyItemSales();

  expect(await getReport(ownerClient)).toMatchObject({ topItems: [], profitBreakdown: { itemCosts: 0 } });
});
