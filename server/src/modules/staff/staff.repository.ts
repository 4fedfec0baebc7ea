import { eq } from 'drizzle-orm';
import type { Executor } from '../../database/connection.js';
import { getOnlyRow } from '../../database/queryHelpers.js';
import { roles, staff, type RoleRow, type StaffRow } from '../../database/schema/index.js';

export async function insertRole(executor: Executor, values: typeof roles.$inferInsert): Promise<RoleRow> {
  return getOnlyRow(await executor.insert(roles).values(values).returning());
}

export async function insertStaff(executor: Executor, values: typeof staff.$inferInsert): Promise<StaffRow> {
  return getOnlyRow(await executor.insert(staff).values(values).returning());
}

export async function updateStaff(executor: Executor, staffId: string, values: Partial<StaffRow>): Promise<void> {
  await executor.update(staff).set(values).where(eq(staff.id, staffId));
}
