import { and, between, desc, eq, type SQL } from 'drizzle-orm';
import { sumWhere } from '../../database/aggregates.js';
import type { Executor } from '../../database/connection.js';
import { getOnlyRow } from '../../database/queryHelpers.js';
import { ledgerEntries, orders, payments, staff, type LedgerEntryRow } from '../../database/schema/index.js';
import { requireFound } from '../../domain/errors/DomainError.js';
import type { DateRange } from '../../domain/period.js';
import { PAGE_SIZE } from '../../http/pagination.js';
import type { LedgerEntry, LedgerQuery } from './ledger.schemas.js';

export type LedgerFilter = DateRange & Pick<LedgerQuery, 'kind' | 'category' | 'paymentMethod'>;

export async function insertLedgerEntry(executor: Executor, values: typeof ledgerEntries.$inferInsert): Promise<void> {
  await executor.insert(ledgerEntries).values(values);
}

export async function insertPayment(executor: Executor, values: typeof payments.$inferInsert): Promise<void> {
  await executor.insert(payments).values(values);
}

function matchEntry(storeId: string, ledgerEntryId: string): SQL | undefined {
  return and(eq(ledgerEntries.storeId, storeId), eq(ledgerEntries.id, ledgerEntryId));
}

export function matchLedgerFilter(
  storeId: string,
  { startDate, endDate, kind, category, paymentMethod }: LedgerFilter,
): SQL | undefined {
  return and(
    eq(ledgerEntries.storeId, storeId),
    between(ledgerEntries.businessDate, startDate, endDate),
    kind && eq(ledgerEntries.kind, kind),
    category && eq(ledgerEntries.category, category),
    paymentMethod && eq(ledgerEntries.paymentMethod, paymentMethod),
  );
}

function selectEntryPage(executor: Executor, condition: SQL | undefined, offset: number): Promise<LedgerEntry[]> {
  // The subquery applies the offset before the joins, so skipped rows are not joined.
  const page = executor
    .select()
    .from(ledgerEntries)
    .where(condition)
    .orderBy(desc(ledgerEntries.businessDate), desc(ledgerEntries.sequenceNumber))
    .limit(PAGE_SIZE + 1)
    .offset(offset)
    .as('page');
  return executor
    .select({
      id: page.id,
      kind: page.kind,
      source: page.source,
      category: page.category,
      amount: page.amount,
      paymentMethod: page.paymentMethod,
      orderId: page.orderId,
      orderNumber: orders.number,
      note: page.note,
      staffName: staff.displayName,
      businessDate: page.businessDate,
      occurredAt: page.occurredAt,
    })
    .from(page)
    .innerJoin(staff, eq(staff.id, page.staffId))
    .leftJoin(orders, eq(orders.id, page.orderId))
    .orderBy(desc(page.businessDate), desc(page.sequenceNumber));
}

export function listLedgerEntryPage(
  executor: Executor,
  storeId: string,
  filter: LedgerFilter,
  offset: number,
): Promise<LedgerEntry[]> {
  return selectEntryPage(executor, matchLedgerFilter(storeId, filter), offset);
}

export async function getLedgerEntry(executor: Executor, storeId: string, ledgerEntryId: string): Promise<LedgerEntry> {
  const [entry] = await selectEntryPage(executor, matchEntry(storeId, ledgerEntryId), 0);
  return requireFound(entry, 'ledgerEntry', ledgerEntryId);
}

export async function sumLedgerEntries(
  executor: Executor,
  storeId: string,
  filter: LedgerFilter,
): Promise<{ income: number; expenses: number }> {
  return getOnlyRow(
    await executor
      .select({
        income: sumWhere(ledgerEntries.amount, eq(ledgerEntries.kind, 'income')),
        expenses: sumWhere(ledgerEntries.amount, eq(ledgerEntries.kind, 'expense')),
      })
      .from(ledgerEntries)
      .where(matchLedgerFilter(storeId, filter)),
  );
}

export async function lockLedgerEntry(
  executor: Executor,
  storeId: string,
  ledgerEntryId: string,
): Promise<LedgerEntryRow> {
  const [entry] = await executor.select().from(ledgerEntries).where(matchEntry(storeId, ledgerEntryId)).for('update');
  return requireFound(entry, 'ledgerEntry', ledgerEntryId);
}

export async function updateLedgerEntryRow(
  executor: Executor,
  ledgerEntryId: string,
  values: Partial<typeof ledgerEntries.$inferInsert>,
): Promise<LedgerEntryRow> {
  return getOnlyRow(
    await executor.update(ledgerEntries).set(values).where(eq(ledgerEntries.id, ledgerEntryId)).returning(),
  );
}

export async function deleteLedgerEntryRow(executor: Executor, ledgerEntryId: string): Promise<void> {
  await executor.delete(ledgerEntries).where(eq(ledgerEntries.id, ledgerEntryId));
}
