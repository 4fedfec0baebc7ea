import { expect, it } from 'vitest';
import { PERMISSIONS } from '../../src/domain/permissions.js';
import { routes } from '../../src/routes.js';
import { createClient, createStaff, createStore, registerMember, signIn } from '../support/factories.js';

// Every request in this file is refused, so the tests can share one store.
const { store, ownerClient } = await createStore();
const { memberClient } = await registerMember(store);
const clientWithoutStore = await signIn();

function listRoutesExcept(...accessRules) {
  return routes.filter((route) => !accessRules.includes(route.accessRule));
}

it.each(listRoutesExcept('public'))('$operationId responds 401 without a token', async ({ operationId }) => {
  expect((await createClient().sendRequest(operationId)).status).toBe(401);
});

it.each(listRoutesExcept('public', 'member'))(
  '$operationId responds 401 to a member token',
  async ({ operationId }) => {
    expect((await memberClient.sendRequest(operationId)).status).toBe(401);
  },
);

it.each(routes.filter((route) => route.accessRule === 'member'))(
  '$operationId responds 401 to a staff token',
  async ({ operationId }) => {
    expect((await ownerClient.sendRequest(operationId)).status).toBe(401);
  },
);

it.each(listRoutesExcept('public', 'member', 'user'))(
  '$operationId responds STORE_REQUIRED to a user without a store',
  async ({ operationId }) => {
    expect((await clientWithoutStore.sendRequest(operationId)).body.code).toBe('STORE_REQUIRED');
  },
);

it.each(listRoutesExcept('public', 'member', 'user', 'staff'))(
  '$operationId responds FORBIDDEN to a role with every other permission',
  async ({ operationId, accessRule }) => {
    const { staffClient } = await createStaff(
      store,
      PERMISSIONS.filter((permission) => !accessRule.includes(permission)),
    );

    expect((await staffClient.sendRequest(operationId)).body.code).toBe('FORBIDDEN');
  },
);
