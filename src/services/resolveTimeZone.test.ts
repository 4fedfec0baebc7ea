import { resolveTimeZone } from './resolveTimeZone';

const SUPPORTED_TIME_ZONES = ['America/Denver', 'Asia/Calcutta', 'Europe/Athens', 'Europe/Kiev'];

beforeEach(() => {
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((_locale, { timeZone }) => {
    if (!SUPPORTED_TIME_ZONES.includes(timeZone)) {
      throw new RangeError(`unsupported timeZone ${timeZone}`);
    }
  });
});

it('keeps a supported time zone', () => {
  expect(resolveTimeZone('America/Denver')).toBe('America/Denver');
});

it.each([
  ['Asia/Kolkata', 'Asia/Calcutta'],
  ['Europe/Kyiv', 'Europe/Kiev'],
])('replaces %s with its supported alias %s', (timeZone, expected) => {
  expect(resolveTimeZone(timeZone)).toBe(expected);
});

it('replaces a time zone without a supported alias with one that has the same offsets', () => {
  expect(resolveTimeZone('America/Ciudad_Juarez')).toBe('America/Denver');
});
