import { addDaysToDate, countDaysBetween, getWeekStart } from './calendar.js';
import { DomainError } from './errors/DomainError.js';

export const PERIOD_TYPES = ['day', 'week', 'month', 'custom'] as const;
const MAX_PERIOD_DAYS = 1096;

export type PeriodType = (typeof PERIOD_TYPES)[number];

/** A range of businessDates. Both ends are included. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

export interface PeriodQuery extends Partial<DateRange> {
  periodType: PeriodType;
}

export interface Period extends DateRange {
  periodType: PeriodType;
  includesToday: boolean;
  previous: DateRange;
  /** Null when the next period has not begun. */
  next: DateRange | null;
}

function createRange(startDate: string, dayCount: number): DateRange {
  return { startDate, endDate: addDaysToDate(startDate, dayCount - 1) };
}

export function countRangeDays({ startDate, endDate }: DateRange): number {
  return countDaysBetween(startDate, endDate) + 1;
}

function getMonthStart(date: string): string {
  return `${date.slice(0, 7)}-01`;
}

/** The day, ISO week or month that contains `date`. */
function getCalendarRange(unit: Exclude<PeriodType, 'custom'>, date: string): DateRange {
  switch (unit) {
    case 'day':
      return createRange(date, 1);
    case 'week':
      return createRange(getWeekStart(date), 7);
    case 'month': {
      const startDate = getMonthStart(date);
      const nextMonthStart = getMonthStart(addDaysToDate(startDate, 31));
      return { startDate, endDate: addDaysToDate(nextMonthStart, -1) };
    }
  }
}

/** For a day, week or month, `startDate` is any date inside it and `endDate` is ignored. */
export function resolvePeriod(query: PeriodQuery, today: string): Period {
  const { periodType, startDate = today, endDate = today } = query;
  const range = periodType === 'custom' ? { startDate, endDate } : getCalendarRange(periodType, startDate);
  const dayCount = countRangeDays(range);
  if (dayCount < 1 || dayCount > MAX_PERIOD_DAYS) {
    throw new DomainError(
      'PERIOD_INVALID',
      `startDate ${startDate} to endDate ${endDate} must span 1 to ${MAX_PERIOD_DAYS} days`,
    );
  }
  const dateBefore = addDaysToDate(range.startDate, -1);
  const dateAfter = addDaysToDate(range.endDate, 1);
  const [previous, next] =
    periodType === 'custom'
      ? [createRange(addDaysToDate(startDate, -dayCount), dayCount), createRange(dateAfter, dayCount)]
      : [getCalendarRange(periodType, dateBefore), getCalendarRange(periodType, dateAfter)];
  return {
    periodType,
    ...range,
    includesToday: isInRange(today, range),
    previous,
    next: dateAfter <= today ? next : null,
  };
}

export function isInRange(date: string, { startDate, endDate }: DateRange): boolean {
  return startDate <= date && date <= endDate;
}

/** The previous period. While `period` has days left, it is cut to the number of days that have begun. */
export function getComparisonRange(period: Period, today: string): DateRange {
  const { previous } = period;
  if (!period.includesToday || today === period.endDate) {
    return previous;
  }
  const elapsedDayCount = countRangeDays({ startDate: period.startDate, endDate: today });
  return createRange(previous.startDate, Math.min(elapsedDayCount, countRangeDays(previous)));
}

/** Splits `range` at each boundary of `unit`. The first and last part can be incomplete. */
export function splitRange(range: DateRange, unit: Exclude<PeriodType, 'custom'>): DateRange[] {
  const parts: DateRange[] = [];
  let { startDate } = range;
  while (startDate <= range.endDate) {
    const { endDate } = getCalendarRange(unit, startDate);
    parts.push({ startDate, endDate: endDate < range.endDate ? endDate : range.endDate });
    startDate = addDaysToDate(endDate, 1);
  }
  return parts;
}

export function requireNotInFuture(businessDate: string, today: string): void {
  if (businessDate > today) {
    throw new DomainError('BUSINESS_DATE_IN_FUTURE', `businessDate ${businessDate} is after the current one, ${today}`);
  }
}
