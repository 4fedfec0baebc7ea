import { z } from 'zod';
import { POINT_TRANSACTION_KINDS } from '../../database/schema/index.js';
import { BALANCE_TRANSACTION_KINDS } from '../../domain/memberBalance.js';
import { MAX_AMOUNT } from '../../domain/money.js';
import {
  amountSchema,
  externalPaymentMethodSchema,
  idSchema,
  instantSchema,
  reasonSchema,
} from '../../http/schemas.js';
import { memberCodeSchema, memberParamsSchema } from './members.schemas.js';

export const topUpParamsSchema = memberParamsSchema.extend({ topUpId: idSchema });

export const adjustmentInputSchema = z.object({
  amount: z
    .int()
    .min(-MAX_AMOUNT)
    .max(MAX_AMOUNT)
    .refine((amount) => amount !== 0, 'must not be 0')
    .describe('Signed change'),
  reason: reasonSchema,
});

export const topUpInputSchema = z.object({
  amount: amountSchema.min(1),
  bonus: amountSchema.default(0),
  paymentMethod: externalPaymentMethodSchema,
  memberCode: memberCodeSchema
    .optional()
    .describe("Verifies the device that shows it. Without it, a member's first top-up signs every device out"),
});

export const topUpVoidInputSchema = z.object({ paymentMethod: externalPaymentMethodSchema, reason: reasonSchema });

export const payoutInputSchema = topUpVoidInputSchema.extend({ amount: amountSchema.min(1) });

const transactionSchema = z.object({
  id: idSchema,
  amount: z.int().describe('Signed change'),
  reason: z.string(),
  orderId: idSchema.nullable(),
  staffName: z.string().nullable(),
  createdAt: instantSchema,
});

export const pointTransactionSchema = transactionSchema
  .extend({ kind: z.enum(POINT_TRANSACTION_KINDS) })
  .meta({ id: 'PointTransaction' });

export const balanceTransactionSchema = transactionSchema
  .extend({
    kind: z.enum(BALANCE_TRANSACTION_KINDS),
    paymentMethod: externalPaymentMethodSchema.nullable(),
    bonus: z.int().describe('The bonus that came with a top-up; 0 for other kinds'),
    isVoided: z.boolean(),
  })
  .meta({ id: 'BalanceTransaction' });

export type TopUpParams = z.output<typeof topUpParamsSchema>;
export type AdjustmentInput = z.output<typeof adjustmentInputSchema>;
export type TopUpInput = z.output<typeof topUpInputSchema>;
export type TopUpVoidInput = z.output<typeof topUpVoidInputSchema>;
export type PayoutInput = z.output<typeof payoutInputSchema>;
export type PointTransaction = z.output<typeof pointTransactionSchema>;
export type BalanceTransaction = z.output<typeof balanceTransactionSchema>;
