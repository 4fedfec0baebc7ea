import { defineRoute } from '../../http/defineRoute.js';
import { importMembers, previewMemberImport } from './importMembers.js';
import { importMenu, previewMenuImport } from './importMenu.js';
import {
  importOptionsSchema,
  importResultSchema,
  memberImportPreviewSchema,
  menuImportPreviewSchema,
} from './imports.schemas.js';
import { MAX_FILE_BYTES } from './parsing/limits.js';

const UPLOAD_ROUTE = { method: 'post', maxFileBytes: MAX_FILE_BYTES, querySchema: importOptionsSchema } as const;

export const importsRoutes = [
  defineRoute(
    {
      ...UPLOAD_ROUTE,
      path: '/imports/members/preview',
      operationId: 'previewMemberImport',
      summary: 'Report what importMembers would do. Without column indexes, columns are matched by header',
      accessRule: ['members.adjust'],
      tags: [],
      responseSchema: memberImportPreviewSchema,
    },
    ({ context, caller, file, query, language }) =>
      previewMemberImport(context, caller, { file, options: query, language }),
  ),
  defineRoute(
    {
      ...UPLOAD_ROUTE,
      path: '/imports/members',
      operationId: 'importMembers',
      summary: 'Add the members, opening balances and opening points of a CSV or xlsx file',
      accessRule: ['members.adjust'],
      tags: ['Members', 'Marketing', 'Ledger', 'Audit'],
      idempotent: true,
      responseSchema: importResultSchema,
    },
    ({ context, caller, file, query, language, idempotencyScope }) =>
      importMembers(context, caller, { file, options: query, language }, idempotencyScope),
  ),
  defineRoute(
    {
      ...UPLOAD_ROUTE,
      path: '/imports/menu/preview',
      operationId: 'previewMenuImport',
      summary: 'Report what importMenu would do. Without column indexes, columns are matched by header',
      accessRule: ['menu.edit'],
      tags: [],
      responseSchema: menuImportPreviewSchema,
    },
    ({ context, caller, file, query, language }) =>
      previewMenuImport(context, caller, { file, options: query, language }),
  ),
  defineRoute(
    {
      ...UPLOAD_ROUTE,
      path: '/imports/menu',
      operationId: 'importMenu',
      summary: 'Add the categories and items of a CSV or xlsx file',
      accessRule: ['menu.edit'],
      tags: ['Menu', 'Audit'],
      idempotent: true,
      responseSchema: importResultSchema,
    },
    ({ context, caller, file, query, language, idempotencyScope }) =>
      importMenu(context, caller, { file, options: query, language }, idempotencyScope),
  ),
];
