import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, primaryKey, text, timestamp, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { AUTOMATION_TRIGGERS, COUPON_STATUSES, MEMBER_SEGMENTS } from '../../domain/marketing.js';
import { COUPON_TYPES } from '../../domain/pricing.js';
import { amount, WITH_TIME_ZONE } from './columns.js';
import { stores } from './stores.js';

const couponTermColumns = {
  title: text().notNull(),
  type: text({ enum: COUPON_TYPES }).notNull(),
  value: amount().notNull(),
  minSpend: amount().notNull(),
};

const deliveryCountColumns = {
  /** Members whose inbox received the notification. */
  recipientCount: integer().notNull().default(0),
  /** Pushes that the PushSender accepted. Written after commit, when the sender responds. */
  pushCount: integer().notNull().default(0),
};

export const couponTemplates = pgTable(
  'coupon_templates',
  {
    id: uuid().primaryKey().defaultRandom(),
    storeId: uuid()
      .notNull()
      .references(() => stores.id),
    ...couponTermColumns,
    validDays: integer().notNull(),
    /** When set, members can buy the coupon with points. */
    pointsCost: amount(),
    createdAt: timestamp(WITH_TIME_ZONE).notNull(),
    archivedAt: timestamp(WITH_TIME_ZONE),
  },
  (table) => [index('coupon_templates_store_index').on(table.storeId)],
);

/** No foreign keys: a bulk issue would check them once per row, and the referenced rows are never deleted. */
export const coupons = pgTable(
  'coupons',
  {
    id: uuid().primaryKey().defaultRandom(),
    storeId: uuid().notNull(),
    couponTemplateId: uuid().notNull(),
    memberId: uuid().notNull(),
    ...couponTermColumns,
    status: text({ enum: COUPON_STATUSES }).notNull().default('issued'),
    /** The order that reserved or used the coupon. */
    orderId: uuid(),
    /** Identifies an automation's occasion, such as `birthday:2027`. */
    occasionKey: text(),
    issuedAt: timestamp(WITH_TIME_ZONE).notNull(),
    /** Excluded: the start of the local day after the last valid one. */
    expiresAt: timestamp(WITH_TIME_ZONE).notNull(),
    remindedAt: timestamp(WITH_TIME_ZONE),
  },
  (table) => [
    index('coupons_member_index').on(table.memberId),
    index('coupons_template_index').on(table.couponTemplateId, table.status),
    index('coupons_expiry_index')
      .on(table.expiresAt)
      .where(sql`${table.status} = 'issued'`),
    uniqueIndex('coupons_occasion_unique')
      .on(table.memberId, table.occasionKey)
      .where(sql`${table.occasionKey} is not null`),
  ],
);

/** One request by staff to issue a template to a segment. */
export const couponBatches = pgTable(
  'coupon_batches',
  {
    id: uuid().primaryKey(),
    couponTemplateId: uuid()
      .notNull()
      .references(() => couponTemplates.id),
    segment: text({ enum: MEMBER_SEGMENTS }).notNull(),
    ...deliveryCountColumns,
    createdAt: timestamp(WITH_TIME_ZONE).notNull(),
  },
  (table) => [index('coupon_batches_template_index').on(table.couponTemplateId, table.createdAt)],
);

export const automations = pgTable(
  'automations',
  {
    storeId: uuid()
      .notNull()
      .references(() => stores.id),
    trigger: text({ enum: AUTOMATION_TRIGGERS }).notNull(),
    enabled: boolean().notNull(),
    couponTemplateId: uuid()
      .notNull()
      .references(() => couponTemplates.id),
  },
  (table) => [primaryKey({ columns: [table.storeId, table.trigger] })],
);

export const announcements = pgTable(
  'announcements',
  {
    id: uuid().primaryKey().defaultRandom(),
    storeId: uuid()
      .notNull()
      .references(() => stores.id),
    text: text().notNull(),
    pinned: boolean().notNull(),
    createdAt: timestamp(WITH_TIME_ZONE).notNull(),
    sentAt: timestamp(WITH_TIME_ZONE),
    ...deliveryCountColumns,
  },
  (table) => [
    index('announcements_store_index').on(table.storeId, table.createdAt),
    uniqueIndex('announcements_pinned_unique')
      .on(table.storeId)
      .where(sql`${table.pinned}`),
  ],
);

export type CouponTemplateRow = typeof couponTemplates.$inferSelect;
export type CouponRow = typeof coupons.$inferSelect;
export type CouponBatchRow = typeof couponBatches.$inferSelect;
export type AutomationRow = typeof automations.$inferSelect;
export type AnnouncementRow = typeof announcements.$inferSelect;
