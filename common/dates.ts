// A `date` is YYYY-MM-DD. It parses as midnight UTC, so the device's time zone has no effect.
const DAY_MS = 24 * 60 * 60 * 1000;

export function addDaysToDate(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Negative if `endDate` is before `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}
