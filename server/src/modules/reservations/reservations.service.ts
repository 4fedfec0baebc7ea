import { and, eq, gt } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { reservations, type StoreRow } from '../../database/schema/index.js';
import { getBusinessDate } from '../../domain/calendar.js';
import { DomainError } from '../../domain/errors/DomainError.js';
import { getVisiblePhone, normalizePhone } from '../../domain/phone.js';
import { listNextStatuses, listReservationDates } from '../../domain/reservations.js';
import type { StaffCaller } from '../../http/callers.js';
import { runIdempotent, type IdempotencyScope } from '../../http/idempotency.js';
import { notifyReservationMember } from './reservationNotifications.js';
import {
  countReservationsByDate,
  getReservationRecord,
  listReservationRecords,
  lockReservation,
  setReservationStatus,
  type ReservationRecord,
} from './reservations.repository.js';
import type {
  ManualReservationInput,
  Reservation,
  ReservationDay,
  ReservationStatusInput,
} from './reservations.schemas.js';
import { saveReservation, type ReservationDraft } from './saveReservation.js';

function toReservation(record: ReservationRecord, { store, role }: StaffCaller, now: Date): Reservation {
  const { id, startsAt, businessDate, partySize, note, status, memberId, name } = record;
  const phone = record.phone === null ? null : getVisiblePhone(record.phone, role.permissions);
  const nextStatuses = listNextStatuses(record, store, now);
  return { id, startsAt, businessDate, partySize, note, status, memberId, name, phone, nextStatuses };
}

function toContactColumns(
  contact: ManualReservationInput['contact'],
  store: StoreRow,
): Pick<ReservationDraft, 'memberId' | 'guestName' | 'guestPhone'> {
  if ('memberId' in contact) {
    return contact;
  }
  return {
    guestName: contact.name,
    guestPhone: contact.phone ? normalizePhone(contact.phone, store.countryCode) : null,
  };
}

async function getReservation(context: AppContext, caller: StaffCaller, reservationId: string): Promise<Reservation> {
  const record = await getReservationRecord(context.database, caller.store.id, reservationId);
  return toReservation(record, caller, context.clock.now());
}

export async function listReservations(
  context: AppContext,
  caller: StaffCaller,
  businessDate: string,
): Promise<Reservation[]> {
  const records = await listReservationRecords(
    context.database,
    caller.store.id,
    eq(reservations.businessDate, businessDate),
  );
  return records.map((record) => toReservation(record, caller, context.clock.now()));
}

export async function listPendingReservations(context: AppContext, caller: StaffCaller): Promise<Reservation[]> {
  const now = context.clock.now();
  const isUpcomingAndPending = and(eq(reservations.status, 'pending'), gt(reservations.startsAt, now));
  const records = await listReservationRecords(context.database, caller.store.id, isUpcomingAndPending);
  return records.map((record) => toReservation(record, caller, now));
}

export async function listReservationDays(context: AppContext, { store }: StaffCaller): Promise<ReservationDay[]> {
  const now = context.clock.now();
  const reservedDays = await countReservationsByDate(context.database, store.id, getBusinessDate(now, store));
  return listReservationDates(store, now).map(
    (businessDate) =>
      reservedDays.find((day) => day.businessDate === businessDate) ?? { businessDate, reservationCount: 0 },
  );
}

export async function createManualReservation(
  context: AppContext,
  caller: StaffCaller,
  { contact, ...input }: ManualReservationInput,
  idempotencyScope: IdempotencyScope,
): Promise<Reservation> {
  const { store } = caller;
  const reservationId = await runIdempotent(context, idempotencyScope, async (transaction, id) => {
    const reservation = await saveReservation(transaction, {
      ...input,
      ...toContactColumns(contact, store),
      id,
      storeId: store.id,
      status: 'confirmed',
      createdAt: context.clock.now(),
    });
    await notifyReservationMember(context, transaction, store, reservation, 'reservation_status');
  });
  return getReservation(context, caller, reservationId);
}

export async function updateReservationStatus(
  context: AppContext,
  caller: StaffCaller,
  reservationId: string,
  { status, expectedStatus }: ReservationStatusInput,
  idempotencyScope: IdempotencyScope,
): Promise<Reservation> {
  const { store } = caller;
  await runIdempotent(context, idempotencyScope, async (transaction) => {
    const reservation = await lockReservation(transaction, store.id, reservationId);
    if (reservation.status !== expectedStatus) {
      throw new DomainError(
        'RESERVATION_STATUS_CONFLICT',
        `status ${reservation.status} differs from expectedStatus ${expectedStatus}`,
        { status: reservation.status },
      );
    }
    if (!listNextStatuses(reservation, store, context.clock.now()).includes(status)) {
      throw new DomainError(
        'RESERVATION_TRANSITION_INVALID',
        `status ${reservation.status} cannot change to ${status} at this time`,
      );
    }
    const updatedReservation = await setReservationStatus(transaction, reservationId, status);
    await notifyReservationMember(context, transaction, store, updatedReservation, 'reservation_status');
  });
  return getReservation(context, caller, reservationId);
}
