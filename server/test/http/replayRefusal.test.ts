import { expect, it } from 'vitest';
import { routes } from '../../src/routes.js';
import { createStaff, createStore } from '../support/factories.js';
import { EXPENSE_INPUT } from '../support/ledgerFactories.js';
import { createPopulatedStore } from '../support/populatedStore.js';
import { buildValidRequest } from '../support/validRequests.js';

const EXPENSE_REQUEST = { body: EXPENSE_INPUT, idempotencyKey: 'key-1' };

async function removePermissions(ownerClient, staff) {
  const role = await ownerClient.callOperation('createRole', { body: { name: 'Runner', permissions: [] } });
  await ownerClient.callOperation('updateStaff', { params: { staffId: staff.id }, body: { roleId: role.id } });
}

it.each([
  ['createLedgerEntry', 'deleteLedgerEntry', 'ledgerEntryId'],
  ['createCategory', 'deleteCategory', 'categoryId'],
  ['createItem', 'deleteItem', 'itemId'],
  ['createRole', 'deleteRole', 'roleId'],
  ['createDiningTable', 'deleteDiningTable', 'diningTableId'],
  ['createMember', 'deleteMember', 'memberId'],
])('reports a retry of %s as applied after %s', async (operationId, deleteOperationId, idParameter) => {
  const fixture = await createPopulatedStore();
  const { ownerClient } = fixture;
  const route = routes.find((candidate) => candidate.operationId === operationId);
  const request = { ...buildValidRequest(route, fixture), idempotencyKey: 'key-1' };
  const { id } = await ownerClient.callOperation(operationId, request);
  await ownerClient.callOperation(deleteOperationId, { params: { [idParameter]: id } });

  expect((await ownerClient.sendRequest(operationId, request)).body.code).toBe('REQUEST_ALREADY_APPLIED');
});

it('reports a retry as applied after its caller has lost the permission', async () => {
  const { ownerClient, store } = await createStore();
  const { staffClient, staff } = await createStaff(store, ['accounts.edit']);
  await staffClient.callOperation('createLedgerEntry', EXPENSE_REQUEST);
  await removePermissions(ownerClient, staff);

  const response = await staffClient.sendRequest('createLedgerEntry', EXPENSE_REQUEST);

  expect(response.body.code).toBe('REQUEST_ALREADY_APPLIED');
});

it('responds 403 to a key that only another caller has used', async () => {
  const { ownerClient, store } = await createStore();
  const { staffClient } = await createStaff(store, []);
  await ownerClient.callOperation('createLedgerEntry', EXPENSE_REQUEST);

  expect((await staffClient.sendRequest('createLedgerEntry', EXPENSE_REQUEST)).body.code).toBe('FORBIDDEN');
});
