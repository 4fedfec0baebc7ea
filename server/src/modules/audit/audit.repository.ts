import type { Executor } from '../../database/connection.js';
import { auditEntries } from '../../database/schema/index.js';

export async function insertAuditEntry(executor: Executor, values: typeof auditEntries.$inferInsert): Promise<void> {
  await executor.insert(auditEntries).values(values);
}
