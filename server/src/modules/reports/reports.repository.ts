import { tzOffset, tzScan } from '@date-fns/tz';
import { and, between, count, countDistinct, desc, eq, gte, isNotNull, lt, ne, sql, type SQL } from 'drizzle-orm';
import { sumWhere } from '../../database/aggregates.js';
import type { Executor } from '../../database/connection.js';
import {
  balanceTransactions,
  ledgerEntries,
  members,
  orderEvents,
  orders,
  staff,
  type BalanceTransactionRow,
  type LedgerEntryRow,
  type OrderRow,
  type StoreRow,
} from '../../database/schema/index.js';
import { addDaysToDate, getBusinessDayStart } from '../../domain/calendar.js';
import type { DateRange } from '../../domain/period.js';
import type { Report } from './reports.schemas.js';

/** An order can be settled long after its time, so UTC offsets are also resolved for this many days before a range. */
const OFFSET_LOOKBACK_DAYS = 90;

export type LedgerGroup = Pick<
  LedgerEntryRow,
  'businessDate' | 'kind' | 'source' | 'category' | 'paymentMethod' | 'amount'
>;

export type OrderGroup = Pick<OrderRow, 'status' | 'mode' | 'staffId' | 'total'> & { hour: number; orderCount: number };

export interface BalanceGroup {
  kind: BalanceTransactionRow['kind'];
  amountInRange: number;
  amountUntilEnd: number;
}

const isCompleted = eq(orders.status, 'completed');

/** Matches the orders that were settled or written off in the range. */
function matchSettledOrders(storeId: string, { startDate, endDate }: DateRange): SQL | undefined {
  return and(eq(orders.storeId, storeId), between(orders.settledBusinessDate, startDate, endDate));
}

/** Offsets come from ICU, because a PostgreSQL server can lack zone names that devices report, such as Asia/Calcutta. */
function buildLocalHour(instant: SQL, timeZone: string, range: DateRange): SQL<number> {
  const start = new Date(addDaysToDate(range.startDate, -OFFSET_LOOKBACK_DAYS));
  const end = new Date(addDaysToDate(range.endDate, 2));
  let offsetMinutes = sql`${Math.round(tzOffset(timeZone, start))}::int`;
  for (const { date, offset } of tzScan(timeZone, { start, end })) {
    offsetMinutes = sql`case when ${instant} >= ${date.toISOString()} then ${offset}::int else ${offsetMinutes} end`;
  }
  return sql<number>`floor((date_part('epoch', ${instant}) / 60 + ${offsetMinutes}) / 60)::int % 24`;
}

export function listLedgerGroups(executor: Executor, storeId: string, range: DateRange): Promise<LedgerGroup[]> {
  const { businessDate, kind, source, category, paymentMethod } = ledgerEntries;
  return executor
    .select({ businessDate, kind, source, category, paymentMethod, amount: sumWhere(ledgerEntries.amount) })
    .from(ledgerEntries)
    .where(and(eq(ledgerEntries.storeId, storeId), between(businessDate, range.startDate, range.endDate)))
    .groupBy(businessDate, kind, source, category, paymentMethod);
}

export function listOrderGroups(executor: Executor, store: StoreRow, range: DateRange): Promise<OrderGroup[]> {
  const { status, mode, staffId } = orders;
  const hour = buildLocalHour(sql`coalesce(${orders.scheduledFor}, ${orders.createdAt})`, store.timeZone, range).as(
    'hour',
  );
  return executor
    .select({ status, mode, staffId, hour, orderCount: count(), total: sumWhere(orders.total) })
    .from(orders)
    .where(matchSettledOrders(store.id, range))
    .groupBy(status, mode, staffId, hour);
}

export function countCompletedOrders(executor: Executor, storeId: string, range: DateRange): Promise<number> {
  return executor.$count(orders, and(matchSettledOrders(storeId, range), isCompleted));
}

export function listCouponRedemptions(
  executor: Executor,
  storeId: string,
  range: DateRange,
): Promise<Report['couponRedemptions']> {
  return executor
    .select({
      title: sql<string>`${orders.couponTitle}`,
      redemptionCount: count(),
      discount: sumWhere(orders.discount),
      sales: sumWhere(orders.total, isCompleted),
    })
    .from(orders)
    .where(and(matchSettledOrders(storeId, range), isNotNull(orders.couponTitle)))
    .groupBy(orders.couponTitle)
    .orderBy(desc(count()), orders.couponTitle);
}

/** Every staff member of the store, with the number of distinct orders that they acted on in the range. */
export function listHandledOrderCounts(
  executor: Executor,
  storeId: string,
  range: DateRange,
): Promise<Omit<Report['staffPerformance'][number], 'sales'>[]> {
  // One count for each staff member reads order_events_staff_index alone, and sorts far fewer rows at a time.
  const handledOrderCount = executor
    .select({ orderCount: countDistinct(orderEvents.orderId) })
    .from(orderEvents)
    .where(and(eq(orderEvents.staffId, staff.id), between(orderEvents.businessDate, range.startDate, range.endDate)));
  return executor
    .select({
      staffId: staff.id,
      staffName: staff.displayName,
      handledOrderCount: sql`${handledOrderCount}`.mapWith(Number),
    })
    .from(staff)
    .where(eq(staff.storeId, storeId))
    .orderBy(staff.displayName, staff.id);
}

export function countNewMembers(executor: Executor, storeId: string, range: DateRange): Promise<number> {
  return executor.$count(
    members,
    and(
      eq(members.storeId, storeId),
      between(members.registeredBusinessDate, range.startDate, range.endDate),
      ne(members.source, 'import'),
    ),
  );
}

export function listBalanceGroups(executor: Executor, store: StoreRow, range: DateRange): Promise<BalanceGroup[]> {
  const { kind, amount, createdAt } = balanceTransactions;
  const startsAt = getBusinessDayStart(range.startDate, store);
  const endsAt = getBusinessDayStart(addDaysToDate(range.endDate, 1), store);
  return executor
    .select({ kind, amountInRange: sumWhere(amount, gte(createdAt, startsAt)), amountUntilEnd: sumWhere(amount) })
    .from(balanceTransactions)
    .where(and(eq(balanceTransactions.storeId, store.id), lt(createdAt, endsAt)))
    .groupBy(kind);
}
