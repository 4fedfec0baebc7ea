import { boolean, doublePrecision, index, integer, jsonb, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import type { Coordinates } from '../../domain/distance.js';
import type { OpeningInterval } from '../../domain/openingHours.js';
import type { OrderMode } from '../../domain/orderStatus.js';
import { amount, WITH_TIME_ZONE } from './columns.js';

export const stores = pgTable('stores', {
  id: uuid().primaryKey().defaultRandom(),
  /** Printed QR codes contain the slug, so it never changes. */
  slug: text().notNull().unique(),
  name: text().notNull(),
  address: text().notNull(),
  phone: text().notNull(),
  coordinates: jsonb().$type<Coordinates>(),
  timeZone: text().notNull(),
  countryCode: text().notNull(),
  currencyCode: text().notNull(),
  /** Stored so that an ICU update cannot change the meaning of stored amounts. */
  currencyDigits: integer().notNull(),
  businessDayStartTime: text().notNull().default('00:00'),
  openingHours: jsonb().$type<OpeningInterval[]>().notNull(),
  closedDates: jsonb().$type<string[]>().notNull().default([]),
  modes: jsonb().$type<OrderMode[]>().notNull(),
  radiusKm: doublePrecision().notNull(),
  deliveryFee: amount().notNull().default(0),
  minOrderSubtotal: amount().notNull().default(0),
  preparationMinutes: integer().notNull().default(15),
  seatCapacity: integer(),
  autoAccept: boolean().notNull().default(false),
  voiceEnabled: boolean().notNull().default(true),
  voiceRepeatCount: integer().notNull().default(2),
  pausedUntil: timestamp(WITH_TIME_ZONE),
  /** Not hashed: staff show the link again, and the page that it opens holds no personal data. */
  displayToken: text().notNull(),
  qrSharedAt: timestamp(WITH_TIME_ZONE),
  /** Incremented by every transaction that changes the store's categories or items. */
  menuVersion: integer().notNull().default(0),
  createdAt: timestamp(WITH_TIME_ZONE).notNull(),
});

export const diningTables = pgTable(
  'dining_tables',
  {
    id: uuid().primaryKey().defaultRandom(),
    storeId: uuid()
      .notNull()
      .references(() => stores.id),
    label: text().notNull(),
    /** Not hashed: it is printed on the table, and staff print it again. */
    token: text().notNull().unique(),
    createdAt: timestamp(WITH_TIME_ZONE).notNull(),
    deletedAt: timestamp(WITH_TIME_ZONE),
  },
  (table) => [index('dining_tables_store_index').on(table.storeId)],
);

export type StoreRow = typeof stores.$inferSelect;
export type DiningTableRow = typeof diningTables.$inferSelect;
