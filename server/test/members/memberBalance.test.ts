import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { ledgerEntries, payments } from '../../src/database/schema/index.js';
import { registerMember } from '../support/factories.js';
import { refundOrder } from '../support/ledgerFactories.js';
import {
  createMemberCode,
  createMemberStore,
  setMemberPin,
  signInSecondDevice,
  spendBalance,
  topUpBalance,
} from '../support/memberFactories.js';
import { database } from '../support/testServer.js';

function listLedgerEntries({ store }) {
  return database
    .select()
    .from(ledgerEntries)
    .where(eq(ledgerEntries.storeId, store.id))
    .orderBy(ledgerEntries.sequenceNumber);
}

async function listPayments({ store }, kind) {
  const storePayments = await database.select().from(payments).where(eq(payments.storeId, store.id));
  return storePayments.filter((payment) => payment.kind === kind);
}

async function findTopUp({ ownerClient, params }) {
  const { entries } = await ownerClient.callOperation('listBalanceTransactions', { params });
  return entries.find(({ kind }) => kind === 'top_up');
}

/** The member has topped up 100.00 in cash with a 10.00 bonus. */
async function createToppedUpMember() {
  const fixture = await createMemberStore();
  await topUpBalance(fixture);
  return { ...fixture, topUp: await findTopUp(fixture) };
}

function voidTopUp({ ownerClient, member, topUp }) {
  return ownerClient.sendRequest('voidTopUp', {
    params: { memberId: member.id, topUpId: topUp.id },
    body: { paymentMethod: 'card', reason: 'Wrong member' },
  });
}

function payOutBalance({ ownerClient, params }, amount) {
  return ownerClient.sendRequest('createPayout', {
    params,
    body: { amount, paymentMethod: 'cash', reason: 'Moving away' },
  });
}

describe('createTopUp', () => {
  it('records 100.00 of cash for 100.00 with a 10.00 bonus', async () => {
    const fixture = await createToppedUpMember();

    expect(await listPayments(fixture, 'top_up')).toMatchObject([{ amount: 10_000, paymentMethod: 'cash' }]);
  });

  it('gives an expense of 10.00 and income of 48.00 after spending 48.00', async () => {
    const fixture = await createToppedUpMember();

    await spendBalance(fixture, 4800);

    expect(await listLedgerEntries(fixture)).toMatchObject([
      { kind: 'expense', source: 'top_up_bonus', amount: 1000, paymentMethod: null },
      { kind: 'income', amount: 4800 },
    ]);
  });

  it('leaves a balance of 62.00 after spending 48.00', async () => {
    const fixture = await createToppedUpMember();

    expect((await spendBalance(fixture, 4800)).member.balance).toBe(6200);
  });

  it('writes no ledger entry without a bonus', async () => {
    const fixture = await createMemberStore();

    await topUpBalance(fixture, { bonus: 0 });

    expect(await listLedgerEntries(fixture)).toEqual([]);
  });

  it('tops up once for a repeated Idempotency-Key', async () => {
    const fixture = await createMemberStore();
    await topUpBalance(fixture, {}, { idempotencyKey: 'key-1' });

    expect((await topUpBalance(fixture, {}, { idempotencyKey: 'key-1' })).body.balance).toBe(11_000);
  });

  it('signs every device out on a first top-up without a code', async () => {
    const fixture = await createMemberStore();
    await setMemberPin(fixture.memberClient);

    expect((await topUpBalance(fixture)).body.verifiedDeviceCount).toBe(0);
  });

  it('clears the memberPin on a first top-up without a code', async () => {
    const fixture = await createMemberStore();
    await setMemberPin(fixture.memberClient);

    expect((await topUpBalance(fixture)).body.hasMemberPin).toBe(false);
  });

  it('shows the balance to the device whose code came with the first top-up', async () => {
    const fixture = await createMemberStore();
    const secondClient = await signInSecondDevice(fixture.store);

    await topUpBalance(fixture, { memberCode: await createMemberCode(secondClient) });

    expect((await secondClient.callOperation('getMemberAccount')).balance).toBe(11_000);
  });

  it('signs out the device that registered first when another one shows its code', async () => {
    const fixture = await createMemberStore();

    await topUpBalance(fixture, { memberCode: await createMemberCode(await signInSecondDevice(fixture.store)) });

    expect((await fixture.memberClient.sendRequest('getMemberAccount')).status).toBe(401);
  });

  it('takes no money with an incorrect code', async () => {
    const fixture = await createMemberStore();

    await topUpBalance(fixture, { memberCode: 'WRONG' });

    expect(await listPayments(fixture, 'top_up')).toEqual([]);
  });

  it('keeps the devices on a later top-up', async () => {
    const fixture = await createToppedUpMember();
    const secondClient = await signInSecondDevice(fixture.store);

    await topUpBalance(fixture);

    expect((await secondClient.sendRequest('getMemberAccount')).status).toBe(200);
  });
});

describe('voidTopUp', () => {
  it('removes the amount and the bonus from the balance', async () => {
    expect((await voidTopUp(await createToppedUpMember())).body.balance).toBe(0);
  });

  it('returns the amount without the bonus, by the given method', async () => {
    const fixture = await createToppedUpMember();

    await voidTopUp(fixture);

    expect(await listPayments(fixture, 'top_up_void')).toMatchObject([{ amount: -10_000, paymentMethod: 'card' }]);
  });

  it('reverses the bonus expense', async () => {
    const fixture = await createToppedUpMember();

    await voidTopUp(fixture);

    expect(await listLedgerEntries(fixture)).toMatchObject([{ amount: 1000 }, { kind: 'expense', amount: -1000 }]);
  });

  it('marks the top-up as voided in the history', async () => {
    const fixture = await createToppedUpMember();

    await voidTopUp(fixture);

    expect(await findTopUp(fixture)).toMatchObject({ bonus: 1000, isVoided: true });
  });

  it('refuses when the balance covers the amount but not the bonus', async () => {
    const fixture = await createToppedUpMember();
    await spendBalance(fixture, 100);

    expect((await voidTopUp(fixture)).body.code).toBe('BALANCE_INSUFFICIENT');
  });

  it('accepts one of two concurrent voids although the balance covers both', async () => {
    const fixture = await createToppedUpMember();
    await topUpBalance(fixture);

    const responses = await Promise.all([voidTopUp(fixture), voidTopUp(fixture)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('refuses a top-up that was paid out', async () => {
    const fixture = await createToppedUpMember();
    await payOutBalance(fixture, 10_000);
    await topUpBalance(fixture);

    expect((await voidTopUp(fixture)).body.code).toBe('TOP_UP_ALREADY_RETURNED');
  });

  it('refuses a paid-out top-up without a bonus although a later bonus covers it', async () => {
    const fixture = await createMemberStore();
    await topUpBalance(fixture, { amount: 10_000, bonus: 0 });
    const topUp = await findTopUp(fixture);
    await payOutBalance(fixture, 10_000);
    await topUpBalance(fixture, { amount: 9000, bonus: 1000 });

    expect((await voidTopUp({ ...fixture, topUp })).body.code).toBe('TOP_UP_ALREADY_RETURNED');
  });

  it("accepts a top-up after a payout that another top-up's money covers", async () => {
    const fixture = await createToppedUpMember();
    await topUpBalance(fixture, { amount: 3000, bonus: 0 });
    await payOutBalance(fixture, 3000);

    expect((await voidTopUp(fixture)).body.balance).toBe(0);
  });

  it('accepts a top-up after an adjustment has removed an earlier top-up and its bonus', async () => {
    const fixture = await createToppedUpMember();
    await fixture.ownerClient.callOperation('adjustMemberBalance', {
      params: fixture.params,
      body: { amount: -11_000, reason: 'Entered twice' },
    });
    await topUpBalance(fixture, { amount: 5000, bonus: 0 });

    expect((await voidTopUp({ ...fixture, topUp: await findTopUp(fixture) })).body.balance).toBe(0);
  });

  it("responds 404 for another member's top-up", async () => {
    const fixture = await createToppedUpMember();
    const { member } = await registerMember(fixture.store);

    expect((await voidTopUp({ ...fixture, member })).status).toBe(404);
  });
});

describe('createPayout', () => {
  it('allows 52.00 of a balance of 62.00 that includes a 10.00 bonus', async () => {
    const fixture = await createToppedUpMember();
    await spendBalance(fixture, 4800);

    expect((await payOutBalance(fixture, 5201)).body).toMatchObject({
      code: 'PAYOUT_TOO_LARGE',
      details: { maxAmount: 5200 },
    });
  });

  it('records the money that is returned', async () => {
    const fixture = await createToppedUpMember();

    await payOutBalance(fixture, 10_000);

    expect(await listPayments(fixture, 'payout')).toMatchObject([{ amount: -10_000, paymentMethod: 'cash' }]);
  });

  it('forfeits the bonus when all paid-in money is paid out', async () => {
    expect((await payOutBalance(await createToppedUpMember(), 10_000)).body.balance).toBe(0);
  });

  it('keeps the bonus after a partial payout', async () => {
    expect((await payOutBalance(await createToppedUpMember(), 3000)).body).toMatchObject({
      balance: 8000,
      bonusBalance: 1000,
    });
  });

  it('does not pay out a bonus that replaced a voided top-up in an order that was then refunded', async () => {
    const fixture = await createMemberStore();
    await topUpBalance(fixture, { amount: 1000, bonus: 0 });
    const topUp = await findTopUp(fixture);
    const order = await spendBalance(fixture, 1000);
    await topUpBalance(fixture, { amount: 900, bonus: 100 });
    await voidTopUp({ ...fixture, topUp });
    await refundOrder(fixture.ownerClient, order, 1000);

    expect((await payOutBalance(fixture, 1000)).body.details).toEqual({ maxAmount: 900 });
  });

  it('does not pay out a bonus that was spent and then refunded', async () => {
    const fixture = await createToppedUpMember();
    const order = await spendBalance(fixture, 11_000);
    await refundOrder(fixture.ownerClient, order, 11_000);

    expect((await payOutBalance(fixture, 11_000)).body.details).toEqual({ maxAmount: 10_000 });
  });
});
