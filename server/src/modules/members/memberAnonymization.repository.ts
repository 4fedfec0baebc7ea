import { and, eq, inArray, or, sql } from 'drizzle-orm';
import {
  auditEntries,
  balanceTransactions,
  coupons,
  ledgerEntries,
  notifications,
  orderEvents,
  orderLines,
  orders,
  pointTransactions,
  reservations,
  type MemberRow,
} from '../../database/schema/index.js';
import type { Transaction } from '../../database/transaction.js';
import { signOutAllDevices } from '../memberAccount/memberDevices.repository.js';
import { isUnsettled } from '../orders/orders.repository.js';
import { updateMember } from './members.repository.js';

const PERSONAL_AUDIT_FIELDS = sql`array['name', 'phone', 'birthday', 'note']`;

/** Locks the rows that precede the member in the lock order and that anonymizeMember writes. */
export async function lockMemberRecords(transaction: Transaction, storeId: string, memberId: string): Promise<void> {
  for (const table of [orders, coupons]) {
    await transaction
      .select({ id: table.id })
      .from(table)
      .where(and(eq(table.storeId, storeId), eq(table.memberId, memberId)))
      .orderBy(table.id)
      .for('no key update');
  }
}

/** A completed order stays open until it is paid or written off. */
export function countOpenOrders(transaction: Transaction, memberId: string): Promise<number> {
  return transaction.$count(orders, and(eq(orders.memberId, memberId), isUnsettled));
}

function selectRecordIds(
  transaction: Transaction,
  table: typeof orders | typeof balanceTransactions,
  member: MemberRow,
) {
  return transaction.select({ id: table.id }).from(table).where(eq(table.memberId, member.id));
}

async function anonymizeOrders(transaction: Transaction, member: MemberRow): Promise<void> {
  const orderIds = selectRecordIds(transaction, orders, member);
  await transaction
    .update(orders)
    .set({
      deliveryAddress: null,
      deliveryCoordinates: null,
      deliveryDistanceMeters: null,
      deliveryInstructions: null,
      deliveryPhone: null,
      note: '',
      statusReason: null,
    })
    .where(eq(orders.memberId, member.id));
  // Another customer may have given the member's phone as their deliveryPhone.
  await transaction
    .update(orders)
    .set({ deliveryPhone: null })
    .where(and(eq(orders.storeId, member.storeId), eq(orders.deliveryPhone, member.phone)));
  await transaction.update(orderLines).set({ note: '' }).where(inArray(orderLines.orderId, orderIds));
  await transaction.update(orderEvents).set({ reason: null }).where(inArray(orderEvents.orderId, orderIds));
}

async function anonymizeReservations(transaction: Transaction, member: MemberRow): Promise<void> {
  // Staff may have taken a reservation for the same phone before the guest became a member.
  const isOwnReservation = and(
    eq(reservations.storeId, member.storeId),
    or(eq(reservations.memberId, member.id), eq(reservations.guestPhone, member.phone)),
  );
  await transaction
    .update(reservations)
    .set({ status: 'cancelled' })
    .where(and(isOwnReservation, inArray(reservations.status, ['pending', 'confirmed'])));
  await transaction.update(reservations).set({ guestName: null, guestPhone: null, note: '' }).where(isOwnReservation);
}

async function anonymizeLedgerAndAudit(transaction: Transaction, member: MemberRow): Promise<void> {
  const orderIds = selectRecordIds(transaction, orders, member);
  // A bonus's ledgerEntry has the id of its balance transaction.
  const balanceTransactionIds = selectRecordIds(transaction, balanceTransactions, member);
  const isOwnLedgerEntry = and(
    eq(ledgerEntries.storeId, member.storeId),
    or(inArray(ledgerEntries.orderId, orderIds), inArray(ledgerEntries.id, balanceTransactionIds)),
  );
  await transaction.update(ledgerEntries).set({ note: '' }).where(isOwnLedgerEntry);
  await transaction
    .update(auditEntries)
    .set({
      oldValues: sql`${auditEntries.oldValues} - ${PERSONAL_AUDIT_FIELDS}`,
      newValues: sql`${auditEntries.newValues} - ${PERSONAL_AUDIT_FIELDS}`,
      reason: null,
    })
    .where(
      and(
        eq(auditEntries.storeId, member.storeId),
        or(
          eq(auditEntries.targetId, member.id),
          inArray(auditEntries.targetId, orderIds),
          inArray(auditEntries.targetId, balanceTransactionIds),
          // The entry of an edited or deleted ledgerEntry names its order.
          inArray(sql`(${auditEntries.oldValues} ->> 'orderId')::uuid`, orderIds),
        ),
      ),
    );
}

/** Erases the member's personal data, and all free text on their records, from every table. Amounts stay. */
export async function anonymizeMember(transaction: Transaction, member: MemberRow, now: Date): Promise<void> {
  await anonymizeOrders(transaction, member);
  await anonymizeReservations(transaction, member);
  await anonymizeLedgerAndAudit(transaction, member);
  for (const table of [pointTransactions, balanceTransactions]) {
    await transaction.update(table).set({ reason: '' }).where(eq(table.memberId, member.id));
  }
  await transaction
    .update(coupons)
    .set({ status: 'expired' })
    .where(and(eq(coupons.memberId, member.id), eq(coupons.status, 'issued')));
  await transaction.delete(notifications).where(eq(notifications.memberId, member.id));
  await signOutAllDevices(transaction, [member.id]);
  await updateMember(transaction, member.storeId, member.id, {
    name: '',
    phone: '',
    birthday: null,
    notificationsEnabled: false,
    pushToken: '',
    deletedAt: now,
  });
}
