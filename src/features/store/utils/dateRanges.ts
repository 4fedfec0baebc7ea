import { addDaysToDate, countDaysBetween } from '@/common/dates';

/** Both dates are included. */
export interface DateRange {
  firstDate: string;
  lastDate: string;
}

export function listDatesInRange({ firstDate, lastDate }: DateRange): string[] {
  return Array.from({ length: countDaysBetween(firstDate, lastDate) + 1 }, (_, dayOffset) =>
    addDaysToDate(firstDate, dayOffset),
  );
}

export function groupConsecutiveDates(dates: string[]): DateRange[] {
  const ranges: DateRange[] = [];
  for (const date of [...dates].sort()) {
    const lastRange = ranges.at(-1);
    if (lastRange && addDaysToDate(lastRange.lastDate, 1) === date) {
      lastRange.lastDate = date;
    } else {
      ranges.push({ firstDate: date, lastDate: date });
    }
  }
  return ranges;
}
