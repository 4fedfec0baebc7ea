import { isDeepStrictEqual } from 'node:util';
import type { AppContext } from '../../context.js';
import type { Transaction } from '../../database/transaction.js';
import type { AuditAction, AuditValues } from '../../domain/audit.js';
import type { StaffCaller } from '../../http/callers.js';
import { insertAuditEntry } from './audit.repository.js';

export interface AuditRecord {
  action: AuditAction;
  targetId: string;
  oldValues?: AuditValues;
  newValues?: AuditValues;
  reason?: string;
}

/** Writes the audit entry in the same transaction as the change that it describes. */
export async function recordAudit(
  context: AppContext,
  transaction: Transaction,
  caller: StaffCaller,
  record: AuditRecord,
): Promise<void> {
  await insertAuditEntry(transaction, {
    ...record,
    storeId: caller.store.id,
    staffId: caller.staff.id,
    createdAt: context.clock.now(),
  });
}

/** For updates, which take no Idempotency-Key: a repeated request changes no value and writes no entry. */
export async function recordAuditIfChanged(
  context: AppContext,
  transaction: Transaction,
  caller: StaffCaller,
  record: AuditRecord,
): Promise<void> {
  if (!isDeepStrictEqual(record.oldValues, record.newValues)) {
    await recordAudit(context, transaction, caller, record);
  }
}
