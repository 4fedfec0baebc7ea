import { z } from 'zod';
import { DECIMAL_MARKS } from '../../domain/csvConventions.js';
import { MAX_COLUMN_COUNT, MAX_LISTED_ROW_COUNT } from './parsing/limits.js';

const columnIndexSchema = z.coerce
  .number()
  .int()
  .min(0)
  .max(MAX_COLUMN_COUNT - 1)
  .optional();

const columnMappingSchema = z
  .object({
    name: columnIndexSchema,
    lastName: columnIndexSchema,
    phone: columnIndexSchema,
    points: columnIndexSchema,
    balance: columnIndexSchema,
    birthday: columnIndexSchema,
    category: columnIndexSchema,
    price: columnIndexSchema,
    cost: columnIndexSchema,
    description: columnIndexSchema,
    allergens: columnIndexSchema,
    handle: columnIndexSchema,
    optionName1: columnIndexSchema,
    optionValue1: columnIndexSchema,
    optionName2: columnIndexSchema,
    optionValue2: columnIndexSchema,
    optionName3: columnIndexSchema,
    optionValue3: columnIndexSchema,
    optionGroups: columnIndexSchema,
    soldOut: columnIndexSchema,
    available: columnIndexSchema,
    archived: columnIndexSchema,
  })
  .meta({ id: 'ColumnMapping', description: 'The zero-based column index of each field' });

const importFieldSchema = columnMappingSchema.keyof().meta({ id: 'ImportField' });
const dateOrderSchema = z.enum(['day_first', 'month_first']).meta({ id: 'DateOrder' });
const decimalMarkSchema = z.enum(DECIMAL_MARKS).meta({ id: 'DecimalMark' });

/** Without any column index, columns are matched by their headers. */
export const importOptionsSchema = z.object({
  ...columnMappingSchema.shape,
  sheetIndex: z.coerce.number().int().min(0).max(1000).optional().describe('Defaults to the best matching sheet'),
  dateOrder: dateOrderSchema.optional().describe('Resolves dates such as 01/02/1990'),
  decimalMark: decimalMarkSchema.optional().describe('Resolves numbers such as 1.234'),
});

const issueReasonSchema = z
  .enum([
    'extra_cells',
    'value_missing',
    'text_damaged',
    'text_too_long',
    'phone_scientific',
    'phone_invalid',
    'number_ambiguous',
    'number_invalid',
    'number_out_of_range',
    'too_many_decimals',
    'currency_mismatch',
    'price_variable',
    'date_ambiguous',
    'date_invalid',
    'boolean_invalid',
    'options_invalid',
    'variant_invalid',
    'duplicate',
    'archived',
    'history_exists',
    'former_member',
    'description_truncated',
    'member_exists',
    'item_exists',
  ])
  .meta({ id: 'ImportIssueReason' });

/** Reasons that need a correction come first. */
export const ISSUE_REASONS = issueReasonSchema.options;

const issueGroupSchema = z
  .object({
    reason: issueReasonSchema,
    field: importFieldSchema.nullable(),
    rowCount: z.int(),
    rows: z
      .array(z.object({ rowNumber: z.int(), value: z.string() }))
      .describe(`The first ${MAX_LISTED_ROW_COUNT} rows`),
  })
  .meta({ id: 'ImportIssueGroup' });

const layoutSchema = z
  .object({
    sheetNames: z.array(z.string()),
    sheetIndex: z.int(),
    rowCount: z.int().describe('Non-empty rows below the header'),
    columns: z.array(z.object({ header: z.string(), sampleValues: z.array(z.string()) })),
    fields: z.array(z.object({ field: importFieldSchema, isRequired: z.boolean() })),
    mapping: columnMappingSchema,
  })
  .meta({ id: 'ImportLayout' });

export const importResultSchema = z
  .object({
    addedCount: z.int(),
    updatedCount: z.int().describe('Existing members who receive an opening balance or opening points'),
    balance: z.int().describe('The total of opening balances'),
    points: z.int().describe('The total of opening points'),
  })
  .meta({ id: 'ImportResult' });

const previewShape = {
  ...importResultSchema.shape,
  layout: layoutSchema,
  skippedRowCount: z.int(),
  issueGroups: z.array(issueGroupSchema),
};

export const memberImportPreviewSchema = z
  .object({
    ...previewShape,
    sampleMembers: z.array(
      z.object({
        rowNumber: z.int(),
        name: z.string(),
        phone: z.string(),
        points: z.int(),
        balance: z.int(),
        birthday: z.string().nullable(),
      }),
    ),
  })
  .meta({ id: 'MemberImportPreview' });

export const menuImportPreviewSchema = z
  .object({
    ...previewShape,
    addedCategoryCount: z.int(),
    sampleItems: z.array(
      z.object({ name: z.string(), categoryName: z.string(), price: z.int(), choiceNames: z.array(z.string()) }),
    ),
  })
  .meta({ id: 'MenuImportPreview' });

export type ColumnMapping = z.output<typeof columnMappingSchema>;
export type ImportField = z.output<typeof importFieldSchema>;
export type DateOrder = z.output<typeof dateOrderSchema>;
export type ImportOptions = z.output<typeof importOptionsSchema>;
export type IssueReason = z.output<typeof issueReasonSchema>;
export type IssueGroup = z.output<typeof issueGroupSchema>;
export type ImportLayout = z.output<typeof layoutSchema>;
export type ImportResult = z.output<typeof importResultSchema>;
export type MemberImportPreview = z.output<typeof memberImportPreviewSchema>;
export type MenuImportPreview = z.output<typeof menuImportPreviewSchema>;
