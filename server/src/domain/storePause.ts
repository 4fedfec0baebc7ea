import { addDaysToDate, getBusinessDate, getBusinessDayStart, MINUTE_MS, type StoreCalendar } from './calendar.js';
import { listOpeningRanges, type OpeningSchedule } from './openingHours.js';

export const PAUSE_DURATIONS = ['15_minutes', '30_minutes', '60_minutes', 'rest_of_day'] as const;

export type PauseDuration = (typeof PAUSE_DURATIONS)[number];

const PAUSE_MINUTES = { '15_minutes': 15, '30_minutes': 30, '60_minutes': 60 };

/** The end of the businessDate. An interval that runs past it belongs to the day on which it opens. */
function getDayEnd(store: OpeningSchedule & StoreCalendar, now: Date): Date {
  const businessDate = getBusinessDate(now, store);
  const previousClosing = listOpeningRanges(store, addDaysToDate(businessDate, -1)).at(-1)?.end;
  if (previousClosing && previousClosing > now) {
    return previousClosing;
  }
  const lastClosing = listOpeningRanges(store, businessDate).at(-1)?.end;
  const nextDayStart = getBusinessDayStart(addDaysToDate(businessDate, 1), store);
  return lastClosing && lastClosing > nextDayStart ? lastClosing : nextDayStart;
}

export function getPauseEnd(store: OpeningSchedule & StoreCalendar, duration: PauseDuration, now: Date): Date {
  return duration === 'rest_of_day'
    ? getDayEnd(store, now)
    : new Date(now.getTime() + PAUSE_MINUTES[duration] * MINUTE_MS);
}
