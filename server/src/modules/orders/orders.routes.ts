import { defineRoute } from '../../http/defineRoute.js';
import {
  orderBoardSchema,
  orderDetailSchema,
  orderParamsSchema,
  paymentInputSchema,
  statusInputSchema,
} from './orders.schemas.js';
import { getOrderDetail, listOrders } from './orders.service.js';
import { recordPayment } from './payOrder.js';
import { updateOrderStatus } from './updateOrderStatus.js';

export const ordersRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/orders',
      operationId: 'listOrders',
      summary: "List today's orders and every open or unpaid order",
      accessRule: ['orders.manage'],
      tags: ['Orders'],
      responseSchema: orderBoardSchema,
    },
    ({ context, caller }) => listOrders(context, caller),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/orders/:orderId',
      operationId: 'getOrder',
      summary: 'Get an order with its member and history',
      accessRule: ['orders.manage', 'accounts.edit', 'members.view'],
      tags: ['Orders', 'Members'],
      paramsSchema: orderParamsSchema,
      responseSchema: orderDetailSchema,
    },
    ({ context, caller, params }) => getOrderDetail(context.database, caller, params.orderId),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/orders/:orderId/status',
      operationId: 'updateOrderStatus',
      summary: "Change an order's status",
      accessRule: ['orders.manage'],
      tags: ['Orders', 'Members', 'Ledger'],
      idempotent: true,
      paramsSchema: orderParamsSchema,
      bodySchema: statusInputSchema,
      responseSchema: orderDetailSchema,
    },
    ({ context, caller, params, body, idempotencyScope }) =>
      updateOrderStatus(context, caller, params.orderId, body, idempotencyScope),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/orders/:orderId/payment',
      operationId: 'recordPayment',
      summary: 'Record the payment of an order',
      accessRule: ['orders.manage'],
      tags: ['Orders', 'Members', 'Ledger'],
      idempotent: true,
      paramsSchema: orderParamsSchema,
      bodySchema: paymentInputSchema,
      responseSchema: orderDetailSchema,
    },
    ({ context, caller, params, body, idempotencyScope }) =>
      recordPayment(context, caller, params.orderId, body, idempotencyScope),
  ),
];
