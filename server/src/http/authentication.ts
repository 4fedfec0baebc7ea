import type { AppContext } from '../context.js';
import { DomainError } from '../domain/errors/DomainError.js';
import type { Permission } from '../domain/permissions.js';
import { hashSecret } from '../domain/secrets.js';
import { findMemberCaller, findUserCaller } from '../modules/auth/callers.repository.js';
import type { AccessRule, CallerOf, StaffCaller } from './callers.js';

function requireSession<Caller>(caller: Caller | undefined): Caller {
  if (caller === undefined) {
    throw new DomainError('UNAUTHENTICATED', 'bearer token is missing, unknown or expired');
  }
  return caller;
}

export function requireAnyPermission(caller: StaffCaller, permissions: readonly Permission[]): void {
  if (!permissions.some((permission) => caller.role.permissions.includes(permission))) {
    throw new DomainError('FORBIDDEN', `role lacks permission ${permissions.join(' or ')}`);
  }
}

/** Reads the caller from the database on every request, so a change of role or `active` applies at once. */
export async function authorizeRequest(
  context: AppContext,
  accessRule: AccessRule,
  authorizationHeader: string | undefined,
): Promise<CallerOf<AccessRule>> {
  if (accessRule === 'public') {
    return null;
  }
  const tokenHash = hashSecret(requireSession(authorizationHeader?.match(/^Bearer (\S+)$/i)?.[1]));
  if (accessRule === 'member') {
    return requireSession(await findMemberCaller(context.database, tokenHash));
  }
  const userCaller = requireSession(await findUserCaller(context.database, tokenHash, context.clock.now()));
  if (accessRule === 'user') {
    return userCaller;
  }
  if (!userCaller.staffCaller) {
    throw new DomainError('STORE_REQUIRED', `user ${userCaller.user.id} is not an active staff member of a store`);
  }
  if (accessRule !== 'staff') {
    requireAnyPermission(userCaller.staffCaller, accessRule);
  }
  return userCaller.staffCaller;
}
