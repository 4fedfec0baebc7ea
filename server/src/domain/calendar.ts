import { tzOffset } from '@date-fns/tz';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export interface StoreCalendar {
  timeZone: string;
  /** Local time, as HH:mm, at which a businessDate begins. */
  businessDayStartTime: string;
}

/** A wall-clock reading: `date` is YYYY-MM-DD and `time` is HH:mm. */
interface LocalDateTime {
  date: string;
  time: string;
}

export function addDaysToDate(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** ISO weekday: 1 is Monday and 7 is Sunday. */
export function getWeekday(date: string): number {
  return new Date(date).getUTCDay() || 7;
}

/** The Monday on or before `date`. */
export function getWeekStart(date: string): string {
  return addDaysToDate(date, 1 - getWeekday(date));
}

function getOffsetMs(timestamp: number, timeZone: string): number {
  return tzOffset(timeZone, new Date(timestamp)) * MINUTE_MS;
}

export function toLocalDateTime(instant: Date, timeZone: string): LocalDateTime {
  const isoText = new Date(instant.getTime() + getOffsetMs(instant.getTime(), timeZone)).toISOString();
  return { date: isoText.slice(0, 10), time: isoText.slice(11, 16) };
}

/**
 * Converts a wall-clock reading to an instant, independently of the process's time zone.
 * A repeated time gives its first occurrence; a skipped time moves forward by the length of the gap.
 */
export function toInstant({ date, time }: LocalDateTime, timeZone: string): Date {
  const wallClockTimestamp = Date.parse(`${date}T${time}:00Z`);
  const offsetBefore = getOffsetMs(wallClockTimestamp - DAY_MS, timeZone);
  const offsetAfter = getOffsetMs(wallClockTimestamp + DAY_MS, timeZone);
  const validOffset = [offsetBefore, offsetAfter].find(
    (offset) => getOffsetMs(wallClockTimestamp - offset, timeZone) === offset,
  );
  return new Date(wallClockTimestamp - (validOffset ?? offsetBefore));
}

export function getBusinessDate(instant: Date, calendar: StoreCalendar): string {
  const { date, time } = toLocalDateTime(instant, calendar.timeZone);
  return time < calendar.businessDayStartTime ? addDaysToDate(date, -1) : date;
}

export function getBusinessDayStart(businessDate: string, calendar: StoreCalendar): Date {
  return toInstant({ date: businessDate, time: calendar.businessDayStartTime }, calendar.timeZone);
}

/** A device reports when a queued action happened; the server's time is the upper bound. */
export function resolveOccurredAt(occurredAt: Date | undefined, now: Date): Date {
  return occurredAt !== undefined && occurredAt < now ? occurredAt : now;
}
