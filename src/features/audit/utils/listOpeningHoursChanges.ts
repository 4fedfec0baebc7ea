import type { TFunction } from 'i18next';
import type { AuditValues } from '@/common/api/staffApi.generated';
import { formatClockTime, formatWeekday } from '@/common/formatters';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
const ALL_DAY_INTERVAL = '00:00-00:00';

export interface AuditChange {
  label: string;
  oldText: string | null;
  newText: string | null;
}

/** `values.openingHours` has one entry for each interval, such as `5 18:00-02:00` on Friday. */
function formatDayHours(t: TFunction, locale: string, values: AuditValues | null, weekday: number): string {
  const entries = Array.isArray(values?.openingHours) ? values.openingHours : [];
  const intervals = entries.filter((entry) => entry.startsWith(`${weekday} `)).map((entry) => entry.slice(2));
  if (intervals.length === 0) {
    return t('store.hours.closed');
  }
  if (intervals.includes(ALL_DAY_INTERVAL)) {
    return t('store.hours.allDay');
  }
  return intervals
    .map((interval) =>
      interval
        .split('-')
        .map((time) => formatClockTime(time, locale))
        .join(' – '),
    )
    .join(', ');
}

/** One change for each weekday whose hours differ. */
export function listOpeningHoursChanges(
  t: TFunction,
  locale: string,
  oldValues: AuditValues | null,
  newValues: AuditValues | null,
): AuditChange[] {
  return WEEKDAYS.map((weekday) => ({
    label: formatWeekday(weekday, locale),
    oldText: formatDayHours(t, locale, oldValues, weekday),
    newText: formatDayHours(t, locale, newValues, weekday),
  })).filter(({ oldText, newText }) => oldText !== newText);
}
