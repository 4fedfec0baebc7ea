import { and, eq, getTableColumns, gt } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import type { Executor } from '../../database/connection.js';
import { memberDevices, members, type MemberDeviceRow } from '../../database/schema/index.js';
import { generateCode, hashSecret, UNAMBIGUOUS_CHARACTERS } from '../../domain/secrets.js';
import type { MemberCaller } from '../../http/callers.js';
import type { MemberCode } from './memberAccount.schemas.js';
import { updateMemberDevice } from './memberDevices.repository.js';

const CODE_LENGTH = 8;
const CODE_LIFETIME_SECONDS = 600;

/** Staff may type a code in either case, with spaces or hyphens. */
function hashMemberCode(code: string): string {
  return hashSecret(code.replace(/[\s-]/g, '').toUpperCase());
}

/** Replaces the device's code. */
export async function createMemberCode(context: AppContext, { device }: MemberCaller): Promise<MemberCode> {
  const code = generateCode(CODE_LENGTH, UNAMBIGUOUS_CHARACTERS);
  await updateMemberDevice(context.database, device.id, {
    codeHash: hashMemberCode(code),
    codeExpiresAt: new Date(context.clock.now().getTime() + CODE_LIFETIME_SECONDS * 1000),
  });
  return { code, lifetimeSeconds: CODE_LIFETIME_SECONDS };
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
        eq(memberDevices.codeHash, hashMemberCode(code)),
        gt(memberDevices.codeExpiresAt, now),
      ),
    );
  return device;
}
