import { addDaysToDate, getWeekday, MINUTE_MS, toInstant, toLocalDateTime } from './calendar.js';

export const SLOT_INTERVAL_MS = 15 * MINUTE_MS;
const SEARCH_DAY_COUNT = 380;

/** `weekday` is ISO (1 is Monday). An `endTime` at or before `startTime` falls on the next date. */
export interface OpeningInterval {
  weekday: number;
  startTime: string;
  endTime: string;
}

export interface OpeningSchedule {
  timeZone: string;
  openingHours: OpeningInterval[];
  closedDates: string[];
}

interface OrderingSchedule extends OpeningSchedule {
  preparationMinutes: number;
  pausedUntil: Date | null;
}

/** `start` is included and `end` is excluded. */
interface TimeRange {
  start: Date;
  end: Date;
}

export interface Availability {
  state: 'open' | 'paused' | 'closed';
  /** Null while closed, and while the next interval starts as this one ends. */
  closesAt: Date | null;
  nextOpensAt: Date | null;
  pausedUntil: Date | null;
}

/** The ranges that open on `date`, in sequence. */
export function listOpeningRanges(schedule: OpeningSchedule, date: string): TimeRange[] {
  if (schedule.closedDates.includes(date)) {
    return [];
  }
  const weekday = getWeekday(date);
  return schedule.openingHours
    .filter((interval) => interval.weekday === weekday)
    .map(({ startTime, endTime }) => ({
      start: toInstant({ date, time: startTime }, schedule.timeZone),
      end: toInstant({ date: endTime > startTime ? date : addDaysToDate(date, 1), time: endTime }, schedule.timeZone),
    }))
    .filter((range) => range.start < range.end)
    .sort((first, second) => first.start.getTime() - second.start.getTime());
}

function findSurroundingRanges(schedule: OpeningSchedule, now: Date): { current?: TimeRange; next?: TimeRange } {
  const today = toLocalDateTime(now, schedule.timeZone).date;
  let current: TimeRange | undefined;
  // The search starts a day early because an overnight interval belongs to the date on which it opens.
  for (let dayOffset = -1; dayOffset <= SEARCH_DAY_COUNT; dayOffset += 1) {
    for (const range of listOpeningRanges(schedule, addDaysToDate(today, dayOffset))) {
      if (range.start > now) {
        return { current, next: range };
      }
      if (range.end > now) {
        current = range;
      }
    }
  }
  return { current };
}

export function getAvailability(schedule: OrderingSchedule, now: Date): Availability {
  const { current, next } = findSurroundingRanges(schedule, now);
  const pausedUntil = schedule.pausedUntil !== null && schedule.pausedUntil > now ? schedule.pausedUntil : null;
  const nextOpensAt = next?.start ?? null;
  if (!current) {
    return { state: 'closed', closesAt: null, nextOpensAt, pausedUntil };
  }
  const closesAt = nextOpensAt !== null && nextOpensAt <= current.end ? null : current.end;
  return { state: pausedUntil ? 'paused' : 'open', closesAt, nextOpensAt, pausedUntil };
}

export function listSlotsInRange(range: TimeRange, earliestTimestamp: number): Date[] {
  const slots: Date[] = [];
  for (let timestamp = range.start.getTime(); timestamp < range.end.getTime(); timestamp += SLOT_INTERVAL_MS) {
    if (timestamp >= earliestTimestamp) {
      slots.push(new Date(timestamp));
    }
  }
  return slots;
}

/**
 * The slots of the current and the next opening interval that follow the preparation time and any pause.
 * If those intervals have none, the result is the slots of the first later interval that has some.
 */
export function listOrderSlots(schedule: OrderingSchedule, now: Date): Date[] {
  const { current, next } = findSurroundingRanges(schedule, now);
  const earliestTimestamp = Math.max(
    now.getTime() + schedule.preparationMinutes * MINUTE_MS,
    schedule.pausedUntil?.getTime() ?? 0,
  );
  let slots = [current, next].flatMap((range) => (range ? listSlotsInRange(range, earliestTimestamp) : []));
  let lastRange = next;
  while (slots.length === 0 && lastRange) {
    lastRange = findSurroundingRanges(schedule, lastRange.start).next;
    slots = lastRange ? listSlotsInRange(lastRange, earliestTimestamp) : [];
  }
  return slots;
}
