import { DomainError } from './errors/DomainError.js';
import type { OpeningInterval } from './openingHours.js';

const DAY_MINUTES = 24 * 60;
const WEEK_MINUTES = 7 * DAY_MINUTES;

function toMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** Returns an interval that starts inside another one, across midnight and the end of the week too. */
function findOverlappingInterval(openingHours: OpeningInterval[]): OpeningInterval | undefined {
  const spans = openingHours.map((interval) => ({
    interval,
    startMinute: (interval.weekday - 1) * DAY_MINUTES + toMinuteOfDay(interval.startTime),
    duration:
      (toMinuteOfDay(interval.endTime) - toMinuteOfDay(interval.startTime) + DAY_MINUTES) % DAY_MINUTES || DAY_MINUTES,
  }));
  return spans.find((span) =>
    spans.some(
      (other) =>
        other !== span && (span.startMinute - other.startMinute + WEEK_MINUTES) % WEEK_MINUTES < other.duration,
    ),
  )?.interval;
}

export function validateOpeningHours(openingHours: OpeningInterval[]): void {
  const interval = findOverlappingInterval(openingHours);
  if (interval) {
    const { weekday, startTime } = interval;
    throw new DomainError('OPENING_HOURS_OVERLAP', `interval at ${startTime} on weekday ${weekday} overlaps another`, {
      weekday,
    });
  }
}
