import type { Request } from 'express';
import type { AppContext } from '../context.js';
import { DomainError } from '../domain/errors/DomainError.js';
import { authorizeRequest } from './authentication.js';
import type { Route } from './defineRoute.js';
import { findStoredKey, getCallerId, readIdempotencyKey } from './idempotency.js';

async function isKeyStored(
  context: AppContext,
  { accessRule, operationId }: Route,
  request: Request,
): Promise<boolean> {
  const key = readIdempotencyKey(request);
  const identityRule = typeof accessRule === 'string' ? accessRule : 'staff';
  const caller = await authorizeRequest(context, identityRule, request.headers.authorization);
  if (key === undefined || caller === null) {
    return false;
  }
  return (await findStoredKey(context.database, { callerId: getCallerId(caller), operationId, key })) !== undefined;
}

/**
 * Returns the error to send in place of `error`. The retry of a committed request fails if its record has been
 * deleted or its caller has lost a permission. A 404 or 403 would then tell the client that nothing was saved.
 */
export async function resolveReplayRefusal(
  context: AppContext,
  route: Route,
  request: Request,
  error: unknown,
): Promise<unknown> {
  const isAccessRefusal = error instanceof DomainError && (error.status === 403 || error.status === 404);
  if (route.idempotent && isAccessRefusal && (await isKeyStored(context, route, request))) {
    return new DomainError(
      'REQUEST_ALREADY_APPLIED',
      `a request with this Idempotency-Key was applied, but its result is unavailable: ${error.message}`,
    );
  }
  return error;
}
