import { and, eq, isNull } from 'drizzle-orm';
import type { Executor } from '../../database/connection.js';
import { memberDevices, members, type MemberRow, type OrderRow } from '../../database/schema/index.js';

/** Returns undefined for an order without a memberId and for a deleted member. */
export async function lockOrderMember(executor: Executor, { memberId }: OrderRow): Promise<MemberRow | undefined> {
  if (memberId === null) {
    return undefined;
  }
  const [member] = await executor
    .select()
    .from(members)
    .where(and(eq(members.id, memberId), isNull(members.deletedAt)))
    .for('no key update');
  return member;
}

/** False once the device is signed out, because whoever held it may not own the phone number. */
export async function isFromVerifiedDevice(executor: Executor, { memberDeviceId }: OrderRow): Promise<boolean> {
  if (memberDeviceId === null) {
    return false;
  }
  const isVerified = and(eq(memberDevices.id, memberDeviceId), eq(memberDevices.verified, true));
  return (await executor.$count(memberDevices, isVerified)) > 0;
}
