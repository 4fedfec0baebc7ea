import { and, eq, lt, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection.js';
import { getOnlyRow } from '../../database/queryHelpers.js';
import {
  signInCodes,
  users,
  userSessions,
  type SignInCodeRow,
  type UserRow,
  type UserSessionRow,
} from '../../database/schema/index.js';

export async function upsertSignInCode(executor: Executor, values: SignInCodeRow): Promise<void> {
  await executor.insert(signInCodes).values(values).onConflictDoUpdate({ target: signInCodes.email, set: values });
}

export async function incrementAttemptCount(executor: Executor, email: string): Promise<SignInCodeRow | undefined> {
  const [signInCode] = await executor
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(eq(signInCodes.email, email))
    .returning();
  return signInCode;
}

/** Returns whether a code with this hash existed. */
export async function deleteSignInCode(executor: Executor, email: string, codeHash: string): Promise<boolean> {
  const { rowCount } = await executor
    .delete(signInCodes)
    .where(and(eq(signInCodes.email, email), eq(signInCodes.codeHash, codeHash)));
  return rowCount === 1;
}

export async function upsertUser(executor: Executor, email: string, createdAt: Date): Promise<UserRow> {
  return getOnlyRow(
    await executor
      .insert(users)
      .values({ email, createdAt })
      .onConflictDoUpdate({ target: users.email, set: { email } })
      .returning(),
  );
}

export async function insertUserSession(executor: Executor, values: UserSessionRow): Promise<void> {
  await executor.insert(userSessions).values(values);
}

export async function deleteUserSession(executor: Executor, tokenHash: string): Promise<void> {
  await executor.delete(userSessions).where(eq(userSessions.tokenHash, tokenHash));
}

export async function deleteCredentialsExpiredBefore(executor: Executor, now: Date): Promise<void> {
  await executor.delete(signInCodes).where(lt(signInCodes.expiresAt, now));
  await executor.delete(userSessions).where(lt(userSessions.expiresAt, now));
}
