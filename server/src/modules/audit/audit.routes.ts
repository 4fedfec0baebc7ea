import { defineRoute } from '../../http/defineRoute.js';
import { createPageSchema } from '../../http/pagination.js';
import { auditEntrySchema, auditQuerySchema } from './audit.schemas.js';
import { listAuditEntries } from './audit.service.js';

export const auditRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/audit-entries',
      operationId: 'listAuditEntries',
      summary: 'List changes to money, members, staff and settings, newest first',
      accessRule: ['staff.manage'],
      tags: ['Audit'],
      querySchema: auditQuerySchema,
      responseSchema: createPageSchema(auditEntrySchema),
    },
    ({ context, caller, query }) => listAuditEntries(context, caller, query),
  ),
];
