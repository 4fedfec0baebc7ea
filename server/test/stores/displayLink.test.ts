import { expect, it } from 'vitest';
import { listAuditEntries } from '../support/databaseRows.js';
import { createStaff, createStore } from '../support/factories.js';

it('gives the display link to staff without any permission', async () => {
  const { store } = await createStore({ slug: 'quay', displayToken: 'token-1' });
  const { staffClient } = await createStaff(store, []);

  expect(await staffClient.callOperation('getDisplayLink')).toEqual({
    url: 'https://dishbell.example/s/quay/display/token-1',
  });
});

it('changes the link when the token is replaced', async () => {
  const { ownerClient } = await createStore({ displayToken: 'token-1' });

  await ownerClient.callOperation('replaceDisplayToken');

  expect((await ownerClient.callOperation('getDisplayLink')).url).toMatch(/\/display\/[\w-]{12}$/);
});

it('audits a replacement without the token', async () => {
  const { ownerClient, store } = await createStore();

  await ownerClient.callOperation('replaceDisplayToken');

  expect(await listAuditEntries(store.id)).toEqual([
    { action: 'store.displayTokenReplaced', oldValues: null, newValues: null, reason: null },
  ]);
});

it('refuses a replacement without staff.manage', async () => {
  const { store } = await createStore();
  const { staffClient } = await createStaff(store, ['orders.manage']);

  expect((await staffClient.sendRequest('replaceDisplayToken')).status).toBe(403);
});
