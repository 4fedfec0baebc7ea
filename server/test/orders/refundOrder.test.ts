import { expect, it } from 'vitest';
import {
  createCompletedOrder,
  createReadyOrder,
  listOrderLedgerEntries,
  sendOrderRequest,
} from '../support/orderFactories.js';
import { clock } from '../support/testServer.js';

function createSettledOrder() {
  return createCompletedOrder({ total: 4800, paymentMethod: 'card' });
}

function refundOrder({ ownerClient, order }, amount) {
  return sendOrderRequest(ownerClient, 'refundOrder', order, { amount, reason: 'Wrong dish' });
}

it('leaves 37 points after a refund of 1050 from 4800', async () => {
  expect((await refundOrder(await createSettledOrder(), 1050)).body.member.points).toBe(37);
});

it('leaves 0 points after refunds of 1050 and 3750 from 4800', async () => {
  const fixture = await createSettledOrder();
  await refundOrder(fixture, 1050);

  expect((await refundOrder(fixture, 3750)).body.member.points).toBe(0);
});

it('refuses a third refund after 1050 and 3750 from 4800', async () => {
  const fixture = await createSettledOrder();
  await refundOrder(fixture, 1050);
  await refundOrder(fixture, 3750);

  expect((await refundOrder(fixture, 1)).body).toMatchObject({
    code: 'REFUND_TOO_LARGE',
    details: { refundableAmount: 0 },
  });
});

it('accepts one of two concurrent refunds that together exceed the total', async () => {
  const fixture = await createSettledOrder();

  const responses = await Promise.all([refundOrder(fixture, 3000), refundOrder(fixture, 3000)]);

  expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
});

it("writes negative income to the original method on the refund's date", async () => {
  const fixture = await createSettledOrder();
  clock.setTime('2027-02-03T12:00:00-05:00');

  await refundOrder(fixture, 1050);

  expect(await listOrderLedgerEntries(fixture.order)).toMatchObject([
    { kind: 'income', amount: 4800, businessDate: '2027-02-01' },
    { kind: 'income', amount: -1050, businessDate: '2027-02-03', paymentMethod: 'card' },
  ]);
});

it('stops at 0 points when the member has already spent them', async () => {
  const fixture = await createSettledOrder();
  await fixture.ownerClient.callOperation('adjustMemberPoints', {
    params: { memberId: fixture.member.id },
    body: { amount: -40, reason: 'Reward' },
  });

  expect((await refundOrder(fixture, 4800)).body.member.points).toBe(0);
});

it("refunds a deleted member's card payment", async () => {
  const fixture = await createSettledOrder();
  await fixture.ownerClient.callOperation('deleteMember', { params: { memberId: fixture.member.id } });

  expect((await refundOrder(fixture, 4800)).body).toMatchObject({ refundedTotal: 4800, member: null });
});

it('refuses a paid order that is not completed', async () => {
  expect((await refundOrder(await createReadyOrder({ paymentMethod: 'cash' }), 100)).body.code).toBe(
    'ORDER_NOT_REFUNDABLE',
  );
});

it('refuses a completed order that is not paid', async () => {
  expect((await refundOrder(await createCompletedOrder(), 100)).body.code).toBe('ORDER_NOT_REFUNDABLE');
});

it('records the amount and reason in the audit log', async () => {
  const fixture = await createSettledOrder();

  await refundOrder(fixture, 1050);

  const { entries } = await fixture.ownerClient.callOperation('listAuditEntries');
  expect(entries[0]).toMatchObject({ action: 'order.refunded', newValues: { amount: 1050 }, reason: 'Wrong dish' });
});
