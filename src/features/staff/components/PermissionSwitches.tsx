import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Permission } from '@/common/api/staffApi.generated';
import { SwitchRow } from '@/src/components/form/SwitchRow';
import { Divider } from '@/src/components/layout/Divider';
import { useMembership } from '@/src/hooks/useMembership';
import { PERMISSION_KEYS, PERMISSIONS } from '@/src/i18n/permissionKeys';
import { setPermission } from '../utils/rolePermissions';

export function PermissionSwitches({
  permissions,
  onChange,
}: {
  permissions: Permission[];
  onChange(permissions: Permission[]): void;
}): ReactNode {
  const { t } = useTranslation();
  const ownPermissions = useMembership().role.permissions;
  return (
    <View>
      {PERMISSIONS.map((permission, index) => {
        const key = PERMISSION_KEYS[permission];
        const isGrantable = ownPermissions.includes(permission);
        return (
          <View key={permission}>
            {index > 0 && <Divider />}
            <SwitchRow
              label={t(`staff.permissions.${key}.name`)}
              description={isGrantable ? t(`staff.permissions.${key}.description`) : t('staff.role.notGrantable')}
              value={permissions.includes(permission)}
              disabled={!isGrantable}
              onChange={(isGranted) => onChange(setPermission(permissions, permission, isGranted))}
            />
          </View>
        );
      })}
    </View>
  );
}
