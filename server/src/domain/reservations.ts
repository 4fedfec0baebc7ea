import {
  addDaysToDate,
  getBusinessDate,
  getBusinessDayStart,
  MINUTE_MS,
  toLocalDateTime,
  type StoreCalendar,
} from './calendar.js';
import { DomainError } from './errors/DomainError.js';
import { listOpeningRanges, listSlotsInRange, type OpeningSchedule } from './openingHours.js';
import type { ReservationStatus } from './reservationStatus.js';

const MAX_ADVANCE_DAYS = 30;
export const MAX_MEMBER_PARTY_SIZE = 20;
export const MAX_STAFF_PARTY_SIZE = 99;
export const SEAT_HOLD_MS = 90 * MINUTE_MS;
export const SEAT_HOLDING_STATUSES: ReservationStatus[] = ['pending', 'confirmed', 'seated'];

export const DAY_PERIODS = ['night', 'morning', 'afternoon', 'evening'] as const;
const DAY_PERIOD_START_TIMES = { night: '00:00', morning: '05:00', afternoon: '12:00', evening: '17:00' };

const STAFF_TRANSITIONS: Record<ReservationStatus, ReservationStatus[]> = {
  pending: ['confirmed', 'declined'],
  confirmed: ['seated', 'no_show', 'cancelled'],
  // A party can arrive after staff have set no_show.
  no_show: ['seated'],
  seated: [],
  declined: [],
  cancelled: [],
};

interface ReservationSchedule extends OpeningSchedule, StoreCalendar {
  preparationMinutes: number;
}

export interface SeatHold {
  startsAt: Date;
  partySize: number;
}

interface ReservationState {
  status: ReservationStatus;
  startsAt: Date;
}

/** The current businessDate and the MAX_ADVANCE_DAYS that follow it. */
export function listReservationDates(calendar: StoreCalendar, now: Date): string[] {
  const today = getBusinessDate(now, calendar);
  return Array.from({ length: MAX_ADVANCE_DAYS + 1 }, (_value, dayOffset) => addDaysToDate(today, dayOffset));
}

/** The slots of `businessDate` that are inside opening hours and follow the preparation time. */
export function listReservationSlots(schedule: ReservationSchedule, businessDate: string, now: Date): Date[] {
  const dayStart = getBusinessDayStart(businessDate, schedule);
  const dayEnd = getBusinessDayStart(addDaysToDate(businessDate, 1), schedule);
  const earliestTimestamp = Math.max(dayStart.getTime(), now.getTime() + schedule.preparationMinutes * MINUTE_MS);
  // Opening intervals and business days can both pass midnight, so the adjacent dates contribute slots too.
  return [-1, 0, 1]
    .flatMap((dayOffset) => listOpeningRanges(schedule, addDaysToDate(businessDate, dayOffset)))
    .flatMap((range) => listSlotsInRange(range, earliestTimestamp))
    .filter((slot) => slot < dayEnd);
}

export function getDayPeriod(instant: Date, timeZone: string): (typeof DAY_PERIODS)[number] {
  const { time } = toLocalDateTime(instant, timeZone);
  return DAY_PERIODS.findLast((dayPeriod) => DAY_PERIOD_START_TIMES[dayPeriod] <= time) ?? 'night';
}

export function requireReservationSlot(schedule: ReservationSchedule, startsAt: Date, now: Date): void {
  const businessDate = getBusinessDate(startsAt, schedule);
  const lastDate = addDaysToDate(getBusinessDate(now, schedule), MAX_ADVANCE_DAYS);
  if (businessDate > lastDate) {
    throw new DomainError('RESERVATION_TOO_FAR_AHEAD', `businessDate ${businessDate} is after ${lastDate}`);
  }
  if (!listReservationSlots(schedule, businessDate, now).some((slot) => slot.getTime() === startsAt.getTime())) {
    throw new DomainError(
      'RESERVATION_TIME_UNAVAILABLE',
      `startsAt ${startsAt.toISOString()} is not a future slot inside opening hours`,
    );
  }
}

function countSeatsHeldAt(holds: SeatHold[], instant: Date): number {
  return holds
    .filter(({ startsAt }) => startsAt <= instant && instant.getTime() < startsAt.getTime() + SEAT_HOLD_MS)
    .reduce((seatCount, hold) => seatCount + hold.partySize, 0);
}

/** The seats that stay free throughout a hold that begins at `startsAt`. Infinity without a `seatCapacity`. */
export function countAvailableSeats(seatCapacity: number | null, holds: SeatHold[], startsAt: Date): number {
  if (seatCapacity === null) {
    return Infinity;
  }
  // Occupancy rises only when a hold begins, so its maximum is at one of those instants.
  const laterStarts = holds
    .map((hold) => hold.startsAt)
    .filter((instant) => instant > startsAt && instant.getTime() < startsAt.getTime() + SEAT_HOLD_MS);
  const peakSeatCount = Math.max(...[startsAt, ...laterStarts].map((instant) => countSeatsHeldAt(holds, instant)));
  return Math.max(0, seatCapacity - peakSeatCount);
}

/** Staff can seat a party from its businessDate on, and mark it no_show from its start time on. */
export function listNextStatuses(
  { status, startsAt }: ReservationState,
  calendar: StoreCalendar,
  now: Date,
): ReservationStatus[] {
  return STAFF_TRANSITIONS[status].filter((nextStatus) => {
    if (nextStatus === 'seated') {
      return getBusinessDate(startsAt, calendar) <= getBusinessDate(now, calendar);
    }
    return nextStatus !== 'no_show' || startsAt <= now;
  });
}

/** The store still expects the party, so the member can cancel. */
export function isReservationUpcoming({ status, startsAt }: ReservationState, now: Date): boolean {
  return (status === 'pending' || status === 'confirmed') && now.getTime() < startsAt.getTime() + SEAT_HOLD_MS;
}
