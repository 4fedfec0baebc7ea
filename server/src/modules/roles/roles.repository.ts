import { and, desc, eq } from 'drizzle-orm';
import type { Executor } from '../../database/connection.js';
import { getOnlyRow } from '../../database/queryHelpers.js';
import { roles, staff, type RoleRow } from '../../database/schema/index.js';
import { requireFound } from '../../domain/errors/DomainError.js';

export function listRoles(executor: Executor, storeId: string): Promise<RoleRow[]> {
  return executor.select().from(roles).where(eq(roles.storeId, storeId)).orderBy(desc(roles.isOwner), roles.name);
}

export async function getRole(executor: Executor, storeId: string, roleId: string): Promise<RoleRow> {
  const [role] = await executor
    .select()
    .from(roles)
    .where(and(eq(roles.storeId, storeId), eq(roles.id, roleId)));
  return requireFound(role, 'role', roleId);
}

/** Every change to a store's staff, roles or invites takes this lock first, which serializes those changes. */
export async function lockOwnerRole(executor: Executor, storeId: string): Promise<RoleRow> {
  return getOnlyRow(
    await executor
      .select()
      .from(roles)
      .where(and(eq(roles.storeId, storeId), roles.isOwner))
      .for('no key update'),
  );
}

export async function insertRole(executor: Executor, values: typeof roles.$inferInsert): Promise<RoleRow> {
  return getOnlyRow(await executor.insert(roles).values(values).returning());
}

export async function updateRole(executor: Executor, roleId: string, values: Partial<RoleRow>): Promise<RoleRow> {
  return getOnlyRow(await executor.update(roles).set(values).where(eq(roles.id, roleId)).returning());
}

export async function deleteRole(executor: Executor, roleId: string): Promise<void> {
  await executor.delete(roles).where(eq(roles.id, roleId));
}

export async function countStaffWithRole(executor: Executor, roleId: string): Promise<number> {
  return executor.$count(staff, eq(staff.roleId, roleId));
}
