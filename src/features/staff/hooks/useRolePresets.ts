import { useTranslation } from 'react-i18next';
import type { Role } from '@/common/api/staffApi.generated';
import { useMembership } from '@/src/hooks/useMembership';
import { PRESET_PERMISSIONS, ROLE_PRESET_NAMES } from '../utils/rolePermissions';

export type RoleOption = Pick<Role, 'id' | 'name' | 'permissions' | 'isOwner'>;

/** The preset roles, limited to the permissions that the signed-in role can grant. A preset's `id` is its RolePresetName. */
export function useRolePresets(): RoleOption[] {
  const { t } = useTranslation();
  const ownPermissions = useMembership().role.permissions;
  return ROLE_PRESET_NAMES.map((presetName) => ({
    id: presetName,
    name: t(`staff.presets.${presetName}`),
    permissions: PRESET_PERMISSIONS[presetName].filter((permission) => ownPermissions.includes(permission)),
    isOwner: false,
  }));
}
