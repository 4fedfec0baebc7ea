import { expect, it } from 'vitest';
import { invites } from '../../src/database/schema/index.js';
import { HOUR_MS } from '../../src/domain/calendar.js';
import { PERMISSIONS } from '../../src/domain/permissions.js';
import { createStaff, createStore, signIn } from '../support/factories.js';
import { clock, database } from '../support/testServer.js';

async function createInvite() {
  const { ownerClient, store } = await createStore();
  const role = await ownerClient.callOperation('createRole', {
    body: { name: 'Cashier', permissions: ['orders.manage'] },
  });
  return { ownerClient, store, invite: await ownerClient.callOperation('createInvite', { body: { roleId: role.id } }) };
}

function sendRedemption(client, code) {
  return client.sendRequest('redeemInvite', { body: { code, displayName: 'Kit Marsh' } });
}

it('creates a code of 8 characters', async () => {
  expect((await createInvite()).invite.code).toMatch(/^[A-Z2-9]{8}$/);
});

it('stores the code only as a hash', async () => {
  const { invite } = await createInvite();

  expect(JSON.stringify(await database.select().from(invites))).not.toContain(invite.code);
});

it("links the user to the store with the invite's role", async () => {
  const { invite, store } = await createInvite();
  const client = await signIn();

  await sendRedemption(client, invite.code);

  expect((await client.callOperation('getSession')).membership).toMatchObject({
    store: { id: store.id },
    role: { name: 'Cashier' },
  });
});

it('accepts a code in lower case with a space', async () => {
  const { invite } = await createInvite();

  expect(
    (await sendRedemption(await signIn(), `${invite.code.slice(0, 4)} ${invite.code.slice(4)}`.toLowerCase())).status,
  ).toBe(204);
});

it('accepts only one of two concurrent redemptions', async () => {
  const { invite } = await createInvite();
  const clients = [await signIn(), await signIn()];

  const responses = await Promise.all(clients.map((client) => sendRedemption(client, invite.code)));

  expect(responses.map((response) => response.status).sort()).toEqual([204, 422]);
});

it('refuses a code after 48 hours', async () => {
  const { invite } = await createInvite();
  clock.advanceBy(48 * HOUR_MS);

  expect((await sendRedemption(await signIn(), invite.code)).body.code).toBe('INVITE_INVALID');
});

it('refuses a revoked code', async () => {
  const { ownerClient, invite } = await createInvite();
  await ownerClient.callOperation('revokeInvite', { params: { inviteId: invite.id } });

  expect((await sendRedemption(await signIn(), invite.code)).body.code).toBe('INVITE_INVALID');
});

it('refuses to revoke an invite that was used', async () => {
  const { ownerClient, invite } = await createInvite();
  await sendRedemption(await signIn(), invite.code);

  expect((await ownerClient.sendRequest('revokeInvite', { params: { inviteId: invite.id } })).body.code).toBe(
    'INVITE_ALREADY_USED',
  );
});

it('refuses a code whose creator was deactivated', async () => {
  const { ownerClient, store } = await createStore();
  const { staffClient, staff, role } = await createStaff(store, ['staff.manage']);
  const invite = await staffClient.callOperation('createInvite', { body: { roleId: role.id } });
  await ownerClient.callOperation('updateStaff', { params: { staffId: staff.id }, body: { active: false } });

  expect((await sendRedemption(staffClient, invite.code)).body.code).toBe('INVITE_INVALID');
});

it('refuses an invite to the Owner role from a caller who holds every permission but is no owner', async () => {
  const { ownerClient, store } = await createStore();
  const { staffClient } = await createStaff(store, PERMISSIONS);
  const [ownerRole] = await ownerClient.callOperation('listRoles');

  const response = await staffClient.sendRequest('createInvite', { body: { roleId: ownerRole.id } });

  expect(response.body.code).toBe('ROLE_EXCEEDS_CALLER');
});

it('refuses an invite from a user who is already on staff', async () => {
  const { ownerClient, invite } = await createInvite();

  expect((await sendRedemption(ownerClient, invite.code)).body.code).toBe('ALREADY_IN_STORE');
});

it('reactivates the record of a former staff member', async () => {
  const { ownerClient, store, invite } = await createInvite();
  const { staffClient, staff } = await createStaff(store, []);
  await ownerClient.callOperation('updateStaff', { params: { staffId: staff.id }, body: { active: false } });

  await sendRedemption(staffClient, invite.code);

  expect((await staffClient.callOperation('getSession')).membership.staff.id).toBe(staff.id);
});

it('refuses the eleventh attempt of one user', async () => {
  const client = await signIn();
  await Promise.all(Array.from({ length: 10 }, () => sendRedemption(client, 'AAAAAAAA')));

  expect((await sendRedemption(client, 'AAAAAAAA')).body.code).toBe('RATE_LIMITED');
});
