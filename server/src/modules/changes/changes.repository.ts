import { and, eq, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection.js';
import { roles, staff, type StaffRow } from '../../database/schema/index.js';

export function listOrderPushRecipients(
  executor: Executor,
  storeId: string,
): Promise<Pick<StaffRow, 'pushToken' | 'language'>[]> {
  return executor
    .select({ pushToken: staff.pushToken, language: staff.language })
    .from(staff)
    .innerJoin(roles, eq(roles.id, staff.roleId))
    .where(and(eq(staff.storeId, storeId), staff.active, sql`${roles.permissions} ? 'orders.manage'`));
}
