import { getCountryCallingCode, isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';
import { useTranslation } from 'react-i18next';
import { addDaysToDate, countDaysBetween } from '@/common/dates';
import { createFormatters, type Formatters } from '@/common/formatters';
import { resolveTimeZone } from '@/src/services/resolveTimeZone';
import { useMembership } from './useMembership';

export interface StaffFormatters extends Formatters {
  /** "Today", "Yesterday", "Tomorrow" or the date, relative to the store's current businessDate. */
  formatRelativeDate(date: string): string;
  /** An instant before businessDayStartTime belongs to the previous date. */
  getBusinessDate(instant: string | number): string;
  /** National format for the store's own calling code. A masked number is returned unchanged. */
  formatPhone(phone: string): string;
}

export function useFormatters(): StaffFormatters {
  const { t, i18n } = useTranslation();
  const { store } = useMembership();
  const formatters = createFormatters({ ...store, timeZone: resolveTimeZone(store.timeZone) }, i18n.language);

  function formatRelativeDate(date: string): string {
    const dayOffset = countDaysBetween(store.businessDate, date);
    const year = date.slice(0, 4) === store.businessDate.slice(0, 4) ? undefined : 'numeric';
    const dayNames = [t('common.yesterday'), t('common.today'), t('common.tomorrow')];
    return dayNames[dayOffset + 1] ?? formatters.formatDate(date, { year, month: 'short', day: 'numeric' });
  }

  function getBusinessDate(instant: string | number): string {
    const date = formatters.getLocalDate(instant);
    return formatters.getLocalTime(instant) < store.businessDayStartTime ? addDaysToDate(date, -1) : date;
  }

  function formatPhone(phone: string): string {
    const phoneNumber = parsePhoneNumberFromString(phone);
    if (!phoneNumber) {
      return phone;
    }
    const isDomestic =
      isSupportedCountry(store.countryCode) &&
      getCountryCallingCode(store.countryCode) === phoneNumber.countryCallingCode;
    return isDomestic ? phoneNumber.formatNational() : phoneNumber.formatInternational();
  }

  return { ...formatters, formatRelativeDate, getBusinessDate, formatPhone };
}
