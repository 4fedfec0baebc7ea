import type { Report } from '../reports/reports.schemas.js';
import type { CsvRow, ExportFormat } from './exportFormat.js';

const BALANCE_FIELDS = ['opening', 'topUps', 'bonuses', 'payments', 'payouts', 'adjustments', 'closing'] as const;

function buildTotalRows({ getLabel, getLabels }: ExportFormat, { period, totals, comparison }: Report): CsvRow[] {
  return [
    getLabels('report', 'currentPeriod', 'comparisonPeriod'),
    [getLabel('startDate'), period.startDate, comparison.startDate],
    [getLabel('endDate'), period.endDate, comparison.endDate],
    [getLabel('revenue'), { amount: totals.revenue }, { amount: comparison.totals.revenue }],
    [getLabel('profit'), { amount: totals.profit }, { amount: comparison.totals.profit }],
    [getLabel('orderCount'), totals.orderCount, comparison.totals.orderCount],
    [getLabel('newMemberCount'), totals.newMemberCount, comparison.totals.newMemberCount],
  ];
}

function buildProfitRows({ getLabel, getLabels }: ExportFormat, report: Report): CsvRow[] {
  const { sales, refunds, itemCosts, expenses, profitWithoutIngredientExpenses, missingCostItemNames } =
    report.profitBreakdown;
  const rows: CsvRow[] = [
    getLabels('profitBreakdown', 'amount'),
    [getLabel('sales'), { amount: sales }],
    [getLabel('refunds'), { amount: refunds }],
    [getLabel('itemCosts'), { amount: itemCosts }],
    [getLabel('expenses'), { amount: expenses }],
    [getLabel('profit'), { amount: report.totals.profit }],
    [getLabel('averageOrderTotal'), { amount: report.averageOrderTotal }],
    [getLabel('written_off'), { amount: report.writeOffs.total }],
  ];
  if (profitWithoutIngredientExpenses !== null) {
    rows.push([getLabel('profitWithoutIngredientExpenses'), { amount: profitWithoutIngredientExpenses }]);
  }
  return [...rows, ...missingCostItemNames.map((name) => [getLabel('missingCost'), name])];
}

/** One table per report section, each followed by an empty row. */
export function buildReportRows(format: ExportFormat, report: Report): CsvRow[] {
  const { getLabel, getLabels } = format;
  const sections: CsvRow[][] = [
    buildTotalRows(format, report),
    buildProfitRows(format, report),
    [
      getLabels('category', 'expenses'),
      ...report.profitBreakdown.expensesByCategory.map(({ category, amount }) => [getLabel(category), { amount }]),
    ],
    [
      getLabels('startDate', 'endDate', 'revenue'),
      ...report.revenueSeries.points.map(({ startDate, endDate, revenue }) => [
        startDate,
        endDate,
        { amount: revenue },
      ]),
    ],
    [
      getLabels('paymentMethod', 'revenue'),
      ...report.revenueByPaymentMethod.map((row) => [getLabel(row.paymentMethod), { amount: row.revenue }]),
    ],
    [
      getLabels('mode', 'orderCount', 'sales'),
      ...report.ordersByMode.map(({ mode, orderCount, sales }) => [getLabel(mode), orderCount, { amount: sales }]),
    ],
    [
      getLabels('topItems', 'quantity', 'sales'),
      ...report.topItems.map(({ name, quantity, sales }) => [name, quantity, { amount: sales }]),
    ],
    [
      getLabels('coupon', 'redemptionCount', 'discount', 'sales'),
      ...report.couponRedemptions.map((row) => [
        row.title,
        row.redemptionCount,
        { amount: row.discount },
        { amount: row.sales },
      ]),
    ],
    [
      getLabels('staff', 'handledOrderCount', 'sales'),
      ...report.staffPerformance.map((row) => [row.staffName, row.handledOrderCount, { amount: row.sales }]),
    ],
    [
      getLabels('balances', 'amount'),
      ...BALANCE_FIELDS.map((field) => [getLabel(field), { amount: report.balances[field] }]),
    ],
    [getLabels('hour', 'orderCount'), ...report.ordersByHour.map(({ hour, orderCount }) => [`${hour}:00`, orderCount])],
  ];
  return sections.flatMap((rows) => [...rows, []]);
}
