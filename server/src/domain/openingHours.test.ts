import fc from 'fast-check';
import { expect, it } from 'vitest';
import { DAY_MS, MINUTE_MS } from './calendar.js';
import { getAvailability, listOrderSlots } from './openingHours.js';

fc.configureGlobal({ seed: 20270314, numRuns: 300 });

/** Dates in 2027 on which the UTC offset changes. The last three zones have a fixed offset. */
const OFFSET_CHANGE_DATES = {
  'America/New_York': ['2027-03-14', '2027-11-07'],
  'America/Santiago': ['2027-04-04', '2027-09-05'],
  'Europe/Madrid': ['2027-03-28', '2027-10-31'],
  'Australia/Lord_Howe': ['2027-04-04', '2027-10-03'],
  'Pacific/Chatham': ['2027-04-04', '2027-09-26'],
  'Asia/Kathmandu': ['2027-01-01'],
  'Pacific/Kiritimati': ['2027-01-01'],
  'Pacific/Pago_Pago': ['2027-01-01'],
};
const WEEKDAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

const wallClockFormats = Object.fromEntries(
  Object.keys(OFFSET_CHANGE_DATES).map((timeZone) => [
    timeZone,
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      weekday: 'short',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    }),
  ]),
);

// No interval starts or ends at a skipped or repeated time, but the overnight intervals contain those times.
const intervalArbitrary = fc.record({
  startTime: fc.constantFrom('06:00', '11:30', '17:45', '21:00'),
  endTime: fc.constantFrom('04:30', '06:00', '21:15', '22:30'),
});

const scenarioArbitrary = fc
  .record({
    offsetChange: fc.constantFrom(
      ...Object.entries(OFFSET_CHANGE_DATES).flatMap(([timeZone, dates]) => dates.map((date) => ({ timeZone, date }))),
    ),
    minuteOffset: fc.integer({ min: -2 * 1440, max: 2 * 1440 }),
    openingHours: fc.uniqueArray(fc.tuple(fc.integer({ min: 1, max: 7 }), intervalArbitrary), {
      selector: ([weekday]) => weekday,
      minLength: 1,
      maxLength: 7,
    }),
    preparationMinutes: fc.integer({ min: 0, max: 90 }),
    pauseMinutes: fc.constantFrom(0, 15, 60),
  })
  .map(({ offsetChange, minuteOffset, openingHours, preparationMinutes, pauseMinutes }) => {
    const now = new Date(Date.parse(offsetChange.date) + minuteOffset * MINUTE_MS);
    const schedule = {
      timeZone: offsetChange.timeZone,
      openingHours: openingHours.map(([weekday, interval]) => ({ weekday, ...interval })),
      closedDates: [],
      preparationMinutes,
      pausedUntil: new Date(now.getTime() + pauseMinutes * MINUTE_MS),
    };
    return { schedule, now };
  });

function readWallClock(timeZone, instant) {
  const { weekday, hour, minute } = Object.fromEntries(
    wallClockFormats[timeZone].formatToParts(instant).map(({ type, value }) => [type, value]),
  );
  return { weekday: WEEKDAY_NAMES.indexOf(weekday) + 1, time: `${hour}:${minute}` };
}

/** An independent model that compares wall-clock readings from Intl, without any offset arithmetic. */
function isOpenByWallClock({ timeZone, openingHours }, instant) {
  const { weekday, time } = readWallClock(timeZone, instant);
  return openingHours.some(({ weekday: openingWeekday, startTime, endTime }) => {
    const isOvernight = endTime <= startTime;
    const isOpenOnFirstDay = weekday === openingWeekday && time >= startTime && (isOvernight || time < endTime);
    return isOpenOnFirstDay || (isOvernight && weekday === (openingWeekday % 7) + 1 && time < endTime);
  });
}

it('is closed exactly when the wall clock is outside every interval', () => {
  fc.assert(
    fc.property(scenarioArbitrary, ({ schedule, now }) => {
      expect(getAvailability(schedule, now).state !== 'closed').toBe(isOpenByWallClock(schedule, now));
    }),
  );
});

it("gives a nextOpensAt whose wall-clock reading is an interval's start", () => {
  fc.assert(
    fc.property(scenarioArbitrary, ({ schedule, now }) => {
      const { weekday, time } = readWallClock(schedule.timeZone, getAvailability(schedule, now).nextOpensAt);

      expect(schedule.openingHours).toContainEqual(expect.objectContaining({ weekday, startTime: time }));
    }),
  );
});

it('offers exactly the open quarter hours from the end of preparationMinutes and the pause to its last slot', () => {
  fc.assert(
    fc.property(scenarioArbitrary, ({ schedule, now }) => {
      const slotTimestamps = listOrderSlots(schedule, now).map(Number);
      const earliestTimestamp = Math.max(now.getTime() + schedule.preparationMinutes * MINUTE_MS, schedule.pausedUntil);
      const quarterHourMs = 15 * MINUTE_MS;
      const firstIndex = Math.ceil(earliestTimestamp / quarterHourMs);
      const expectedTimestamps = Array.from(
        { length: (9 * DAY_MS) / quarterHourMs },
        (_value, index) => (firstIndex + index) * quarterHourMs,
      ).filter((timestamp) => timestamp <= slotTimestamps.at(-1) && isOpenByWallClock(schedule, timestamp));

      expect(slotTimestamps).toEqual(expectedTimestamps);
    }),
  );
});

it('offers at least one slot at any time', () => {
  fc.assert(
    fc.property(scenarioArbitrary, ({ schedule, now }) => {
      expect(listOrderSlots(schedule, now)).not.toEqual([]);
    }),
  );
});

const NEW_YORK_SCHEDULE = { timeZone: 'America/New_York', closedDates: [], preparationMinutes: 15, pausedUntil: null };

it("offers Tuesday's first interval when a pause covers both of Monday's", () => {
  const openingHours = [
    { weekday: 1, startTime: '11:00', endTime: '14:00' },
    { weekday: 1, startTime: '18:00', endTime: '22:00' },
    { weekday: 2, startTime: '11:00', endTime: '11:15' },
  ];
  const schedule = { ...NEW_YORK_SCHEDULE, openingHours, pausedUntil: new Date('2027-02-02T00:00:00-05:00') };

  expect(listOrderSlots(schedule, new Date('2027-02-01T12:00:00-05:00'))).toEqual([
    new Date('2027-02-02T11:00:00-05:00'),
  ]);
});

it.each([
  ['skipped', '02:30', '2027-03-14T00:00:00-05:00', '2027-03-14T03:30:00-04:00'],
  ['repeated', '01:30', '2027-11-07T00:00:00-04:00', '2027-11-07T01:30:00-04:00'],
])('opens once when startTime is the %s time %s', (_name, startTime, now, expectedTime) => {
  const schedule = { ...NEW_YORK_SCHEDULE, openingHours: [{ weekday: 7, startTime, endTime: '06:00' }] };

  expect(getAvailability(schedule, new Date(now)).nextOpensAt).toEqual(new Date(expectedTime));
});
