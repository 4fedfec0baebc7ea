import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { payments } from '../../src/database/schema/index.js';
import { createItem, createStore } from '../support/factories.js';
import {
  advanceOrder,
  createManualOrder,
  getOrder,
  listOrderLedgerEntries,
  payOrder,
} from '../support/orderFactories.js';
import { clock, database } from '../support/testServer.js';

async function createTableOrder({ ownerClient, diningTable }, total) {
  const item = await createItem(ownerClient, { price: total });
  return createManualOrder({ ownerClient, item }, { mode: 'dine_in', diningTableId: diningTable.id });
}

/** The table has unpaid orders of 1850, 1250 and 990. */
async function createTableWithOrders() {
  const { ownerClient, store } = await createStore();
  const diningTable = await ownerClient.callOperation('createDiningTable', { body: { label: '6' } });
  const fixture = { ownerClient, store, diningTable };
  return {
    ...fixture,
    tableOrders: await Promise.all([1850, 1250, 990].map((total) => createTableOrder(fixture, total))),
  };
}

function payTableBill({ ownerClient, diningTable }, selectedOrders, occurredAt?) {
  return ownerClient.sendRequest('payTableBill', {
    params: { diningTableId: diningTable.id },
    body: { orderIds: selectedOrders.map((order) => order.id), paymentMethod: 'card', occurredAt },
  });
}

function listPayments({ store }) {
  return database.select().from(payments).where(eq(payments.storeId, store.id));
}

async function sumPayments(fixture) {
  return (await listPayments(fixture)).reduce((sum, payment) => sum + payment.amount, 0);
}

it('pays 1850, 1250 and 990 as one action of 4090', async () => {
  const fixture = await createTableWithOrders();

  await payTableBill(fixture, fixture.tableOrders);

  expect(await sumPayments(fixture)).toBe(4090);
});

it('leaves an order that arrived after the selection unpaid', async () => {
  const fixture = await createTableWithOrders();
  const laterOrder = await createTableOrder(fixture, 500);

  await payTableBill(fixture, fixture.tableOrders);

  expect((await getOrder(fixture.ownerClient, laterOrder)).paid).toBe(false);
});

it('pays no further order when one of them is already paid', async () => {
  const fixture = await createTableWithOrders();
  await payOrder(fixture.ownerClient, fixture.tableOrders[2]);

  await payTableBill(fixture, fixture.tableOrders);

  expect(await sumPayments(fixture)).toBe(990);
});

it('writes the income of an order that is already completed', async () => {
  const fixture = await createTableWithOrders();
  const completedOrder = await advanceOrder(fixture.ownerClient, fixture.tableOrders[0], 'ready', 'completed');

  await payTableBill(fixture, fixture.tableOrders);

  expect(await listOrderLedgerEntries(completedOrder)).toMatchObject([{ amount: 1850, paymentMethod: 'card' }]);
});

it('counts a bill taken on Monday and sent on Tuesday for Monday', async () => {
  const fixture = await createTableWithOrders();
  clock.setTime('2027-02-02T09:00:00-05:00');

  await payTableBill(fixture, fixture.tableOrders, '2027-02-01T21:00:00-05:00');

  expect(await listPayments(fixture)).toMatchObject(Array(3).fill({ businessDate: '2027-02-01' }));
});

it('accepts one of two concurrent bills that list the same orders in opposite sequences', async () => {
  const fixture = await createTableWithOrders();

  const responses = await Promise.all([
    payTableBill(fixture, fixture.tableOrders),
    payTableBill(fixture, fixture.tableOrders.toReversed()),
  ]);

  expect(responses.map((response) => response.status).sort()).toEqual([204, 409]);
});

it("responds 404 to another table's order", async () => {
  const fixture = await createTableWithOrders();
  const diningTable = await fixture.ownerClient.callOperation('createDiningTable', { body: { label: '7' } });

  expect((await payTableBill({ ...fixture, diningTable }, fixture.tableOrders)).status).toBe(404);
});
