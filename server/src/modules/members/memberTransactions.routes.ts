import { defineRoute } from '../../http/defineRoute.js';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { adjustMember } from './adjustMember.js';
import { createPayout, createTopUp, voidTopUp } from './memberBalance.service.js';
import { listBalanceTransactions, listPointTransactions } from './memberHistory.service.js';
import { memberDetailSchema, memberParamsSchema } from './members.schemas.js';
import {
  adjustmentInputSchema,
  balanceTransactionSchema,
  payoutInputSchema,
  pointTransactionSchema,
  topUpInputSchema,
  topUpParamsSchema,
  topUpVoidInputSchema,
} from './memberTransactions.schemas.js';

export const memberTransactionsRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/members/:memberId/point-transactions',
      operationId: 'listPointTransactions',
      summary: "List the changes to a member's points, newest first",
      accessRule: ['members.view'],
      tags: ['Members'],
      paramsSchema: memberParamsSchema,
      querySchema: pageQuerySchema,
      responseSchema: createPageSchema(pointTransactionSchema),
    },
    ({ context, caller, params, query }) => listPointTransactions(context, caller, params.memberId, query.offset),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/members/:memberId/balance-transactions',
      operationId: 'listBalanceTransactions',
      summary: "List the changes to a member's balance, newest first",
      accessRule: ['members.view'],
      tags: ['Members'],
      paramsSchema: memberParamsSchema,
      querySchema: pageQuerySchema,
      responseSchema: createPageSchema(balanceTransactionSchema),
    },
    ({ context, caller, params, query }) => listBalanceTransactions(context, caller, params.memberId, query.offset),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/members/:memberId/point-adjustments',
      operationId: 'adjustMemberPoints',
      summary: 'Add or remove points, with a reason',
      accessRule: ['members.adjust'],
      tags: ['Members', 'Audit'],
      idempotent: true,
      paramsSchema: memberParamsSchema,
      bodySchema: adjustmentInputSchema,
      responseSchema: memberDetailSchema,
    },
    ({ context, caller, params, body, idempotencyScope }) =>
      adjustMember(context, caller, params.memberId, { ...body, field: 'points' }, idempotencyScope),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/members/:memberId/balance-adjustments',
      operationId: 'adjustMemberBalance',
      summary: 'Correct a balance, with a reason and without a payment',
      accessRule: ['members.adjust'],
      tags: ['Members', 'Audit'],
      idempotent: true,
      paramsSchema: memberParamsSchema,
      bodySchema: adjustmentInputSchema,
      responseSchema: memberDetailSchema,
    },
    ({ context, caller, params, body, idempotencyScope }) =>
      adjustMember(context, caller, params.memberId, { ...body, field: 'balance' }, idempotencyScope),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/members/:memberId/top-ups',
      operationId: 'createTopUp',
      summary: 'Take money for a balance, with an optional bonus',
      accessRule: ['members.adjust'],
      tags: ['Members', 'Ledger', 'Audit'],
      idempotent: true,
      paramsSchema: memberParamsSchema,
      bodySchema: topUpInputSchema,
      responseSchema: memberDetailSchema,
    },
    ({ context, caller, params, body, idempotencyScope }) =>
      createTopUp(context, caller, params.memberId, body, idempotencyScope),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/members/:memberId/top-ups/:topUpId/void',
      operationId: 'voidTopUp',
      summary: 'Reverse a top-up and its bonus while the balance covers both',
      accessRule: ['members.adjust'],
      tags: ['Members', 'Ledger', 'Audit'],
      idempotent: true,
      paramsSchema: topUpParamsSchema,
      bodySchema: topUpVoidInputSchema,
      responseSchema: memberDetailSchema,
    },
    ({ context, caller, params, body, idempotencyScope }) => voidTopUp(context, caller, params, body, idempotencyScope),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/members/:memberId/payouts',
      operationId: 'createPayout',
      summary: 'Pay a balance out, except for its bonus',
      accessRule: ['members.adjust'],
      tags: ['Members', 'Ledger', 'Audit'],
      idempotent: true,
      paramsSchema: memberParamsSchema,
      bodySchema: payoutInputSchema,
      responseSchema: memberDetailSchema,
    },
    ({ context, caller, params, body, idempotencyScope }) =>
      createPayout(context, caller, params.memberId, body, idempotencyScope),
  ),
];
