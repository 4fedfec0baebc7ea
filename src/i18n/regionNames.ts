import { getTimezone } from 'countries-and-timezones';
import { getCountryDataList } from 'countries-list';
import { getName, registerLocale } from 'i18n-iso-countries';
import spanishNames from 'i18n-iso-countries/langs/es.json';
import chineseNames from 'i18n-iso-countries/langs/zh.json';
import { getLanguage } from '@/common/languages';

// Hermes has no Intl.DisplayNames. TW takes its CLDR name, which the device's own settings show.
registerLocale(spanishNames);
registerLocale({ ...chineseNames, countries: { ...chineseNames.countries, TW: '台湾' } });

const ENGLISH_NAMES = new Map<string, string>(getCountryDataList().map(({ iso2, name }) => [iso2, name]));

export function getCountryName(countryCode: string, locale: string): string {
  const language = getLanguage(locale) ?? 'en';
  const translatedName = language === 'en' ? undefined : getName(countryCode, language);
  return translatedName ?? ENGLISH_NAMES.get(countryCode) ?? countryCode;
}

export function getCityName(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

/** The city, as IANA spells it in every language, and the standard offset. */
export function getTimeZoneLabel(timeZone: string): string {
  const details = getTimezone(timeZone);
  if (!details) {
    return timeZone;
  }
  const offset = `UTC${details.utcOffsetStr.replace('-', '−')}`;
  return details.countries.length > 0 ? `${getCityName(timeZone)} (${offset})` : offset;
}
