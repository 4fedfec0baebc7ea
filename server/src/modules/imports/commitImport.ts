import type { AppContext } from '../../context.js';
import type { Transaction } from '../../database/transaction.js';
import type { StaffCaller } from '../../http/callers.js';
import { runIdempotent, type IdempotencyScope } from '../../http/idempotency.js';
import { insertAuditEntry } from '../audit/audit.repository.js';
import { findAuditValues, lockStoreImports } from './imports.repository.js';
import { importResultSchema, type ImportResult } from './imports.schemas.js';

export const EMPTY_RESULT: Readonly<ImportResult> = { addedCount: 0, updatedCount: 0, balance: 0, points: 0 };

/** Runs `write` in one transaction. The audit entry is the idempotent resource, so a retry returns the same totals. */
export async function commitImport(
  context: AppContext,
  { store, staff }: StaffCaller,
  action: 'store.membersImported' | 'store.menuImported',
  idempotencyScope: IdempotencyScope,
  write: (transaction: Transaction) => Promise<Partial<ImportResult>>,
): Promise<ImportResult> {
  const auditEntryId = await runIdempotent(context, idempotencyScope, async (transaction, id) => {
    await lockStoreImports(transaction, store.id);
    const newValues = await write(transaction);
    if (newValues.addedCount || newValues.updatedCount) {
      await insertAuditEntry(transaction, {
        id,
        action,
        newValues,
        targetId: store.id,
        storeId: store.id,
        staffId: staff.id,
        createdAt: context.clock.now(),
      });
    }
  });
  return importResultSchema.parse({ ...EMPTY_RESULT, ...(await findAuditValues(context.database, auditEntryId)) });
}
