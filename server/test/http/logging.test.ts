import { expect, it } from 'vitest';
import { members } from '../../src/database/schema/index.js';
import { createClient, createStore, registerMember, signIn } from '../support/factories.js';
import { context, database, emailSender, logLines } from '../support/testServer.js';

it('logs a request by its operationId', async () => {
  await createClient().sendRequest('listOrders');

  await expect
    .poll(() => logLines.map((line) => JSON.parse(line).res))
    .toContainEqual({ statusCode: 401, operationId: 'listOrders' });
});

it('logs no bearer token', async () => {
  const { ownerClient } = await createStore();

  expect(logLines.join('')).not.toContain(ownerClient.token);
});

it('logs no sign-in code', async () => {
  await signIn('log@dishbell.test');

  expect(logLines.join('')).not.toMatch(new RegExp(`\\b${emailSender.findSignInCode('log@dishbell.test')}\\b`));
});

it('logs no phone from a body or a query', async () => {
  const { store, ownerClient } = await createStore();

  await registerMember(store, { phone: '2025550143' });
  await ownerClient.callOperation('searchMembers', { query: { text: '2025550143' } });

  expect(logLines.join('')).not.toContain('2025550143');
});

it("logs no phone from a failed query's parameters", async () => {
  const { store } = await createStore();
  const { member } = await registerMember(store, { phone: '2025550143' });

  await database
    .insert(members)
    .values({ ...member, id: undefined })
    .catch((error) => context.logger.error({ err: error }, 'request failed'));

  expect(logLines.find((line) => line.includes('23505'))).not.toContain('2025550143');
});
