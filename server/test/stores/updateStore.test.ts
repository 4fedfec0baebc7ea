import { expect, it } from 'vitest';
import { listAuditEntries } from '../support/databaseRows.js';
import { createStaff, createStore, STORE_INPUT } from '../support/factories.js';

async function sendUpdateStore(body, storeOverrides = {}) {
  const { ownerClient, store } = await createStore(storeOverrides);
  return { ownerClient, store, response: await ownerClient.sendRequest('updateStore', { body }) };
}

it('changes the given field and keeps the others', async () => {
  const { ownerClient, store } = await sendUpdateStore({ name: 'Quay Noodles' });

  expect((await ownerClient.callOperation('getSession')).membership.store).toEqual({ ...store, name: 'Quay Noodles' });
});

it('ignores a field that is not editable', async () => {
  const { store, response } = await sendUpdateStore({ name: 'Quay Noodles', slug: 'quay' });

  expect(response.body.slug).toBe(store.slug);
});

it('audits the old and new values of the changed fields only', async () => {
  const { store } = await sendUpdateStore({ name: STORE_INPUT.name, deliveryFee: 350, autoAccept: true });

  expect(await listAuditEntries(store.id)).toEqual([
    {
      action: 'store.updated',
      oldValues: { deliveryFee: 0, autoAccept: false },
      newValues: { deliveryFee: 350, autoAccept: true },
      reason: null,
    },
  ]);
});

it('audits nothing when no value changes', async () => {
  const { store } = await sendUpdateStore({
    ...STORE_INPUT,
    phone: '(202) 555-0100',
    modes: ['dine_in', 'delivery', 'pickup'],
  });

  expect(await listAuditEntries(store.id)).toEqual([]);
});

it('parses phone with the countryCode of the same request', async () => {
  const { response } = await sendUpdateStore({ countryCode: 'ES', phone: '912 345 678' });

  expect(response.body.phone).toBe('+34912345678');
});

it('sorts closedDates and removes duplicates', async () => {
  const { response } = await sendUpdateStore({ closedDates: ['2027-03-02', '2027-02-14', '2027-03-02'] });

  expect(response.body.closedDates).toEqual(['2027-02-14', '2027-03-02']);
});

it('closes the store when closedDates includes the current date', async () => {
  const { response } = await sendUpdateStore({ closedDates: ['2027-02-01'] });

  expect(response.body.availability.state).toBe('closed');
});

it('refuses overlapping openingHours', async () => {
  const openingHours = [
    { weekday: 2, startTime: '11:00', endTime: '15:00' },
    { weekday: 2, startTime: '14:00', endTime: '22:00' },
  ];

  expect((await sendUpdateStore({ openingHours })).response.body.code).toBe('OPENING_HOURS_OVERLAP');
});

it('refuses delivery for a store without coordinates', async () => {
  const { response } = await sendUpdateStore({ modes: ['delivery'] }, { coordinates: null });

  expect(response.body.code).toBe('STORE_COORDINATES_REQUIRED');
});

it('refuses to clear coordinates while delivery is on', async () => {
  expect((await sendUpdateStore({ coordinates: null })).response.body.code).toBe('STORE_COORDINATES_REQUIRED');
});

it('keeps both of two concurrent changes to different fields', async () => {
  const { ownerClient } = await createStore();

  await Promise.all(
    [{ deliveryFee: 350 }, { seatCapacity: 20 }].map((body) => ownerClient.callOperation('updateStore', { body })),
  );

  expect((await ownerClient.callOperation('getSession')).membership.store).toMatchObject({
    deliveryFee: 350,
    seatCapacity: 20,
  });
});

it.each([
  ['modes', []],
  ['openingHours', []],
  ['voiceRepeatCount', 4],
  ['preparationMinutes', 241],
  ['seatCapacity', 0],
  ['deliveryFee', -1],
  ['radiusKm', 0],
])('names the invalid field %s', async (field, value) => {
  expect((await sendUpdateStore({ [field]: value })).response.body.details.issues[0].path).toBe(`body.${field}`);
});

it('refuses staff without staff.manage', async () => {
  const { store } = await createStore();
  const { staffClient } = await createStaff(store, ['orders.manage']);

  expect((await staffClient.sendRequest('updateStore', { body: { autoAccept: true } })).status).toBe(403);
});
