import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import type { Coordinates } from '../../domain/distance.js';
import { PAYMENT_METHODS } from '../../domain/money.js';
import { ORDER_MODES, ORDER_STATUSES } from '../../domain/orderStatus.js';
import type { SelectedOption } from '../../domain/pricing.js';
import { amount, WITH_TIME_ZONE } from './columns.js';
import { coupons } from './marketing.js';
import { members } from './members.js';
import { staff } from './staff.js';
import { diningTables, stores } from './stores.js';

export const ORDER_EVENT_TYPES = ['created', 'status_changed', 'paid', 'refunded'] as const;

export const orders = pgTable(
  'orders',
  {
    id: uuid().primaryKey().defaultRandom(),
    storeId: uuid()
      .notNull()
      .references(() => stores.id),
    /** The businessDate on which the order is due. */
    businessDate: date().notNull(),
    number: integer().notNull(),
    mode: text({ enum: ORDER_MODES }).notNull(),
    status: text({ enum: ORDER_STATUSES }).notNull(),
    memberId: uuid().references(() => members.id),
    /** Null for a manual order. Not a foreign key, because signing out deletes the device. */
    memberDeviceId: uuid(),
    /** Credited with the sale: who entered or accepted the order, or else who completed it. */
    staffId: uuid().references(() => staff.id),
    diningTableId: uuid().references(() => diningTables.id),
    diningTableLabel: text(),
    deliveryAddress: text(),
    deliveryCoordinates: jsonb().$type<Coordinates>(),
    deliveryDistanceMeters: integer(),
    deliveryInstructions: text(),
    deliveryPhone: text(),
    note: text().notNull().default(''),
    scheduledFor: timestamp(WITH_TIME_ZONE),
    /** `scheduledFor`, or the time of submit plus the store's preparation time. */
    dueAt: timestamp(WITH_TIME_ZONE).notNull(),
    subtotal: amount().notNull(),
    discount: amount().notNull(),
    deliveryFee: amount().notNull(),
    total: amount().notNull(),
    refundedTotal: amount().notNull().default(0),
    couponId: uuid().references(() => coupons.id),
    couponTitle: text(),
    paid: boolean().notNull(),
    paymentMethod: text({ enum: PAYMENT_METHODS }),
    /** Why the order was rejected, cancelled or written off. */
    statusReason: text(),
    /** Set once, when the order is both paid and completed, or is written off. */
    settledBusinessDate: date(),
    createdAt: timestamp(WITH_TIME_ZONE).notNull(),
    updatedAt: timestamp(WITH_TIME_ZONE).notNull(),
  },
  (table) => [
    uniqueIndex('orders_number_unique').on(table.storeId, table.businessDate, table.number),
    index('orders_unsettled_index')
      .on(table.storeId)
      .where(sql`${table.settledBusinessDate} is null and ${table.status} not in ('cancelled', 'rejected')`),
    index('orders_number_search_index').on(table.storeId, table.number, table.businessDate),
    index('orders_settled_index').on(table.storeId, table.settledBusinessDate),
    index('orders_member_index').on(table.memberId, table.createdAt),
  ],
);

export const orderLines = pgTable(
  'order_lines',
  {
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    lineIndex: integer().notNull(),
    /** Not a foreign key: a line is a snapshot that outlives its item. */
    itemId: uuid().notNull(),
    name: text().notNull(),
    options: jsonb().$type<SelectedOption[]>().notNull(),
    unitPrice: amount().notNull(),
    unitCost: amount(),
    quantity: integer().notNull(),
    note: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.orderId, table.lineIndex] })],
);

export const orderEvents = pgTable(
  'order_events',
  {
    sequenceNumber: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    storeId: uuid().notNull(),
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    type: text({ enum: ORDER_EVENT_TYPES }).notNull(),
    /** The order's status after the event. */
    status: text({ enum: ORDER_STATUSES }).notNull(),
    amount: amount(),
    paymentMethod: text({ enum: PAYMENT_METHODS }),
    reason: text(),
    /** Null when the member acted. */
    staffId: uuid().references(() => staff.id),
    businessDate: date().notNull(),
    occurredAt: timestamp(WITH_TIME_ZONE).notNull(),
  },
  (table) => [
    index('order_events_order_index').on(table.orderId),
    index('order_events_staff_index').on(table.staffId, table.businessDate, table.orderId),
  ],
);

export const orderCounters = pgTable(
  'order_counters',
  {
    storeId: uuid()
      .notNull()
      .references(() => stores.id),
    businessDate: date().notNull(),
    lastNumber: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.storeId, table.businessDate] })],
);

export type OrderRow = typeof orders.$inferSelect;
export type OrderLineRow = typeof orderLines.$inferSelect;
