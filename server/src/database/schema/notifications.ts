import { bigint, index, jsonb, pgTable, timestamp, uuid } from 'drizzle-orm/pg-core';
import type { NotificationContent } from '../../domain/notificationContent.js';
import { WITH_TIME_ZONE } from './columns.js';

/** A member's inbox. No foreign keys: a bulk send would check them once per row, and members are never deleted. */
export const notifications = pgTable(
  'notifications',
  {
    sequenceNumber: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    memberId: uuid().notNull(),
    /** The device that made the order or reservation; the only unverified device that may see the notification. */
    memberDeviceId: uuid(),
    content: jsonb().$type<NotificationContent>().notNull(),
    createdAt: timestamp(WITH_TIME_ZONE).notNull(),
    readAt: timestamp(WITH_TIME_ZONE),
  },
  (table) => [index('notifications_member_index').on(table.memberId)],
);

export type NotificationRow = typeof notifications.$inferSelect;
