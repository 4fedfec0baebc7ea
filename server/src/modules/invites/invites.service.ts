import { randomUUID } from 'node:crypto';
import type { AppContext } from '../../context.js';
import type { Executor } from '../../database/connection.js';
import { runTransaction } from '../../database/transaction.js';
import { HOUR_MS } from '../../domain/calendar.js';
import { DomainError } from '../../domain/errors/DomainError.js';
import { requireManageableRole } from '../../domain/permissions.js';
import { generateCode, hashTypedCode, UNAMBIGUOUS_CHARACTERS } from '../../domain/secrets.js';
import type { StaffCaller, UserCaller } from '../../http/callers.js';
import { runIdempotent, type IdempotencyScope } from '../../http/idempotency.js';
import { consumeCallerRateLimit, type RateLimit } from '../../http/rateLimit.js';
import { recordAudit } from '../audit/recordAudit.js';
import { publishChange } from '../changes/publishChange.js';
import { getRole, lockOwnerRole } from '../roles/roles.repository.js';
import { toRole } from '../roles/roles.service.js';
import { insertOrReactivateStaff } from '../staff/staff.repository.js';
import { rethrowAsStoreConflict } from '../staff/staff.service.js';
import { getStoreById } from '../stores/stores.repository.js';
import * as invitesRepository from './invites.repository.js';
import type { Invite, InviteCode, RedemptionInput } from './invites.schemas.js';

const CODE_LENGTH = 8;
const INVITE_LIFETIME_MS = 48 * HOUR_MS;
const REDEMPTION_RATE_LIMIT: RateLimit = { name: 'inviteAttemptsPerUser', maxRequestCount: 10, windowSeconds: 900 };

export async function listInvites(context: AppContext, caller: StaffCaller): Promise<Invite[]> {
  const records = await invitesRepository.listUsableInvites(context.database, caller.store.id, context.clock.now());
  return records.map(({ invite, role, createdByName }) => ({
    id: invite.id,
    role: toRole(role, caller),
    createdByName,
    expiresAt: invite.expiresAt,
  }));
}

export function createInvite(context: AppContext, caller: StaffCaller, roleId: string): Promise<InviteCode> {
  const storeId = caller.store.id;
  return runTransaction(context.database, async (transaction) => {
    await lockOwnerRole(transaction, storeId);
    const role = await getRole(transaction, storeId, roleId);
    requireManageableRole(caller.role, role);
    const id = randomUUID();
    const code = generateCode(CODE_LENGTH, UNAMBIGUOUS_CHARACTERS);
    const createdAt = context.clock.now();
    const expiresAt = new Date(createdAt.getTime() + INVITE_LIFETIME_MS);
    await invitesRepository.insertInvite(transaction, {
      id,
      storeId,
      roleId,
      createdByStaffId: caller.staff.id,
      codeHash: hashTypedCode(code),
      createdAt,
      expiresAt,
    });
    await recordAudit(context, transaction, caller, {
      action: 'invite.created',
      targetId: id,
      newValues: { roleName: role.name },
    });
    return { id, code, expiresAt };
  });
}

export function revokeInvite(context: AppContext, caller: StaffCaller, inviteId: string): Promise<void> {
  const storeId = caller.store.id;
  return runTransaction(context.database, async (transaction) => {
    await lockOwnerRole(transaction, storeId);
    const invite = await invitesRepository.getInvite(transaction, storeId, inviteId);
    const role = await getRole(transaction, storeId, invite.roleId);
    requireManageableRole(caller.role, role);
    if (invite.usedAt !== null) {
      throw new DomainError('INVITE_ALREADY_USED', `invite ${inviteId} was used at ${invite.usedAt.toISOString()}`);
    }
    if (invite.revokedAt !== null) {
      return;
    }
    await invitesRepository.updateInvite(transaction, inviteId, { revokedAt: context.clock.now() });
    await recordAudit(context, transaction, caller, {
      action: 'invite.revoked',
      targetId: inviteId,
      oldValues: { roleName: role.name },
    });
  });
}

async function getUsableInvite(executor: Executor, code: string, now: Date): Promise<invitesRepository.InviteRecord> {
  const record = await invitesRepository.findUsableInvite(executor, hashTypedCode(code), now);
  if (!record) {
    throw new DomainError('INVITE_INVALID', 'code is unknown, used, revoked or expired');
  }
  return record;
}

export async function redeemInvite(
  context: AppContext,
  { user, staffCaller }: UserCaller,
  { code, displayName }: RedemptionInput,
  idempotencyScope: IdempotencyScope,
): Promise<void> {
  await consumeCallerRateLimit(context, REDEMPTION_RATE_LIMIT, idempotencyScope);
  const now = context.clock.now();
  await runIdempotent(context, idempotencyScope, async (transaction) => {
    if (staffCaller) {
      throw new DomainError('ALREADY_IN_STORE', `user ${user.id} is already active in a store`);
    }
    // The first read finds the store to lock; the second sees any use or revocation that held the lock before.
    const { storeId } = (await getUsableInvite(transaction, code, now)).invite;
    await lockOwnerRole(transaction, storeId);
    const { invite, role } = await getUsableInvite(transaction, code, now);
    await invitesRepository.updateInvite(transaction, invite.id, { usedAt: now });
    const staff = await insertOrReactivateStaff(transaction, {
      storeId,
      userId: user.id,
      roleId: role.id,
      displayName,
      createdAt: now,
    });
    const store = await getStoreById(transaction, storeId);
    await recordAudit(
      context,
      transaction,
      { staff, role, store },
      { action: 'staff.joined', targetId: staff.id, newValues: { roleName: role.name } },
    );
    // The router publishes a route's tags only for a caller who already has a store.
    transaction.afterCommit(() => publishChange(context, { storeId, tags: ['Staff', 'Audit'] }));
  }).catch(rethrowAsStoreConflict);
}
