import { getCountryName, getTimeZoneLabel } from './regionNames';

it.each([
  ['US', 'en-US', 'United States'],
  ['US', 'es-MX', 'Estados Unidos'],
  ['US', 'zh-Hans-CN', '美国'],
  ['AC', 'es', 'Ascension Island'],
])('names %s in %s as %s', (countryCode, locale, expectedName) => {
  expect(getCountryName(countryCode, locale)).toBe(expectedName);
});

it('labels a time zone with its city and standard offset', () => {
  expect(getTimeZoneLabel('America/Los_Angeles')).toBe('Los Angeles (UTC−08:00)');
});
