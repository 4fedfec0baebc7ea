import { z } from 'zod';
import {
  amountSchema,
  coordinatesSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  noteSchema,
  orderModeSchema,
  phoneInputSchema,
  tokenSchema,
} from '../../http/schemas.js';
import { orderTotalsSchema } from '../orders/orders.schemas.js';

const requestedLineSchema = z
  .object({
    itemId: idSchema,
    quantity: z.int().min(1).max(99),
    choiceIds: z.array(idSchema).max(100).default([]),
    note: noteSchema.default(''),
  })
  .meta({ id: 'RequestedLine' });

const cartSchema = z.object({ mode: orderModeSchema, lines: z.array(requestedLineSchema).min(1).max(100) });

export const guestQuoteInputSchema = cartSchema.extend({ deliveryCoordinates: coordinatesSchema.optional() });
export const memberQuoteInputSchema = guestQuoteInputSchema.extend({ couponId: idSchema.optional() });
export const manualQuoteInputSchema = memberQuoteInputSchema.extend({ memberId: idSchema.optional() });

const deliveryInputSchema = z.object({
  address: createTextSchema(200).min(1),
  coordinates: coordinatesSchema,
  instructions: noteSchema.optional(),
  phone: phoneInputSchema.optional(),
});

const orderInputSchema = cartSchema.extend({
  expectedTotal: amountSchema,
  couponId: idSchema.optional(),
  note: noteSchema.default(''),
  scheduledFor: instantSchema.optional().describe('Omit to order for now'),
  delivery: deliveryInputSchema.partial({ coordinates: true }).optional(),
});

const deliveryCheck = z.refine<OrderInput>((input) => (input.mode === 'delivery') === (input.delivery !== undefined), {
  path: ['delivery'],
  error: 'must be present if and only if mode is delivery',
});

export const memberOrderInputSchema = orderInputSchema
  .extend({ delivery: deliveryInputSchema.optional(), diningTableToken: tokenSchema.optional() })
  .check(deliveryCheck);

export const manualOrderInputSchema = orderInputSchema
  .extend({ memberId: idSchema.optional(), diningTableId: idSchema.optional() })
  .check(deliveryCheck);

export const quoteSchema = orderTotalsSchema
  .extend({
    points: z.int(),
    delivery: z
      .object({ distanceMeters: z.int().nullable(), isOutsideArea: z.boolean(), isBelowMinimum: z.boolean() })
      .nullable(),
  })
  .meta({ id: 'Quote' });

export const orderSubmissionParamsSchema = z.object({ idempotencyKey: tokenSchema });

export const orderSubmissionSchema = z.object({ orderId: idSchema.nullable().describe('Null if no order was made') });

export type OrderSubmission = z.output<typeof orderSubmissionSchema>;
export type QuoteInput = z.output<typeof manualQuoteInputSchema>;
export type OrderInput = z.output<typeof orderInputSchema>;
export type MemberOrderInput = z.output<typeof memberOrderInputSchema>;
export type ManualOrderInput = z.output<typeof manualOrderInputSchema>;
export type Quote = z.output<typeof quoteSchema>;
