import { and, desc, eq, getTableColumns, or, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../database/connection.js';
import { definePreparedQuery, getOnlyRow } from '../../database/queryHelpers.js';
import { members, orderEvents, orderLines, orders, staff, type OrderRow } from '../../database/schema/index.js';
import { requireFound } from '../../domain/errors/DomainError.js';
import { PAGE_SIZE } from '../../http/pagination.js';
import type { OrderEvent, OrderLine } from './orders.schemas.js';

export type OrderRecord = OrderRow & { memberName: string | null; lines: OrderLine[] };

/** Open, or completed and unpaid. The literals match the predicate of orders_unsettled_index. */
export const isUnsettled = sql`(${orders.settledBusinessDate} is null and ${orders.status} not in ('cancelled', 'rejected'))`;

const linesJson = sql<OrderLine[]>`(
  select json_agg(json_build_object(
    'itemId', line.item_id, 'name', line.name, 'options', line.options,
    'unitPrice', line.unit_price, 'quantity', line.quantity, 'note', line.note
  ) order by line.line_index)
  from ${orderLines} line where line.order_id = ${orders.id})`;

function selectOrders(executor: Executor) {
  return executor
    .select({ ...getTableColumns(orders), memberName: members.name, lines: linesJson })
    .from(orders)
    .leftJoin(members, eq(members.id, orders.memberId));
}

const isOnBoard = and(
  eq(orders.storeId, sql.placeholder('storeId')),
  or(eq(orders.businessDate, sql.placeholder('businessDate')), isUnsettled),
);

const getBoardOrdersQuery = definePreparedQuery((executor) =>
  selectOrders(executor).where(isOnBoard).orderBy(orders.dueAt, orders.number).prepare('list_board_orders'),
);

// PostgreSQL's xmin is the id of the transaction that last wrote a row, so no write has to maintain this version.
const rowVersions = sql`concat(orders.xmin, ':', (select xmin from members where id = orders.member_id))`;

const getBoardVersionQuery = definePreparedQuery((executor) =>
  executor
    .select({ version: sql<string>`md5(coalesce(string_agg(${rowVersions}, ','), ''))` })
    .from(orders)
    .where(isOnBoard)
    .prepare('get_board_version'),
);

const getOrderQuery = definePreparedQuery((executor) =>
  selectOrders(executor)
    .where(and(eq(orders.storeId, sql.placeholder('storeId')), eq(orders.id, sql.placeholder('orderId'))))
    .prepare('get_order'),
);

/** A hash that changes whenever an order on the board, or its member, is written. Order lines change only with their order. */
export async function getBoardVersion(executor: Executor, storeId: string, businessDate: string): Promise<string> {
  return getOnlyRow(await getBoardVersionQuery(executor).execute({ storeId, businessDate })).version;
}

export function listBoardOrders(executor: Executor, storeId: string, businessDate: string): Promise<OrderRecord[]> {
  return getBoardOrdersQuery(executor).execute({ storeId, businessDate });
}

/** One page of the orders that match `condition`, newest first. */
export function listOrderPage(
  executor: Executor,
  storeId: string,
  condition: SQL | undefined,
  offset: number,
): Promise<OrderRecord[]> {
  return selectOrders(executor)
    .where(and(eq(orders.storeId, storeId), condition))
    .orderBy(desc(orders.businessDate), desc(orders.number))
    .limit(PAGE_SIZE + 1)
    .offset(offset);
}

export async function getOrder(executor: Executor, storeId: string, orderId: string): Promise<OrderRecord> {
  const [order] = await getOrderQuery(executor).execute({ storeId, orderId });
  return requireFound(order, 'order', orderId);
}

export async function lockOrder(
  executor: Executor,
  storeId: string,
  orderId: string,
  condition?: SQL,
): Promise<OrderRow> {
  const [order] = await executor
    .select()
    .from(orders)
    .where(and(eq(orders.storeId, storeId), eq(orders.id, orderId), condition))
    .for('no key update');
  return requireFound(order, 'order', orderId);
}

export async function updateOrder(executor: Executor, orderId: string, values: Partial<OrderRow>): Promise<OrderRow> {
  return getOnlyRow(await executor.update(orders).set(values).where(eq(orders.id, orderId)).returning());
}

export async function insertOrderEvent(executor: Executor, values: typeof orderEvents.$inferInsert): Promise<void> {
  await executor.insert(orderEvents).values(values);
}

export function listOrderEvents(executor: Executor, orderId: string): Promise<OrderEvent[]> {
  const { type, status, amount, paymentMethod, reason, occurredAt } = orderEvents;
  return executor
    .select({ type, status, amount, paymentMethod, reason, occurredAt, staffName: staff.displayName })
    .from(orderEvents)
    .leftJoin(staff, eq(staff.id, orderEvents.staffId))
    .where(eq(orderEvents.orderId, orderId))
    .orderBy(orderEvents.sequenceNumber);
}

/** The time of the order's payment or of its completion, whichever occurred later. */
export async function getSettlementTime(
  executor: Executor,
  orderId: string,
): Promise<{ occurredAt: Date; businessDate: string }> {
  const { type, status, occurredAt, businessDate } = orderEvents;
  return getOnlyRow(
    await executor
      .select({ occurredAt, businessDate })
      .from(orderEvents)
      .where(and(eq(orderEvents.orderId, orderId), or(eq(type, 'paid'), eq(status, 'completed'))))
      .orderBy(desc(occurredAt))
      .limit(1),
  );
}
