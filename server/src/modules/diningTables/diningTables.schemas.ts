import { z } from 'zod';
import { createTextSchema, idSchema, storeSlugParamsSchema, tokenSchema } from '../../http/schemas.js';

const tableNumberSchema = z.int().min(1).max(9999);

export const diningTableParamsSchema = z.object({ diningTableId: idSchema });
export const diningTableTokenParamsSchema = storeSlugParamsSchema.extend({ diningTableToken: tokenSchema });

export const diningTableInputSchema = z.object({ label: createTextSchema(30).min(1) });

export const diningTableRangeSchema = z
  .object({ firstNumber: tableNumberSchema, lastNumber: tableNumberSchema })
  .refine(({ firstNumber, lastNumber }) => firstNumber <= lastNumber, {
    path: ['lastNumber'],
    message: 'must not be less than firstNumber',
  });

export const diningTableSchema = z
  .object({ id: idSchema, label: z.string(), url: z.string().describe("The text of the table's QR code") })
  .meta({ id: 'DiningTable' });

export const diningTableListSchema = z.array(diningTableSchema);
export const publicDiningTableSchema = z.object({ label: z.string() }).meta({ id: 'PublicDiningTable' });

export type DiningTableRange = z.output<typeof diningTableRangeSchema>;
export type DiningTable = z.output<typeof diningTableSchema>;
export type PublicDiningTable = z.output<typeof publicDiningTableSchema>;
