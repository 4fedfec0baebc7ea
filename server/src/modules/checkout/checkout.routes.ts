import { defineRoute } from '../../http/defineRoute.js';
import { storeSlugParamsSchema } from '../../http/schemas.js';
import { memberOrderSchema, orderDetailSchema } from '../orders/orders.schemas.js';
import {
  guestQuoteInputSchema,
  manualOrderInputSchema,
  manualQuoteInputSchema,
  memberOrderInputSchema,
  memberQuoteInputSchema,
  orderSubmissionParamsSchema,
  orderSubmissionSchema,
  quoteSchema,
} from './checkout.schemas.js';
import { createManualOrder } from './createManualOrder.js';
import { createMemberOrder, getOrderSubmission } from './createMemberOrder.js';
import { quoteGuestOrder, quoteManualOrder, quoteMemberOrder } from './quoteOrder.js';

export const checkoutRoutes = [
  defineRoute(
    {
      method: 'post',
      path: '/public/stores/:storeSlug/quotes',
      operationId: 'quoteGuestOrder',
      summary: 'Price a cart before registration',
      accessRule: 'public',
      tags: [],
      paramsSchema: storeSlugParamsSchema,
      bodySchema: guestQuoteInputSchema,
      responseSchema: quoteSchema,
    },
    ({ context, params, body }) => quoteGuestOrder(context, params.storeSlug, body),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/member/quotes',
      operationId: 'quoteMemberOrder',
      summary: "Price a member's cart",
      accessRule: 'member',
      tags: [],
      bodySchema: memberQuoteInputSchema,
      responseSchema: quoteSchema,
    },
    ({ context, caller, body }) => quoteMemberOrder(context, caller, body),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/quotes',
      operationId: 'quoteManualOrder',
      summary: 'Price a manual order',
      accessRule: ['orders.manage'],
      tags: [],
      bodySchema: manualQuoteInputSchema,
      responseSchema: quoteSchema,
    },
    ({ context, caller, body }) => quoteManualOrder(context, caller, body),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/member/orders',
      operationId: 'createOrder',
      summary: "Submit a member's order",
      accessRule: 'member',
      tags: ['Orders', 'Marketing'],
      idempotent: true,
      bodySchema: memberOrderInputSchema,
      responseSchema: memberOrderSchema,
    },
    ({ context, caller, body, idempotencyScope }) => createMemberOrder(context, caller, body, idempotencyScope),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/orders',
      operationId: 'createManualOrder',
      summary: 'Enter an order, with or without a member',
      accessRule: ['orders.manage'],
      tags: ['Orders', 'Members', 'Marketing'],
      idempotent: true,
      bodySchema: manualOrderInputSchema,
      responseSchema: orderDetailSchema,
    },
    ({ context, caller, body, idempotencyScope }) => createManualOrder(context, caller, body, idempotencyScope),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/member/order-submissions/:idempotencyKey',
      operationId: 'getOrderSubmission',
      summary: 'Get the id of the order that this device submitted with an Idempotency-Key',
      accessRule: 'member',
      tags: ['Orders'],
      paramsSchema: orderSubmissionParamsSchema,
      responseSchema: orderSubmissionSchema,
    },
    ({ context, caller, params }) => getOrderSubmission(context, caller, params.idempotencyKey),
  ),
];
