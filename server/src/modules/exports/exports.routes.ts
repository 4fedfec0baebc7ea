import { defineRoute } from '../../http/defineRoute.js';
import { periodQuerySchema } from '../../http/periodSchemas.js';
import { ledgerQuerySchema } from '../ledger/ledger.schemas.js';
import { exportLedger, exportMembers, exportMenu, exportOrders, exportReport } from './exports.service.js';

const CSV_ROUTE = { method: 'get', responseContentType: 'text/csv' } as const;

export const exportsRoutes = [
  defineRoute(
    {
      ...CSV_ROUTE,
      path: '/exports/members',
      operationId: 'exportMembers',
      summary: 'Export every member, in a form that importMembers reads',
      accessRule: ['members.adjust'],
      tags: ['Members'],
    },
    ({ context, caller, language }) => exportMembers(context, caller, language),
  ),
  defineRoute(
    {
      ...CSV_ROUTE,
      path: '/exports/menu',
      operationId: 'exportMenu',
      summary: 'Export every item, in a form that importMenu reads',
      accessRule: ['menu.edit'],
      tags: ['Menu'],
    },
    ({ context, caller, language }) => exportMenu(context, caller, language),
  ),
  defineRoute(
    {
      ...CSV_ROUTE,
      path: '/exports/orders',
      operationId: 'exportOrders',
      summary: 'Export the orders due in a period, one row per order line',
      accessRule: ['reports.view'],
      tags: ['Orders'],
      querySchema: periodQuerySchema,
    },
    ({ context, caller, language, query }) => exportOrders(context, caller, language, query),
  ),
  defineRoute(
    {
      ...CSV_ROUTE,
      path: '/exports/ledger',
      operationId: 'exportLedger',
      summary: 'Export the ledger entries that match a period and filters',
      accessRule: ['accounts.edit'],
      tags: ['Ledger'],
      querySchema: ledgerQuerySchema.omit({ offset: true }),
    },
    ({ context, caller, language, query }) => exportLedger(context, caller, language, query),
  ),
  defineRoute(
    {
      ...CSV_ROUTE,
      path: '/exports/report',
      operationId: 'exportReport',
      summary: 'Export every section of the report for a period',
      accessRule: ['reports.view'],
      tags: ['Ledger'],
      querySchema: periodQuerySchema,
    },
    ({ context, caller, language, query }) => exportReport(context, caller, language, query),
  ),
];
