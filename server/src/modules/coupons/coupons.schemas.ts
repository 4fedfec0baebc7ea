import { z } from 'zod';
import { AUTOMATION_TRIGGERS, COUPON_STATUSES, MEMBER_SEGMENTS, RULE_SEGMENTS } from '../../domain/marketing.js';
import { MAX_AMOUNT } from '../../domain/money.js';
import { COUPON_TYPES } from '../../domain/pricing.js';
import { amountSchema, dateSchema, idSchema, instantSchema, nameSchema } from '../../http/schemas.js';
import { deliveryCountFields } from '../notifications/notifications.schemas.js';

const MAX_SELECTED_MEMBER_COUNT = 500;

export const couponTemplateParamsSchema = z.object({ couponTemplateId: idSchema });
export const automationTriggerSchema = z.enum(AUTOMATION_TRIGGERS).meta({ id: 'AutomationTrigger' });
const memberSegmentSchema = z.enum(MEMBER_SEGMENTS).meta({ id: 'MemberSegment' });

const couponTermFields = {
  title: nameSchema,
  type: z.enum(COUPON_TYPES).meta({ id: 'CouponType' }),
  value: z.int().min(1).max(MAX_AMOUNT).describe("A percentage, or an amount in the currency's minor unit"),
  minSpend: amountSchema,
};

const couponTemplateFields = {
  ...couponTermFields,
  validDays: z.int().min(1).max(365).describe('Local days after the day of issue'),
  pointsCost: z.int().min(1).max(MAX_AMOUNT).nullable().describe('When set, members can buy the coupon with points'),
};

export const couponTemplateInputSchema = z
  .object(couponTemplateFields)
  .refine(({ type, value }) => type === 'amount' || value <= 100, {
    path: ['value'],
    message: 'must be at most 100 when type is percent',
  })
  .meta({ id: 'CouponTemplateInput' });

export const couponTemplateSchema = z
  .object({
    id: idSchema,
    ...couponTemplateFields,
    issuedCount: z.int(),
    usedCount: z.int(),
    salesTotal: z.int().describe('Total of the settled orders that used the coupon, net of refunds'),
    lastSegment: memberSegmentSchema.nullable().describe('The segment to which staff last issued the coupon'),
    automationTriggers: z.array(automationTriggerSchema).describe('The enabled automations that issue the coupon'),
  })
  .meta({ id: 'CouponTemplate' });

export const couponSchema = z
  .object({
    id: idSchema,
    ...couponTermFields,
    status: z.enum(COUPON_STATUSES).meta({ id: 'CouponStatus' }),
    expiresAt: instantSchema,
    lastValidDate: dateSchema,
  })
  .meta({ id: 'Coupon' });

export const segmentCountsSchema = z
  .object({ all: z.int(), new: z.int(), frequent: z.int(), inactive: z.int() })
  .meta({ id: 'SegmentCounts' });

export const audienceSchema = z
  .discriminatedUnion('segment', [
    z.object({ segment: z.enum(RULE_SEGMENTS) }),
    z.object({ segment: z.literal('selected'), memberIds: z.array(idSchema).min(1).max(MAX_SELECTED_MEMBER_COUNT) }),
  ])
  .meta({ id: 'Audience' });

export const couponBatchSchema = z
  .object({ id: idSchema, segment: memberSegmentSchema, ...deliveryCountFields })
  .meta({ id: 'CouponBatch' });

const rewardSchema = z.object({ id: idSchema, ...couponTemplateFields, pointsCost: z.int() }).meta({ id: 'Reward' });

export const rewardCatalogSchema = z
  .object({
    points: z.int().nullable().describe('Null where this device may not see points'),
    redemptionAccess: z.enum(['allowed', 'device_not_verified', 'member_pin_required']),
    rewards: z.array(rewardSchema).describe('Lowest pointsCost first'),
  })
  .meta({ id: 'RewardCatalog' });

export const redemptionInputSchema = z.object({ expectedPointsCost: z.int().min(1).max(MAX_AMOUNT) });

export type CouponTemplateInput = z.output<typeof couponTemplateInputSchema>;
export type CouponTemplate = z.output<typeof couponTemplateSchema>;
export type Coupon = z.output<typeof couponSchema>;
export type SegmentCounts = z.output<typeof segmentCountsSchema>;
export type Audience = z.output<typeof audienceSchema>;
export type CouponBatch = z.output<typeof couponBatchSchema>;
export type Reward = z.output<typeof rewardSchema>;
export type RewardCatalog = z.output<typeof rewardCatalogSchema>;
