import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/src/components/layout/Row';
import { Pill } from '@/src/components/Pill';
import { PERMISSION_KEYS } from '@/src/i18n/permissionKeys';
import type { RoleOption } from '../hooks/useRolePresets';

export function PermissionPills({ role }: { role: RoleOption }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row wrap>
      {role.isOwner ? (
        <Pill tone="delivery" label={t('staff.role.allPermissions')} />
      ) : (
        role.permissions.map((permission) => (
          <Pill key={permission} tone="primary" label={t(`staff.permissions.${PERMISSION_KEYS[permission]}.name`)} />
        ))
      )}
      {role.permissions.length === 0 && <Pill label={t('staff.role.noPermissions')} />}
    </Row>
  );
}
