import { sql } from 'drizzle-orm';
import { bigint, date, index, integer, jsonb, pgTable, text, timestamp, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import type { DayTotals } from '../../domain/dayTotals.js';
import { PAYMENT_METHODS } from '../../domain/money.js';
import { amount, WITH_TIME_ZONE } from './columns.js';
import { orders } from './orders.js';
import { staff } from './staff.js';
import { stores } from './stores.js';

export const LEDGER_KINDS = ['income', 'expense'] as const;
/** Every source but `manual` is written automatically. */
export const LEDGER_SOURCES = ['order', 'refund', 'top_up_bonus', 'manual'] as const;
export const EXPENSE_CATEGORIES = [
  'ingredients',
  'wages',
  'rent',
  'utilities',
  'supplies',
  'marketing',
  'other',
] as const;
export const LEDGER_CATEGORIES = ['sales', ...EXPENSE_CATEGORIES] as const;
const PAYMENT_KINDS = ['order', 'order_refund', 'top_up', 'top_up_void', 'payout'] as const;

export const ledgerEntries = pgTable(
  'ledger_entries',
  {
    id: uuid().primaryKey().defaultRandom(),
    sequenceNumber: bigint({ mode: 'number' }).notNull().generatedAlwaysAsIdentity(),
    storeId: uuid()
      .notNull()
      .references(() => stores.id),
    kind: text({ enum: LEDGER_KINDS }).notNull(),
    source: text({ enum: LEDGER_SOURCES }).notNull(),
    category: text({ enum: LEDGER_CATEGORIES }).notNull(),
    /** Negative for a refund (income) and for a voided bonus (expense). */
    amount: amount().notNull(),
    paymentMethod: text({ enum: PAYMENT_METHODS }),
    orderId: uuid().references(() => orders.id),
    note: text().notNull().default(''),
    staffId: uuid()
      .notNull()
      .references(() => staff.id),
    businessDate: date().notNull(),
    occurredAt: timestamp(WITH_TIME_ZONE).notNull(),
  },
  (table) => [
    index('ledger_entries_date_index').on(table.storeId, table.businessDate, table.sequenceNumber),
    uniqueIndex('ledger_entries_order_income_unique')
      .on(table.orderId)
      .where(sql`${table.source} = 'order'`),
  ],
);

/**
 * Append-only: one row for each line of an order that was settled or written off. Unlike order_lines, it can be read
 * by store and date, so a report's time depends on its period and not on the whole history.
 */
export const itemSales = pgTable(
  'item_sales',
  {
    storeId: uuid().notNull(),
    /** The order's settledBusinessDate. */
    businessDate: date().notNull(),
    itemId: uuid().notNull(),
    name: text().notNull(),
    /** 0 for a written-off order. */
    soldQuantity: integer().notNull(),
    unitPrice: amount().notNull(),
    /** Of the whole line. Null if the item had no cost. */
    cost: amount(),
    orderedAt: timestamp(WITH_TIME_ZONE).notNull(),
  },
  (table) => [index('item_sales_date_index').on(table.storeId, table.businessDate)],
);

/** Append-only record of money taken from or returned to customers; the source of a day's paymentTotals. */
export const payments = pgTable(
  'payments',
  {
    id: uuid().primaryKey().defaultRandom(),
    storeId: uuid()
      .notNull()
      .references(() => stores.id),
    kind: text({ enum: PAYMENT_KINDS }).notNull(),
    paymentMethod: text({ enum: PAYMENT_METHODS }).notNull(),
    /** Negative when money is returned. */
    amount: amount().notNull(),
    orderId: uuid().references(() => orders.id),
    staffId: uuid()
      .notNull()
      .references(() => staff.id),
    businessDate: date().notNull(),
    occurredAt: timestamp(WITH_TIME_ZONE).notNull(),
  },
  (table) => [index('payments_date_index').on(table.storeId, table.businessDate)],
);

/** Append-only. `totals` is a snapshot, so later payments and ledger edits do not change a closing. */
export const dayClosings = pgTable(
  'day_closings',
  {
    id: uuid().primaryKey().defaultRandom(),
    storeId: uuid()
      .notNull()
      .references(() => stores.id),
    businessDate: date().notNull(),
    openingCash: amount().notNull(),
    expectedCash: amount().notNull(),
    countedCash: amount().notNull(),
    totals: jsonb().$type<DayTotals>().notNull(),
    note: text().notNull(),
    staffId: uuid()
      .notNull()
      .references(() => staff.id),
    closedAt: timestamp(WITH_TIME_ZONE).notNull(),
  },
  (table) => [uniqueIndex('day_closings_date_unique').on(table.storeId, table.businessDate)],
);

export type LedgerEntryRow = typeof ledgerEntries.$inferSelect;
