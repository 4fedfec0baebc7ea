import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/src/components/AppText';
import { Chips } from '@/src/components/Chips';
import { Banner } from '@/src/components/feedback/Banner';
import { Column } from '@/src/components/layout/Column';
import { getRoleName } from '@/src/i18n/getRoleName';
import type { RoleOption } from '../hooks/useRolePresets';
import { PermissionPills } from './PermissionPills';

export function RoleChips({
  roles,
  roleId,
  onChange,
}: {
  roles: RoleOption[];
  roleId: string | undefined;
  onChange(roleId: string): void;
}): ReactNode {
  const { t } = useTranslation();
  const selectedRole = roles.find(({ id }) => id === roleId);
  return (
    <Column gap="sm">
      <AppText variant="label">{t('staff.role.label')}</AppText>
      <Chips
        options={roles.map((role) => ({ value: role.id, label: getRoleName(t, role) }))}
        value={roleId}
        onChange={onChange}
      />
      {selectedRole?.isOwner && <Banner icon="shield-alert-outline" message={t('staff.role.ownerWarning')} />}
      {selectedRole && !selectedRole.isOwner && (
        <>
          <AppText variant="label">{t('audit.fields.permissions')}</AppText>
          <PermissionPills role={selectedRole} />
        </>
      )}
    </Column>
  );
}
