import { getAllTimezones, getCountry, getTimezone } from 'countries-and-timezones';
import { getCountryDataList } from 'countries-list';
import { currencies } from 'countries-list/currencies';
import { isSupportedCountry } from 'libphonenumber-js';
import type { Option } from '@/src/components/Chips';
import { getCityName, getCountryName, getTimeZoneLabel } from '@/src/i18n/regionNames';

/** The server accepts only countries that have a phone numbering plan. */
const COUNTRIES = getCountryDataList().filter(({ iso2 }) => isSupportedCountry(iso2));

/** A country's further currencies include fund codes, such as USN, which the server refuses. */
const PRIMARY_CURRENCY_CODES = new Set<string | undefined>(COUNTRIES.map(({ currency }) => currency[0]));

/** For countries with several time zones, none of which is named after the capital. */
const DEFAULT_TIME_ZONES: Record<string, string> = {
  AU: 'Australia/Sydney',
  BR: 'America/Sao_Paulo',
  CA: 'America/Toronto',
  US: 'America/New_York',
  VN: 'Asia/Ho_Chi_Minh',
};

function listTimeZones(countryCode: string): string[] {
  return (
    getCountry(countryCode)?.timezones ??
    Object.values(getAllTimezones())
      .filter(({ countries }) => countries.length > 0)
      .map(({ name }) => name)
  );
}

function sortByLabel(options: Option<string>[], locale = 'en'): Option<string>[] {
  const collator = new Intl.Collator(locale);
  return options.sort((first, second) => collator.compare(first.label, second.label));
}

export function listCountryOptions(locale: string): Option<string>[] {
  return sortByLabel(
    COUNTRIES.map(({ iso2 }) => ({ value: iso2, label: getCountryName(iso2, locale) })),
    locale,
  );
}

export function listCurrencyOptions(locale: string, selectedCode: string): Option<string>[] {
  return sortByLabel(
    Object.entries(currencies)
      .filter(([code]) => PRIMARY_CURRENCY_CODES.has(code) || code === selectedCode)
      .map(([code, { name, symbolNative }]) => ({
        value: code,
        label: `${code} (${locale.startsWith('en') ? name : symbolNative})`,
      })),
  );
}

export function listTimeZoneOptions(countryCode: string, selectedTimeZone: string): Option<string>[] {
  const timeZones = new Set([selectedTimeZone, ...listTimeZones(countryCode)]);
  return sortByLabel([...timeZones].map((value) => ({ value, label: getTimeZoneLabel(value) })));
}

export function listTimeZoneCountries(timeZone: string): string[] {
  return (getTimezone(timeZone)?.countries ?? []).filter((countryCode) => isSupportedCountry(countryCode));
}

export function getDefaultCurrency(countryCode: string): string {
  return COUNTRIES.find(({ iso2 }) => iso2 === countryCode)?.currency[0] ?? 'USD';
}

/** Keeps `currentTimeZone` if the country uses it. */
export function getDefaultTimeZone(countryCode: string, currentTimeZone: string): string {
  const timeZones = getCountry(countryCode)?.timezones ?? [];
  if (listTimeZoneCountries(currentTimeZone).includes(countryCode)) {
    return currentTimeZone;
  }
  const capital = COUNTRIES.find(({ iso2 }) => iso2 === countryCode)?.capital;
  const capitalTimeZone = timeZones.find((timeZone) => getCityName(timeZone) === capital);
  return DEFAULT_TIME_ZONES[countryCode] ?? capitalTimeZone ?? timeZones[0] ?? currentTimeZone;
}
