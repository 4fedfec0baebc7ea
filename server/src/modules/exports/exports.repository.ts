import { and, between, eq, gt, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection.js';
import {
  ledgerEntries,
  members,
  orderLines,
  orders,
  staff,
  type LedgerEntryRow,
  type MemberRow,
  type OrderLineRow,
  type OrderRow,
} from '../../database/schema/index.js';
import type { DateRange } from '../../domain/period.js';
import { matchLedgerFilter, type LedgerFilter } from '../ledger/ledger.repository.js';
import { isStoreMember } from '../members/members.repository.js';

// Small batches are collected in the young generation, which keeps resident memory flat.
const BATCH_SIZE = 100;
// A member's row is about a tenth of an order with its lines.
const MEMBER_BATCH_SIZE = 1000;

export type ExportedMember = Pick<
  MemberRow,
  'name' | 'phone' | 'points' | 'balance' | 'birthday' | 'notificationsEnabled' | 'registeredAt' | 'lastVisitAt'
>;

export interface ExportedOrder {
  order: OrderRow;
  memberName: string | null;
  memberPhone: string | null;
  staffName: string | null;
  lines: OrderLineRow[];
}

export interface ExportedLedgerEntry {
  entry: LedgerEntryRow;
  orderNumber: number | null;
  staffName: string;
}

/** Keyset pagination. No connection is held between batches, so a slow download cannot exhaust the pool. */
async function* readBatches<Row>(
  batchSize: number,
  readAfter: (lastRow: Row | undefined) => Promise<Row[]>,
): AsyncGenerator<Row[]> {
  let rows = await readAfter(undefined);
  while (rows.length > 0) {
    yield rows;
    rows = rows.length < batchSize ? [] : await readAfter(rows.at(-1));
  }
}

export function readMemberBatches(executor: Executor, storeId: string): AsyncGenerator<ExportedMember[]> {
  const { name, phone, points, balance, birthday, notificationsEnabled, registeredAt, lastVisitAt } = members;
  return readBatches<ExportedMember>(MEMBER_BATCH_SIZE, (last) =>
    executor
      .select({ name, phone, points, balance, birthday, notificationsEnabled, registeredAt, lastVisitAt })
      .from(members)
      .where(and(isStoreMember(storeId), last && gt(phone, last.phone)))
      .orderBy(phone)
      .limit(MEMBER_BATCH_SIZE),
  );
}

async function getLinesByOrderId(executor: Executor, orderIds: string[]): Promise<Map<string, OrderLineRow[]>> {
  const lines = await executor
    .select()
    .from(orderLines)
    .where(sql`${orderLines.orderId} = any(${sql.param(orderIds)}::uuid[])`)
    .orderBy(orderLines.lineIndex);
  const linesByOrderId = new Map<string, OrderLineRow[]>(orderIds.map((orderId) => [orderId, []]));
  lines.forEach((line) => linesByOrderId.get(line.orderId)?.push(line));
  return linesByOrderId;
}

export async function* readOrderBatches(
  executor: Executor,
  storeId: string,
  { startDate, endDate }: DateRange,
): AsyncGenerator<ExportedOrder[]> {
  const batches = readBatches<Omit<ExportedOrder, 'lines'>>(BATCH_SIZE, (last) =>
    executor
      .select({ order: orders, memberName: members.name, memberPhone: members.phone, staffName: staff.displayName })
      .from(orders)
      .leftJoin(members, eq(members.id, orders.memberId))
      .leftJoin(staff, eq(staff.id, orders.staffId))
      .where(
        and(
          eq(orders.storeId, storeId),
          between(orders.businessDate, last?.order.businessDate ?? startDate, endDate),
          last && sql`(${orders.businessDate}, ${orders.number}) > (${last.order.businessDate}, ${last.order.number})`,
        ),
      )
      .orderBy(orders.businessDate, orders.number)
      .limit(BATCH_SIZE),
  );
  for await (const rows of batches) {
    const linesByOrderId = await getLinesByOrderId(
      executor,
      rows.map(({ order }) => order.id),
    );
    yield rows.map((row) => ({ ...row, lines: linesByOrderId.get(row.order.id) ?? [] }));
  }
}

export function readLedgerBatches(
  executor: Executor,
  storeId: string,
  filter: LedgerFilter,
): AsyncGenerator<ExportedLedgerEntry[]> {
  const { businessDate, sequenceNumber } = ledgerEntries;
  return readBatches<ExportedLedgerEntry>(BATCH_SIZE, (last) =>
    executor
      .select({ entry: ledgerEntries, orderNumber: orders.number, staffName: staff.displayName })
      .from(ledgerEntries)
      .innerJoin(staff, eq(staff.id, ledgerEntries.staffId))
      .leftJoin(orders, eq(orders.id, ledgerEntries.orderId))
      .where(
        and(
          matchLedgerFilter(storeId, { ...filter, startDate: last?.entry.businessDate ?? filter.startDate }),
          last &&
            sql`(${businessDate}, ${sequenceNumber}) > (${last.entry.businessDate}, ${last.entry.sequenceNumber})`,
        ),
      )
      .orderBy(businessDate, sequenceNumber)
      .limit(BATCH_SIZE),
  );
}
