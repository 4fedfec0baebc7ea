import { and, eq, getTableColumns, gt, isNotNull, ne, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection.js';
import { memberDevices, members, type MemberDeviceRow } from '../../database/schema/index.js';
import type { Transaction } from '../../database/transaction.js';
import { hashTypedCode } from '../../domain/secrets.js';

export async function insertMemberDevice(executor: Executor, values: typeof memberDevices.$inferInsert): Promise<void> {
  await executor.insert(memberDevices).values(values);
}

export async function findMemberDevice(executor: Executor, deviceId: string): Promise<MemberDeviceRow | undefined> {
  const [device] = await executor.select().from(memberDevices).where(eq(memberDevices.id, deviceId));
  return device;
}

/** Returns the device that shows `code`, which may be unverified, or undefined if the code is unknown or expired. */
export async function findMemberDeviceByCode(
  executor: Executor,
  storeId: string,
  code: string,
  now: Date,
): Promise<MemberDeviceRow | undefined> {
  const [device] = await executor
    .select(getTableColumns(memberDevices))
    .from(memberDevices)
    .innerJoin(members, eq(members.id, memberDevices.memberId))
    .where(
      and(
        eq(members.storeId, storeId),
        eq(memberDevices.codeHash, hashTypedCode(code)),
        gt(memberDevices.codeExpiresAt, now),
      ),
    );
  return device;
}

export function countVerifiedDevices(executor: Executor, memberId: string): Promise<number> {
  return executor.$count(memberDevices, and(eq(memberDevices.memberId, memberId), memberDevices.verified));
}

export async function updateMemberDevice(
  executor: Executor,
  deviceId: string,
  values: Partial<MemberDeviceRow>,
): Promise<void> {
  await executor.update(memberDevices).set(values).where(eq(memberDevices.id, deviceId));
}

export async function deleteMemberDevice(executor: Executor, deviceId: string): Promise<void> {
  await executor.delete(memberDevices).where(eq(memberDevices.id, deviceId));
}

/** Signs the member's devices out and keeps the memberPin. */
export async function deleteMemberDevices(executor: Executor, memberId: string): Promise<void> {
  await executor.delete(memberDevices).where(eq(memberDevices.memberId, memberId));
}

/** Signs out the member's devices other than `device`, and clears the memberPin. Lock the member first. */
export async function signOutOtherDevices(transaction: Transaction, device: MemberDeviceRow): Promise<void> {
  await transaction.update(members).set({ memberPinHash: null }).where(eq(members.id, device.memberId));
  await transaction
    .delete(memberDevices)
    .where(and(eq(memberDevices.memberId, device.memberId), ne(memberDevices.id, device.id)));
}

/** Signs out every device of `memberIds`, and clears their memberPins. Lock the members first. */
export async function signOutAllDevices(transaction: Transaction, memberIds: string[]): Promise<void> {
  // One array parameter, because an import can exceed PostgreSQL's limit of 65,535 parameters.
  const anyMemberId = sql`any(${sql.param(memberIds)}::uuid[])`;
  await transaction
    .update(members)
    .set({ memberPinHash: null })
    .where(and(eq(members.id, anyMemberId), isNotNull(members.memberPinHash)));
  await transaction.delete(memberDevices).where(eq(memberDevices.memberId, anyMemberId));
}
