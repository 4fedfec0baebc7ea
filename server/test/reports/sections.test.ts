import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { coupons, members, orderLines } from '../../src/database/schema/index.js';
import { createItem, createStaff, registerMember } from '../support/factories.js';
import {
  createLedgerStore,
  createStoreWithSettledOrder,
  createTopUp,
  getReport,
  NEXT_DAY_TIME,
  refundOrder,
  settleManualOrder,
} from '../support/ledgerFactories.js';
import { advanceOrder, buildOrderInput, payOrder } from '../support/orderFactories.js';
import { clock, database } from '../support/testServer.js';

it('counts settled orders by mode', async () => {
  const { ownerClient, item } = await createStoreWithSettledOrder();
  await settleManualOrder(ownerClient, item, { mode: 'dine_in' });
  await ownerClient.callOperation('createManualOrder', { body: buildOrderInput(item) });

  expect((await getReport(ownerClient)).ordersByMode).toEqual([
    { mode: 'pickup', orderCount: 1, sales: 4800 },
    { mode: 'delivery', orderCount: 0, sales: 0 },
    { mode: 'dine_in', orderCount: 1, sales: 4800 },
  ]);
});

it('ranks items by quantity', async () => {
  const { ownerClient } = await createStoreWithSettledOrder();
  const item = await createItem(ownerClient, { name: 'Tea', price: 300 });
  await settleManualOrder(ownerClient, item, { lines: [{ itemId: item.id, quantity: 3 }], expectedTotal: 900 });

  expect((await getReport(ownerClient)).topItems).toMatchObject([
    { name: 'Tea', quantity: 3, sales: 900 },
    { name: 'Pork dumplings', quantity: 1, sales: 4800 },
  ]);
});

it('lists a renamed item once, under its last name', async () => {
  const { ownerClient, item, order } = await createStoreWithSettledOrder();
  await database.update(orderLines).set({ name: 'Wontons' }).where(eq(orderLines.orderId, order.id));
  clock.setTime('2027-02-01T18:00:00Z');
  await settleManualOrder(ownerClient, item);

  expect((await getReport(ownerClient)).topItems).toMatchObject([{ name: 'Pork dumplings', quantity: 2 }]);
});

it('subtracts a refund from the revenue of its payment method', async () => {
  const { ownerClient, item, order } = await createStoreWithSettledOrder();
  await settleManualOrder(ownerClient, item, { paymentMethod: 'card' });
  await refundOrder(ownerClient, order, 800);

  expect((await getReport(ownerClient)).revenueByPaymentMethod.slice(0, 2)).toEqual([
    { paymentMethod: 'cash', revenue: 4000 },
    { paymentMethod: 'card', revenue: 4800 },
  ]);
});

it('counts a coupon on a settled order as a redemption', async () => {
  const { ownerClient, store, item, member } = await createLedgerStore();
  const terms = { title: '$5 off', type: 'amount', value: 500, minSpend: 0, expiresAt: new Date(NEXT_DAY_TIME) };
  const [coupon] = await database
    .insert(coupons)
    .values({
      ...terms,
      storeId: store.id,
      couponTemplateId: crypto.randomUUID(),
      memberId: member.id,
      issuedAt: clock.now(),
    })
    .returning();

  await settleManualOrder(ownerClient, item, { memberId: member.id, couponId: coupon.id, expectedTotal: 4300 });

  expect((await getReport(ownerClient)).couponRedemptions).toEqual([
    { title: '$5 off', redemptionCount: 1, discount: 500, sales: 4300 },
  ]);
});

it('does not count an imported member as new', async () => {
  const { ownerClient, store } = await createLedgerStore();
  const { member } = await registerMember(store);
  await database.update(members).set({ source: 'import' }).where(eq(members.id, member.id));

  expect((await getReport(ownerClient)).totals.newMemberCount).toBe(1);
});

it('gives the balances held at the end of a past period', async () => {
  const { ownerClient, member } = await createLedgerStore();
  await createTopUp(ownerClient, member, { amount: 5000 });
  clock.setTime(NEXT_DAY_TIME);
  await createTopUp(ownerClient, member, { amount: 2000 });

  expect((await getReport(ownerClient, { startDate: '2027-02-01' })).balances.closing).toBe(5000);
});

it.each([
  ['2027-03-13T16:00:00Z', 'America/New_York', 11],
  ['2027-03-14T15:00:00Z', 'America/New_York', 11],
  ['2027-03-14T06:45:00Z', 'Asia/Calcutta', 12],
])('counts an order at %s in %s for hour %i', async (time, timeZone, hour) => {
  clock.setTime(time);
  const { ownerClient } = await createStoreWithSettledOrder({ timeZone });

  expect((await getReport(ownerClient, { periodType: 'month' })).ordersByHour).toContainEqual({ hour, orderCount: 1 });
});

describe('staffPerformance', () => {
  async function createMemberOrder(storeOverrides = {}) {
    const { ownerClient, memberClient, store, item } = await createLedgerStore(storeOverrides);
    const { staffClient } = await createStaff(store, ['orders.manage'], 'Kit Marsh');
    const order = await memberClient.callOperation('createOrder', { body: buildOrderInput(item) });
    return { ownerClient, staffClient, order };
  }

  it('credits the sale to who accepted the order', async () => {
    const { ownerClient, staffClient, order } = await createMemberOrder();
    await advanceOrder(staffClient, order, 'accepted');
    await advanceOrder(ownerClient, await payOrder(ownerClient, order), 'ready', 'completed');

    expect((await getReport(ownerClient)).staffPerformance).toMatchObject([
      { staffName: 'Kit Marsh', sales: 4800 },
      { staffName: 'Sam Okoro', sales: 0 },
    ]);
  });

  it('credits an auto-accepted order to who completed it', async () => {
    const { ownerClient, staffClient, order } = await createMemberOrder({ autoAccept: true });
    await advanceOrder(ownerClient, order, 'ready');
    await advanceOrder(staffClient, await payOrder(ownerClient, order), 'completed');

    expect((await getReport(ownerClient)).staffPerformance[0]).toMatchObject({ staffName: 'Kit Marsh', sales: 4800 });
  });

  it('counts several actions on an unsettled order as one handled order without sales', async () => {
    const { ownerClient, staffClient, order } = await createMemberOrder();
    await advanceOrder(staffClient, order, 'accepted', 'ready', 'completed');

    expect((await getReport(ownerClient)).staffPerformance).toMatchObject([
      { staffName: 'Kit Marsh', handledOrderCount: 1, sales: 0 },
    ]);
  });
});
