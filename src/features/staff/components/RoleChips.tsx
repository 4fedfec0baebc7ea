import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Role } from '@/common/api/staffApi.generated';
import { AppText } from '@/src/components/AppText';
import { Chips } from '@/src/components/Chips';
import { Banner } from '@/src/components/feedback/Banner';
import { Column } from '@/src/components/layout/Column';
import { getRoleName } from '@/src/i18n/getRoleName';

export function RoleChips({
  roles,
  roleId,
  onChange,
}: {
  roles: Role[];
  roleId: string | undefined;
  onChange(roleId: string): void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="xs">
      <AppText variant="label">{t('staff.role.label')}</AppText>
      <Chips
        options={roles.map((role) => ({ value: role.id, label: getRoleName(t, role) }))}
        value={roleId}
        onChange={onChange}
      />
      {roles.some((role) => role.id === roleId && role.isOwner) && (
        <Banner icon="shield-alert-outline" message={t('staff.role.ownerWarning')} />
      )}
    </Column>
  );
}
