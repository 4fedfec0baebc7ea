import type { Executor } from '../../database/connection.js';
import { LEDGER_CATEGORIES } from '../../database/schema/index.js';
import { PAYMENT_METHODS } from '../../domain/money.js';
import { countRangeDays, isInRange, splitRange, type DateRange } from '../../domain/period.js';
import { sumBy } from '../../domain/sumBy.js';
import { listItemGroups, type ItemGroup } from './itemSales.repository.js';
import { listLedgerGroups, type LedgerGroup } from './reports.repository.js';
import type { Report, ReportTotals } from './reports.schemas.js';

const TOP_ITEM_COUNT = 20;
const MAX_DAILY_SERIES_DAYS = 31;
const MAX_WEEKLY_SERIES_DAYS = 120;

type ProfitSections = Pick<ReportTotals, 'revenue' | 'profit'> &
  Pick<Report, 'profitBreakdown' | 'revenueSeries' | 'revenueByPaymentMethod' | 'topItems'>;

function sumAmounts(groups: LedgerGroup[], predicate: (group: LedgerGroup) => boolean): number {
  return sumBy(groups.filter(predicate), 'amount');
}

function getSeriesUnit(dayCount: number): Report['revenueSeries']['unit'] {
  if (dayCount <= MAX_DAILY_SERIES_DAYS) {
    return 'day';
  }
  return dayCount <= MAX_WEEKLY_SERIES_DAYS ? 'week' : 'month';
}

function buildRevenueSeries(incomeGroups: LedgerGroup[], range: DateRange): Report['revenueSeries'] {
  const unit = getSeriesUnit(countRangeDays(range));
  const points = splitRange(range, unit).map((part) => ({
    ...part,
    revenue: sumAmounts(incomeGroups, ({ businessDate }) => isInRange(businessDate, part)),
  }));
  return { unit, points };
}

/** An item that was renamed in the period is one entry, under its last name. */
function rankItems(itemGroups: ItemGroup[]): Report['topItems'] {
  const itemsById = new Map<string, Report['topItems'][number]>();
  for (const { itemId, name, quantity, sales } of itemGroups) {
    const runningTotals = itemsById.get(itemId) ?? { quantity: 0, sales: 0 };
    itemsById.set(itemId, {
      itemId,
      name,
      quantity: runningTotals.quantity + quantity,
      sales: runningTotals.sales + sales,
    });
  }
  return [...itemsById.values()]
    .filter(({ quantity }) => quantity > 0)
    .sort((first, second) => second.quantity - first.quantity || second.sales - first.sales)
    .slice(0, TOP_ITEM_COUNT);
}

export async function getProfitSections(
  executor: Executor,
  storeId: string,
  range: DateRange,
): Promise<ProfitSections> {
  const ledgerGroups = await listLedgerGroups(executor, storeId, range);
  const itemGroups = await listItemGroups(executor, storeId, range);
  const incomeGroups = ledgerGroups.filter(({ kind }) => kind === 'income');
  const expenseGroups = ledgerGroups.filter(({ kind }) => kind === 'expense');

  const revenue = sumBy(incomeGroups, 'amount');
  const sales = sumAmounts(incomeGroups, ({ source }) => source !== 'refund');
  const itemCosts = sumBy(itemGroups, 'cost');
  const expenses = sumBy(expenseGroups, 'amount');
  const ingredientExpenses = sumAmounts(expenseGroups, ({ category }) => category === 'ingredients');
  const profit = revenue - itemCosts - expenses;

  const expensesByCategory = LEDGER_CATEGORIES.map((category) => ({
    category,
    amount: sumAmounts(expenseGroups, (group) => group.category === category),
  }));
  const missingCostNamesById = new Map(
    itemGroups.filter((group) => group.missingCostLineCount > 0).map(({ itemId, name }) => [itemId, name]),
  );
  return {
    revenue,
    profit,
    profitBreakdown: {
      sales,
      refunds: sales - revenue,
      itemCosts,
      expenses,
      expensesByCategory: expensesByCategory.filter(({ amount }) => amount !== 0),
      missingCostItemNames: [...missingCostNamesById.values()].sort(),
      profitWithoutIngredientExpenses: itemCosts > 0 && ingredientExpenses > 0 ? profit + ingredientExpenses : null,
    },
    revenueSeries: buildRevenueSeries(incomeGroups, range),
    revenueByPaymentMethod: PAYMENT_METHODS.map((paymentMethod) => ({
      paymentMethod,
      revenue: sumAmounts(incomeGroups, (group) => group.paymentMethod === paymentMethod),
    })),
    topItems: rankItems(itemGroups),
  };
}
