import { sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection.js';
import { getOnlyRow } from '../../database/queryHelpers.js';
import { orderCounters, orderLines, orders } from '../../database/schema/index.js';
import type { PricedLine } from '../../domain/pricing.js';

export async function allocateOrderNumber(executor: Executor, storeId: string, businessDate: string): Promise<number> {
  const counter = getOnlyRow(
    await executor
      .insert(orderCounters)
      .values({ storeId, businessDate, lastNumber: 1 })
      .onConflictDoUpdate({
        target: [orderCounters.storeId, orderCounters.businessDate],
        set: { lastNumber: sql`${orderCounters.lastNumber} + 1` },
      })
      .returning(),
  );
  return counter.lastNumber;
}

export async function insertOrder(
  executor: Executor,
  values: typeof orders.$inferInsert & { id: string },
  lines: PricedLine[],
): Promise<void> {
  await executor.insert(orders).values(values);
  await executor
    .insert(orderLines)
    .values(lines.map((line, lineIndex) => ({ ...line, orderId: values.id, lineIndex })));
}
