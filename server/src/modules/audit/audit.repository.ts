import { and, desc, eq, inArray, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Executor } from '../../database/connection.js';
import { auditEntries, diningTables, members, orders, roles, staff } from '../../database/schema/index.js';
import type { AuditAction } from '../../domain/audit.js';
import { PAGE_SIZE } from '../../http/pagination.js';
import type { AuditEntry } from './audit.schemas.js';

const targetStaff = alias(staff, 'target_staff');

export async function insertAuditEntry(executor: Executor, values: typeof auditEntries.$inferInsert): Promise<void> {
  await executor.insert(auditEntries).values(values);
}

export function listAuditEntries(
  executor: Executor,
  storeId: string,
  actions: AuditAction[],
  offset: number,
): Promise<AuditEntry[]> {
  const { id, action, oldValues, newValues, reason, createdAt, targetId } = auditEntries;
  const targetName = sql<
    string | null
  >`coalesce(${members.name}, ${orders.number}::text, ${roles.name}, ${targetStaff.displayName}, ${diningTables.label})`;
  return executor
    .select({ id, action, oldValues, newValues, reason, createdAt, staffName: staff.displayName, targetName })
    .from(auditEntries)
    .innerJoin(staff, eq(staff.id, auditEntries.staffId))
    .leftJoin(members, eq(members.id, targetId))
    .leftJoin(orders, eq(orders.id, targetId))
    .leftJoin(roles, eq(roles.id, targetId))
    .leftJoin(targetStaff, eq(targetStaff.id, targetId))
    .leftJoin(diningTables, eq(diningTables.id, targetId))
    .where(and(eq(auditEntries.storeId, storeId), inArray(action, actions)))
    .orderBy(desc(auditEntries.sequenceNumber))
    .limit(PAGE_SIZE + 1)
    .offset(offset);
}
