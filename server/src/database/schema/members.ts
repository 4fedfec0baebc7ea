import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  date,
  index,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { BALANCE_TRANSACTION_KINDS } from '../../domain/memberBalance.js';
import { LANGUAGES } from '../../domain/languages.js';
import { EXTERNAL_PAYMENT_METHODS } from '../../domain/money.js';
import { amount, WITH_TIME_ZONE } from './columns.js';
import { staff } from './staff.js';
import { stores } from './stores.js';

export const MEMBER_SOURCES = ['self', 'staff', 'import'] as const;
export const POINT_TRANSACTION_KINDS = ['order', 'refund', 'reward', 'adjustment', 'opening'] as const;

// Every search scans a GIN index's pending list, so the list is turned off.
const TRIGRAM_INDEX_OPTIONS = { fastupdate: 'off' };

/** Lowercases `name` and removes its diacritics, so that "zoe" matches "Zoë". */
export function toSearchableName(name: SQLWrapper | string): SQL {
  return sql`lower(regexp_replace(normalize(${name}, NFD), '[\\u0300-\\u036f]', '', 'g'))`;
}

export const members = pgTable(
  'members',
  {
    id: uuid().primaryKey().defaultRandom(),
    storeId: uuid()
      .notNull()
      .references(() => stores.id),
    /** E.164. Empty once the member is deleted, as is `name`. */
    phone: text().notNull(),
    name: text().notNull(),
    /** Stored, because a search for one or two characters has no trigram and reads every row. */
    searchableName: text().generatedAlwaysAs((): SQL => toSearchableName(members.name)),
    /** MM-DD. The year is not collected. */
    birthday: text(),
    points: amount().notNull().default(0),
    balance: amount().notNull().default(0),
    notificationsEnabled: boolean().notNull(),
    pushToken: text()
      .notNull()
      .default(sql`gen_random_uuid()::text`),
    language: text({ enum: LANGUAGES }).notNull().default('en'),
    memberPinHash: text(),
    source: text({ enum: MEMBER_SOURCES }).notNull(),
    registeredAt: timestamp(WITH_TIME_ZONE).notNull(),
    registeredBusinessDate: date().notNull(),
    lastVisitAt: timestamp(WITH_TIME_ZONE),
    deletedAt: timestamp(WITH_TIME_ZONE),
  },
  (table) => [
    uniqueIndex('members_phone_unique')
      .on(table.storeId, table.phone)
      .where(sql`${table.deletedAt} is null`),
    index('members_registered_index').on(table.storeId, table.registeredBusinessDate),
    index('members_last_visit_index')
      .on(table.storeId, table.lastVisitAt.desc().nullsLast(), table.registeredAt.desc().nullsLast(), table.id)
      .where(sql`${table.deletedAt} is null`),
    index('members_phone_search_index').using('gin', table.phone.op('gin_trgm_ops')).with(TRIGRAM_INDEX_OPTIONS),
    index('members_name_search_index')
      .using('gin', table.searchableName.op('gin_trgm_ops'))
      .with(TRIGRAM_INDEX_OPTIONS),
    check('members_points_check', sql`${table.points} >= 0`),
    check('members_balance_check', sql`${table.balance} >= 0`),
  ],
);

/** A member's session on one device. Signing out deletes the row. */
export const memberDevices = pgTable(
  'member_devices',
  {
    id: uuid().primaryKey().defaultRandom(),
    memberId: uuid()
      .notNull()
      .references(() => members.id),
    tokenHash: text().notNull().unique('member_devices_token_hash_unique'),
    verified: boolean().notNull(),
    /** The name typed at sign-in, which an unverified device sees in place of the stored one. */
    typedName: text().notNull(),
    /** The short-lived code on the member's screen, which staff scan or type. */
    codeHash: text().unique('member_devices_code_hash_unique'),
    codeExpiresAt: timestamp(WITH_TIME_ZONE),
    createdAt: timestamp(WITH_TIME_ZONE).notNull(),
  },
  (table) => [index('member_devices_member_index').on(table.memberId)],
);

const transactionColumns = {
  id: uuid().primaryKey().defaultRandom(),
  sequenceNumber: bigint({ mode: 'number' }).notNull().generatedAlwaysAsIdentity(),
  storeId: uuid()
    .notNull()
    .references(() => stores.id),
  memberId: uuid()
    .notNull()
    .references(() => members.id),
  /** Signed change. */
  amount: amount().notNull(),
  reason: text().notNull().default(''),
  orderId: uuid(),
  staffId: uuid().references(() => staff.id),
  createdAt: timestamp(WITH_TIME_ZONE).notNull(),
};

export const pointTransactions = pgTable(
  'point_transactions',
  { ...transactionColumns, kind: text({ enum: POINT_TRANSACTION_KINDS }).notNull() },
  (table) => [index('point_transactions_member_index').on(table.memberId, table.sequenceNumber)],
);

export const balanceTransactions = pgTable(
  'balance_transactions',
  {
    ...transactionColumns,
    kind: text({ enum: BALANCE_TRANSACTION_KINDS }).notNull(),
    paymentMethod: text({ enum: EXTERNAL_PAYMENT_METHODS }),
    /** The top-up to which a bonus or a void belongs. */
    topUpId: uuid(),
  },
  (table) => [
    index('balance_transactions_member_index').on(table.memberId, table.sequenceNumber),
    index('balance_transactions_store_index').on(table.storeId),
  ],
);

/** Hashes of who was once imported or a member, so that an old file adds nobody back. No column refers to a member. */
export const memberFingerprints = pgTable(
  'member_fingerprints',
  {
    storeId: uuid().notNull(),
    fingerprint: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.storeId, table.fingerprint] })],
);

export type MemberRow = typeof members.$inferSelect;
export type MemberDeviceRow = typeof memberDevices.$inferSelect;
export type BalanceTransactionRow = typeof balanceTransactions.$inferSelect;
