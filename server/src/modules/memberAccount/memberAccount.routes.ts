import { defineRoute } from '../../http/defineRoute.js';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { storeSlugParamsSchema } from '../../http/schemas.js';
import { bearerTokenSchema } from '../auth/auth.schemas.js';
import { MEMBER_DELETION_TAGS } from '../members/deleteMember.js';
import {
  accountBalanceTransactionSchema,
  accountPointTransactionSchema,
  accountUpdateSchema,
  memberAccountSchema,
  memberCodeResponseSchema,
  memberPinInputSchema,
  registrationInputSchema,
} from './memberAccount.schemas.js';
import {
  deleteMemberAccount,
  getMemberAccount,
  listAccountBalanceTransactions,
  listAccountPointTransactions,
  signOutMember,
  updateMemberAccount,
} from './memberAccount.service.js';
import { createMemberCode } from './memberCodes.js';
import { setMemberPin, verifyDeviceByPin } from './memberPin.service.js';
import { registerMember } from './registerMember.js';

export const memberAccountRoutes = [
  defineRoute(
    {
      method: 'post',
      path: '/public/stores/:storeSlug/members',
      operationId: 'registerMember',
      summary: 'Register a member, or sign a known phone in',
      accessRule: 'public',
      tags: [],
      paramsSchema: storeSlugParamsSchema,
      bodySchema: registrationInputSchema,
      responseSchema: bearerTokenSchema,
    },
    ({ context, params, body, language, ipAddress }) =>
      registerMember(context, params.storeSlug, body, language, ipAddress),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/member/account',
      operationId: 'getMemberAccount',
      summary: 'Get as much of the account as this device may see',
      accessRule: 'member',
      tags: ['Members'],
      responseSchema: memberAccountSchema,
    },
    ({ caller }) => getMemberAccount(caller),
  ),
  defineRoute(
    {
      method: 'patch',
      path: '/member/account',
      operationId: 'updateMemberAccount',
      summary: 'Switch notifications or, on a verified device, edit the profile',
      accessRule: 'member',
      tags: ['Members', 'Orders', 'Reservations'],
      bodySchema: accountUpdateSchema,
      responseSchema: memberAccountSchema,
    },
    ({ context, caller, body }) => updateMemberAccount(context, caller, body),
  ),
  defineRoute(
    {
      method: 'delete',
      path: '/member/account',
      operationId: 'deleteMemberAccount',
      summary: 'Delete the account from a verified device',
      accessRule: 'member',
      tags: MEMBER_DELETION_TAGS,
    },
    ({ context, caller }) => deleteMemberAccount(context, caller),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/member/point-transactions',
      operationId: 'listAccountPointTransactions',
      summary: 'List the changes to the points on a verified device, newest first',
      accessRule: 'member',
      tags: ['Members'],
      querySchema: pageQuerySchema,
      responseSchema: createPageSchema(accountPointTransactionSchema),
    },
    ({ context, caller, query }) => listAccountPointTransactions(context, caller, query.offset),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/member/balance-transactions',
      operationId: 'listAccountBalanceTransactions',
      summary: 'List the changes to the balance on a verified device, newest first',
      accessRule: 'member',
      tags: ['Members'],
      querySchema: pageQuerySchema,
      responseSchema: createPageSchema(accountBalanceTransactionSchema),
    },
    ({ context, caller, query }) => listAccountBalanceTransactions(context, caller, query.offset),
  ),
  defineRoute(
    {
      method: 'put',
      path: '/member/pin',
      operationId: 'setMemberPin',
      summary: 'Set or replace the memberPin from a verified device',
      accessRule: 'member',
      tags: ['Members', 'Marketing'],
      bodySchema: memberPinInputSchema,
    },
    ({ context, caller, body }) => setMemberPin(context, caller, body.memberPin),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/member/device/verification',
      operationId: 'verifyDeviceByPin',
      summary: 'Verify this device with the memberPin',
      accessRule: 'member',
      tags: ['Members', 'Orders', 'Reservations', 'Marketing', 'Notifications'],
      bodySchema: memberPinInputSchema,
    },
    ({ context, caller, body }) => verifyDeviceByPin(context, caller, body.memberPin),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/member/device/code',
      operationId: 'createMemberCode',
      summary: 'Replace the short-lived code that identifies this device to staff',
      accessRule: 'member',
      tags: [],
      responseSchema: memberCodeResponseSchema,
    },
    ({ context, caller }) => createMemberCode(context, caller),
  ),
  defineRoute(
    {
      method: 'delete',
      path: '/member/device',
      operationId: 'signOutMember',
      summary: 'Sign this device out',
      accessRule: 'member',
      tags: [],
    },
    ({ context, caller }) => signOutMember(context, caller),
  ),
];
