import { and, eq, isNull, type SQL } from 'drizzle-orm';
import type { Executor } from '../../database/connection.js';
import { diningTables, type DiningTableRow } from '../../database/schema/index.js';
import { requireFound } from '../../domain/errors/DomainError.js';

async function findDiningTable(
  executor: Executor,
  storeId: string,
  condition: SQL,
): Promise<DiningTableRow | undefined> {
  const [diningTable] = await executor
    .select()
    .from(diningTables)
    .where(and(eq(diningTables.storeId, storeId), isNull(diningTables.deletedAt), condition));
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
