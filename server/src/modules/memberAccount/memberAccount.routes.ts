import { defineRoute } from '../../http/defineRoute.js';
import { storeSlugParamsSchema } from '../../http/schemas.js';
import { bearerTokenSchema } from '../auth/auth.schemas.js';
import { registrationInputSchema } from './memberAccount.schemas.js';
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
];
