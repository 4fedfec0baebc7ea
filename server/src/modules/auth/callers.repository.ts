import { and, eq, sql } from 'drizzle-orm';
import { defineBatchedLookup } from '../../database/batchedLookup.js';
import type { Executor } from '../../database/connection.js';
import { definePreparedQuery } from '../../database/queryHelpers.js';
import { memberDevices, members, roles, staff, stores, users, userSessions } from '../../database/schema/index.js';
import type { MemberCaller, UserCaller } from '../../http/callers.js';

const findUserSession = defineBatchedLookup((executor) =>
  executor
    .select({
      key: userSessions.tokenHash,
      expiresAt: userSessions.expiresAt,
      user: { id: users.id, email: users.email },
      staff,
      role: roles,
      store: stores,
    })
    .from(userSessions)
    .innerJoin(users, eq(users.id, userSessions.userId))
    .leftJoin(staff, and(eq(staff.userId, users.id), staff.active))
    .leftJoin(roles, eq(roles.id, staff.roleId))
    .leftJoin(stores, eq(stores.id, staff.storeId))
    .where(sql`${userSessions.tokenHash} = any(${sql.placeholder('keys')})`)
    .prepare('find_user_caller'),
);

const getMemberCallerQuery = definePreparedQuery((executor) =>
  executor
    .select({ device: memberDevices, member: members, store: stores })
    .from(memberDevices)
    .innerJoin(members, eq(members.id, memberDevices.memberId))
    .innerJoin(stores, eq(stores.id, members.storeId))
    .where(eq(memberDevices.tokenHash, sql.placeholder('tokenHash')))
    .prepare('find_member_caller'),
);

export async function findUserCaller(
  executor: Executor,
  tokenHash: string,
  now: Date,
): Promise<UserCaller | undefined> {
  const row = await findUserSession(executor, tokenHash);
  if (!row || row.expiresAt <= now) {
    return undefined;
  }
  const staffCaller =
    row.staff && row.role && row.store ? { staff: row.staff, role: row.role, store: row.store } : null;
  return { user: row.user, tokenHash, staffCaller };
}

export async function findMemberCaller(executor: Executor, tokenHash: string): Promise<MemberCaller | undefined> {
  const [caller] = await getMemberCallerQuery(executor).execute({ tokenHash });
  return caller;
}
