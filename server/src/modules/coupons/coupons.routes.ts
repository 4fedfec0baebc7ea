import { z } from 'zod';
import { defineRoute } from '../../http/defineRoute.js';
import { memberParamsSchema } from '../members/members.schemas.js';
import {
  couponSchema,
  couponTemplateParamsSchema,
  redemptionInputSchema,
  rewardCatalogSchema,
} from './coupons.schemas.js';
import { listCouponsOfMember, listMemberCoupons } from './coupons.service.js';
import { getRewardCatalog, redeemReward } from './rewards.service.js';

export const couponsRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/members/:memberId/coupons',
      operationId: 'listCouponsOfMember',
      summary: "List a member's coupons, usable ones first",
      accessRule: ['orders.manage', 'members.view'],
      tags: ['Marketing'],
      paramsSchema: memberParamsSchema,
      responseSchema: z.array(couponSchema),
    },
    ({ context, caller, params }) => listCouponsOfMember(context, caller, params.memberId),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/member/coupons',
      operationId: 'listMemberCoupons',
      summary: 'List the coupons that this device may see, usable ones first',
      accessRule: 'member',
      tags: ['Marketing', 'Members'],
      responseSchema: z.array(couponSchema),
    },
    ({ context, caller }) => listMemberCoupons(context, caller),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/member/rewards',
      operationId: 'getRewardCatalog',
      summary: 'List the coupons that points can buy',
      accessRule: 'member',
      tags: ['Marketing', 'Members'],
      responseSchema: rewardCatalogSchema,
    },
    ({ context, caller }) => getRewardCatalog(context, caller),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/member/rewards/:couponTemplateId/redemptions',
      operationId: 'redeemReward',
      summary: 'Buy a coupon with points',
      accessRule: 'member',
      tags: ['Marketing', 'Members', 'Notifications'],
      idempotent: true,
      paramsSchema: couponTemplateParamsSchema,
      bodySchema: redemptionInputSchema,
      responseSchema: couponSchema,
    },
    ({ context, caller, params, body, idempotencyScope }) =>
      redeemReward(context, caller, params.couponTemplateId, body.expectedPointsCost, idempotencyScope),
  ),
];
