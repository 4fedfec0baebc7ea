import { expect, it } from 'vitest';
import { createStaff, createStore } from '../support/factories.js';

async function getOwnerRole(ownerClient) {
  return (await ownerClient.callOperation('getSession')).membership.role;
}

it('gives a new store the Owner role only', async () => {
  const { ownerClient } = await createStore();

  expect(await ownerClient.callOperation('listRoles')).toMatchObject([{ name: 'Owner', isOwner: true }]);
});

it("applies a removed permission on that person's next request", async () => {
  const { ownerClient, store } = await createStore();
  const { staffClient, role } = await createStaff(store, ['orders.manage']);

  await ownerClient.callOperation('updateRole', {
    params: { roleId: role.id },
    body: { name: 'Cashier', permissions: [] },
  });

  expect((await staffClient.sendRequest('listOrders')).status).toBe(403);
});

it('refuses members.adjust without members.view', async () => {
  const { ownerClient } = await createStore();

  const response = await ownerClient.sendRequest('createRole', {
    body: { name: 'Cashier', permissions: ['members.adjust'] },
  });

  expect(response.body.code).toBe('VALIDATION_FAILED');
});

it('refuses a role name that differs only in letter case', async () => {
  const { ownerClient } = await createStore();

  expect((await ownerClient.sendRequest('createRole', { body: { name: 'owner', permissions: [] } })).body.code).toBe(
    'ROLE_NAME_TAKEN',
  );
});

it.each(['updateRole', 'deleteRole'])('refuses %s on the Owner role', async (operationId) => {
  const { ownerClient } = await createStore();
  const role = await getOwnerRole(ownerClient);

  const response = await ownerClient.sendRequest(operationId, {
    params: { roleId: role.id },
    body: { name: 'Boss', permissions: [] },
  });

  expect(response.body.code).toBe('OWNER_ROLE_IMMUTABLE');
});

it('refuses to delete a role that someone holds', async () => {
  const { ownerClient, store } = await createStore();
  const { role } = await createStaff(store, []);

  expect((await ownerClient.sendRequest('deleteRole', { params: { roleId: role.id } })).body.code).toBe('ROLE_IN_USE');
});

it('deletes a role that nobody holds', async () => {
  const { ownerClient } = await createStore();
  const role = await ownerClient.callOperation('createRole', { body: { name: 'Runner', permissions: [] } });

  await ownerClient.callOperation('deleteRole', { params: { roleId: role.id } });

  expect(await ownerClient.callOperation('listRoles')).toHaveLength(1);
});

it('refuses a new role with a permission that the caller lacks', async () => {
  const { store } = await createStore();
  const { staffClient } = await createStaff(store, ['staff.manage']);

  const response = await staffClient.sendRequest('createRole', {
    body: { name: 'Books', permissions: ['accounts.edit'] },
  });

  expect(response.body.code).toBe('ROLE_EXCEEDS_CALLER');
});

it("refuses to add a permission to the caller's own role", async () => {
  const { store } = await createStore();
  const { staffClient, role } = await createStaff(store, ['staff.manage']);

  const response = await staffClient.sendRequest('updateRole', {
    params: { roleId: role.id },
    body: { name: 'Manager', permissions: ['staff.manage', 'accounts.edit'] },
  });

  expect(response.body.code).toBe('ROLE_EXCEEDS_CALLER');
});

it('refuses to remove a permission that the caller lacks', async () => {
  const { store } = await createStore();
  const { staffClient } = await createStaff(store, ['staff.manage']);
  const { role } = await createStaff(store, ['accounts.edit']);

  const response = await staffClient.sendRequest('updateRole', {
    params: { roleId: role.id },
    body: { name: 'Books', permissions: [] },
  });

  expect(response.body.code).toBe('ROLE_EXCEEDS_CALLER');
});
