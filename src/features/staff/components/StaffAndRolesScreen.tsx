import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useListRolesQuery, useListStaffQuery, type Role, type Staff } from '@/common/api/staffApi.generated';
import { ChipBar } from '@/src/components/Chips';
import { QueryState } from '@/src/components/feedback/QueryState';
import { Screen } from '@/src/components/layout/Screen';
import { ScrollContent } from '@/src/components/layout/ScrollContent';
import { useMembership } from '@/src/hooks/useMembership';
import { usePolling } from '@/src/hooks/usePolling';
import { InviteList } from './InviteList';
import { InviteSheet } from './InviteSheet';
import { RoleList } from './RoleList';
import { RoleSheet } from './RoleSheet';
import { StaffList } from './StaffList';
import { StaffSheet } from './StaffSheet';

const SECTIONS = ['people', 'roles'] as const;

type SheetRequest =
  | { type: 'invite'; roleId?: string }
  | { type: 'role'; role?: Role; isForInvite?: boolean }
  | { type: 'staff'; staff: Staff };

export function StaffAndRolesScreen(): ReactNode {
  const { t } = useTranslation();
  const { store } = useMembership();
  const staffQuery = useListStaffQuery(undefined, usePolling());
  const rolesQuery = useListRolesQuery(undefined, usePolling());
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('people');
  const [sheet, setSheet] = useState<SheetRequest | null>(null);
  const assignableRoles = rolesQuery.data?.filter((role) => role.isManageable) ?? [];
  const closeSheet = (): void => setSheet(null);

  return (
    <Screen
      title={t('staff.title')}
      subtitle={store.name}
      toolbar={
        <ChipBar
          options={SECTIONS.map((value) => ({ value, label: t(`staff.sections.${value}`) }))}
          value={section}
          onChange={setSection}
        />
      }
      primaryAction={
        section === 'people'
          ? { label: t('staff.invite.title'), onPress: () => setSheet({ type: 'invite' }) }
          : { label: t('staff.role.new'), onPress: () => setSheet({ type: 'role' }) }
      }
    >
      {section === 'people' ? (
        <QueryState query={staffQuery}>
          {(staffList) => (
            <ScrollContent onRefresh={staffQuery.refetch}>
              <StaffList staffList={staffList} onSelect={(staff) => setSheet({ type: 'staff', staff })} />
              <InviteList />
            </ScrollContent>
          )}
        </QueryState>
      ) : (
        <QueryState query={rolesQuery} skeleton="cards">
          {(roles) => (
            <ScrollContent onRefresh={rolesQuery.refetch}>
              <RoleList
                roles={roles}
                staffList={staffQuery.data ?? []}
                onSelect={(role) => setSheet({ type: 'role', role })}
              />
            </ScrollContent>
          )}
        </QueryState>
      )}
      {sheet?.type === 'invite' && (
        <InviteSheet
          storeRoles={rolesQuery.data}
          initialRoleId={sheet.roleId}
          onCreateRole={() => setSheet({ type: 'role', isForInvite: true })}
          onClose={closeSheet}
        />
      )}
      {sheet?.type === 'role' && (
        <RoleSheet
          role={sheet.role}
          onSaved={({ id }) => setSheet(sheet.isForInvite ? { type: 'invite', roleId: id } : null)}
          onClose={closeSheet}
        />
      )}
      {sheet?.type === 'staff' && <StaffSheet staff={sheet.staff} roles={assignableRoles} onClose={closeSheet} />}
    </Screen>
  );
}
