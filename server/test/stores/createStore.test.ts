import { expect, it } from 'vitest';
import { registerMember, signIn, STORE_INPUT } from '../support/factories.js';

async function sendCreateStore(overrides = {}) {
  const client = await signIn();
  return {
    client,
    response: await client.sendRequest('createStore', {
      body: { ...STORE_INPUT, ...overrides },
      idempotencyKey: 'key-1',
    }),
  };
}

it('gives the creator an Owner role with all 8 permissions', async () => {
  const { client } = await sendCreateStore();

  expect((await client.callOperation('getSession')).membership.role).toMatchObject({
    name: 'Owner',
    permissions: [
      'orders.manage',
      'menu.edit',
      'members.view',
      'members.adjust',
      'marketing.send',
      'accounts.edit',
      'reports.view',
      'staff.manage',
    ],
  });
});

it('turns delivery on when the store has coordinates', async () => {
  expect((await sendCreateStore()).response.body.modes).toEqual(['pickup', 'delivery', 'dine_in']);
});

it('leaves delivery off without coordinates', async () => {
  expect((await sendCreateStore({ coordinates: null })).response.body.modes).toEqual(['pickup', 'dine_in']);
});

it('starts with autoAccept off and voice on', async () => {
  expect((await sendCreateStore()).response.body).toMatchObject({ autoAccept: false, voiceEnabled: true });
});

it('returns the same store for a repeated Idempotency-Key', async () => {
  const { client, response } = await sendCreateStore();

  expect((await client.callOperation('createStore', { body: STORE_INPUT, idempotencyKey: 'key-1' })).id).toBe(
    response.body.id,
  );
});

it('refuses a repeated Idempotency-Key with another body', async () => {
  const { client } = await sendCreateStore();

  const response = await client.sendRequest('createStore', {
    body: { ...STORE_INPUT, name: 'Other' },
    idempotencyKey: 'key-1',
  });

  expect(response.body.code).toBe('IDEMPOTENCY_KEY_REUSED');
});

it('refuses a second store for the same user', async () => {
  const { client } = await sendCreateStore();

  expect((await client.sendRequest('createStore', { body: STORE_INPUT })).body.code).toBe('ALREADY_IN_STORE');
});

it('refuses an interval that overlaps the previous night', async () => {
  const openingHours = [
    { weekday: 7, startTime: '18:00', endTime: '02:00' },
    { weekday: 1, startTime: '01:00', endTime: '09:00' },
  ];

  expect((await sendCreateStore({ openingHours })).response.body).toMatchObject({
    code: 'OPENING_HOURS_OVERLAP',
    details: { weekday: 1 },
  });
});

it.each([
  ['timeZone', 'Mars/Olympus'],
  ['currencyCode', 'ABC'],
  ['countryCode', 'XX'],
  ['name', '   '],
])('names the invalid field %s', async (field, value) => {
  expect((await sendCreateStore({ [field]: value })).response.body.details.issues[0].path).toBe(`body.${field}`);
});

it('reports no setup step as done in a new store', async () => {
  const { client } = await sendCreateStore();

  expect(await client.callOperation('getSetupProgress')).toEqual({ hasItems: false, hasSharedQr: false });
});

it('reports the QR code as shared once a member has registered', async () => {
  const { client, response } = await sendCreateStore();

  await registerMember(response.body);

  expect((await client.callOperation('getSetupProgress')).hasSharedQr).toBe(true);
});
