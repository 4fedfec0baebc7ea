import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Staff } from '@/common/api/staffApi.generated';
import { Avatar } from '@/src/components/Avatar';
import { SectionTitle } from '@/src/components/layout/SectionTitle';
import { ListCard } from '@/src/components/ListCard';
import { ListRow } from '@/src/components/ListRow';
import { useMembership } from '@/src/hooks/useMembership';
import { getRoleName } from '@/src/i18n/getRoleName';

export function StaffList({ staffList, onSelect }: { staffList: Staff[]; onSelect(staff: Staff): void }): ReactNode {
  const { t } = useTranslation();
  const ownStaffId = useMembership().staff.id;
  const deactivatedStaff = staffList.filter((staff) => !staff.active);

  function renderRow(staff: Staff): ReactNode {
    return (
      <ListRow
        key={staff.id}
        leading={<Avatar name={staff.displayName} />}
        title={staff.id === ownStaffId ? t('staff.you', { name: staff.displayName }) : staff.displayName}
        subtitle={`${getRoleName(t, staff.role)}\n${staff.email}`}
        onPress={staff.role.isManageable ? () => onSelect(staff) : undefined}
      />
    );
  }

  return (
    <>
      <ListCard>{staffList.filter((staff) => staff.active).map(renderRow)}</ListCard>
      {deactivatedStaff.length > 0 && (
        <>
          <SectionTitle title={t('staff.deactivated')} />
          <ListCard>{deactivatedStaff.map(renderRow)}</ListCard>
        </>
      )}
    </>
  );
}
