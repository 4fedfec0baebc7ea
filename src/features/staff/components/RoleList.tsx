import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Role, Staff } from '@/common/api/staffApi.generated';
import { AppText } from '@/src/components/AppText';
import { Card } from '@/src/components/Card';
import { Icon } from '@/src/components/Icon';
import { Column } from '@/src/components/layout/Column';
import { Row } from '@/src/components/layout/Row';
import { getRoleName } from '@/src/i18n/getRoleName';
import { PermissionPills } from './PermissionPills';

export function RoleList({
  roles,
  staffList,
  onSelect,
}: {
  roles: Role[];
  staffList: Staff[];
  onSelect(role: Role): void;
}): ReactNode {
  const { t } = useTranslation();
  return roles.map((role) => {
    const isEditable = role.isManageable && !role.isOwner;
    const count = staffList.filter((staff) => staff.active && staff.role.id === role.id).length;
    return (
      <Card
        key={role.id}
        stripeTone={role.isOwner ? 'delivery' : 'primary'}
        onPress={isEditable ? () => onSelect(role) : undefined}
      >
        <Row>
          <Column grow>
            <AppText variant="subtitle">{getRoleName(t, role)}</AppText>
            <AppText variant="detail" color="textSecondary">
              {t('staff.staffCount', { count })}
            </AppText>
          </Column>
          <Icon name={isEditable ? 'chevron-right' : 'lock-outline'} color="textSecondary" />
        </Row>
        <PermissionPills role={role} />
      </Card>
    );
  });
}
