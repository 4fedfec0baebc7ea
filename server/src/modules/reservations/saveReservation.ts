import type { ReservationRow, reservations } from '../../database/schema/index.js';
import type { Transaction } from '../../database/transaction.js';
import { getBusinessDate } from '../../domain/calendar.js';
import { DomainError } from '../../domain/errors/DomainError.js';
import { countAvailableSeats, requireReservationSlot } from '../../domain/reservations.js';
import { lockStore } from '../stores/stores.repository.js';
import { lockMember } from '../members/members.repository.js';
import { insertReservation, listSeatHolds } from './reservations.repository.js';

export type ReservationDraft = Omit<typeof reservations.$inferInsert, 'businessDate'>;

/** Checks the time and the seat capacity, then inserts the reservation. */
export async function saveReservation(transaction: Transaction, draft: ReservationDraft): Promise<ReservationRow> {
  const { startsAt, partySize, memberId } = draft;
  // The lock serializes the store's reservations, so each capacity check sees all earlier ones.
  const store = await lockStore(transaction, draft.storeId);
  if (memberId) {
    // Refuses another store's member, and keeps a concurrent deletion from missing this reservation's note.
    await lockMember(transaction, store.id, memberId);
  }
  requireReservationSlot(store, startsAt, draft.createdAt);
  const holds = await listSeatHolds(transaction, store.id, startsAt, startsAt);
  const availableSeatCount = countAvailableSeats(store.seatCapacity, holds, startsAt);
  if (partySize > availableSeatCount) {
    throw new DomainError(
      'SEATS_UNAVAILABLE',
      `partySize ${partySize} exceeds the ${availableSeatCount} seats available at ${startsAt.toISOString()}`,
    );
  }
  return insertReservation(transaction, { ...draft, businessDate: getBusinessDate(startsAt, store) });
}
