import { describe, expect, it } from 'vitest';
import { ALL_WEEKDAYS, createClient, registerMember } from '../support/factories.js';
import { createMemberStore } from '../support/memberFactories.js';
import {
  createPendingReservation,
  requestReservation,
  updateReservationStatus,
} from '../support/reservationFactories.js';

const DINNER_HOURS = ALL_WEEKDAYS.map((weekday) => ({ weekday, startTime: '18:00', endTime: '22:00' }));
const FRIDAY_NIGHT_HOURS = [{ weekday: 5, startTime: '18:00', endTime: '02:00' }];

function getAvailability(store, query = {}) {
  return createClient().callOperation('getReservationAvailability', { params: { storeSlug: store.slug }, query });
}

it('creates a pending reservation', async () => {
  const { memberClient } = await createMemberStore();

  const response = await requestReservation(memberClient, { partySize: 4, note: 'Window seat' });

  expect(response.body).toMatchObject({
    startsAt: '2027-02-02T00:00:00.000Z',
    partySize: 4,
    note: 'Window seat',
    status: 'pending',
  });
});

it('creates one reservation when the request is repeated with its Idempotency-Key', async () => {
  const { memberClient } = await createMemberStore();
  await requestReservation(memberClient, {}, { idempotencyKey: 'key-1' });

  await requestReservation(memberClient, {}, { idempotencyKey: 'key-1' });

  expect(await memberClient.callOperation('listMemberReservations')).toHaveLength(1);
});

it("refuses a device's 11th request in an hour", async () => {
  const { memberClient } = await createMemberStore();
  await Promise.all(Array.from({ length: 10 }, () => requestReservation(memberClient)));

  expect((await requestReservation(memberClient)).body.code).toBe('RATE_LIMITED');
});

describe('time', () => {
  it('accepts 2027-03-03 on 2027-02-01', async () => {
    const { memberClient } = await createMemberStore();

    expect((await requestReservation(memberClient, { startsAt: '2027-03-03T23:45:00-05:00' })).status).toBe(200);
  });

  it('refuses 2027-03-04 on 2027-02-01', async () => {
    const { memberClient } = await createMemberStore();

    const response = await requestReservation(memberClient, { startsAt: '2027-03-04T00:00:00-05:00' });

    expect(response.body.code).toBe('RESERVATION_TOO_FAR_AHEAD');
  });

  it.each([
    ['before opening', '2027-02-01T17:45:00-05:00'],
    ['at closing', '2027-02-01T22:00:00-05:00'],
    ['between slots', '2027-02-01T19:05:00-05:00'],
    ['in the past', '2027-01-31T19:00:00-05:00'],
    ['on a closed date', '2027-02-02T19:00:00-05:00'],
  ])('refuses a time %s', async (_description, startsAt) => {
    const { memberClient } = await createMemberStore({ openingHours: DINNER_HOURS, closedDates: ['2027-02-02'] });

    expect((await requestReservation(memberClient, { startsAt })).body.code).toBe('RESERVATION_TIME_UNAVAILABLE');
  });

  it('accepts Saturday 00:30 when the store opens Friday 18:00 to 02:00', async () => {
    const { memberClient } = await createMemberStore({ openingHours: FRIDAY_NIGHT_HOURS });

    expect((await requestReservation(memberClient, { startsAt: '2027-02-06T00:30:00-05:00' })).status).toBe(200);
  });
});

describe('with 20 seats and 16 held at 19:00', () => {
  const createStoreWithHeldSeats = () => createPendingReservation({ seatCapacity: 20, partySize: 16 });

  it.each([
    [200, '17:30'],
    [409, '17:45'],
    [409, '19:30'],
    [409, '20:15'],
    [200, '20:30'],
  ])('responds %i to a party of 6 at %s', async (expectedStatus, time) => {
    const { memberClient } = await createStoreWithHeldSeats();

    const response = await requestReservation(memberClient, { startsAt: `2027-02-01T${time}:00-05:00`, partySize: 6 });

    expect(response.status).toBe(expectedStatus);
  });

  it('accepts one of two concurrent parties of 4', async () => {
    const { store } = await createStoreWithHeldSeats();
    const members = await Promise.all([registerMember(store), registerMember(store)]);

    const responses = await Promise.all(
      members.map(({ memberClient }) => requestReservation(memberClient, { partySize: 4 })),
    );

    expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
  });

  it('does not sum consecutive holds', async () => {
    const { memberClient } = await createStoreWithHeldSeats();
    await requestReservation(memberClient, { startsAt: '2027-02-01T20:30:00-05:00', partySize: 16 });

    const response = await requestReservation(memberClient, { startsAt: '2027-02-01T20:00:00-05:00', partySize: 4 });

    expect(response.status).toBe(200);
  });

  it('releases the seats of a declined reservation', async () => {
    const { ownerClient, memberClient, reservation } = await createStoreWithHeldSeats();

    await updateReservationStatus(ownerClient, reservation, 'pending', 'declined');

    expect((await requestReservation(memberClient, { partySize: 20 })).status).toBe(200);
  });

  it('offers 19:30 to parties of at most 4', async () => {
    const { store } = await createStoreWithHeldSeats();

    expect((await getAvailability(store)).slots).toContainEqual({
      startsAt: '2027-02-02T00:30:00.000Z',
      dayPeriod: 'evening',
      maxPartySize: 4,
    });
  });
});

describe('availability', () => {
  it('ends on 2027-03-03', async () => {
    const { store } = await createMemberStore();

    expect((await getAvailability(store)).dates.at(-1)).toEqual({ businessDate: '2027-03-03', hasSlots: true });
  });

  it('starts after the preparation time', async () => {
    const { store } = await createMemberStore({ preparationMinutes: 20 });

    expect((await getAvailability(store)).slots[0].startsAt).toBe('2027-02-01T17:30:00.000Z');
  });

  it('defaults to the first date that has slots', async () => {
    const { store } = await createMemberStore({ openingHours: FRIDAY_NIGHT_HOURS });

    expect((await getAvailability(store)).businessDate).toBe('2027-02-05');
  });

  it('lists slots after midnight under their businessDate', async () => {
    const { store } = await createMemberStore({ openingHours: FRIDAY_NIGHT_HOURS, businessDayStartTime: '05:00' });

    const { slots } = await getAvailability(store, { businessDate: '2027-02-05' });

    expect(slots.at(-1).startsAt).toBe('2027-02-06T06:45:00.000Z');
  });

  it('has no slots on 2027-03-04', async () => {
    const { store } = await createMemberStore();

    expect((await getAvailability(store, { businessDate: '2027-03-04' })).slots).toEqual([]);
  });
});
