import { and, eq, isNull, type Placeholder, type SQL } from 'drizzle-orm';
import type { Executor } from '../../database/connection.js';
import { members, type MemberRow } from '../../database/schema/index.js';
import { requireFound } from '../../domain/errors/DomainError.js';

/** Selects the store's members that are not deleted. */
export function isStoreMember(storeId: string | Placeholder): SQL | undefined {
  return and(eq(members.storeId, storeId), isNull(members.deletedAt));
}

function selectMember(executor: Executor, storeId: string, condition: SQL) {
  return executor
    .select()
    .from(members)
    .where(and(isStoreMember(storeId), condition));
}

export async function getMember(executor: Executor, storeId: string, memberId: string): Promise<MemberRow> {
  const [member] = await selectMember(executor, storeId, eq(members.id, memberId));
  return requireFound(member, 'member', memberId);
}

export async function lockMember(executor: Executor, storeId: string, memberId: string): Promise<MemberRow> {
  const [member] = await selectMember(executor, storeId, eq(members.id, memberId)).for('no key update');
  return requireFound(member, 'member', memberId);
}

export async function findMemberByPhone(
  executor: Executor,
  storeId: string,
  phone: string,
): Promise<MemberRow | undefined> {
  const [member] = await selectMember(executor, storeId, eq(members.phone, phone));
  return member;
}

export async function lockMemberByPhone(
  executor: Executor,
  storeId: string,
  phone: string,
): Promise<MemberRow | undefined> {
  const [member] = await selectMember(executor, storeId, eq(members.phone, phone)).for('no key update');
  return member;
}

/** Returns undefined if the phone is already registered in the store. */
export async function insertMemberIfAbsent(
  executor: Executor,
  values: typeof members.$inferInsert,
): Promise<MemberRow | undefined> {
  const [member] = await executor.insert(members).values(values).onConflictDoNothing().returning();
  return member;
}

export async function updateMember(
  executor: Executor,
  storeId: string,
  memberId: string,
  values: Partial<MemberRow>,
): Promise<MemberRow> {
  const [member] = await executor
    .update(members)
    .set(values)
    .where(and(isStoreMember(storeId), eq(members.id, memberId)))
    .returning();
  return requireFound(member, 'member', memberId);
}
