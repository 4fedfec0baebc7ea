import { defineRoute } from '../../http/defineRoute.js';
import { periodQuerySchema } from '../../http/periodSchemas.js';
import { reportSchema } from './reports.schemas.js';
import { getReport } from './reports.service.js';

export const reportsRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/report',
      operationId: 'getReport',
      summary: 'Get every report section for a period, compared with the period before',
      accessRule: ['reports.view'],
      tags: ['Ledger'],
      querySchema: periodQuerySchema,
      responseSchema: reportSchema,
    },
    ({ context, caller, query }) => getReport(context, caller, query),
  ),
];
