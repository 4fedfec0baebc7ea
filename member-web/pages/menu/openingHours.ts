import type { OpeningInterval } from '@/common/api/memberApi.generated';
import { formatClockTime } from '@/common/formatters';

/** One time range per interval of the ISO `weekday`, by start time. A 24-hour interval is `allDayLabel`. */
export function formatOpeningIntervals(
  openingHours: OpeningInterval[],
  weekday: number,
  locale: string,
  allDayLabel: string,
): string[] {
  return openingHours
    .filter((interval) => interval.weekday === weekday)
    .sort((first, second) => first.startTime.localeCompare(second.startTime))
    .map(({ startTime, endTime }) =>
      startTime === endTime
        ? allDayLabel
        : `${formatClockTime(startTime, locale)} – ${formatClockTime(endTime, locale)}`,
    );
}
