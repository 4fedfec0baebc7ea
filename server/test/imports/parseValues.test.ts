import { expect, it } from 'vitest';
import { parseBirthday } from '../../src/modules/imports/parsing/parseBirthday.js';
import { parseAmount, parsePoints } from '../../src/modules/imports/parsing/parseNumbers.js';
import { parsePhoneCell } from '../../src/modules/imports/parsing/parseText.js';

const USD = { countryCode: 'US', currencyCode: 'USD', currencyDigits: 2 };

it.each([
  '1234.5',
  '1234,50',
  '$1,234.50',
  '1.234,50 €',
  '1\u202f234,50',
  "USD 1'234.50",
  'R$ 1.234,50',
  '１２３４.５元',
  1234.5,
])('parses the amount %s as 123450', (cell) => {
  expect(parseAmount(cell, USD)).toEqual({ value: 123_450 });
});

it.each([
  ['1.234', 'number_ambiguous'],
  ['1,234', 'number_ambiguous'],
  ['8,5,0', 'number_invalid'],
  ['8-10', 'number_invalid'],
  ['50¢', 'number_invalid'],
  ['EUR 50', 'currency_mismatch'],
  ['1.38E+10', 'number_invalid'],
  ['-$5.00', 'number_out_of_range'],
  ['(5.00)', 'number_out_of_range'],
  ['0.125', 'too_many_decimals'],
])('rejects the amount %s as %s', (cell, reason) => {
  expect(parseAmount(cell, USD)).toEqual({ reason });
});

it('parses 1.234 as 123400 when decimalMark is a comma', () => {
  expect(parseAmount('1.234', USD, ',')).toEqual({ value: 123_400 });
});

it('parses ¥1,280 as 1280 in a currency without decimals', () => {
  expect(parseAmount('¥1,280', { countryCode: 'JP', currencyCode: 'JPY', currencyDigits: 0 })).toEqual({ value: 1280 });
});

it('drops the fraction of 12.75 points', () => {
  expect(parsePoints('12.75')).toEqual({ value: 12 });
});

it.each([
  ...['1990-02-14', '1990/2/14', '19900214', '0000-02-14', '--02-14', '1990-02-14T00:00:00Z', '2/14/90 0:00'],
  ...['14.02.1990', '02/14', '14-Feb', '14-Feb-90', 'February 14th, 1990', '14 de febrero', '2月14日'],
])('parses the birthday %s as 02-14', (cell) => {
  expect(parseBirthday(cell)).toEqual({ value: '02-14' });
});

it.each([
  ['01/02/1990', 'date_ambiguous'],
  ['1990-02-30', 'date_invalid'],
  ['Feb 1990', 'date_invalid'],
  ['32918', 'date_invalid'],
])('rejects the birthday %s as %s', (cell, reason) => {
  expect(parseBirthday(cell)).toEqual({ reason });
});

it.each(['(202) 555-0143', '+1 202-555-0143', '2025550143.0', 2_025_550_143])('parses the phone %s', (cell) => {
  expect(parsePhoneCell(cell, 'US')).toEqual({ value: '+12025550143' });
});
