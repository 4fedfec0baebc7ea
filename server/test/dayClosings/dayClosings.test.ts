import { describe, expect, it } from 'vitest';
import { createStaff, createStore } from '../support/factories.js';
import {
  createExpense,
  createLedgerStore,
  createStoreWithSettledOrder,
  createTopUp,
  refundOrder,
  settleManualOrder,
} from '../support/ledgerFactories.js';
import { advanceOrder, buildOrderInput, payOrder } from '../support/orderFactories.js';
import { clock } from '../support/testServer.js';

/** Tuesday 2027-02-02, 00:30 in America/New_York. */
const AFTER_MIDNIGHT = '2027-02-02T05:30:00Z';

function getDaySummary(staffClient) {
  return staffClient.callOperation('getDaySummary');
}

function sendClosing(staffClient, overrides = {}) {
  return staffClient.sendRequest('createDayClosing', {
    body: { businessDate: '2027-02-01', openingCash: 0, expectedCash: 0, countedCash: 0, ...overrides },
  });
}

describe('getDaySummary', () => {
  it('totals payments by method', async () => {
    const { ownerClient, item, member, order } = await createStoreWithSettledOrder();
    await settleManualOrder(ownerClient, item, { paymentMethod: 'card' });
    await createTopUp(ownerClient, member, { amount: 5000, paymentMethod: 'card' });
    await refundOrder(ownerClient, order, 800);

    expect((await getDaySummary(ownerClient)).totals.paymentTotalsByMethod.slice(0, 2)).toEqual([
      { paymentMethod: 'cash', payments: 4800, topUps: 0, refunds: 800, net: 4000 },
      { paymentMethod: 'card', payments: 4800, topUps: 5000, refunds: 0, net: 9800 },
    ]);
  });

  it('totals payments by the staff member who took them', async () => {
    const { ownerClient, store, item } = await createStoreWithSettledOrder();
    const { staffClient } = await createStaff(store, ['orders.manage']);
    await settleManualOrder(staffClient, item, { paymentMethod: 'card' });

    expect((await getDaySummary(ownerClient)).totals.paymentTotalsByStaff).toMatchObject([
      { staffName: 'Kit Marsh', net: 4800, cashNet: 0 },
      { staffName: 'Sam Okoro', net: 4800, cashNet: 4800 },
    ]);
  });

  it('counts neither a bonus nor a card expense as cash', async () => {
    const { ownerClient, member } = await createLedgerStore();
    await createTopUp(ownerClient, member, { amount: 10_000, bonus: 1000 });
    await createExpense(ownerClient, { paymentMethod: 'card' });

    expect((await getDaySummary(ownerClient)).totals.cash).toMatchObject({ expenses: 0, net: 10_000 });
  });

  it('counts a payout as a refund', async () => {
    const { ownerClient, member } = await createLedgerStore();
    await createTopUp(ownerClient, member, { amount: 10_000 });
    await ownerClient.callOperation('createPayout', {
      params: { memberId: member.id },
      body: { amount: 3000, paymentMethod: 'cash', reason: 'Moving away' },
    });

    expect((await getDaySummary(ownerClient)).totals.cash.refunds).toBe(3000);
  });

  it('counts a voided top-up as a refund, without its bonus', async () => {
    const { ownerClient, member } = await createLedgerStore();
    await createTopUp(ownerClient, member, { amount: 10_000, bonus: 1000 });
    const { entries } = await ownerClient.callOperation('listBalanceTransactions', { params: { memberId: member.id } });

    await ownerClient.callOperation('voidTopUp', {
      params: { memberId: member.id, topUpId: entries.find(({ kind }) => kind === 'top_up').id },
      body: { paymentMethod: 'cash', reason: 'Wrong member' },
    });

    expect((await getDaySummary(ownerClient)).totals.cash).toMatchObject({ refunds: 10_000, net: 0 });
  });

  it('counts open and unpaid orders', async () => {
    const { ownerClient, item } = await createLedgerStore();
    const createOrder = () => ownerClient.callOperation('createManualOrder', { body: buildOrderInput(item) });
    await payOrder(ownerClient, await createOrder());
    await advanceOrder(ownerClient, await createOrder(), 'ready', 'completed');

    expect((await getDaySummary(ownerClient)).totals).toMatchObject({
      openOrderCount: 1,
      unpaidOrderCount: 1,
      unpaidTotal: 4800,
    });
  });

  it('defaults to yesterday after midnight while it is not closed', async () => {
    const { ownerClient } = await createStoreWithSettledOrder();
    clock.setTime(AFTER_MIDNIGHT);

    expect((await getDaySummary(ownerClient)).businessDate).toBe('2027-02-01');
  });

  it('defaults to today once yesterday is closed', async () => {
    const { ownerClient } = await createStoreWithSettledOrder();
    clock.setTime(AFTER_MIDNIGHT);

    await sendClosing(ownerClient, { expectedCash: 4800 });

    expect(await getDaySummary(ownerClient)).toMatchObject({
      businessDate: '2027-02-02',
      previousClosing: { businessDate: '2027-02-01' },
    });
  });

  it('defaults to today once today has a payment', async () => {
    const { ownerClient, item } = await createStoreWithSettledOrder();
    clock.setTime(AFTER_MIDNIGHT);

    await settleManualOrder(ownerClient, item);

    expect(await getDaySummary(ownerClient)).toMatchObject({ businessDate: '2027-02-02', yesterdayNeedsClosing: true });
  });
});

describe('createDayClosing', () => {
  it('expects 200.00 + 1,850.00 + 300.00 − 12.50 − 45.00 = 2,292.50', async () => {
    const { ownerClient, member, order } = await createStoreWithSettledOrder({ price: 185_000 });
    await createTopUp(ownerClient, member, { amount: 30_000 });
    await refundOrder(ownerClient, order, 1250);
    await createExpense(ownerClient, { amount: 4500 });

    const response = await sendClosing(ownerClient, {
      openingCash: 20_000,
      expectedCash: 229_250,
      countedCash: 229_000,
    });

    expect(response.body).toMatchObject({ expectedCash: 229_250, difference: -250 });
  });

  it('refuses an expectedCash that a later payment has changed', async () => {
    const { ownerClient } = await createStoreWithSettledOrder();

    const response = await sendClosing(ownerClient, { expectedCash: 0 });

    expect(response.body).toMatchObject({ code: 'EXPECTED_CASH_CHANGED', details: { expectedCash: 4800 } });
  });

  it('saves one of two concurrent closings', async () => {
    const { ownerClient } = await createStore();

    const responses = await Promise.all([sendClosing(ownerClient), sendClosing(ownerClient)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('refuses a future businessDate', async () => {
    const { ownerClient } = await createStore();

    expect((await sendClosing(ownerClient, { businessDate: '2027-02-02' })).body.code).toBe('BUSINESS_DATE_IN_FUTURE');
  });
});

describe('listDayClosings', () => {
  it('leaves a closing unchanged by later payments and expenses', async () => {
    const { ownerClient, item } = await createStoreWithSettledOrder();
    const { body: closing } = await sendClosing(ownerClient, { expectedCash: 4800, countedCash: 4800 });

    await settleManualOrder(ownerClient, item);
    await createExpense(ownerClient);

    expect((await ownerClient.callOperation('listDayClosings')).entries).toEqual([closing]);
  });

  it('lists the latest businessDate first', async () => {
    const { ownerClient } = await createStore();
    await sendClosing(ownerClient, { businessDate: '2027-02-01' });
    await sendClosing(ownerClient, { businessDate: '2027-01-31' });

    expect((await ownerClient.callOperation('listDayClosings')).entries).toMatchObject([
      { businessDate: '2027-02-01' },
      { businessDate: '2027-01-31' },
    ]);
  });
});
