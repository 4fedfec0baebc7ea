import { sql } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import type { Database, Executor } from '../../database/connection.js';
import { runTransaction } from '../../database/transaction.js';
import { getBusinessDate } from '../../domain/calendar.js';
import { getComparisonRange, resolvePeriod, type DateRange, type PeriodQuery } from '../../domain/period.js';
import type { StaffCaller } from '../../http/callers.js';
import { sumLedgerEntries } from '../ledger/ledger.repository.js';
import { getMemberSections } from './getMemberSections.js';
import { getOrderSections } from './getOrderSections.js';
import { getProfitSections } from './getProfitSections.js';
import { sumItemCosts } from './itemSales.repository.js';
import { countCompletedOrders, countNewMembers } from './reports.repository.js';
import type { Report, ReportTotals } from './reports.schemas.js';

/** Runs `read` on one snapshot, so that an order settled meanwhile cannot add its costs without its income. */
function readSnapshot<Result>(database: Database, read: (executor: Executor) => Promise<Result>): Promise<Result> {
  return runTransaction(database, async (transaction) => {
    // A year's hash tables exceed the default work_mem, and JIT compilation costs these queries more than it saves.
    // random_page_cost is set for solid-state storage, which favours index reads for short periods.
    await transaction.execute(sql`
      set transaction isolation level repeatable read, read only;
      set local work_mem = '64MB';
      set local random_page_cost = 1.1;
      set local jit = off
    `);
    return read(transaction);
  });
}

async function getTotals(executor: Executor, storeId: string, range: DateRange): Promise<ReportTotals> {
  const { income, expenses } = await sumLedgerEntries(executor, storeId, range);
  const itemCosts = await sumItemCosts(executor, storeId, range);
  return {
    revenue: income,
    profit: income - itemCosts - expenses,
    orderCount: await countCompletedOrders(executor, storeId, range),
    newMemberCount: await countNewMembers(executor, storeId, range),
  };
}

export async function getReport(
  { database, clock }: AppContext,
  { store }: StaffCaller,
  query: PeriodQuery,
): Promise<Report> {
  const today = getBusinessDate(clock.now(), store);
  const period = resolvePeriod(query, today);
  const comparisonRange = getComparisonRange(period, today);
  const [
    { revenue, profit, ...profitSections },
    { orderCount, ...orderSections },
    { newMemberCount, ...memberSections },
    comparisonTotals,
  ] = await Promise.all([
    readSnapshot(database, (executor) => getProfitSections(executor, store.id, period)),
    readSnapshot(database, (executor) => getOrderSections(executor, store, period)),
    readSnapshot(database, (executor) => getMemberSections(executor, store, period)),
    readSnapshot(database, (executor) => getTotals(executor, store.id, comparisonRange)),
  ]);
  return {
    period,
    totals: { revenue, profit, orderCount, newMemberCount },
    comparison: { ...comparisonRange, totals: comparisonTotals },
    ...profitSections,
    ...orderSections,
    ...memberSections,
  };
}
