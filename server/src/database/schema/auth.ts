import { integer, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { WITH_TIME_ZONE } from './columns.js';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  createdAt: timestamp(WITH_TIME_ZONE).notNull(),
});

export const signInCodes = pgTable('sign_in_codes', {
  email: text().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: timestamp(WITH_TIME_ZONE).notNull(),
});

export const userSessions = pgTable('user_sessions', {
  tokenHash: text().primaryKey(),
  userId: uuid()
    .notNull()
    .references(() => users.id),
  expiresAt: timestamp(WITH_TIME_ZONE).notNull(),
});

export type UserRow = typeof users.$inferSelect;
export type SignInCodeRow = typeof signInCodes.$inferSelect;
export type UserSessionRow = typeof userSessions.$inferSelect;
