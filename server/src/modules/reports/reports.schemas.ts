import { z } from 'zod';
import { dateRangeSchema, periodSchema } from '../../http/periodSchemas.js';
import { idSchema, orderModeSchema, paymentMethodSchema } from '../../http/schemas.js';
import { ledgerCategorySchema } from '../ledger/ledger.schemas.js';

const reportTotalsSchema = z
  .object({
    revenue: z.int().describe("The ledger's income: sales − refunds"),
    profit: z.int().describe('revenue − itemCosts − expenses'),
    orderCount: z.int().describe('Orders that became both paid and completed'),
    newMemberCount: z.int(),
  })
  .meta({ id: 'ReportTotals' });

const profitBreakdownSchema = z
  .object({
    sales: z.int(),
    refunds: z.int(),
    itemCosts: z.int().describe('Line costs of settled and written-off orders'),
    expenses: z.int(),
    expensesByCategory: z.array(z.object({ category: ledgerCategorySchema, amount: z.int() })),
    missingCostItemNames: z.array(z.string()).describe('Items with lines that have no unitCost and count at 0'),
    profitWithoutIngredientExpenses: z
      .int()
      .nullable()
      .describe('Null unless the period has both item costs and Ingredients expenses'),
  })
  .meta({ id: 'ProfitBreakdown' });

export const reportSchema = z
  .object({
    period: periodSchema,
    totals: reportTotalsSchema,
    comparison: z
      .object({ ...dateRangeSchema.shape, totals: reportTotalsSchema })
      .describe('The previous period, cut to the same number of days while `period` is in progress'),
    profitBreakdown: profitBreakdownSchema,
    revenueSeries: z.object({
      unit: z.enum(['day', 'week', 'month']),
      points: z.array(z.object({ ...dateRangeSchema.shape, revenue: z.int() })),
    }),
    revenueByPaymentMethod: z.array(z.object({ paymentMethod: paymentMethodSchema, revenue: z.int() })),
    averageOrderTotal: z.int(),
    writeOffs: z.object({ orderCount: z.int(), total: z.int() }),
    ordersByMode: z.array(z.object({ mode: orderModeSchema, orderCount: z.int(), sales: z.int() })),
    ordersByHour: z
      .array(z.object({ hour: z.int(), orderCount: z.int() }))
      .describe('24 local hours from businessDayStartTime, by scheduled time or else time of submit'),
    topItems: z.array(z.object({ itemId: idSchema, name: z.string(), quantity: z.int(), sales: z.int() })),
    couponRedemptions: z.array(
      z.object({ title: z.string(), redemptionCount: z.int(), discount: z.int(), sales: z.int() }),
    ),
    staffPerformance: z.array(
      z.object({ staffId: idSchema, staffName: z.string(), handledOrderCount: z.int(), sales: z.int() }),
    ),
    balances: z
      .object({
        opening: z.int(),
        topUps: z.int(),
        bonuses: z.int(),
        payments: z.int(),
        payouts: z.int(),
        adjustments: z.int(),
        closing: z.int(),
      })
      .describe('Member balances held at the start and end of the period, and the signed changes between them'),
  })
  .meta({ id: 'Report' });

export type Report = z.output<typeof reportSchema>;
export type ReportTotals = z.output<typeof reportTotalsSchema>;
