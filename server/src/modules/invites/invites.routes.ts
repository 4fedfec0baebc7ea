import { defineRoute } from '../../http/defineRoute.js';
import {
  inviteCodeSchema,
  inviteInputSchema,
  inviteParamsSchema,
  inviteSchema,
  redemptionInputSchema,
} from './invites.schemas.js';
import { createInvite, listInvites, redeemInvite, revokeInvite } from './invites.service.js';

export const invitesRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/invites',
      operationId: 'listInvites',
      summary: 'List the invites that can still be used',
      accessRule: ['staff.manage'],
      tags: ['Staff'],
      responseSchema: inviteSchema.array(),
    },
    ({ context, caller }) => listInvites(context, caller),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/invites',
      operationId: 'createInvite',
      summary: 'Create a single-use invite code',
      accessRule: ['staff.manage'],
      tags: ['Staff', 'Audit'],
      bodySchema: inviteInputSchema,
      responseSchema: inviteCodeSchema,
    },
    ({ context, caller, body }) => createInvite(context, caller, body.roleId),
  ),
  defineRoute(
    {
      method: 'delete',
      path: '/invites/:inviteId',
      operationId: 'revokeInvite',
      summary: 'Revoke an invite',
      accessRule: ['staff.manage'],
      tags: ['Staff', 'Audit'],
      paramsSchema: inviteParamsSchema,
    },
    ({ context, caller, params }) => revokeInvite(context, caller, params.inviteId),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/invite-redemptions',
      operationId: 'redeemInvite',
      summary: "Join a store's staff with an invite code",
      accessRule: 'user',
      tags: ['Staff'],
      idempotent: true,
      bodySchema: redemptionInputSchema,
    },
    ({ context, caller, body, idempotencyScope }) => redeemInvite(context, caller, body, idempotencyScope),
  ),
];
