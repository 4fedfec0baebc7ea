import type { AppContext } from '../../context.js';
import type { StoreRow } from '../../database/schema/index.js';
import { addDaysToDate, getBusinessDate, getBusinessDayStart } from '../../domain/calendar.js';
import {
  countAvailableSeats,
  getDayPeriod,
  listReservationDates,
  listReservationSlots,
  MAX_MEMBER_PARTY_SIZE,
  MAX_STAFF_PARTY_SIZE,
} from '../../domain/reservations.js';
import type { StaffCaller } from '../../http/callers.js';
import { getStoreBySlug } from '../stores/stores.repository.js';
import { listSeatHolds } from './reservations.repository.js';
import type { ReservationAvailability } from './reservations.schemas.js';

async function getReservationAvailability(
  context: AppContext,
  store: StoreRow,
  requestedDate: string | undefined,
  maxPartySize: number,
): Promise<ReservationAvailability> {
  const now = context.clock.now();
  const days = listReservationDates(store, now).map((date) => ({
    date,
    slots: listReservationSlots(store, date, now),
  }));
  const businessDate = requestedDate ?? days.find((day) => day.slots.length > 0)?.date ?? getBusinessDate(now, store);
  const slots = days.find((day) => day.date === businessDate)?.slots ?? [];
  const holds = await listSeatHolds(
    context.database,
    store.id,
    getBusinessDayStart(businessDate, store),
    getBusinessDayStart(addDaysToDate(businessDate, 1), store),
  );
  return {
    dates: days.map((day) => ({ businessDate: day.date, hasSlots: day.slots.length > 0 })),
    businessDate,
    maxPartySize: Math.min(maxPartySize, store.seatCapacity ?? Infinity),
    slots: slots.map((startsAt) => ({
      startsAt,
      dayPeriod: getDayPeriod(startsAt, store.timeZone),
      maxPartySize: Math.min(maxPartySize, countAvailableSeats(store.seatCapacity, holds, startsAt)),
    })),
  };
}

export async function getPublicAvailability(
  context: AppContext,
  storeSlug: string,
  businessDate: string | undefined,
): Promise<ReservationAvailability> {
  const store = await getStoreBySlug(context.database, storeSlug);
  return getReservationAvailability(context, store, businessDate, MAX_MEMBER_PARTY_SIZE);
}

export function getStaffAvailability(
  context: AppContext,
  { store }: StaffCaller,
  businessDate: string | undefined,
): Promise<ReservationAvailability> {
  return getReservationAvailability(context, store, businessDate, MAX_STAFF_PARTY_SIZE);
}
