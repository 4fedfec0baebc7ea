import {
  and,
  count,
  desc,
  eq,
  getTableColumns,
  gt,
  gte,
  inArray,
  isNull,
  lt,
  lte,
  sql,
  sum,
  type SQL,
} from 'drizzle-orm';
import type { Executor } from '../../database/connection.js';
import { getOnlyRow } from '../../database/queryHelpers.js';
import { members, reservations, type ReservationRow } from '../../database/schema/index.js';
import { HOUR_MS } from '../../domain/calendar.js';
import { requireFound } from '../../domain/errors/DomainError.js';
import { SEAT_HOLD_MS, SEAT_HOLDING_STATUSES, type SeatHold } from '../../domain/reservations.js';
import type { ReservationStatus } from '../../domain/reservationStatus.js';
import type { ReservationDay } from './reservations.schemas.js';

const MAX_MEMBER_HISTORY_COUNT = 50;
const REMINDER_LEAD_MS = 2 * HOUR_MS;

/** A reservation with the contact details of its member or guest. */
export type ReservationRecord = ReservationRow & { name: string | null; phone: string | null };

export function listReservationRecords(
  executor: Executor,
  storeId: string,
  condition: SQL | undefined,
): Promise<ReservationRecord[]> {
  return executor
    .select({
      ...getTableColumns(reservations),
      name: sql<string | null>`coalesce(${members.name}, ${reservations.guestName})`,
      phone: sql<string | null>`coalesce(${members.phone}, ${reservations.guestPhone})`,
    })
    .from(reservations)
    .leftJoin(members, and(eq(members.id, reservations.memberId), isNull(members.deletedAt)))
    .where(and(eq(reservations.storeId, storeId), condition))
    .orderBy(reservations.startsAt, reservations.createdAt, reservations.id);
}

export async function getReservationRecord(
  executor: Executor,
  storeId: string,
  reservationId: string,
): Promise<ReservationRecord> {
  const [record] = await listReservationRecords(executor, storeId, eq(reservations.id, reservationId));
  return requireFound(record, 'reservation', reservationId);
}

export function listLatestReservations(executor: Executor, condition: SQL | undefined): Promise<ReservationRow[]> {
  return executor
    .select()
    .from(reservations)
    .where(condition)
    .orderBy(desc(reservations.startsAt), desc(reservations.createdAt))
    .limit(MAX_MEMBER_HISTORY_COUNT);
}

export async function lockReservation(
  executor: Executor,
  storeId: string,
  reservationId: string,
  condition?: SQL,
): Promise<ReservationRow> {
  const [reservation] = await executor
    .select()
    .from(reservations)
    .where(and(eq(reservations.storeId, storeId), eq(reservations.id, reservationId), condition))
    .for('no key update');
  return requireFound(reservation, 'reservation', reservationId);
}

function isHoldingSeats(storeId: string): SQL | undefined {
  return and(eq(reservations.storeId, storeId), inArray(reservations.status, SEAT_HOLDING_STATUSES));
}

/** The holds that overlap one beginning between `firstSlot` and `lastSlot`, summed by start time. */
export function listSeatHolds(
  executor: Executor,
  storeId: string,
  firstSlot: Date,
  lastSlot: Date,
): Promise<SeatHold[]> {
  return executor
    .select({ startsAt: reservations.startsAt, partySize: sum(reservations.partySize).mapWith(Number) })
    .from(reservations)
    .where(
      and(
        isHoldingSeats(storeId),
        gt(reservations.startsAt, new Date(firstSlot.getTime() - SEAT_HOLD_MS)),
        lt(reservations.startsAt, new Date(lastSlot.getTime() + SEAT_HOLD_MS)),
      ),
    )
    .groupBy(reservations.startsAt);
}

export function countReservationsByDate(
  executor: Executor,
  storeId: string,
  firstDate: string,
): Promise<ReservationDay[]> {
  return executor
    .select({ businessDate: reservations.businessDate, reservationCount: count() })
    .from(reservations)
    .where(and(isHoldingSeats(storeId), gte(reservations.businessDate, firstDate)))
    .groupBy(reservations.businessDate);
}

export async function insertReservation(
  executor: Executor,
  values: typeof reservations.$inferInsert,
): Promise<ReservationRow> {
  return getOnlyRow(await executor.insert(reservations).values(values).returning());
}

export async function setReservationStatus(
  executor: Executor,
  reservationId: string,
  status: ReservationStatus,
): Promise<ReservationRow> {
  return getOnlyRow(
    await executor.update(reservations).set({ status }).where(eq(reservations.id, reservationId)).returning(),
  );
}

/** Marks the confirmed reservations of all stores that start within the lead time as reminded, and returns them. */
export function claimDueReminders(executor: Executor, now: Date): Promise<ReservationRow[]> {
  return executor
    .update(reservations)
    .set({ remindedAt: now })
    .where(
      and(
        eq(reservations.status, 'confirmed'),
        isNull(reservations.remindedAt),
        gt(reservations.startsAt, now),
        lte(reservations.startsAt, new Date(now.getTime() + REMINDER_LEAD_MS)),
      ),
    )
    .returning();
}
