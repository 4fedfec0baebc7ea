import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { readAllTables } from '../support/databaseRows.js';
import { createItem, createStore, generatePhone, registerMember } from '../support/factories.js';
import { createMemberCode, createMemberStore, MEMBER_PHONE, topUpBalance } from '../support/memberFactories.js';
import {
  advanceOrder,
  buildOrderInput,
  createPendingOrder,
  createReadyOrder,
  payOrder,
} from '../support/orderFactories.js';
import { createPendingReservation, DINNER_TIME, requestReservation } from '../support/reservationFactories.js';
import { database } from '../support/testServer.js';

function deleteMember({ ownerClient, member }) {
  return ownerClient.sendRequest('deleteMember', { params: { memberId: member.id } });
}

async function listTablesContaining(texts) {
  const rowsByTableName = await readAllTables();
  return Object.keys(rowsByTableName).filter((name) =>
    texts.some((text) => rowsByTableName[name].join().includes(text)),
  );
}

async function writeOrderHistory({ ownerClient, memberClient, member: { name, phone } }, latitude) {
  const item = await createItem(ownerClient);
  const body = buildOrderInput(item, {
    mode: 'delivery',
    note: name,
    lines: [{ itemId: item.id, quantity: 1, note: name }],
    delivery: { address: name, coordinates: { latitude, longitude: -75 }, instructions: name, phone },
  });
  const rejectedOrder = await memberClient.callOperation('createOrder', { body });
  await ownerClient.callOperation('updateOrderStatus', {
    params: { orderId: rejectedOrder.id },
    body: { status: 'rejected', expectedStatus: 'pending', reason: name },
  });
  const order = await memberClient.callOperation('createOrder', { body });
  await payOrder(
    ownerClient,
    await advanceOrder(ownerClient, order, 'accepted', 'ready', 'out_for_delivery', 'completed'),
  );
  await ownerClient.callOperation('refundOrder', {
    params: { orderId: order.id },
    body: { amount: 100, reason: name },
  });
}

async function writeAccountingHistory({ ownerClient, memberClient, member: { id, name } }) {
  const params = { memberId: id };
  await topUpBalance({ ownerClient, params }, { memberCode: await createMemberCode(memberClient) });
  await ownerClient.callOperation('createPayout', {
    params,
    body: { amount: 10_000, paymentMethod: 'cash', reason: name },
  });
  await ownerClient.callOperation('adjustMemberPoints', { params, body: { amount: 5, reason: name } });
  const { entries } = await ownerClient.callOperation('listLedgerEntries');
  for (const { id: ledgerEntryId } of entries) {
    await ownerClient.callOperation('updateLedgerEntry', {
      params: { ledgerEntryId },
      body: { note: name, reason: name },
    });
  }
  const refundEntry = entries.find(({ source }) => source === 'refund');
  await ownerClient.callOperation('deleteLedgerEntry', {
    params: { ledgerEntryId: refundEntry.id },
    query: { reason: name },
  });
}

/** The member's name is in every free-text field of their records. `personalTexts` are unique to this member. */
async function createMemberWithHistory({ name, birthday, latitude }) {
  const { ownerClient, store } = await createStore();
  const phone = generatePhone();
  await ownerClient.callOperation('createManualReservation', {
    body: { startsAt: DINNER_TIME, partySize: 2, contact: { name, phone } },
  });
  const fixture = { ownerClient, ...(await registerMember(store, { name, phone })) };
  await ownerClient.callOperation('updateMember', {
    params: { memberId: fixture.member.id },
    body: { name: `${name} Jr`, birthday },
  });
  await requestReservation(fixture.memberClient, { note: name });
  await writeOrderHistory(fixture, latitude);
  await writeAccountingHistory(fixture);
  return { ...fixture, personalTexts: [name, phone.slice(2), `"${birthday}"`, String(latitude)] };
}

it("finds a member's personal data in 10 tables before deletion", async () => {
  const { personalTexts } = await createMemberWithHistory({
    name: 'Ines Halloway',
    birthday: '07-19',
    latitude: 40.00111,
  });

  expect(await listTablesContaining(personalTexts)).toEqual([
    'audit_entries',
    'balance_transactions',
    'ledger_entries',
    'member_devices',
    'members',
    'order_events',
    'order_lines',
    'orders',
    'point_transactions',
    'reservations',
  ]);
});

it('leaves no personal data in any table after staff delete the member', async () => {
  const fixture = await createMemberWithHistory({ name: 'Omar Brandt', birthday: '07-20', latitude: 40.00222 });

  await deleteMember(fixture);

  expect(await listTablesContaining(fixture.personalTexts)).toEqual([]);
});

it('leaves no personal data in any table after the member deletes the account', async () => {
  const fixture = await createMemberWithHistory({ name: 'Priya Raman', birthday: '07-21', latitude: 40.00333 });

  await fixture.memberClient.callOperation('deleteMemberAccount');

  expect(await listTablesContaining(fixture.personalTexts)).toEqual([]);
});

it("erases the phone from another member's delivery", async () => {
  const fixture = await createMemberStore();
  const { memberClient } = await registerMember(fixture.store);
  const delivery = { address: '7 Larkspur Lane', coordinates: { latitude: 40, longitude: -75 }, phone: MEMBER_PHONE };
  const { id: orderId } = await memberClient.callOperation('createOrder', {
    body: buildOrderInput(await createItem(fixture.ownerClient), { mode: 'delivery', delivery }),
  });

  await deleteMember(fixture);

  expect((await fixture.ownerClient.callOperation('getOrder', { params: { orderId } })).delivery.phone).toBeNull();
});

it('keeps the amounts of past orders', async () => {
  const fixture = await createReadyOrder({ total: 4800, paymentMethod: 'cash' });
  await advanceOrder(fixture.ownerClient, fixture.order, 'completed');

  await deleteMember(fixture);

  expect(await fixture.ownerClient.callOperation('getOrder', { params: { orderId: fixture.order.id } })).toMatchObject({
    total: 4800,
    memberName: '',
  });
});

it('cancels upcoming reservations', async () => {
  const fixture = await createPendingReservation();

  await deleteMember(fixture);

  const { rows } = await database.execute(sql`select status from reservations where id = ${fixture.reservation.id}`);
  expect(rows).toEqual([{ status: 'cancelled' }]);
});

it('refuses while the member has a balance', async () => {
  const fixture = await createMemberStore();
  await topUpBalance(fixture);

  expect((await deleteMember(fixture)).body.code).toBe('MEMBER_HAS_BALANCE');
});

it('refuses while an order is open', async () => {
  expect((await deleteMember(await createPendingOrder())).body.code).toBe('MEMBER_HAS_OPEN_ORDERS');
});

it('refuses while a completed order is unpaid', async () => {
  const fixture = await createReadyOrder();
  await advanceOrder(fixture.ownerClient, fixture.order, 'completed');

  expect((await deleteMember(fixture)).body.code).toBe('MEMBER_HAS_OPEN_ORDERS');
});

it('accepts only one of a deletion and a concurrent order', async () => {
  const fixture = await createMemberStore();
  const body = buildOrderInput(await createItem(fixture.ownerClient));

  const responses = await Promise.all([
    fixture.memberClient.sendRequest('createOrder', { body }),
    deleteMember(fixture),
  ]);

  expect(responses.filter(({ ok }) => ok)).toHaveLength(1);
});

it('releases the phone for a new member', async () => {
  const fixture = await createMemberStore();
  await deleteMember(fixture);

  await registerMember(fixture.store, { phone: MEMBER_PHONE, name: 'Teo Varn' });

  expect((await fixture.ownerClient.callOperation('searchMembers')).entries).toMatchObject([{ name: 'Teo Varn' }]);
});
