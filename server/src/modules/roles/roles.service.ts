import type { AppContext } from '../../context.js';
import { isUniqueViolation } from '../../database/queryHelpers.js';
import type { RoleRow } from '../../database/schema/index.js';
import { runTransaction } from '../../database/transaction.js';
import { DomainError } from '../../domain/errors/DomainError.js';
import { canManageRole, requireManageableRole } from '../../domain/permissions.js';
import type { StaffCaller } from '../../http/callers.js';
import { runIdempotent, type IdempotencyScope } from '../../http/idempotency.js';
import { recordAudit, recordAuditIfChanged } from '../audit/recordAudit.js';
import * as rolesRepository from './roles.repository.js';
import type { Role, RoleInput } from './roles.schemas.js';

export function toRole({ storeId, ...role }: RoleRow, caller: StaffCaller): Role {
  return { ...role, isManageable: canManageRole(caller.role, role) };
}

function rethrowAsNameConflict(error: unknown): never {
  throw isUniqueViolation(error, 'roles_name_unique')
    ? new DomainError('ROLE_NAME_TAKEN', 'name is used by another role')
    : error;
}

function requireEditableRole(caller: StaffCaller, role: RoleRow): void {
  if (role.isOwner) {
    throw new DomainError('OWNER_ROLE_IMMUTABLE', `role ${role.id} is the Owner role`);
  }
  requireManageableRole(caller.role, role);
}

export async function listRoles(context: AppContext, caller: StaffCaller): Promise<Role[]> {
  const roles = await rolesRepository.listRoles(context.database, caller.store.id);
  return roles.map((role) => toRole(role, caller));
}

export async function createRole(
  context: AppContext,
  caller: StaffCaller,
  input: RoleInput,
  idempotencyScope: IdempotencyScope,
): Promise<Role> {
  requireManageableRole(caller.role, { ...input, isOwner: false });
  const roleId = await runIdempotent(context, idempotencyScope, async (transaction, id) => {
    await rolesRepository.insertRole(transaction, { ...input, id, storeId: caller.store.id });
    await recordAudit(context, transaction, caller, { action: 'role.created', targetId: id, newValues: input });
  }).catch(rethrowAsNameConflict);
  return toRole(await rolesRepository.getRole(context.database, caller.store.id, roleId), caller);
}

export function updateRole(context: AppContext, caller: StaffCaller, roleId: string, input: RoleInput): Promise<Role> {
  return runTransaction(context.database, async (transaction) => {
    await rolesRepository.lockOwnerRole(transaction, caller.store.id);
    const role = await rolesRepository.getRole(transaction, caller.store.id, roleId);
    requireEditableRole(caller, role);
    requireManageableRole(caller.role, { ...role, ...input });
    await recordAuditIfChanged(context, transaction, caller, {
      action: 'role.updated',
      targetId: roleId,
      oldValues: { name: role.name, permissions: role.permissions },
      newValues: input,
    });
    return toRole(await rolesRepository.updateRole(transaction, roleId, input), caller);
  }).catch(rethrowAsNameConflict);
}

export function deleteRole(context: AppContext, caller: StaffCaller, roleId: string): Promise<void> {
  return runTransaction(context.database, async (transaction) => {
    await rolesRepository.lockOwnerRole(transaction, caller.store.id);
    const role = await rolesRepository.getRole(transaction, caller.store.id, roleId);
    requireEditableRole(caller, role);
    const staffCount = await rolesRepository.countStaffWithRole(transaction, roleId);
    if (staffCount > 0) {
      throw new DomainError('ROLE_IN_USE', `role ${roleId} is held by ${staffCount} staff`);
    }
    await rolesRepository.deleteRole(transaction, roleId);
    await recordAudit(context, transaction, caller, {
      action: 'role.deleted',
      targetId: roleId,
      oldValues: { name: role.name, permissions: role.permissions },
    });
  });
}
