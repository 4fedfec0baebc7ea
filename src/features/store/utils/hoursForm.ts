import type { TFunction } from 'i18next';
import { mixed, object } from 'yup';
import type { OpeningInterval } from '@/common/api/staffApi.generated';
import { formatClockTime } from '@/common/formatters';
import { i18n } from '@/src/i18n';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
const MIDNIGHT = '00:00';
const OVERNIGHT_DAY_START_TIME = '05:00';

export type TimeInterval = Omit<OpeningInterval, 'weekday'>;

export const MAX_INTERVALS_PER_DAY = 4;
export const DEFAULT_INTERVAL: TimeInterval = { startTime: '11:00', endTime: '22:00' };
export const ALL_DAY_INTERVAL: TimeInterval = { startTime: MIDNIGHT, endTime: MIDNIGHT };

/** A closed day keeps its `intervals`, so that they return when it is switched on again. */
export interface DayHours {
  weekday: number;
  isOpen: boolean;
  intervals: TimeInterval[];
}

export interface HoursValues {
  days: DayHours[];
  businessDayStartTime: string;
}

export const DEFAULT_HOURS_VALUES: HoursValues = {
  days: WEEKDAYS.map((weekday) => ({ weekday, isOpen: true, intervals: [DEFAULT_INTERVAL] })),
  businessDayStartTime: MIDNIGHT,
};

export function sortIntervals(intervals: TimeInterval[]): TimeInterval[] {
  return [...intervals].sort((first, second) => first.startTime.localeCompare(second.startTime));
}

export function toDays(openingHours: OpeningInterval[]): DayHours[] {
  return WEEKDAYS.map((weekday) => {
    const intervals = openingHours
      .filter((interval) => interval.weekday === weekday)
      .map(({ startTime, endTime }) => ({ startTime, endTime }));
    const isOpen = intervals.length > 0;
    return { weekday, isOpen, intervals: isOpen ? sortIntervals(intervals) : [DEFAULT_INTERVAL] };
  });
}

export function toOpeningHours(days: DayHours[]): OpeningInterval[] {
  return days.flatMap(({ weekday, isOpen, intervals }) =>
    isOpen ? intervals.map((interval) => ({ weekday, ...interval })) : [],
  );
}

function endsOnNextDate({ startTime, endTime }: TimeInterval): boolean {
  return endTime <= startTime;
}

export function passesMidnight(interval: TimeInterval): boolean {
  return endsOnNextDate(interval) && interval.endTime !== MIDNIGHT;
}

export function isAllDay(intervals: TimeInterval[]): boolean {
  return (
    intervals.length === 1 &&
    intervals.every(({ startTime, endTime }) => startTime === MIDNIGHT && endTime === MIDNIGHT)
  );
}

export function hasOverlap(intervals: TimeInterval[]): boolean {
  return sortIntervals(intervals).some((interval, index, sortedIntervals) => {
    const nextInterval = sortedIntervals[index + 1];
    return nextInterval !== undefined && (endsOnNextDate(interval) || nextInterval.startTime < interval.endTime);
  });
}

export function overlapsPreviousDay(days: DayHours[], weekday: number): boolean {
  const openingHours = toOpeningHours(days);
  const previousWeekday = weekday === 1 ? 7 : weekday - 1;
  const previousNight = openingHours.find(
    (interval) => interval.weekday === previousWeekday && passesMidnight(interval),
  );
  return (
    previousNight !== undefined &&
    openingHours.some((interval) => interval.weekday === weekday && interval.startTime < previousNight.endTime)
  );
}

/** Splits a single long interval into lunch and dinner; otherwise appends two hours after a one-hour gap. */
export function addInterval(intervals: TimeInterval[]): TimeInterval[] {
  const lastInterval = intervals.at(-1) ?? DEFAULT_INTERVAL;
  const { startTime, endTime } = lastInterval;
  if (intervals.length === 1 && startTime < '15:00' && (endTime > '18:00' || endsOnNextDate(lastInterval))) {
    return [
      { startTime, endTime: '15:00' },
      { startTime: '18:00', endTime },
    ];
  }
  const addHoursToEnd = (hourCount: number): string =>
    `${String((Number(endTime.slice(0, 2)) + hourCount) % 24).padStart(2, '0')}${endTime.slice(2)}`;
  return [...intervals, { startTime: addHoursToEnd(1), endTime: addHoursToEnd(3) }];
}

export function hasOvernightHours(days: DayHours[]): boolean {
  return toOpeningHours(days).some(passesMidnight);
}

/** Proposes the businessDayStartTime for `newDays`, and keeps a time that differs from the previous proposal. */
export function proposeDayStartTime({ days, businessDayStartTime }: HoursValues, newDays: DayHours[]): string {
  const getProposal = (week: DayHours[]): string => (hasOvernightHours(week) ? OVERNIGHT_DAY_START_TIME : MIDNIGHT);
  return businessDayStartTime === getProposal(days) ? getProposal(newDays) : businessDayStartTime;
}

/** One line of text for each interval. */
export function formatIntervals(t: TFunction, locale: string, intervals: TimeInterval[]): string[] {
  if (intervals.length === 0) {
    return [t('store.hours.closed')];
  }
  if (isAllDay(intervals)) {
    return [t('store.hours.allDay')];
  }
  return sortIntervals(intervals).map(
    ({ startTime, endTime }) => `${formatClockTime(startTime, locale)} – ${formatClockTime(endTime, locale)}`,
  );
}

export const hoursSchema = object({
  days: mixed<DayHours[]>()
    .test(
      'open',
      () => i18n.t('store.hours.noOpenDay'),
      (days = []) => days.some((day) => day.isOpen),
    )
    .test(
      'overlap',
      () => i18n.t('errors.OPENING_HOURS_OVERLAP'),
      (days = []) => !days.some((day) => overlapsPreviousDay(days, day.weekday)),
    ),
});
