import { z } from 'zod';
import { createPageSchema } from '../../http/pagination.js';
import {
  amountSchema,
  dateSchema,
  idSchema,
  instantSchema,
  noteSchema,
  paymentMethodSchema,
} from '../../http/schemas.js';

const paymentTotalsShape = {
  payments: z.int(),
  topUps: z.int(),
  refunds: z.int().describe('Order refunds, voided top-ups and payouts, as a positive amount'),
  net: z.int(),
};

const dayTotalsSchema = z
  .object({
    cash: z
      .object({ ...paymentTotalsShape, expenses: z.int() })
      .describe('Expected cash is the opening cash plus `net`'),
    paymentTotalsByMethod: z.array(z.object({ paymentMethod: paymentMethodSchema, ...paymentTotalsShape })),
    paymentTotalsByStaff: z.array(
      z.object({ staffId: idSchema, staffName: z.string(), ...paymentTotalsShape, cashNet: z.int() }),
    ),
    openOrderCount: z.int(),
    unpaidOrderCount: z.int(),
    unpaidTotal: z.int(),
  })
  .meta({ id: 'DayTotals' });

export const dayClosingSchema = z
  .object({
    id: idSchema,
    businessDate: dateSchema,
    openingCash: z.int(),
    expectedCash: z.int(),
    countedCash: z.int(),
    difference: z.int().describe('countedCash − expectedCash'),
    totals: dayTotalsSchema,
    note: z.string(),
    staffName: z.string(),
    closedAt: instantSchema,
  })
  .meta({ id: 'DayClosing' });

export const dayClosingPageSchema = createPageSchema(dayClosingSchema);

export const daySummaryQuerySchema = z.object({
  businessDate: dateSchema
    .optional()
    .describe('Defaults to today, or to yesterday while that needs closing and today has no payments or cash expenses'),
});

export const daySummarySchema = z
  .object({
    businessDate: dateSchema,
    today: dateSchema,
    yesterday: dateSchema,
    yesterdayNeedsClosing: z.boolean(),
    totals: dayTotalsSchema.describe('Current totals, which can differ from those saved in `closing`'),
    closing: dayClosingSchema.nullable(),
    previousClosing: dayClosingSchema.nullable(),
  })
  .meta({ id: 'DaySummary' });

export const dayClosingInputSchema = z.strictObject({
  businessDate: dateSchema,
  openingCash: amountSchema,
  countedCash: amountSchema,
  expectedCash: z.int().describe("The amount that the client showed. The request is refused if the server's differs"),
  note: noteSchema.optional(),
});

export type DayClosing = z.output<typeof dayClosingSchema>;
export type DaySummary = z.output<typeof daySummarySchema>;
export type DayClosingInput = z.output<typeof dayClosingInputSchema>;
