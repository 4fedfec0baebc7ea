import type { AppContext } from '../../context.js';
import type { LedgerEntryRow } from '../../database/schema/index.js';
import { runTransaction } from '../../database/transaction.js';
import type { AuditValues } from '../../domain/audit.js';
import { getBusinessDate, resolveOccurredAt } from '../../domain/calendar.js';
import { DomainError } from '../../domain/errors/DomainError.js';
import { requireNotInFuture, resolvePeriod } from '../../domain/period.js';
import type { StaffCaller } from '../../http/callers.js';
import { runIdempotent, type IdempotencyScope } from '../../http/idempotency.js';
import { toPage } from '../../http/pagination.js';
import { recordAudit, recordAuditIfChanged } from '../audit/recordAudit.js';
import {
  deleteLedgerEntryRow,
  listLedgerEntryPage,
  getLedgerEntry,
  insertLedgerEntry,
  lockLedgerEntry,
  sumLedgerEntries,
  updateLedgerEntryRow,
} from './ledger.repository.js';
import type { LedgerEntry, LedgerEntryInput, LedgerEntryUpdate, LedgerPage, LedgerQuery } from './ledger.schemas.js';

type AuditedFields = Pick<LedgerEntryRow, 'amount' | 'category' | 'paymentMethod' | 'businessDate' | 'note'> & {
  orderId?: string | null;
};

/** `orderId` lets the deletion of a member find the notes and reasons written about their orders. */
function toAuditValues({ amount, category, paymentMethod, businessDate, note, orderId }: AuditedFields): AuditValues {
  return { amount, category, paymentMethod, businessDate, note, ...(orderId && { orderId }) };
}

function requireReasonIfAutomatic(entry: LedgerEntryRow, reason: string | undefined): void {
  if (entry.source !== 'manual' && reason === undefined) {
    throw new DomainError('LEDGER_REASON_REQUIRED', `reason is required for an entry with source ${entry.source}`);
  }
}

export async function listLedgerEntries(
  { database, clock }: AppContext,
  { store }: StaffCaller,
  query: LedgerQuery,
): Promise<LedgerPage> {
  const period = resolvePeriod(query, getBusinessDate(clock.now(), store));
  const filter = { ...query, startDate: period.startDate, endDate: period.endDate };
  const [entries, { income, expenses }] = await Promise.all([
    listLedgerEntryPage(database, store.id, filter, query.offset),
    sumLedgerEntries(database, store.id, filter),
  ]);
  return { period, totals: { income, expenses, net: income - expenses }, ...toPage(entries, query.offset) };
}

export async function createLedgerEntry(
  context: AppContext,
  caller: StaffCaller,
  input: LedgerEntryInput,
  idempotencyScope: IdempotencyScope,
): Promise<LedgerEntry> {
  const { store, staff } = caller;
  const ledgerEntryId = await runIdempotent(context, idempotencyScope, async (transaction, id) => {
    const now = context.clock.now();
    const occurredAt = resolveOccurredAt(input.occurredAt, now);
    const businessDate = input.businessDate ?? getBusinessDate(occurredAt, store);
    requireNotInFuture(businessDate, getBusinessDate(now, store));
    const values = { ...input, note: input.note ?? '', businessDate, occurredAt };
    await insertLedgerEntry(transaction, {
      ...values,
      id,
      storeId: store.id,
      staffId: staff.id,
      kind: 'expense',
      source: 'manual',
    });
    await recordAudit(context, transaction, caller, {
      action: 'ledgerEntry.created',
      targetId: id,
      newValues: toAuditValues(values),
    });
  });
  return getLedgerEntry(context.database, store.id, ledgerEntryId);
}

/** Changes the entry alone: its order, payment and points stay as they are. */
export function updateLedgerEntry(
  context: AppContext,
  caller: StaffCaller,
  ledgerEntryId: string,
  { reason, ...changes }: LedgerEntryUpdate,
): Promise<LedgerEntry> {
  return runTransaction(context.database, async (transaction) => {
    const entry = await lockLedgerEntry(transaction, caller.store.id, ledgerEntryId);
    requireReasonIfAutomatic(entry, reason);
    if (entry.source !== 'manual' && (changes.category !== undefined || changes.paymentMethod !== undefined)) {
      throw new DomainError(
        'LEDGER_FIELD_READ_ONLY',
        `category and paymentMethod are read-only for an entry with source ${entry.source}`,
      );
    }
    if (changes.businessDate !== undefined) {
      requireNotInFuture(changes.businessDate, getBusinessDate(context.clock.now(), caller.store));
    }
    const absoluteAmount = changes.amount ?? Math.abs(entry.amount);
    const amount = entry.amount < 0 ? -absoluteAmount : absoluteAmount;
    const updatedEntry = await updateLedgerEntryRow(transaction, entry.id, { ...changes, amount });
    await recordAuditIfChanged(context, transaction, caller, {
      action: 'ledgerEntry.updated',
      targetId: entry.id,
      oldValues: toAuditValues(entry),
      newValues: toAuditValues(updatedEntry),
      reason,
    });
    return getLedgerEntry(transaction, caller.store.id, entry.id);
  });
}

export function deleteLedgerEntry(
  context: AppContext,
  caller: StaffCaller,
  ledgerEntryId: string,
  reason: string | undefined,
): Promise<void> {
  return runTransaction(context.database, async (transaction) => {
    const entry = await lockLedgerEntry(transaction, caller.store.id, ledgerEntryId);
    requireReasonIfAutomatic(entry, reason);
    const { orderNumber } = await getLedgerEntry(transaction, caller.store.id, entry.id);
    await deleteLedgerEntryRow(transaction, entry.id);
    await recordAudit(context, transaction, caller, {
      action: 'ledgerEntry.deleted',
      targetId: entry.id,
      oldValues: { ...toAuditValues(entry), ...(orderNumber !== null && { orderNumber }) },
      reason,
    });
  });
}
