import { defineRoute } from '../../http/defineRoute.js';
import { pageQuerySchema } from '../../http/pagination.js';
import {
  dayClosingInputSchema,
  dayClosingPageSchema,
  dayClosingSchema,
  daySummaryQuerySchema,
  daySummarySchema,
} from './dayClosings.schemas.js';
import { createDayClosing, getDaySummary, listDayClosings } from './dayClosings.service.js';

export const dayClosingsRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/day-summary',
      operationId: 'getDaySummary',
      summary: "Get a day's payment totals, cash totals and closing",
      accessRule: ['accounts.edit'],
      tags: ['Ledger', 'Orders'],
      querySchema: daySummaryQuerySchema,
      responseSchema: daySummarySchema,
    },
    ({ context, caller, query }) => getDaySummary(context, caller, query.businessDate),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/day-closings',
      operationId: 'listDayClosings',
      summary: 'List past closings, newest first',
      accessRule: ['accounts.edit'],
      tags: ['Ledger'],
      querySchema: pageQuerySchema,
      responseSchema: dayClosingPageSchema,
    },
    ({ context, caller, query }) => listDayClosings(context, caller, query.offset),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/day-closings',
      operationId: 'createDayClosing',
      summary: "Save a day's cash count",
      accessRule: ['accounts.edit'],
      tags: ['Ledger', 'Audit'],
      idempotent: true,
      bodySchema: dayClosingInputSchema,
      responseSchema: dayClosingSchema,
    },
    ({ context, caller, body, idempotencyScope }) => createDayClosing(context, caller, body, idempotencyScope),
  ),
];
