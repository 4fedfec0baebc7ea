import { z } from 'zod';
import { EXPENSE_CATEGORIES, LEDGER_CATEGORIES, LEDGER_KINDS, LEDGER_SOURCES } from '../../database/schema/index.js';
import { pageQuerySchema } from '../../http/pagination.js';
import { periodQuerySchema, periodSchema } from '../../http/periodSchemas.js';
import {
  amountSchema,
  dateSchema,
  externalPaymentMethodSchema,
  idSchema,
  instantSchema,
  noteSchema,
  paymentMethodSchema,
  reasonSchema,
} from '../../http/schemas.js';

const ledgerKindSchema = z.enum(LEDGER_KINDS).meta({ id: 'LedgerKind' });
const expenseCategorySchema = z.enum(EXPENSE_CATEGORIES).meta({ id: 'ExpenseCategory' });
export const ledgerCategorySchema = z.enum(LEDGER_CATEGORIES).meta({ id: 'LedgerCategory' });

export const ledgerEntryParamsSchema = z.object({ ledgerEntryId: idSchema });

export const ledgerEntrySchema = z
  .object({
    id: idSchema,
    kind: ledgerKindSchema,
    source: z.enum(LEDGER_SOURCES).describe('Every source but `manual` is automatic'),
    category: ledgerCategorySchema,
    amount: z.int().describe('Negative for a refund (income) and for a voided bonus (expense)'),
    paymentMethod: paymentMethodSchema.nullable(),
    orderId: idSchema.nullable(),
    orderNumber: z.int().nullable(),
    note: z.string(),
    staffName: z.string(),
    businessDate: z.iso.date(),
    occurredAt: instantSchema,
  })
  .meta({ id: 'LedgerEntry' });

export const ledgerQuerySchema = z.object({
  ...periodQuerySchema.shape,
  kind: ledgerKindSchema.optional(),
  category: ledgerCategorySchema.optional(),
  paymentMethod: paymentMethodSchema.optional(),
  ...pageQuerySchema.shape,
});

export const ledgerPageSchema = z
  .object({
    period: periodSchema,
    totals: z
      .object({ income: z.int(), expenses: z.int(), net: z.int() })
      .describe('Of every page that matches the filters'),
    entries: z.array(ledgerEntrySchema),
    nextOffset: z.int().nullable(),
  })
  .meta({ id: 'LedgerPage' });

export const ledgerEntryInputSchema = z
  .strictObject({
    amount: amountSchema.min(1),
    category: expenseCategorySchema,
    paymentMethod: externalPaymentMethodSchema,
    note: noteSchema.optional(),
    businessDate: dateSchema.optional().describe('Defaults to the businessDate of occurredAt'),
    occurredAt: instantSchema.optional(),
  })
  .meta({ id: 'LedgerEntryInput' });

export const ledgerReasonSchema = z.strictObject({
  reason: reasonSchema.optional().describe('Required for an automatic entry'),
});

export const ledgerEntryUpdateSchema = z.strictObject({
  amount: amountSchema.min(1).optional().describe('The absolute value; a negative entry stays negative'),
  category: expenseCategorySchema.optional(),
  paymentMethod: externalPaymentMethodSchema.optional(),
  note: noteSchema.optional(),
  businessDate: dateSchema.optional(),
  ...ledgerReasonSchema.shape,
});

export type LedgerEntry = z.output<typeof ledgerEntrySchema>;
export type LedgerQuery = z.output<typeof ledgerQuerySchema>;
export type LedgerPage = z.output<typeof ledgerPageSchema>;
export type LedgerEntryInput = z.output<typeof ledgerEntryInputSchema>;
export type LedgerEntryUpdate = z.output<typeof ledgerEntryUpdateSchema>;
