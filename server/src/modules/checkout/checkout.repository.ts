import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection.js';
import { createColumnPlaceholders, definePreparedQuery, getOnlyRow } from '../../database/queryHelpers.js';
import { members, orderCounters, orderEvents, orderLines, orders, type OrderRow } from '../../database/schema/index.js';
import { requireFound } from '../../domain/errors/DomainError.js';
import type { PricedLine } from '../../domain/pricing.js';
import { isStoreMember } from '../members/members.repository.js';

const getInsertOrderQuery = definePreparedQuery((executor) => {
  const order = createColumnPlaceholders(getTableColumns(orders));
  const { id: orderId, storeId, businessDate, status, staffId, createdAt } = order;
  const counterInsert = executor
    .insert(orderCounters)
    .values({ storeId, businessDate, lastNumber: 1 })
    .onConflictDoUpdate({
      target: [orderCounters.storeId, orderCounters.businessDate],
      set: { lastNumber: sql`${orderCounters.lastNumber} + 1` },
    })
    .returning();
  const linesInsert = executor.insert(orderLines).select(sql`
    select ${orderId}, * from jsonb_to_recordset(${sql.placeholder('linesJson')}) as line(
      "lineIndex" int, "itemId" uuid, name text, options jsonb,
      "unitPrice" bigint, "unitCost" bigint, quantity int, note text)`);
  const eventInsert = executor.insert(orderEvents).values({
    storeId,
    orderId,
    type: 'created',
    status,
    staffId,
    businessDate: sql.placeholder('createdBusinessDate'),
    occurredAt: createdAt,
  });
  return executor
    .with(
      executor.$with('counter').as(counterInsert),
      executor.$with('lines').as(linesInsert),
      executor.$with('event').as(eventInsert),
    )
    .insert(orders)
    .values({ ...order, number: sql`(select last_number from counter)` })
    .returning({ number: orders.number })
    .prepare('insert_order');
});

const getRecordVisitQuery = definePreparedQuery((executor) =>
  executor
    .update(members)
    .set({ lastVisitAt: sql`${sql.placeholder('visitedAt')}` })
    .where(and(isStoreMember(sql.placeholder('storeId')), eq(members.id, sql.placeholder('memberId'))))
    .returning({ id: members.id })
    .prepare('record_member_visit'),
);

/**
 * Allocates the order's number and stores the order, its lines and its first event. Returns the number.
 * The store's counter row stays locked until commit, so this is one statement, and the last of its transaction.
 */
export async function insertOrder(
  executor: Executor,
  order: Omit<OrderRow, 'number'>,
  lines: PricedLine[],
  createdBusinessDate: string,
): Promise<number> {
  const linesJson = JSON.stringify(lines.map((line, lineIndex) => ({ ...line, lineIndex })));
  return getOnlyRow(await getInsertOrderQuery(executor).execute({ ...order, linesJson, createdBusinessDate })).number;
}

export async function recordMemberVisit(
  executor: Executor,
  storeId: string,
  memberId: string,
  visitedAt: Date,
): Promise<void> {
  const [member] = await getRecordVisitQuery(executor).execute({ storeId, memberId, visitedAt });
  requireFound(member, 'member', memberId);
}
