import { sql } from 'drizzle-orm';
import { date, index, integer, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { RESERVATION_STATUSES } from '../../domain/reservationStatus.js';
import { WITH_TIME_ZONE } from './columns.js';
import { members } from './members.js';
import { stores } from './stores.js';

export const reservations = pgTable(
  'reservations',
  {
    id: uuid().primaryKey().defaultRandom(),
    storeId: uuid()
      .notNull()
      .references(() => stores.id),
    memberId: uuid().references(() => members.id),
    /** Null when staff entered the reservation. Not a foreign key, because signing out deletes the device. */
    memberDeviceId: uuid(),
    /** Contact details of a guest who is not a member. */
    guestName: text(),
    guestPhone: text(),
    startsAt: timestamp(WITH_TIME_ZONE).notNull(),
    businessDate: date().notNull(),
    partySize: integer().notNull(),
    note: text().notNull().default(''),
    status: text({ enum: RESERVATION_STATUSES }).notNull(),
    remindedAt: timestamp(WITH_TIME_ZONE),
    createdAt: timestamp(WITH_TIME_ZONE).notNull(),
  },
  (table) => [
    index('reservations_start_index').on(table.storeId, table.startsAt),
    index('reservations_date_index').on(table.storeId, table.businessDate),
    index('reservations_reminder_index')
      .on(table.startsAt)
      .where(sql`${table.status} = 'confirmed' and ${table.remindedAt} is null`),
    index('reservations_member_index').on(table.memberId),
  ],
);

export type ReservationRow = typeof reservations.$inferSelect;
