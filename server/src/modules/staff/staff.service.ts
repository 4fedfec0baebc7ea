import type { AppContext } from '../../context.js';
import { isUniqueViolation } from '../../database/queryHelpers.js';
import { runTransaction } from '../../database/transaction.js';
import { DomainError, requireFound } from '../../domain/errors/DomainError.js';
import { requireManageableRole } from '../../domain/permissions.js';
import type { StaffCaller } from '../../http/callers.js';
import { recordAuditIfChanged } from '../audit/recordAudit.js';
import { getRole, lockOwnerRole } from '../roles/roles.repository.js';
import { toRole } from '../roles/roles.service.js';
import * as staffRepository from './staff.repository.js';
import type { Staff, StaffInput } from './staff.schemas.js';

/** The unique index decides, so that two concurrent requests cannot make one user active in two stores. */
export function rethrowAsStoreConflict(error: unknown): never {
  throw isUniqueViolation(error, 'staff_active_user_unique')
    ? new DomainError('ALREADY_IN_STORE', 'user is already active in a store')
    : error;
}

export async function listStaff(context: AppContext, caller: StaffCaller): Promise<Staff[]> {
  const records = await staffRepository.listStaff(context.database, caller.store.id);
  return records.map((record) => ({ ...record, role: toRole(record.role, caller) }));
}

export function updateStaff(
  context: AppContext,
  caller: StaffCaller,
  staffId: string,
  input: StaffInput,
): Promise<Staff> {
  const storeId = caller.store.id;
  return runTransaction(context.database, async (transaction) => {
    await lockOwnerRole(transaction, storeId);
    const records = await staffRepository.listStaff(transaction, storeId);
    const target = requireFound(
      records.find(({ id }) => id === staffId),
      'staff',
      staffId,
    );
    const { displayName = target.displayName, active = target.active, roleId = target.role.id } = input;
    const role = await getRole(transaction, storeId, roleId);
    requireManageableRole(caller.role, target.role);
    requireManageableRole(caller.role, role);
    const hasOtherOwner = records.some((record) => record !== target && record.active && record.role.isOwner);
    if (!hasOtherOwner && !(active && role.isOwner)) {
      throw new DomainError('LAST_OWNER', `staff ${staffId} is the store's last active owner`);
    }
    await staffRepository.updateStaff(transaction, staffId, { displayName, active, roleId });
    await recordAuditIfChanged(context, transaction, caller, {
      action: 'staff.updated',
      targetId: staffId,
      oldValues: { name: target.displayName, active: target.active, roleName: target.role.name },
      newValues: { name: displayName, active, roleName: role.name },
    });
    return { ...target, displayName, active, role: toRole(role, caller) };
  }).catch(rethrowAsStoreConflict);
}
