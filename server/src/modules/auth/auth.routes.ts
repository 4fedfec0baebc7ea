import { defineRoute } from '../../http/defineRoute.js';
import { bearerTokenSchema, sessionSchema, signInCodeInputSchema, signInInputSchema } from './auth.schemas.js';
import { getSession, sendSignInCode, signIn, signOut } from './auth.service.js';

export const authRoutes = [
  defineRoute(
    {
      method: 'post',
      path: '/sign-in-codes',
      operationId: 'sendSignInCode',
      summary: 'Email a one-time sign-in code',
      accessRule: 'public',
      tags: [],
      bodySchema: signInCodeInputSchema,
    },
    ({ context, body, language, ipAddress }) => sendSignInCode(context, body.email, language, ipAddress),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/session',
      operationId: 'signIn',
      summary: 'Exchange a sign-in code for a bearer token',
      accessRule: 'public',
      tags: [],
      bodySchema: signInInputSchema,
      responseSchema: bearerTokenSchema,
    },
    ({ context, body }) => signIn(context, body),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/session',
      operationId: 'getSession',
      summary: "Get the caller's store, role and permissions",
      accessRule: 'user',
      tags: ['Store', 'Staff'],
      responseSchema: sessionSchema,
    },
    ({ context, caller, language }) => getSession(context, caller, language),
  ),
  defineRoute(
    {
      method: 'delete',
      path: '/session',
      operationId: 'signOut',
      summary: 'Revoke the bearer token',
      accessRule: 'user',
      tags: [],
    },
    ({ context, caller }) => signOut(context, caller),
  ),
];
