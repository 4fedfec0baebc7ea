import { z } from 'zod';
import { defineRoute } from '../../http/defineRoute.js';
import {
  audienceSchema,
  couponBatchSchema,
  couponTemplateInputSchema,
  couponTemplateParamsSchema,
  couponTemplateSchema,
  segmentCountsSchema,
} from './coupons.schemas.js';
import {
  archiveCouponTemplate,
  createCouponTemplate,
  listCouponTemplates,
  updateCouponTemplate,
} from './couponTemplates.service.js';
import { issueCoupons } from './issueCoupons.js';
import { getSegmentCounts } from './segments.service.js';

export const couponTemplatesRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/coupon-templates',
      operationId: 'listCouponTemplates',
      summary: 'List the coupon templates that are not archived, with their usage',
      accessRule: ['marketing.send'],
      tags: ['Marketing'],
      responseSchema: z.array(couponTemplateSchema),
    },
    ({ context, caller }) => listCouponTemplates(context, caller),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/coupon-templates',
      operationId: 'createCouponTemplate',
      summary: 'Create a coupon template',
      accessRule: ['marketing.send'],
      tags: ['Marketing'],
      idempotent: true,
      bodySchema: couponTemplateInputSchema,
      responseSchema: couponTemplateSchema,
    },
    ({ context, caller, body, idempotencyScope }) => createCouponTemplate(context, caller, body, idempotencyScope),
  ),
  defineRoute(
    {
      method: 'put',
      path: '/coupon-templates/:couponTemplateId',
      operationId: 'updateCouponTemplate',
      summary: 'Change the terms of coupons issued from now on',
      accessRule: ['marketing.send'],
      tags: ['Marketing'],
      paramsSchema: couponTemplateParamsSchema,
      bodySchema: couponTemplateInputSchema,
      responseSchema: couponTemplateSchema,
    },
    ({ context, caller, params, body }) => updateCouponTemplate(context, caller, params.couponTemplateId, body),
  ),
  defineRoute(
    {
      method: 'delete',
      path: '/coupon-templates/:couponTemplateId',
      operationId: 'archiveCouponTemplate',
      summary: 'Archive a coupon template; issued coupons stay valid',
      accessRule: ['marketing.send'],
      tags: ['Marketing'],
      paramsSchema: couponTemplateParamsSchema,
    },
    ({ context, caller, params }) => archiveCouponTemplate(context, caller, params.couponTemplateId),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/segment-counts',
      operationId: 'getSegmentCounts',
      summary: 'Count the members of each segment',
      accessRule: ['marketing.send'],
      tags: ['Members'],
      responseSchema: segmentCountsSchema,
    },
    ({ context, caller }) => getSegmentCounts(context, caller),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/coupon-templates/:couponTemplateId/batches',
      operationId: 'issueCoupons',
      summary: 'Issue one coupon to each member of a segment',
      accessRule: ['marketing.send'],
      tags: ['Marketing'],
      idempotent: true,
      paramsSchema: couponTemplateParamsSchema,
      bodySchema: audienceSchema,
      responseSchema: couponBatchSchema,
    },
    ({ context, caller, params, body, idempotencyScope }) =>
      issueCoupons(context, caller, params.couponTemplateId, body, idempotencyScope),
  ),
];
