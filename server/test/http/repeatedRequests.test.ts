import { expect, it } from 'vitest';
import { routes } from '../../src/routes.js';
import { readAllTables } from '../support/databaseRows.js';
import { createPopulatedStore, getAdmittedClient } from '../support/populatedStore.js';
import { context } from '../support/testServer.js';
import { buildValidRequest } from '../support/validRequests.js';

const idempotentRoutes = routes.filter((route) => route.idempotent);

/** These take no Idempotency-Key, because they set a state. */
const auditedUpdateRoutes = routes.filter((route) =>
  ['revokeInvite', 'updateLedgerEntry', 'updateMember', 'updateRole', 'updateStaff', 'updateStore'].includes(
    route.operationId,
  ),
);

/** Sends the route's valid request once. `repeatRequest` sends it again with the same Idempotency-Key. */
async function sendFirstRequest(route) {
  const fixture = await createPopulatedStore();
  const client = await getAdmittedClient(route, fixture);
  const request = { ...buildValidRequest(route, fixture), idempotencyKey: 'key-1' };
  const sendRequest = () => client.callOperation(route.operationId, request);
  const firstBody = await sendRequest();
  await context.backgroundTasks.waitUntilIdle();
  return { firstBody, repeatRequest: sendRequest };
}

it.each(idempotentRoutes)('$operationId has the same outcome when its Idempotency-Key is repeated', async (route) => {
  const { firstBody, repeatRequest } = await sendFirstRequest(route);
  const firstOutcome = { body: firstBody, tables: { ...(await readAllTables()), rate_limits: expect.any(Array) } };

  const body = await repeatRequest();

  expect({ body, tables: await readAllTables() }).toEqual(firstOutcome);
});

it.each(auditedUpdateRoutes)('$operationId writes no second audit entry when it is repeated', async (route) => {
  const { repeatRequest } = await sendFirstRequest(route);
  const tablesBefore = await readAllTables();

  await repeatRequest();

  expect((await readAllTables()).audit_entries).toHaveLength(tablesBefore.audit_entries.length);
});
