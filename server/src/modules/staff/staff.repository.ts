import { desc, eq } from 'drizzle-orm';
import type { Executor } from '../../database/connection.js';
import { getOnlyRow } from '../../database/queryHelpers.js';
import { roles, staff, users, type RoleRow, type StaffRow } from '../../database/schema/index.js';

type StaffRecord = Pick<StaffRow, 'id' | 'displayName' | 'active'> & { email: string; role: RoleRow };

export function listStaff(executor: Executor, storeId: string): Promise<StaffRecord[]> {
  return executor
    .select({ id: staff.id, displayName: staff.displayName, active: staff.active, email: users.email, role: roles })
    .from(staff)
    .innerJoin(users, eq(users.id, staff.userId))
    .innerJoin(roles, eq(roles.id, staff.roleId))
    .where(eq(staff.storeId, storeId))
    .orderBy(desc(staff.active), desc(roles.isOwner), staff.displayName);
}

export async function insertStaff(executor: Executor, values: typeof staff.$inferInsert): Promise<StaffRow> {
  return getOnlyRow(await executor.insert(staff).values(values).returning());
}

/** A person who worked at the store before keeps their record, and with it their history. */
export async function insertOrReactivateStaff(
  executor: Executor,
  values: typeof staff.$inferInsert,
): Promise<StaffRow> {
  const { roleId, displayName } = values;
  return getOnlyRow(
    await executor
      .insert(staff)
      .values(values)
      .onConflictDoUpdate({ target: [staff.storeId, staff.userId], set: { roleId, displayName, active: true } })
      .returning(),
  );
}

export async function updateStaff(executor: Executor, staffId: string, values: Partial<StaffRow>): Promise<void> {
  await executor.update(staff).set(values).where(eq(staff.id, staffId));
}
