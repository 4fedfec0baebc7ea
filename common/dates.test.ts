import { expect, it } from 'vitest';
import { addDaysToDate, countDaysBetween } from './dates';

it('subtracts a day across a leap day', () => {
  expect(addDaysToDate('2028-03-01', -1)).toBe('2028-02-29');
});

it('counts the days across a year boundary', () => {
  expect(countDaysBetween('2026-12-30', '2027-01-02')).toBe(3);
});
