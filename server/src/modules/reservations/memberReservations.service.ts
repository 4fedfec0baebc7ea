import { and, eq, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { reservations, type ReservationRow } from '../../database/schema/index.js';
import { DomainError } from '../../domain/errors/DomainError.js';
import { isReservationUpcoming } from '../../domain/reservations.js';
import type { MemberCaller } from '../../http/callers.js';
import { runIdempotent, type IdempotencyScope } from '../../http/idempotency.js';
import { consumeCallerRateLimit, type RateLimit } from '../../http/rateLimit.js';
import { notifyReservationMember } from './reservationNotifications.js';
import {
  getReservationRecord,
  listLatestReservations,
  lockReservation,
  setReservationStatus,
} from './reservations.repository.js';
import type { MemberReservation, MemberReservationInput } from './reservations.schemas.js';
import { saveReservation } from './saveReservation.js';

const RESERVATION_RATE_LIMIT: RateLimit = {
  name: 'reservationsPerMemberDevice',
  maxRequestCount: 10,
  windowSeconds: 3600,
};

/** An unverified device sees only the reservations that it made. */
function isVisibleTo({ member, device }: MemberCaller): SQL | undefined {
  return and(
    eq(reservations.memberId, member.id),
    device.verified ? undefined : eq(reservations.memberDeviceId, device.id),
  );
}

function toMemberReservation(reservation: ReservationRow, now: Date): MemberReservation {
  const { id, startsAt, partySize, note, status } = reservation;
  return { id, startsAt, partySize, note, status, upcoming: isReservationUpcoming(reservation, now) };
}

export async function listMemberReservations(context: AppContext, caller: MemberCaller): Promise<MemberReservation[]> {
  const rows = await listLatestReservations(context.database, isVisibleTo(caller));
  return rows.map((reservation) => toMemberReservation(reservation, context.clock.now()));
}

export async function createMemberReservation(
  context: AppContext,
  { store, member, device }: MemberCaller,
  input: MemberReservationInput,
  idempotencyScope: IdempotencyScope,
): Promise<MemberReservation> {
  await consumeCallerRateLimit(context, RESERVATION_RATE_LIMIT, idempotencyScope);
  const now = context.clock.now();
  const reservationId = await runIdempotent(context, idempotencyScope, (transaction, id) =>
    saveReservation(transaction, {
      ...input,
      id,
      storeId: store.id,
      memberId: member.id,
      memberDeviceId: device.id,
      status: 'pending',
      createdAt: now,
    }),
  );
  return toMemberReservation(await getReservationRecord(context.database, store.id, reservationId), now);
}

export async function cancelMemberReservation(
  context: AppContext,
  caller: MemberCaller,
  reservationId: string,
  idempotencyScope: IdempotencyScope,
): Promise<MemberReservation> {
  const { store } = caller;
  const now = context.clock.now();
  await runIdempotent(context, idempotencyScope, async (transaction) => {
    const reservation = await lockReservation(transaction, store.id, reservationId, isVisibleTo(caller));
    if (!isReservationUpcoming(reservation, now)) {
      throw new DomainError(
        'RESERVATION_TRANSITION_INVALID',
        `reservation ${reservationId} with status ${reservation.status} is not upcoming`,
      );
    }
    const cancelledReservation = await setReservationStatus(transaction, reservationId, 'cancelled');
    await notifyReservationMember(context, transaction, store, cancelledReservation, 'reservation_status');
  });
  return toMemberReservation(await getReservationRecord(context.database, store.id, reservationId), now);
}
