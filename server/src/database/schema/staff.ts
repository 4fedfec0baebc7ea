import { sql } from 'drizzle-orm';
import { bigint, boolean, index, jsonb, pgTable, text, timestamp, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import type { AuditAction, AuditValues } from '../../domain/audit.js';
import { LANGUAGES } from '../../domain/languages.js';
import type { Permission } from '../../domain/permissions.js';
import { users } from './auth.js';
import { WITH_TIME_ZONE } from './columns.js';
import { stores } from './stores.js';

export const roles = pgTable(
  'roles',
  {
    id: uuid().primaryKey().defaultRandom(),
    storeId: uuid()
      .notNull()
      .references(() => stores.id),
    name: text().notNull(),
    permissions: jsonb().$type<Permission[]>().notNull(),
    isOwner: boolean().notNull().default(false),
  },
  (table) => [uniqueIndex('roles_name_unique').on(table.storeId, sql`lower(${table.name})`)],
);

export const staff = pgTable(
  'staff',
  {
    id: uuid().primaryKey().defaultRandom(),
    storeId: uuid()
      .notNull()
      .references(() => stores.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    roleId: uuid()
      .notNull()
      .references(() => roles.id),
    displayName: text().notNull(),
    active: boolean().notNull().default(true),
    pushToken: text()
      .notNull()
      .default(sql`gen_random_uuid()::text`),
    language: text({ enum: LANGUAGES }).notNull().default('en'),
    createdAt: timestamp(WITH_TIME_ZONE).notNull(),
  },
  (table) => [
    uniqueIndex('staff_store_user_unique').on(table.storeId, table.userId),
    // A user is active in at most one store, so a token identifies the store.
    uniqueIndex('staff_active_user_unique')
      .on(table.userId)
      .where(sql`${table.active}`),
  ],
);

export const invites = pgTable(
  'invites',
  {
    id: uuid().primaryKey().defaultRandom(),
    storeId: uuid()
      .notNull()
      .references(() => stores.id),
    roleId: uuid()
      .notNull()
      .references(() => roles.id, { onDelete: 'cascade' }),
    createdByStaffId: uuid()
      .notNull()
      .references(() => staff.id),
    codeHash: text().notNull().unique('invites_code_hash_unique'),
    createdAt: timestamp(WITH_TIME_ZONE).notNull(),
    expiresAt: timestamp(WITH_TIME_ZONE).notNull(),
    usedAt: timestamp(WITH_TIME_ZONE),
    revokedAt: timestamp(WITH_TIME_ZONE),
  },
  (table) => [index('invites_store_index').on(table.storeId)],
);

export const auditEntries = pgTable(
  'audit_entries',
  {
    id: uuid().primaryKey().defaultRandom(),
    sequenceNumber: bigint({ mode: 'number' }).notNull().generatedAlwaysAsIdentity(),
    storeId: uuid()
      .notNull()
      .references(() => stores.id),
    staffId: uuid()
      .notNull()
      .references(() => staff.id),
    action: text().$type<AuditAction>().notNull(),
    /** Id of the record that the prefix of `action` names. */
    targetId: uuid().notNull(),
    oldValues: jsonb().$type<AuditValues>(),
    newValues: jsonb().$type<AuditValues>(),
    reason: text(),
    createdAt: timestamp(WITH_TIME_ZONE).notNull(),
  },
  (table) => [
    index('audit_entries_store_index').on(table.storeId, table.sequenceNumber),
    index('audit_entries_target_index').on(table.targetId),
  ],
);

export type RoleRow = typeof roles.$inferSelect;
export type StaffRow = typeof staff.$inferSelect;
export type InviteRow = typeof invites.$inferSelect;
