import { describe, expect, it } from 'vitest';
import { getBusinessDate, getWeekday, resolveOccurredAt, toInstant } from './calendar.js';

const timeZone = 'America/New_York';

describe('getBusinessDate', () => {
  it('gives Feb 1 for 21:30 local time, although it is Feb 2 in UTC', () => {
    const calendar = { timeZone, businessDayStartTime: '00:00' };

    expect(getBusinessDate(new Date('2027-02-02T02:30:00Z'), calendar)).toBe('2027-02-01');
  });

  it('gives the previous date before businessDayStartTime', () => {
    const calendar = { timeZone, businessDayStartTime: '05:00' };

    expect(getBusinessDate(new Date('2027-02-02T09:59:00Z'), calendar)).toBe('2027-02-01');
  });

  it('gives the new date at businessDayStartTime', () => {
    const calendar = { timeZone, businessDayStartTime: '05:00' };

    expect(getBusinessDate(new Date('2027-02-02T10:00:00Z'), calendar)).toBe('2027-02-02');
  });
});

describe('toInstant', () => {
  it.each([
    ['standard time', '2027-03-13', '11:00', '2027-03-13T16:00:00.000Z'],
    ['daylight saving time', '2027-03-14', '11:00', '2027-03-14T15:00:00.000Z'],
    ['a skipped time', '2027-03-14', '02:30', '2027-03-14T07:30:00.000Z'],
    ['a repeated time', '2027-11-07', '01:30', '2027-11-07T05:30:00.000Z'],
  ])('converts %s', (_description, date, time, expected) => {
    expect(toInstant({ date, time }, timeZone).toISOString()).toBe(expected);
  });
});

it('numbers Sunday as weekday 7', () => {
  expect(getWeekday('2027-02-07')).toBe(7);
});

it('caps occurredAt at the current time', () => {
  const now = new Date('2027-02-01T17:00:00Z');

  expect(resolveOccurredAt(new Date('2027-02-03T00:00:00Z'), now)).toEqual(now);
});
