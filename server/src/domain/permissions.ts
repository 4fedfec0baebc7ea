import { DomainError } from './errors/DomainError.js';

export const PERMISSIONS = [
  'orders.manage',
  'menu.edit',
  'members.view',
  'members.adjust',
  'marketing.send',
  'accounts.edit',
  'reports.view',
  'staff.manage',
] as const;

export type Permission = (typeof PERMISSIONS)[number];

interface RoleGrants {
  isOwner: boolean;
  permissions: readonly Permission[];
}

/** Nobody grants, edits or removes a permission that they lack, and only an owner manages the Owner role. */
export function canManageRole(callerRole: RoleGrants, role: RoleGrants): boolean {
  return (
    callerRole.permissions.includes('staff.manage') &&
    (callerRole.isOwner || !role.isOwner) &&
    role.permissions.every((permission) => callerRole.permissions.includes(permission))
  );
}

export function requireManageableRole(callerRole: RoleGrants, role: RoleGrants): void {
  if (!canManageRole(callerRole, role)) {
    throw new DomainError(
      'ROLE_EXCEEDS_CALLER',
      `role with isOwner ${role.isOwner} and permissions [${role.permissions.join(', ')}] exceeds the caller's role`,
    );
  }
}
