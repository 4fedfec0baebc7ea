import { expect, it } from 'vitest';
import { formatAmountInput, parseAmount } from './money';

it.each([
  ['8,50', 2, 850],
  ['8.50', 2, 850],
  [' 8.5 ', 2, 850],
  ['.5', 2, 50],
  ['19.99', 2, 1999],
  ['１２８０', 0, 1280],
])('parses "%s" with %i currency digits as %i', (text, currencyDigits, expected) => {
  expect(parseAmount(text, currencyDigits)).toBe(expected);
});

it.each(['8,5,0', '', '.', '-1', '1,280', '1e3', '99999999999'])('returns null for "%s"', (text) => {
  expect(parseAmount(text, 2)).toBeNull();
});

it.each([
  ['en-US', '8.50'],
  ['es-ES', '8,50'],
  ['es-MX', '8.50'],
])('formats 850 in %s as the input text %s', (locale, expectedText) => {
  expect(formatAmountInput(850, 2, locale)).toBe(expectedText);
});
