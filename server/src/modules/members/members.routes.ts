import { defineRoute } from '../../http/defineRoute.js';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { memberParamsSchema, memberSummarySchema } from './members.schemas.js';
import { getMember, searchMembers } from './members.service.js';

export const membersRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/members',
      operationId: 'searchMembers',
      summary: 'List members, latest visit first',
      accessRule: ['members.view'],
      tags: ['Members'],
      querySchema: pageQuerySchema,
      responseSchema: createPageSchema(memberSummarySchema),
    },
    ({ context, caller, query }) => searchMembers(context, caller, query.offset),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/members/:memberId',
      operationId: 'getMember',
      summary: 'Get a member',
      accessRule: ['members.view'],
      tags: ['Members'],
      paramsSchema: memberParamsSchema,
      responseSchema: memberSummarySchema,
    },
    ({ context, caller, params }) => getMember(context, caller, params.memberId),
  ),
];
