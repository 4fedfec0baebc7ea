import { defineRoute } from '../../http/defineRoute.js';
import { createPageSchema } from '../../http/pagination.js';
import { deleteMember, MEMBER_DELETION_TAGS } from './deleteMember.js';
import {
  deviceVerificationInputSchema,
  memberDetailSchema,
  memberInputSchema,
  memberLookupInputSchema,
  memberParamsSchema,
  memberSearchQuerySchema,
  memberSummarySchema,
  memberTotalsSchema,
  memberUpdateSchema,
} from './members.schemas.js';
import { createMember, getMemberDetail, updateMember } from './members.service.js';
import { getMemberTotals, lookUpMember, searchMembers } from './memberSearch.service.js';
import { verifyMemberDevice } from './verifyMemberDevice.js';

export const membersRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/members',
      operationId: 'searchMembers',
      summary: 'Search members by phone or name, latest visit first',
      accessRule: ['members.view'],
      tags: ['Members'],
      querySchema: memberSearchQuerySchema,
      responseSchema: createPageSchema(memberSummarySchema),
    },
    ({ context, caller, query }) => searchMembers(context, caller, query),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/member-totals',
      operationId: 'getMemberTotals',
      summary: 'Count members and sum their balances',
      accessRule: ['members.view'],
      tags: ['Members'],
      responseSchema: memberTotalsSchema,
    },
    ({ context, caller }) => getMemberTotals(context, caller),
  ),
  defineRoute(
    {
      // POST keeps the phone and the code out of URLs and client caches.
      method: 'post',
      path: '/member-lookups',
      operationId: 'lookUpMember',
      summary: 'Find one member by complete phone or member code',
      accessRule: ['orders.manage', 'members.view'],
      tags: [],
      bodySchema: memberLookupInputSchema,
      responseSchema: memberSummarySchema,
    },
    ({ context, caller, body }) => lookUpMember(context, caller, body),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/members',
      operationId: 'createMember',
      summary: 'Add a member',
      accessRule: ['members.adjust'],
      tags: ['Members', 'Marketing', 'Audit'],
      idempotent: true,
      bodySchema: memberInputSchema,
      responseSchema: memberDetailSchema,
    },
    ({ context, caller, body, language, idempotencyScope }) =>
      createMember(context, caller, body, language, idempotencyScope),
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
      responseSchema: memberDetailSchema,
    },
    ({ context, caller, params }) => getMemberDetail(context, caller, params.memberId),
  ),
  defineRoute(
    {
      method: 'patch',
      path: '/members/:memberId',
      operationId: 'updateMember',
      summary: "Edit a member; a new phone signs the member's devices out",
      accessRule: ['members.adjust'],
      tags: ['Members', 'Orders', 'Reservations', 'Audit'],
      paramsSchema: memberParamsSchema,
      bodySchema: memberUpdateSchema,
      responseSchema: memberDetailSchema,
    },
    ({ context, caller, params, body }) => updateMember(context, caller, params.memberId, body),
  ),
  defineRoute(
    {
      method: 'delete',
      path: '/members/:memberId',
      operationId: 'deleteMember',
      summary: "Erase a member's personal data and keep the amounts",
      accessRule: ['members.adjust'],
      tags: MEMBER_DELETION_TAGS,
      paramsSchema: memberParamsSchema,
    },
    ({ context, caller, params }) => deleteMember(context, caller, params.memberId),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/members/:memberId/device-verifications',
      operationId: 'verifyMemberDevice',
      summary: 'Verify the device that shows a member code, sign the others out and clear the memberPin',
      accessRule: ['members.adjust'],
      tags: ['Members', 'Orders', 'Audit'],
      idempotent: true,
      paramsSchema: memberParamsSchema,
      bodySchema: deviceVerificationInputSchema,
      responseSchema: memberDetailSchema,
    },
    ({ context, caller, params, body, idempotencyScope }) =>
      verifyMemberDevice(context, caller, params.memberId, body.memberCode, idempotencyScope),
  ),
];
