import { expect, it } from 'vitest';
import { formatBirthday, isBirthdayValid } from './birthdays';

it.each([
  ['02', '29', true],
  ['02', '30', false],
  ['04', '31', false],
  ['04', '', false],
  ['', '12', false],
  ['', '', true],
])('validates month "%s" and day "%s" as %s', (month, day, expected) => {
  expect(isBirthdayValid(month, day)).toBe(expected);
});

it('formats February 29 without a year', () => {
  expect(formatBirthday('02-29', 'en-US')).toBe('February 29');
});
