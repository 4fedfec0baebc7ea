import { z } from 'zod';
import { ORDER_EVENT_TYPES } from '../../database/schema/index.js';
import { pageQuerySchema } from '../../http/pagination.js';
import {
  amountSchema,
  coordinatesSchema,
  createTextSchema,
  dateSchema,
  externalPaymentMethodSchema,
  idSchema,
  instantSchema,
  orderModeSchema,
  orderStatusSchema,
  paymentMethodSchema,
  reasonSchema,
} from '../../http/schemas.js';
import { memberCodeSchema, memberSummarySchema } from '../members/members.schemas.js';

export const orderParamsSchema = z.object({ orderId: idSchema });

const occurredAtSchema = instantSchema
  .optional()
  .describe("When a queued action happened; clamped between the order's creation and the server's time");

export const statusInputSchema = z
  .object({
    status: z.enum(['accepted', 'ready', 'out_for_delivery', 'completed', 'cancelled', 'rejected']),
    expectedStatus: orderStatusSchema,
    reason: reasonSchema.optional(),
    occurredAt: occurredAtSchema,
  })
  .refine((input) => input.status !== 'rejected' || input.reason !== undefined, {
    path: ['reason'],
    error: 'is required when status is rejected',
  });

export const paymentInputSchema = z.object({
  paymentMethod: externalPaymentMethodSchema,
  occurredAt: occurredAtSchema,
});

export const balancePaymentInputSchema = z.object({
  memberCode: memberCodeSchema.optional().describe("The code on the member's verified device"),
  isIdentityConfirmed: z.boolean().optional().describe('Replaces memberCode; requires members.view and is audited'),
});

export const refundInputSchema = z.object({ amount: amountSchema.min(1), reason: reasonSchema });

export const writeOffInputSchema = z.object({ expectedStatus: orderStatusSchema, reason: reasonSchema });

export const tableBillParamsSchema = z.object({ diningTableId: idSchema });

export const tableBillInputSchema = paymentInputSchema.extend({ orderIds: z.array(idSchema).min(1).max(100) });

export const orderSearchQuerySchema = pageQuerySchema.extend({
  text: createTextSchema(80).optional().describe("An order number, or part of a member's name"),
  memberId: idSchema.optional(),
});

const orderLineSchema = z
  .object({
    itemId: idSchema,
    name: z.string(),
    options: z.array(z.object({ choiceId: idSchema, groupName: z.string(), name: z.string(), priceDelta: z.int() })),
    unitPrice: amountSchema,
    quantity: z.int(),
    note: z.string(),
  })
  .meta({ id: 'OrderLine' });

const orderDeliverySchema = z
  .object({
    address: z.string(),
    coordinates: coordinatesSchema.nullable(),
    distanceMeters: z.int().nullable(),
    instructions: z.string().nullable(),
    phone: z.string().nullable(),
  })
  .meta({ id: 'OrderDelivery' });

export const orderTotalsSchema = z.object({
  subtotal: amountSchema,
  discount: amountSchema,
  deliveryFee: amountSchema,
  total: amountSchema,
});

const baseOrderSchema = orderTotalsSchema.extend({
  id: idSchema,
  number: z.int(),
  businessDate: dateSchema,
  mode: orderModeSchema,
  status: orderStatusSchema,
  statusSequence: z.array(orderStatusSchema),
  statusReason: z.string().nullable(),
  diningTableLabel: z.string().nullable(),
  delivery: orderDeliverySchema.nullable(),
  note: z.string(),
  lines: z.array(orderLineSchema),
  couponTitle: z.string().nullable(),
  paid: z.boolean(),
  paymentMethod: paymentMethodSchema.nullable(),
  refundedTotal: amountSchema,
  scheduledFor: instantSchema.nullable(),
  dueAt: instantSchema,
  createdAt: instantSchema,
});

export const orderSchema = baseOrderSchema
  .extend({
    isManual: z.boolean(),
    diningTableId: idSchema.nullable(),
    memberName: z.string().nullable().describe('Null without a member; empty for a deleted member'),
  })
  .meta({ id: 'Order' });

export const memberOrderSchema = baseOrderSchema
  .extend({ points: z.int().describe('Earned when the order is paid and completed') })
  .meta({ id: 'MemberOrder' });

const orderEventSchema = z
  .object({
    type: z.enum(ORDER_EVENT_TYPES),
    status: orderStatusSchema,
    amount: z.int().nullable(),
    paymentMethod: paymentMethodSchema.nullable(),
    reason: z.string().nullable(),
    staffName: z.string().nullable(),
    occurredAt: instantSchema,
  })
  .meta({ id: 'OrderEvent' });

export const orderDetailSchema = orderSchema
  .extend({
    member: memberSummarySchema.nullable(),
    isFromVerifiedDevice: z.boolean().describe('If true, a balance payment needs no proof of identity'),
    events: z.array(orderEventSchema),
  })
  .meta({ id: 'OrderDetail' });

export const orderBoardSchema = z
  .object({ businessDate: dateSchema, orders: z.array(orderSchema) })
  .meta({ id: 'OrderBoard' });

export type StatusInput = z.output<typeof statusInputSchema>;
export type PaymentInput = z.output<typeof paymentInputSchema>;
export type BalancePaymentInput = z.output<typeof balancePaymentInputSchema>;
export type RefundInput = z.output<typeof refundInputSchema>;
export type WriteOffInput = z.output<typeof writeOffInputSchema>;
export type TableBillInput = z.output<typeof tableBillInputSchema>;
export type OrderSearchQuery = z.output<typeof orderSearchQuerySchema>;
export type OrderLine = z.output<typeof orderLineSchema>;
export type OrderDelivery = z.output<typeof orderDeliverySchema>;
export type BaseOrder = z.output<typeof baseOrderSchema>;
export type Order = z.output<typeof orderSchema>;
export type MemberOrder = z.output<typeof memberOrderSchema>;
export type OrderEvent = z.output<typeof orderEventSchema>;
export type OrderDetail = z.output<typeof orderDetailSchema>;
export type OrderBoard = z.output<typeof orderBoardSchema>;
