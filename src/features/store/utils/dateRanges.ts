import { addDays } from 'date-fns/addDays';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** Both dates are included. */
export interface DateRange {
  firstDate: string;
  lastDate: string;
}

function formatIsoDate(date: Date): string {
  return formatISO(date, { representation: 'date' });
}

export function addDaysToDate(date: string, dayCount: number): string {
  return formatIsoDate(addDays(parseISO(date), dayCount));
}

export function listDatesInRange({ firstDate, lastDate }: DateRange): string[] {
  return eachDayOfInterval({ start: parseISO(firstDate), end: parseISO(lastDate) }).map(formatIsoDate);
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
