import { bigint, integer, pgTable, primaryKey, text, timestamp, uuid, varchar } from 'drizzle-orm/pg-core';
import { WITH_TIME_ZONE } from './columns.js';

/** Rows are never deleted, because a queued action on a device never expires. */
export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    callerId: uuid().notNull(),
    operationId: text().notNull(),
    key: text().notNull(),
    requestHash: text().notNull(),
    resourceId: uuid().notNull(),
    createdAt: timestamp(WITH_TIME_ZONE).notNull(),
  },
  (table) => [primaryKey({ columns: [table.callerId, table.operationId, table.key] })],
);

/** rate-limiter-flexible requires these columns in this sequence. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
