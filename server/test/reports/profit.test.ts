import { expect, it } from 'vitest';
import {
  createExpense,
  createLedgerStore,
  createStoreWithSettledOrder,
  createTopUp,
  getReport,
  listLedgerEntries,
  NEXT_DAY_TIME,
  refundOrder,
  settleManualOrder,
} from '../support/ledgerFactories.js';
import { advanceOrder, buildOrderInput, payOrder } from '../support/orderFactories.js';
import { clock } from '../support/testServer.js';

async function createUnpaidOrder() {
  const { ownerClient, item } = await createLedgerStore();
  const order = await ownerClient.callOperation('createManualOrder', { body: buildOrderInput(item) });
  return { ownerClient, order: await advanceOrder(ownerClient, order, 'ready', 'completed') };
}

it('subtracts refunds, line costs and expenses from sales', async () => {
  const { ownerClient, item } = await createLedgerStore({ price: 4800, cost: 1500 });
  const order = await settleManualOrder(ownerClient, item, {
    lines: [{ itemId: item.id, quantity: 2 }],
    expectedTotal: 9600,
  });
  await refundOrder(ownerClient, order, 1050);
  await createExpense(ownerClient, { amount: 701 });

  expect(await getReport(ownerClient)).toMatchObject({
    totals: { revenue: 8550, profit: 4849 },
    profitBreakdown: {
      sales: 9600,
      refunds: 1050,
      itemCosts: 3000,
      expensesByCategory: [{ category: 'supplies', amount: 701 }],
    },
  });
});

it('follows an edit of the ledger', async () => {
  const { ownerClient } = await createStoreWithSettledOrder();
  const { entries } = await listLedgerEntries(ownerClient);

  await ownerClient.callOperation('updateLedgerEntry', {
    params: { ledgerEntryId: entries[0].id },
    body: { amount: 4000, reason: 'Counterfeit note' },
  });

  expect((await getReport(ownerClient)).totals.revenue).toBe(4000);
});

it('counts an order settled on Feb 1 at 21:30 local time for Feb 1', async () => {
  clock.setTime('2027-02-02T02:30:00Z');
  const { ownerClient } = await createStoreWithSettledOrder();

  expect((await getReport(ownerClient, { startDate: '2027-02-01' })).totals.revenue).toBe(4800);
});

it('counts a refund on its own date', async () => {
  const { ownerClient, order } = await createStoreWithSettledOrder();
  clock.setTime(NEXT_DAY_TIME);
  await refundOrder(ownerClient, order, 1050);

  const { revenueSeries } = await getReport(ownerClient, { periodType: 'week' });

  expect(revenueSeries.points.map(({ revenue }) => revenue)).toEqual([4800, -1050, 0, 0, 0, 0, 0]);
});

it('counts line costs on the date that the order is settled', async () => {
  const { ownerClient, order } = await createUnpaidOrder();
  clock.setTime(NEXT_DAY_TIME);

  await payOrder(ownerClient, order);

  expect(await getReport(ownerClient)).toMatchObject({
    totals: { profit: 3300 },
    comparison: { totals: { profit: 0 } },
  });
});

it('counts the line costs of a write-off on its date, without revenue', async () => {
  const { ownerClient, order } = await createUnpaidOrder();
  clock.setTime(NEXT_DAY_TIME);

  await ownerClient.callOperation('writeOffOrder', {
    params: { orderId: order.id },
    body: { expectedStatus: 'completed', reason: 'Left without paying' },
  });

  expect(await getReport(ownerClient)).toMatchObject({
    totals: { revenue: 0, profit: -1500, orderCount: 0 },
    writeOffs: { orderCount: 1, total: 4800 },
    topItems: [],
  });
});

it('counts an item without a cost at 0 and names it', async () => {
  const { ownerClient } = await createStoreWithSettledOrder({ cost: null });

  expect((await getReport(ownerClient)).profitBreakdown).toMatchObject({
    itemCosts: 0,
    missingCostItemNames: ['Pork dumplings'],
  });
});

it('does not treat a cost of 0 as missing', async () => {
  const { ownerClient } = await createStoreWithSettledOrder({ cost: 0 });

  expect((await getReport(ownerClient)).profitBreakdown.missingCostItemNames).toEqual([]);
});

it.each([
  { cost: 1500, category: 'ingredients', expected: 3300 },
  { cost: 1500, category: 'rent', expected: null },
  { cost: null, category: 'ingredients', expected: null },
])(
  'gives profitWithoutIngredientExpenses $expected for cost $cost and an expense in $category',
  async ({ cost, category, expected }) => {
    const { ownerClient } = await createStoreWithSettledOrder({ cost });
    await createExpense(ownerClient, { category });

    expect((await getReport(ownerClient)).profitBreakdown.profitWithoutIngredientExpenses).toBe(expected);
  },
);

it('holds a top-up as a balance, with its bonus as an expense', async () => {
  const { ownerClient, item, member } = await createLedgerStore();
  await createTopUp(ownerClient, member, { amount: 10_000, bonus: 1000 });
  const order = await ownerClient.callOperation('createManualOrder', {
    body: buildOrderInput(item, { memberId: member.id }),
  });
  await ownerClient.callOperation('payOrderByBalance', {
    params: { orderId: order.id },
    body: { isIdentityConfirmed: true },
  });
  await advanceOrder(ownerClient, order, 'ready', 'completed');

  expect(await getReport(ownerClient)).toMatchObject({
    profitBreakdown: { sales: 4800, expenses: 1000 },
    balances: { opening: 0, topUps: 10_000, bonuses: 1000, payments: -4800, closing: 6200 },
  });
});

it('is unchanged by the deletion of an item', async () => {
  const { ownerClient, item } = await createStoreWithSettledOrder();
  const report = await getReport(ownerClient);

  await ownerClient.callOperation('deleteItem', { params: { itemId: item.id } });

  expect(await getReport(ownerClient)).toEqual(report);
});

it('compares a day with the day before', async () => {
  const { ownerClient } = await createStoreWithSettledOrder();
  clock.setTime(NEXT_DAY_TIME);

  expect((await getReport(ownerClient)).comparison.totals).toEqual({
    revenue: 4800,
    profit: 3300,
    orderCount: 1,
    newMemberCount: 1,
  });
});

it('groups the revenue of a year by month', async () => {
  const { ownerClient } = await createStoreWithSettledOrder();

  const { revenueSeries } = await getReport(ownerClient, {
    periodType: 'custom',
    startDate: '2027-01-01',
    endDate: '2027-12-31',
  });

  expect(revenueSeries.points[1]).toEqual({ startDate: '2027-02-01', endDate: '2027-02-28', revenue: 4800 });
});

it("omits another store's orders", async () => {
  await createStoreWithSettledOrder();
  const { ownerClient } = await createLedgerStore();

  expect(await getReport(ownerClient)).toMatchObject({
    totals: { revenue: 0, profit: 0, orderCount: 0 },
    staffPerformance: [],
  });
});
