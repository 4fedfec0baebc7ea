import { expect, it } from 'vitest';
import { PERMISSIONS } from '../../src/domain/permissions.js';
import { createStaff, createStore, STORE_INPUT } from '../support/factories.js';

function sendStaffUpdate(client, staff, body) {
  return client.sendRequest('updateStaff', { params: { staffId: staff.id }, body });
}

it('refuses the next request of a deactivated staff member', async () => {
  const { ownerClient, store } = await createStore();
  const { staffClient, staff } = await createStaff(store, ['orders.manage']);

  await sendStaffUpdate(ownerClient, staff, { active: false });

  expect((await staffClient.sendRequest('listOrders')).body.code).toBe('STORE_REQUIRED');
});

it('refuses to deactivate the last owner', async () => {
  const { ownerClient, owner } = await createStore();

  expect((await sendStaffUpdate(ownerClient, owner, { active: false })).body.code).toBe('LAST_OWNER');
});

it('refuses to demote the last owner', async () => {
  const { ownerClient, owner, store } = await createStore();
  const { role } = await createStaff(store, []);

  expect((await sendStaffUpdate(ownerClient, owner, { roleId: role.id })).body.code).toBe('LAST_OWNER');
});

it('keeps one owner when two owners deactivate themselves concurrently', async () => {
  const { ownerClient, owner, store } = await createStore();
  const { staffClient, staff } = await createStaff(store, []);
  const [ownerRole] = await ownerClient.callOperation('listRoles');
  await sendStaffUpdate(ownerClient, staff, { roleId: ownerRole.id });

  const responses = await Promise.all([
    sendStaffUpdate(ownerClient, owner, { active: false }),
    sendStaffUpdate(staffClient, staff, { active: false }),
  ]);

  expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
});

it('keeps one owner when two owners demote themselves concurrently', async () => {
  const { ownerClient, owner, store } = await createStore();
  const { staffClient, staff, role } = await createStaff(store, []);
  const [ownerRole] = await ownerClient.callOperation('listRoles');
  await sendStaffUpdate(ownerClient, staff, { roleId: ownerRole.id });

  const responses = await Promise.all([
    sendStaffUpdate(ownerClient, owner, { roleId: role.id }),
    sendStaffUpdate(staffClient, staff, { roleId: role.id }),
  ]);

  expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
});

it('refuses the Owner role from a caller who holds every permission but is no owner', async () => {
  const { ownerClient, store } = await createStore();
  const { staffClient, staff } = await createStaff(store, PERMISSIONS);
  const [ownerRole] = await ownerClient.callOperation('listRoles');

  expect((await sendStaffUpdate(staffClient, staff, { roleId: ownerRole.id })).body.code).toBe('ROLE_EXCEEDS_CALLER');
});

it('refuses a change to someone who holds a permission that the caller lacks', async () => {
  const { store } = await createStore();
  const { staffClient } = await createStaff(store, ['staff.manage']);
  const { staff } = await createStaff(store, ['accounts.edit']);

  expect((await sendStaffUpdate(staffClient, staff, { active: false })).body.code).toBe('ROLE_EXCEEDS_CALLER');
});

it('refuses to reactivate someone who is now active in another store', async () => {
  const { ownerClient, store } = await createStore();
  const { staffClient, staff } = await createStaff(store, []);
  await sendStaffUpdate(ownerClient, staff, { active: false });
  await staffClient.callOperation('createStore', { body: STORE_INPUT });

  expect((await sendStaffUpdate(ownerClient, staff, { active: true })).body.code).toBe('ALREADY_IN_STORE');
});

it('records who changed a staff member, and from what to what', async () => {
  const { ownerClient, store } = await createStore();
  const { staff } = await createStaff(store, []);

  await sendStaffUpdate(ownerClient, staff, { active: false });

  expect((await ownerClient.callOperation('listAuditEntries', { query: { topic: 'staff' } })).entries).toMatchObject([
    {
      action: 'staff.updated',
      staffName: 'Sam Okoro',
      targetName: 'Kit Marsh',
      oldValues: { active: true },
      newValues: { active: false },
    },
  ]);
});

it('omits staff changes from the audit topic money', async () => {
  const { ownerClient, owner } = await createStore();

  await sendStaffUpdate(ownerClient, owner, { displayName: 'Samira Okoro' });

  expect((await ownerClient.callOperation('listAuditEntries', { query: { topic: 'money' } })).entries).toEqual([]);
});
