import { expect, it } from 'vitest';
import { PERMISSIONS } from '../../src/domain/permissions.js';
import { routes } from '../../src/routes.js';
import { createStaff } from '../support/factories.js';
import { createPopulatedStore } from '../support/populatedStore.js';
import { buildValidRequest } from '../support/validRequests.js';

const permissions = PERMISSIONS.filter((permission) => !permission.startsWith('members.'));

const reachableRoutes = routes
  .filter((route) => route.responseSchema || route.responseContentType)
  .filter(
    ({ accessRule }) => accessRule === 'staff' || permissions.some((permission) => accessRule.includes(permission)),
  );

const readOnlyStore = await createPopulatedStore();

it.each(reachableRoutes)("$operationId returns no member's full phone without members.view", async (route) => {
  const fixture = route.method === 'get' ? readOnlyStore : await createPopulatedStore();
  const { staffClient } = await createStaff(fixture.store, permissions);

  const { status, text } = await staffClient.sendRequest(route.operationId, buildValidRequest(route, fixture));

  expect({ status, text }).toEqual({ status: 200, text: expect.not.stringMatching(/202\D{0,2}555\D?0143/) });
});
