import { defineRoute } from '../../http/defineRoute.js';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { cancelMemberOrder, getMemberOrder, listMemberOrders } from './memberOrders.service.js';
import { memberOrderSchema, orderParamsSchema } from './orders.schemas.js';

export const memberOrdersRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/member/orders',
      operationId: 'listMemberOrders',
      summary: 'List the orders that this device may see, newest first',
      accessRule: 'member',
      tags: ['Orders'],
      querySchema: pageQuerySchema,
      responseSchema: createPageSchema(memberOrderSchema),
    },
    ({ context, caller, query }) => listMemberOrders(context, caller, query.offset),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/member/orders/:orderId',
      operationId: 'getMemberOrder',
      summary: "Get one of the member's orders",
      accessRule: 'member',
      tags: ['Orders'],
      paramsSchema: orderParamsSchema,
      responseSchema: memberOrderSchema,
    },
    ({ context, caller, params }) => getMemberOrder(context, caller, params.orderId),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/member/orders/:orderId/cancellation',
      operationId: 'cancelMemberOrder',
      summary: 'Cancel a pending order',
      accessRule: 'member',
      tags: ['Orders', 'Marketing'],
      idempotent: true,
      paramsSchema: orderParamsSchema,
      responseSchema: memberOrderSchema,
    },
    ({ context, caller, params, idempotencyScope }) =>
      cancelMemberOrder(context, caller, params.orderId, idempotencyScope),
  ),
];
