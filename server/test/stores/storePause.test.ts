import { expect, it } from 'vitest';
import { ALL_WEEKDAYS, createStaff, createStore } from '../support/factories.js';
import { clock } from '../support/testServer.js';

const OVERNIGHT_HOURS = ALL_WEEKDAYS.map((weekday) => ({ weekday, startTime: '18:00', endTime: '02:00' }));

async function setPause(staffClient, duration) {
  return (await staffClient.callOperation('setStorePause', { body: { duration } })).availability;
}

it.each([
  ['15_minutes', '2027-02-01T17:15:00.000Z'],
  ['30_minutes', '2027-02-01T17:30:00.000Z'],
  ['60_minutes', '2027-02-01T18:00:00.000Z'],
  ['rest_of_day', '2027-02-02T05:00:00.000Z'],
])('pauses for %s until %s', async (duration, pausedUntil) => {
  const { ownerClient } = await createStore();

  expect(await setPause(ownerClient, duration)).toMatchObject({ state: 'paused', pausedUntil });
});

it.each([
  ['21:00', '2027-02-02T02:00:00Z'],
  ['00:30', '2027-02-02T05:30:00Z'],
])('ends a rest_of_day pause set at %s when the overnight interval closes', async (_localTime, currentTime) => {
  const { ownerClient } = await createStore({ openingHours: OVERNIGHT_HOURS });
  clock.setTime(currentTime);

  expect((await setPause(ownerClient, 'rest_of_day')).pausedUntil).toBe('2027-02-02T07:00:00.000Z');
});

it('ends a rest_of_day pause at businessDayStartTime', async () => {
  const { ownerClient } = await createStore({ businessDayStartTime: '05:00' });

  expect((await setPause(ownerClient, 'rest_of_day')).pausedUntil).toBe('2027-02-02T10:00:00.000Z');
});

it('resumes when duration is null', async () => {
  const { ownerClient } = await createStore();
  await setPause(ownerClient, '60_minutes');

  expect(await setPause(ownerClient, null)).toMatchObject({ state: 'open', pausedUntil: null });
});

it('resumes when the pause expires', async () => {
  const { ownerClient } = await createStore();
  await setPause(ownerClient, '15_minutes');

  clock.setTime('2027-02-01T17:15:00Z');

  expect((await ownerClient.callOperation('getSession')).membership.store.availability.state).toBe('open');
});

it('lets staff with only orders.manage pause', async () => {
  const { store } = await createStore();
  const { staffClient } = await createStaff(store, ['orders.manage']);

  expect((await setPause(staffClient, '15_minutes')).state).toBe('paused');
});
