import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Role, Staff } from '@/common/api/staffApi.generated';
import { AppText } from '@/src/components/AppText';
import { Card } from '@/src/components/Card';
import { Icon } from '@/src/components/Icon';
import { Column } from '@/src/components/layout/Column';
import { Row } from '@/src/components/layout/Row';
import { Pill } from '@/src/components/Pill';
import { getRoleName } from '@/src/i18n/getRoleName';
import { PERMISSION_KEYS } from '@/src/i18n/permissionKeys';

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
              {t('staff.peopleCount', { count })}
            </AppText>
          </Column>
          <Icon name={isEditable ? 'chevron-right' : 'lock-outline'} color="textSecondary" />
        </Row>
        <Row wrap>
          {role.isOwner ? (
            <Pill tone="delivery" label={t('staff.role.allPermissions')} />
          ) : (
            role.permissions.map((permission) => (
              <Pill
                key={permission}
                tone="primary"
                label={t(`staff.permissions.${PERMISSION_KEYS[permission]}.name`)}
              />
            ))
          )}
          {role.permissions.length === 0 && <Pill label={t('staff.role.noPermissions')} />}
        </Row>
      </Card>
    );
  });
}
