import { defineRoute } from '../../http/defineRoute.js';
import {
  diningTableInputSchema,
  diningTableListSchema,
  diningTableParamsSchema,
  diningTableRangeSchema,
  diningTableSchema,
  diningTableTokenParamsSchema,
  publicDiningTableSchema,
} from './diningTables.schemas.js';
import {
  createDiningTable,
  createDiningTableRange,
  deleteDiningTable,
  getDiningTableByToken,
  listDiningTables,
  renameDiningTable,
  replaceDiningTableToken,
} from './diningTables.service.js';

export const diningTablesRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/dining-tables',
      operationId: 'listDiningTables',
      summary: 'List the dining tables in natural order of their labels',
      accessRule: 'staff',
      tags: ['DiningTables'],
      responseSchema: diningTableListSchema,
    },
    ({ context, caller }) => listDiningTables(context, caller),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/dining-tables',
      operationId: 'createDiningTable',
      summary: 'Add a dining table',
      accessRule: ['staff.manage'],
      tags: ['DiningTables'],
      idempotent: true,
      bodySchema: diningTableInputSchema,
      responseSchema: diningTableSchema,
    },
    ({ context, caller, body, idempotencyScope }) => createDiningTable(context, caller, body.label, idempotencyScope),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/dining-table-ranges',
      operationId: 'createDiningTableRange',
      summary: 'Add a dining table for each number of a range that has none',
      accessRule: ['staff.manage'],
      tags: ['DiningTables'],
      idempotent: true,
      bodySchema: diningTableRangeSchema,
    },
    ({ context, caller, body, idempotencyScope }) => createDiningTableRange(context, caller, body, idempotencyScope),
  ),
  defineRoute(
    {
      method: 'patch',
      path: '/dining-tables/:diningTableId',
      operationId: 'renameDiningTable',
      summary: "Change a dining table's label and keep its token",
      accessRule: ['staff.manage'],
      tags: ['DiningTables'],
      paramsSchema: diningTableParamsSchema,
      bodySchema: diningTableInputSchema,
      responseSchema: diningTableSchema,
    },
    ({ context, caller, params, body }) => renameDiningTable(context, caller, params.diningTableId, body.label),
  ),
  defineRoute(
    {
      method: 'delete',
      path: '/dining-tables/:diningTableId',
      operationId: 'deleteDiningTable',
      summary: 'Remove a dining table; its orders keep their label',
      accessRule: ['staff.manage'],
      tags: ['DiningTables'],
      paramsSchema: diningTableParamsSchema,
    },
    ({ context, caller, params }) => deleteDiningTable(context, caller, params.diningTableId),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/dining-tables/:diningTableId/token',
      operationId: 'replaceDiningTableToken',
      summary: "Replace a dining table's token, which invalidates its printed QR code",
      accessRule: ['staff.manage'],
      tags: ['DiningTables', 'Audit'],
      paramsSchema: diningTableParamsSchema,
      responseSchema: diningTableSchema,
    },
    ({ context, caller, params }) => replaceDiningTableToken(context, caller, params.diningTableId),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/public/stores/:storeSlug/dining-tables/:diningTableToken',
      operationId: 'getDiningTableByToken',
      summary: 'Get the label of the dining table whose QR code was scanned',
      accessRule: 'public',
      tags: ['DiningTables'],
      paramsSchema: diningTableTokenParamsSchema,
      responseSchema: publicDiningTableSchema,
    },
    ({ context, params }) => getDiningTableByToken(context, params.storeSlug, params.diningTableToken),
  ),
];
