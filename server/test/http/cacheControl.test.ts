import { expect, it } from 'vitest';
import { createClient, createStore, generateEmail, registerMember } from '../support/factories.js';

async function getCacheControl(client, operationId, options?) {
  return (await client.sendRequest(operationId, options)).headers['cache-control'];
}

it('forbids storing a response to staff', async () => {
  const { ownerClient } = await createStore();

  expect(await getCacheControl(ownerClient, 'listOrders')).toBe('no-store');
});

it('forbids storing a response to a member', async () => {
  const { memberClient } = await registerMember((await createStore()).store);

  expect(await getCacheControl(memberClient, 'getMemberAccount')).toBe('no-store');
});

it('forbids storing the response to a public write, which can hold a token', async () => {
  const body = { email: generateEmail() };

  expect(await getCacheControl(createClient(), 'sendSignInCode', { body })).toBe('no-store');
});

it('forbids storing a refusal, whose details can hold an order', async () => {
  expect(await getCacheControl(createClient(), 'listOrders')).toBe('no-store');
});

it('allows storing the public menu', async () => {
  const params = { storeSlug: (await createStore()).store.slug };

  expect(await getCacheControl(createClient(), 'getMenu', { params })).toBe('private, no-cache');
});
