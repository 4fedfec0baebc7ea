import { describe, expect, it } from 'vitest';
import { ALL_WEEKDAYS, createClient } from '../support/factories.js';
import { createManualOrder, createOrderingStore, submitOrder } from '../support/orderFactories.js';
import { clock } from '../support/testServer.js';

const LUNCH_AND_DINNER_HOURS = ALL_WEEKDAYS.flatMap((weekday) => [
  { weekday, startTime: '11:00', endTime: '13:00' },
  { weekday, startTime: '18:00', endTime: '18:30' },
]);
const FRIDAY_NIGHT_HOURS = [{ weekday: 5, startTime: '18:00', endTime: '02:00' }];
const MONDAY_AFTER_CLOSING = '2027-02-01T20:00:00-05:00';

async function listOrderSlots({ store }) {
  return (await createClient().callOperation('getStorefront', { params: { storeSlug: store.slug } })).orderSlots;
}

async function createClosedStore() {
  clock.setTime(MONDAY_AFTER_CLOSING);
  return createOrderingStore({ openingHours: LUNCH_AND_DINNER_HOURS });
}

/** The store is paused from 12:00 to 12:30. */
async function createPausedStore() {
  const fixture = await createOrderingStore();
  await fixture.ownerClient.callOperation('setStorePause', { body: { duration: '30_minutes' } });
  return fixture;
}

describe('a store that is open only on Friday from 18:00 to 02:00', () => {
  it.each([
    ['Friday 18:00', 200, '2027-02-05T18:00:00-05:00'],
    ['Saturday 00:30', 200, '2027-02-06T00:30:00-05:00'],
    ['Friday 00:30', 422, '2027-02-05T00:30:00-05:00'],
    ['Saturday 02:00', 422, '2027-02-06T02:00:00-05:00'],
    ['Saturday 02:30', 422, '2027-02-06T02:30:00-05:00'],
  ])('responds to an order on %s with %i', async (_name, expectedStatus, time) => {
    clock.setTime(time);
    const fixture = await createOrderingStore({ openingHours: FRIDAY_NIGHT_HOURS });

    expect((await submitOrder(fixture)).status).toBe(expectedStatus);
  });
});

describe('while open', () => {
  it('offers the slots of this and the next interval after preparationMinutes', async () => {
    const fixture = await createOrderingStore({ openingHours: LUNCH_AND_DINNER_HOURS, preparationMinutes: 20 });

    expect(await listOrderSlots(fixture)).toEqual([
      '2027-02-01T17:30:00.000Z',
      '2027-02-01T17:45:00.000Z',
      '2027-02-01T23:00:00.000Z',
      '2027-02-01T23:15:00.000Z',
    ]);
  });

  it.each([
    ['within preparationMinutes', '2027-02-01T12:00:00-05:00'],
    ['between two slots', '2027-02-01T12:20:00-05:00'],
    ['after the next interval', '2027-02-02T11:00:00-05:00'],
  ])('refuses a time %s', async (_name, scheduledFor) => {
    const fixture = await createOrderingStore({ openingHours: LUNCH_AND_DINNER_HOURS });

    expect((await submitOrder(fixture, { scheduledFor })).body.code).toBe('ORDER_TIME_UNAVAILABLE');
  });
});

describe('while closed', () => {
  it('offers only the slots of the next interval', async () => {
    clock.setTime('2027-02-01T15:00:00-05:00');
    const fixture = await createOrderingStore({ openingHours: LUNCH_AND_DINNER_HOURS });

    expect(await listOrderSlots(fixture)).toEqual(['2027-02-01T23:00:00.000Z', '2027-02-01T23:15:00.000Z']);
  });

  it.each([
    ['2027-03-13', '2027-03-13T16:00:00.000Z'],
    ['2027-03-14', '2027-03-14T15:00:00.000Z'],
  ])('offers 11:00 on %s as %s', async (date, expectedSlot) => {
    clock.setTime(`${date}T06:00:00Z`);
    const fixture = await createOrderingStore({ openingHours: LUNCH_AND_DINNER_HOURS });

    expect((await listOrderSlots(fixture))[0]).toBe(expectedSlot);
  });

  it('refuses an order for now and names the next slot', async () => {
    const response = await submitOrder(await createClosedStore());

    expect(response.body).toMatchObject({
      code: 'ORDER_TIME_UNAVAILABLE',
      details: { nextSlot: '2027-02-02T16:00:00.000Z' },
    });
  });

  it('accepts an order for the next slot', async () => {
    const response = await submitOrder(await createClosedStore(), { scheduledFor: '2027-02-02T16:00:00.000Z' });

    expect(response.body).toMatchObject({ status: 'pending', scheduledFor: '2027-02-02T16:00:00.000Z' });
  });

  it('refuses dine-in for the next slot', async () => {
    const response = await submitOrder(await createClosedStore(), {
      mode: 'dine_in',
      scheduledFor: '2027-02-02T16:00:00.000Z',
    });

    expect(response.body.code).toBe('ORDER_TIME_UNAVAILABLE');
  });

  it('skips dates that are marked closed', async () => {
    const fixture = await createOrderingStore({
      openingHours: LUNCH_AND_DINNER_HOURS,
      closedDates: ['2027-02-01', '2027-02-02'],
    });

    expect((await submitOrder(fixture)).body.details).toEqual({ nextSlot: '2027-02-03T16:00:00.000Z' });
  });

  it('starts a manual order as accepted', async () => {
    expect((await createManualOrder(await createClosedStore())).status).toBe('accepted');
  });
});

describe('while paused', () => {
  it('refuses an order for now and names the first slot after the pause', async () => {
    const response = await submitOrder(await createPausedStore());

    expect(response.body).toMatchObject({
      code: 'ORDER_TIME_UNAVAILABLE',
      details: { nextSlot: '2027-02-01T17:30:00.000Z' },
    });
  });

  it('accepts an order for a slot after the pause', async () => {
    const response = await submitOrder(await createPausedStore(), { scheduledFor: '2027-02-01T12:30:00-05:00' });

    expect(response.status).toBe(200);
  });

  it('accepts an order for now once the pause has ended', async () => {
    const fixture = await createPausedStore();
    clock.setTime('2027-02-01T12:30:00-05:00');

    expect((await submitOrder(fixture)).status).toBe(200);
  });

  it('accepts a manual order', async () => {
    expect((await createManualOrder(await createPausedStore())).status).toBe('accepted');
  });
});
