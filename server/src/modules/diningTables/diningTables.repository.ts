import { and, eq, isNull, type SQL } from 'drizzle-orm';
import type { Executor } from '../../database/connection.js';
import { diningTables, type DiningTableRow } from '../../database/schema/index.js';
import { requireFound } from '../../domain/errors/DomainError.js';

function isActiveInStore(storeId: string): SQL | undefined {
  return and(eq(diningTables.storeId, storeId), isNull(diningTables.deletedAt));
}

async function findDiningTable(
  executor: Executor,
  storeId: string,
  condition: SQL,
): Promise<DiningTableRow | undefined> {
  const [diningTable] = await executor
    .select()
    .from(diningTables)
    .where(and(isActiveInStore(storeId), condition));
  return diningTable;
}

export async function getDiningTable(
  executor: Executor,
  storeId: string,
  diningTableId: string,
): Promise<DiningTableRow> {
  return requireFound(
    await findDiningTable(executor, storeId, eq(diningTables.id, diningTableId)),
    'diningTable',
    diningTableId,
  );
}

export function findDiningTableByToken(
  executor: Executor,
  storeId: string,
  token: string,
): Promise<DiningTableRow | undefined> {
  return findDiningTable(executor, storeId, eq(diningTables.token, token));
}

export function listDiningTables(executor: Executor, storeId: string): Promise<DiningTableRow[]> {
  return executor.select().from(diningTables).where(isActiveInStore(storeId));
}

export async function insertDiningTables(
  executor: Executor,
  rows: (typeof diningTables.$inferInsert)[],
): Promise<void> {
  if (rows.length > 0) {
    await executor.insert(diningTables).values(rows);
  }
}

export async function updateDiningTable(
  executor: Executor,
  storeId: string,
  diningTableId: string,
  values: Partial<DiningTableRow>,
): Promise<DiningTableRow> {
  const [diningTable] = await executor
    .update(diningTables)
    .set(values)
    .where(and(isActiveInStore(storeId), eq(diningTables.id, diningTableId)))
    .returning();
  return requireFound(diningTable, 'diningTable', diningTableId);
}
