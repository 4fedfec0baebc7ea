import { and, eq, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection.js';
import { getOnlyRow } from '../../database/queryHelpers.js';
import { idempotencyKeys, orderCounters, orderLines, orders } from '../../database/schema/index.js';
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

export async function findSubmittedOrderId(
  executor: Executor,
  memberDeviceId: string,
  idempotencyKey: string,
): Promise<string | undefined> {
  const { callerId, operationId, key, resourceId } = idempotencyKeys;
  const [storedKey] = await executor
    .select({ resourceId })
    .from(idempotencyKeys)
    .where(and(eq(callerId, memberDeviceId), eq(operationId, 'createOrder'), eq(key, idempotencyKey)));
  return storedKey?.resourceId;
}
