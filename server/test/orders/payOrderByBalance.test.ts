import { describe, expect, it } from 'vitest';
import { createStaff, registerMember } from '../support/factories.js';
import {
  advanceOrder,
  createManualOrder,
  createOrderingStore,
  sendOrderRequest,
  submitOrder,
} from '../support/orderFactories.js';

/** The item costs 3000 and the member has a balance of 5000. */
async function createStoreWithBalance(balance = 5000) {
  const fixture = await createOrderingStore({ price: 3000 });
  await fixture.ownerClient.callOperation('adjustMemberBalance', {
    params: { memberId: fixture.member.id },
    body: { amount: balance, reason: 'Gift' },
  });
  return fixture;
}

async function createVerifiedDeviceOrder(balance?) {
  const fixture = await createStoreWithBalance(balance);
  return { ...fixture, order: (await submitOrder(fixture)).body };
}

async function createManualMemberOrder() {
  const fixture = await createStoreWithBalance();
  return { ...fixture, order: await createManualOrder(fixture, { memberId: fixture.member.id }) };
}

function payByBalance(staffClient, order, proof = {}) {
  return sendOrderRequest(staffClient, 'payOrderByBalance', order, proof);
}

async function createCodeProof(memberClient) {
  return { memberCode: (await memberClient.callOperation('createMemberCode')).code };
}

describe('the amount', () => {
  it('is deducted without proof for an order from a verified device', async () => {
    const { ownerClient, order } = await createVerifiedDeviceOrder();

    expect((await payByBalance(ownerClient, order)).body).toMatchObject({
      paid: true,
      paymentMethod: 'balance',
      member: { balance: 2000 },
    });
  });

  it('is refused when it exceeds the balance', async () => {
    const { ownerClient, order } = await createVerifiedDeviceOrder(2999);

    expect((await payByBalance(ownerClient, order)).body.code).toBe('BALANCE_INSUFFICIENT');
  });

  it('is deducted for one of two concurrent payments of 3000 from 5000', async () => {
    const fixture = await createVerifiedDeviceOrder();
    const { body: secondOrder } = await submitOrder(fixture);

    const responses = await Promise.all(
      [fixture.order, secondOrder].map((order) => payByBalance(fixture.ownerClient, order)),
    );

    expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
  });

  it('is refused for an order without a member', async () => {
    const fixture = await createOrderingStore();

    const response = await payByBalance(fixture.ownerClient, await createManualOrder(fixture));

    expect(response.body.code).toBe('ORDER_MEMBER_MISSING');
  });
});

describe('proof of identity', () => {
  it('is required for a manual order', async () => {
    const { ownerClient, order } = await createManualMemberOrder();

    expect((await payByBalance(ownerClient, order)).body.code).toBe('PAYER_NOT_VERIFIED');
  });

  it('is required for an order from an unverified device', async () => {
    const { ownerClient, store, member, item } = await createStoreWithBalance();
    const { memberClient } = await registerMember(store, { phone: member.phone });
    const { body: order } = await submitOrder({ memberClient, item });

    expect((await payByBalance(ownerClient, order)).body.code).toBe('PAYER_NOT_VERIFIED');
  });

  it('is required after staff verification of another device has signed the ordering device out', async () => {
    const { ownerClient, store, member, order } = await createVerifiedDeviceOrder();
    const { memberClient } = await registerMember(store, { phone: member.phone });
    await ownerClient.callOperation('verifyMemberDevice', {
      params: { memberId: member.id },
      body: await createCodeProof(memberClient),
    });

    expect((await payByBalance(ownerClient, order)).body.code).toBe('PAYER_NOT_VERIFIED');
  });

  it("can be the code of the member's verified device, without members.view", async () => {
    const { store, memberClient, order } = await createManualMemberOrder();
    const { staffClient } = await createStaff(store, ['orders.manage']);

    expect((await payByBalance(staffClient, order, await createCodeProof(memberClient))).body.paid).toBe(true);
  });

  it('cannot be the code of an unverified device', async () => {
    const { ownerClient, store, member, order } = await createManualMemberOrder();
    const { memberClient } = await registerMember(store, { phone: member.phone });

    expect((await payByBalance(ownerClient, order, await createCodeProof(memberClient))).body.code).toBe(
      'PAYER_CODE_INVALID',
    );
  });

  it("cannot be another member's code", async () => {
    const { ownerClient, store, order } = await createManualMemberOrder();
    const { memberClient } = await registerMember(store);

    expect((await payByBalance(ownerClient, order, await createCodeProof(memberClient))).body.code).toBe(
      'PAYER_CODE_INVALID',
    );
  });

  it('can be a confirmation, which is recorded in the audit log', async () => {
    const { ownerClient, order } = await createManualMemberOrder();

    await payByBalance(ownerClient, order, { isIdentityConfirmed: true });

    const { entries } = await ownerClient.callOperation('listAuditEntries');
    expect(entries[0]).toMatchObject({ action: 'order.identityConfirmed', newValues: { amount: 3000 } });
  });

  it('cannot be a confirmation without members.view', async () => {
    const { store, order } = await createManualMemberOrder();
    const { staffClient } = await createStaff(store, ['orders.manage']);

    expect((await payByBalance(staffClient, order, { isIdentityConfirmed: true })).status).toBe(403);
  });
});

describe('returning the payment', () => {
  it.each(['cancelled', 'rejected'])('restores the balance when the order is %s', async (status) => {
    const { ownerClient, order } = await createVerifiedDeviceOrder();
    await payByBalance(ownerClient, order);

    const response = await sendOrderRequest(ownerClient, 'updateOrderStatus', order, {
      status,
      expectedStatus: 'pending',
      reason: 'Sold out',
    });

    expect(response.body).toMatchObject({ refundedTotal: 3000, member: { balance: 5000 } });
  });

  it('adds a partial refund to the balance', async () => {
    const { ownerClient, order } = await createVerifiedDeviceOrder();
    await payByBalance(ownerClient, order);
    await advanceOrder(ownerClient, order, 'accepted', 'ready', 'completed');

    const response = await sendOrderRequest(ownerClient, 'refundOrder', order, { amount: 500, reason: 'Cold' });

    expect(response.body.member.balance).toBe(2500);
  });

  it('refuses a refund to the balance of a deleted member', async () => {
    const { ownerClient, member, order } = await createVerifiedDeviceOrder(3000);
    await payByBalance(ownerClient, order);
    await advanceOrder(ownerClient, order, 'accepted', 'ready', 'completed');
    await ownerClient.callOperation('deleteMember', { params: { memberId: member.id } });

    const response = await sendOrderRequest(ownerClient, 'refundOrder', order, { amount: 500, reason: 'Cold' });

    expect(response.body.code).toBe('ORDER_MEMBER_MISSING');
  });
});
