import { getTimezone } from 'countries-and-timezones';
import { getCalendars, getLocales } from 'expo-localization';
import { formatIncompletePhoneNumber, isSupportedCountry } from 'libphonenumber-js';
import { lazy, object } from 'yup';
import type { Store } from '@/common/api/staffApi.generated';
import { createPhoneSchema, createRequiredTextSchema } from '@/src/components/form/validation';
import { getDefaultCurrency, getDefaultTimeZone, listTimeZoneCountries } from './regionOptions';

export type Region = Pick<Store, 'countryCode' | 'timeZone' | 'currencyCode'>;
export type DetailsValues = Pick<Store, 'name' | 'address' | 'phone'> & Region;

export const detailsSchema = object({
  name: createRequiredTextSchema(),
  address: createRequiredTextSchema(),
  phone: lazy((_phone, { parent }) => createPhoneSchema(parent.countryCode)),
});

/** The time zone decides the country where the two disagree, because many devices use en-US in any country. */
export function getDeviceRegion(): Region {
  const timeZone = getCalendars()[0].timeZone ?? 'UTC';
  const { regionCode } = getLocales()[0];
  const localeCountry = regionCode !== null && isSupportedCountry(regionCode) ? regionCode : 'US';
  const timeZoneCountries = listTimeZoneCountries(timeZone);
  const countryCode = timeZoneCountries.includes(localeCountry)
    ? localeCountry
    : (timeZoneCountries[0] ?? localeCountry);
  return {
    countryCode,
    // Android can report an offset such as GMT+08:00, which is not an IANA name.
    timeZone: getTimezone(timeZone) ? timeZone : getDefaultTimeZone(countryCode, 'UTC'),
    currencyCode: getDefaultCurrency(countryCode),
  };
}

/** The phone keeps its calling code, so that a change of countryCode cannot reinterpret it. */
export function toDetailsValues({ name, address, phone, countryCode, timeZone, currencyCode }: Store): DetailsValues {
  return { name, address, phone: formatIncompletePhoneNumber(phone), countryCode, timeZone, currencyCode };
}
