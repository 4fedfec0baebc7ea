import { and, desc, eq, lte, ne, not, sql, type SQL } from 'drizzle-orm';
import { countWhere, sumWhere } from '../../database/aggregates.js';
import type { Executor } from '../../database/connection.js';
import { getOnlyRow } from '../../database/queryHelpers.js';
import { dayClosings, ledgerEntries, orders, payments, staff } from '../../database/schema/index.js';
import type { DayTotals } from '../../domain/dayTotals.js';
import { PAGE_SIZE } from '../../http/pagination.js';
import { isUnsettled } from '../orders/orders.repository.js';
import type { DayClosing } from './dayClosings.schemas.js';

export type PaymentGroup = Pick<typeof payments.$inferSelect, 'kind' | 'paymentMethod' | 'staffId' | 'amount'> & {
  staffName: string;
};

export function listPaymentGroups(executor: Executor, storeId: string, businessDate: string): Promise<PaymentGroup[]> {
  return executor
    .select({
      kind: payments.kind,
      paymentMethod: payments.paymentMethod,
      staffId: staff.id,
      staffName: staff.displayName,
      amount: sumWhere(payments.amount),
    })
    .from(payments)
    .innerJoin(staff, eq(staff.id, payments.staffId))
    .where(and(eq(payments.storeId, storeId), eq(payments.businessDate, businessDate)))
    .groupBy(staff.id, payments.kind, payments.paymentMethod)
    .orderBy(staff.displayName, staff.id);
}

/** Manual entries only: a top-up's bonus is an expense but never cash. */
export async function sumCashExpenses(executor: Executor, storeId: string, businessDate: string): Promise<number> {
  const rows = await executor
    .select({ amount: sumWhere(ledgerEntries.amount) })
    .from(ledgerEntries)
    .where(
      and(
        eq(ledgerEntries.storeId, storeId),
        eq(ledgerEntries.businessDate, businessDate),
        eq(ledgerEntries.source, 'manual'),
        eq(ledgerEntries.paymentMethod, 'cash'),
      ),
    );
  return getOnlyRow(rows).amount;
}

/** Counts the unsettled orders that are due on or before `businessDate`. */
export async function countUnsettledOrders(
  executor: Executor,
  storeId: string,
  businessDate: string,
): Promise<Pick<DayTotals, 'openOrderCount' | 'unpaidOrderCount' | 'unpaidTotal'>> {
  return getOnlyRow(
    await executor
      .select({
        openOrderCount: countWhere(ne(orders.status, 'completed')),
        unpaidOrderCount: countWhere(not(orders.paid)),
        unpaidTotal: sumWhere(orders.total, not(orders.paid)),
      })
      .from(orders)
      .where(and(eq(orders.storeId, storeId), isUnsettled, lte(orders.businessDate, businessDate))),
  );
}

function selectDayClosings(
  executor: Executor,
  condition: SQL | undefined,
  limit: number,
  offset = 0,
): Promise<DayClosing[]> {
  return executor
    .select({
      id: dayClosings.id,
      businessDate: dayClosings.businessDate,
      openingCash: dayClosings.openingCash,
      expectedCash: dayClosings.expectedCash,
      countedCash: dayClosings.countedCash,
      difference: sql`${dayClosings.countedCash} - ${dayClosings.expectedCash}`.mapWith(Number),
      totals: dayClosings.totals,
      note: dayClosings.note,
      staffName: staff.displayName,
      closedAt: dayClosings.closedAt,
    })
    .from(dayClosings)
    .innerJoin(staff, eq(staff.id, dayClosings.staffId))
    .where(condition)
    .orderBy(desc(dayClosings.businessDate))
    .limit(limit)
    .offset(offset);
}

export function listDayClosingPage(executor: Executor, storeId: string, offset: number): Promise<DayClosing[]> {
  return selectDayClosings(executor, eq(dayClosings.storeId, storeId), PAGE_SIZE + 1, offset);
}

/** The last two closings on or before `businessDate`, newest first. */
export function listRecentDayClosings(
  executor: Executor,
  storeId: string,
  businessDate: string,
): Promise<DayClosing[]> {
  return selectDayClosings(
    executor,
    and(eq(dayClosings.storeId, storeId), lte(dayClosings.businessDate, businessDate)),
    2,
  );
}

export async function getDayClosing(executor: Executor, dayClosingId: string): Promise<DayClosing> {
  return getOnlyRow(await selectDayClosings(executor, eq(dayClosings.id, dayClosingId), 1));
}

/** Returns false if the businessDate already has a closing. */
export async function insertDayClosing(executor: Executor, values: typeof dayClosings.$inferInsert): Promise<boolean> {
  const { rowCount } = await executor.insert(dayClosings).values(values).onConflictDoNothing();
  return rowCount === 1;
}
