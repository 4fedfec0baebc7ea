import { defineRoute } from '../../http/defineRoute.js';
import { createPageSchema } from '../../http/pagination.js';
import {
  balancePaymentInputSchema,
  orderBoardSchema,
  orderDetailSchema,
  orderParamsSchema,
  orderSchema,
  orderSearchQuerySchema,
  paymentInputSchema,
  refundInputSchema,
  statusInputSchema,
  tableBillInputSchema,
  tableBillParamsSchema,
  writeOffInputSchema,
} from './orders.schemas.js';
import { getOrderDetail, listOrders } from './orders.service.js';
import { recordPayment } from './payOrder.js';
import { payOrderByBalance } from './payOrderByBalance.js';
import { payTableBill } from './payTableBill.js';
import { refundOrder } from './refundOrder.js';
import { searchOrders } from './searchOrders.js';
import { updateOrderStatus } from './updateOrderStatus.js';
import { writeOffOrder } from './writeOffOrder.js';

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
      tags: ['Orders', 'Members', 'Ledger', 'Marketing'],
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
      tags: ['Orders', 'Members', 'Ledger', 'Marketing'],
      idempotent: true,
      paramsSchema: orderParamsSchema,
      bodySchema: paymentInputSchema,
      responseSchema: orderDetailSchema,
    },
    ({ context, caller, params, body, idempotencyScope }) =>
      recordPayment(context, caller, params.orderId, body, idempotencyScope),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/orders/:orderId/balance-payment',
      operationId: 'payOrderByBalance',
      summary: "Pay an order from its member's balance",
      accessRule: ['orders.manage'],
      tags: ['Orders', 'Members', 'Ledger', 'Audit', 'Marketing'],
      idempotent: true,
      paramsSchema: orderParamsSchema,
      bodySchema: balancePaymentInputSchema,
      responseSchema: orderDetailSchema,
    },
    ({ context, caller, params, body, idempotencyScope }) =>
      payOrderByBalance(context, caller, params.orderId, body, idempotencyScope),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/orders/:orderId/refunds',
      operationId: 'refundOrder',
      summary: 'Refund part or all of a completed order to its original payment method',
      accessRule: ['accounts.edit'],
      tags: ['Orders', 'Members', 'Ledger', 'Marketing', 'Audit'],
      idempotent: true,
      paramsSchema: orderParamsSchema,
      bodySchema: refundInputSchema,
      responseSchema: orderDetailSchema,
    },
    ({ context, caller, params, body, idempotencyScope }) =>
      refundOrder(context, caller, params.orderId, body, idempotencyScope),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/orders/:orderId/write-off',
      operationId: 'writeOffOrder',
      summary: 'Write off an unpaid order',
      accessRule: ['accounts.edit'],
      tags: ['Orders', 'Ledger', 'Marketing', 'Audit'],
      idempotent: true,
      paramsSchema: orderParamsSchema,
      bodySchema: writeOffInputSchema,
      responseSchema: orderDetailSchema,
    },
    ({ context, caller, params, body, idempotencyScope }) =>
      writeOffOrder(context, caller, params.orderId, body, idempotencyScope),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/dining-tables/:diningTableId/payments',
      operationId: 'payTableBill',
      summary: 'Pay the selected orders of a dining table in one transaction',
      accessRule: ['orders.manage'],
      tags: ['Orders', 'Members', 'Ledger', 'Marketing'],
      idempotent: true,
      paramsSchema: tableBillParamsSchema,
      bodySchema: tableBillInputSchema,
    },
    ({ context, caller, params, body, idempotencyScope }) =>
      payTableBill(context, caller, params.diningTableId, body, idempotencyScope),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/order-search',
      operationId: 'searchOrders',
      summary: 'Search the orders of all dates, newest first',
      accessRule: ['orders.manage', 'accounts.edit', 'members.view'],
      tags: ['Orders'],
      querySchema: orderSearchQuerySchema,
      responseSchema: createPageSchema(orderSchema),
    },
    ({ context, caller, query }) => searchOrders(context, caller, query),
  ),
];
