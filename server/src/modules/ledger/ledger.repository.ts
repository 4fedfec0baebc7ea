import type { Executor } from '../../database/connection.js';
import { ledgerEntries, payments } from '../../database/schema/index.js';

export async function insertLedgerEntry(executor: Executor, values: typeof ledgerEntries.$inferInsert): Promise<void> {
  await executor.insert(ledgerEntries).values(values);
}

export async function insertPayment(executor: Executor, values: typeof payments.$inferInsert): Promise<void> {
  await executor.insert(payments).values(values);
}
