import { and, desc, eq, gt, isNull, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Executor } from '../../database/connection.js';
import { invites, roles, staff, type InviteRow, type RoleRow } from '../../database/schema/index.js';
import { requireFound } from '../../domain/errors/DomainError.js';
import { canManageRole } from '../../domain/permissions.js';

export interface InviteRecord {
  invite: InviteRow;
  role: RoleRow;
  createdByName: string;
}

const creatorRoles = alias(roles, 'creator_roles');

/** An invite is usable only while its creator could still create it, so a deactivated manager cannot rejoin by one. */
async function selectUsableInvites(executor: Executor, condition: SQL, now: Date): Promise<InviteRecord[]> {
  const rows = await executor
    .select({ invite: invites, role: roles, createdByName: staff.displayName, creatorRole: creatorRoles })
    .from(invites)
    .innerJoin(roles, eq(roles.id, invites.roleId))
    .innerJoin(staff, and(eq(staff.id, invites.createdByStaffId), staff.active))
    .innerJoin(creatorRoles, eq(creatorRoles.id, staff.roleId))
    .where(and(condition, isNull(invites.usedAt), isNull(invites.revokedAt), gt(invites.expiresAt, now)))
    .orderBy(desc(invites.createdAt));
  return rows.filter((row) => canManageRole(row.creatorRole, row.role));
}

export function listUsableInvites(executor: Executor, storeId: string, now: Date): Promise<InviteRecord[]> {
  return selectUsableInvites(executor, eq(invites.storeId, storeId), now);
}

export async function findUsableInvite(
  executor: Executor,
  codeHash: string,
  now: Date,
): Promise<InviteRecord | undefined> {
  const [record] = await selectUsableInvites(executor, eq(invites.codeHash, codeHash), now);
  return record;
}

export async function getInvite(executor: Executor, storeId: string, inviteId: string): Promise<InviteRow> {
  const [invite] = await executor
    .select()
    .from(invites)
    .where(and(eq(invites.storeId, storeId), eq(invites.id, inviteId)));
  return requireFound(invite, 'invite', inviteId);
}

export async function insertInvite(executor: Executor, values: typeof invites.$inferInsert): Promise<void> {
  await executor.insert(invites).values(values);
}

export async function updateInvite(executor: Executor, inviteId: string, values: Partial<InviteRow>): Promise<void> {
  await executor.update(invites).set(values).where(eq(invites.id, inviteId));
}
