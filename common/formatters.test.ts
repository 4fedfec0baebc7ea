import { expect, it } from 'vitest';
import { createFormatters } from './formatters';

const store = { timeZone: 'America/New_York', currencyCode: 'USD', currencyDigits: 2 };

it('formats minor units as money', () => {
  expect(createFormatters(store, 'en-US').formatMoney(123450)).toBe('$1,234.50');
});

it('formats a currency without decimals', () => {
  expect(createFormatters({ ...store, currencyCode: 'JPY', currencyDigits: 0 }, 'en-US').formatMoney(1280)).toBe(
    '¥1,280',
  );
});

it('formats negative zero without a sign', () => {
  expect(createFormatters(store, 'en-US').formatMoney(-0)).toBe('$0.00');
});

it("gives the date of an instant in the store's time zone", () => {
  expect(createFormatters(store, 'zh-CN').getLocalDate('2027-02-02T02:30:00Z')).toBe('2027-02-01');
});

it("formats a time in the store's time zone", () => {
  expect(createFormatters(store, 'es-ES').formatTime('2027-02-02T02:30:00Z')).toBe('21:30');
});

it("gives the time of an instant after midnight in the store's time zone", () => {
  expect(createFormatters(store, 'en-US').getLocalTime('2027-02-02T05:30:00Z')).toBe('00:30');
});
