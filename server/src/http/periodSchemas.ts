import { z } from 'zod';
import { PERIOD_TYPES } from '../domain/period.js';
import { dateSchema } from './schemas.js';

const periodTypeSchema = z.enum(PERIOD_TYPES).meta({ id: 'PeriodType' });

export const dateRangeSchema = z.object({ startDate: z.iso.date(), endDate: z.iso.date() }).meta({ id: 'DateRange' });

export const periodQuerySchema = z.object({
  periodType: periodTypeSchema.default('day'),
  startDate: dateSchema
    .optional()
    .describe('The first date of a custom period, or any date inside another. Defaults to today'),
  endDate: dateSchema.optional().describe('The last date of a custom period. Defaults to today'),
});

export const periodSchema = z
  .object({
    periodType: periodTypeSchema,
    ...dateRangeSchema.shape,
    includesToday: z.boolean(),
    previous: dateRangeSchema,
    next: dateRangeSchema.nullable(),
  })
  .meta({ id: 'Period' });
