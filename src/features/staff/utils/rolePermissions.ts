import type { Permission } from '@/common/api/staffApi.generated';

export const ROLE_PRESET_NAMES = ['cashier', 'kitchen', 'runner', 'rider'] as const;

type RolePresetName = (typeof ROLE_PRESET_NAMES)[number];

export const PRESET_PERMISSIONS: Record<RolePresetName, Permission[]> = {
  cashier: ['orders.manage', 'members.view', 'members.adjust'],
  kitchen: ['orders.manage'],
  runner: ['orders.manage'],
  rider: ['orders.manage'],
};

/** members.adjust requires members.view, so switching one can switch the other. */
export function setPermission(permissions: Permission[], permission: Permission, isGranted: boolean): Permission[] {
  if (isGranted) {
    const addedPermissions: Permission[] =
      permission === 'members.adjust' ? ['members.view', permission] : [permission];
    return [...new Set([...permissions, ...addedPermissions])];
  }
  const removedPermissions = permission === 'members.view' ? [permission, 'members.adjust'] : [permission];
  return permissions.filter((candidate) => !removedPermissions.includes(candidate));
}
