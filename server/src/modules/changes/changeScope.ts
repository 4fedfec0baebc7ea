import type { AppContext } from '../../context.js';
import type { ResourceTag } from '../../domain/resourceTags.js';
import { hashSecret } from '../../domain/secrets.js';
import { findMemberCaller, findUserCaller } from '../auth/callers.repository.js';
import { findStoreByDisplayToken } from '../display/display.repository.js';
import { socketCredentialsSchema, type SocketCredentials } from './changes.schemas.js';
import type { ChangeEvent } from './publishChange.js';

const PUBLIC_TAGS: ResourceTag[] = ['Menu', 'Store'];
const DISPLAY_TAGS: ResourceTag[] = ['Orders', 'Store'];

/** Which change events a socket receives. */
export interface ChangeScope {
  type: SocketCredentials['type'];
  storeId: string;
  memberId?: string;
}

export function parseCredentials(message: string): SocketCredentials | undefined {
  try {
    return socketCredentialsSchema.parse(JSON.parse(message));
  } catch {
    return undefined;
  }
}

export async function findChangeScope(
  { database, clock }: AppContext,
  credentials: SocketCredentials,
): Promise<ChangeScope | undefined> {
  switch (credentials.type) {
    case 'staff': {
      const caller = await findUserCaller(database, hashSecret(credentials.token), clock.now());
      return caller?.staffCaller ? { type: 'staff', storeId: caller.staffCaller.store.id } : undefined;
    }
    case 'member': {
      const caller = await findMemberCaller(database, hashSecret(credentials.token));
      return caller && { type: 'member', storeId: caller.store.id, memberId: caller.member.id };
    }
    case 'display': {
      const store = await findStoreByDisplayToken(database, credentials.storeSlug, credentials.token);
      return store && { type: 'display', storeId: store.id };
    }
  }
}

/** The tags of `event` that `scope` may see. Both belong to the same store. */
export function getVisibleTags(scope: ChangeScope, event: ChangeEvent): ResourceTag[] {
  if (event.memberId !== undefined) {
    return event.memberId === scope.memberId ? event.tags : [];
  }
  if (scope.type === 'staff') {
    return event.tags;
  }
  const allowedTags = scope.type === 'member' ? PUBLIC_TAGS : DISPLAY_TAGS;
  return event.tags.filter((tag) => allowedTags.includes(tag));
}
