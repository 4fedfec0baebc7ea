import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useListRolesQuery, useListStaffQuery, type Role, type Staff } from '@/common/api/staffApi.generated';
import { Button } from '@/src/components/Button';
import { ChipBar } from '@/src/components/Chips';
import { QueryState } from '@/src/components/feedback/QueryState';
import { Column } from '@/src/components/layout/Column';
import { Screen } from '@/src/components/layout/Screen';
import { ScrollContent } from '@/src/components/layout/ScrollContent';
import { SectionTitle } from '@/src/components/layout/SectionTitle';
import { TWO_COLUMN_MAX_WIDTH } from '@/src/components/layout/TwoColumns';
import { useIsWide } from '@/src/hooks/useIsWide';
import { useMembership } from '@/src/hooks/useMembership';
import { usePolling } from '@/src/hooks/usePolling';
import { InviteList } from './InviteList';
import { InviteSheet } from './InviteSheet';
import { RoleList } from './RoleList';
import { RoleSheet } from './RoleSheet';
import { StaffList } from './StaffList';
import { StaffSheet } from './StaffSheet';

const SECTIONS = ['people', 'roles'] as const;

type Section = (typeof SECTIONS)[number];

type SheetRequest =
  | { type: 'invite'; roleId?: string }
  | { type: 'role'; role?: Role; isForInvite?: boolean }
  | { type: 'staff'; staff: Staff };

/** A phone shows one section at a time; the wide layout shows both. */
export function StaffAndRolesScreen(): ReactNode {
  const { t } = useTranslation();
  const { store } = useMembership();
  const isWide = useIsWide();
  const staffQuery = useListStaffQuery(undefined, usePolling());
  const rolesQuery = useListRolesQuery(undefined, usePolling());
  const [section, setSection] = useState<Section>('people');
  const [sheet, setSheet] = useState<SheetRequest | null>(null);
  const assignableRoles = rolesQuery.data?.filter((role) => role.isManageable) ?? [];
  const closeSheet = (): void => setSheet(null);
  const isVisible = (candidate: Section): boolean => isWide || candidate === section;
  const inviteAction = { label: t('staff.invite.title'), onPress: () => setSheet({ type: 'invite' }) };
  const newRoleAction = { label: t('staff.role.new'), onPress: () => setSheet({ type: 'role' }) };

  return (
    <Screen
      title={t('staff.title')}
      subtitle={store.name}
      toolbar={
        !isWide && (
          <ChipBar
            options={SECTIONS.map((value) => ({ value, label: t(`staff.sections.${value}`) }))}
            value={section}
            onChange={setSection}
          />
        )
      }
      primaryAction={isVisible('people') ? inviteAction : newRoleAction}
    >
      <View style={styles.columns}>
        {isVisible('people') && (
          <Column grow>
            <QueryState query={staffQuery}>
              {(staffList) => (
                <ScrollContent onRefresh={staffQuery.refetch}>
                  {isWide && <SectionTitle title={t('staff.sections.people')} />}
                  <StaffList staffList={staffList} onSelect={(staff) => setSheet({ type: 'staff', staff })} />
                  <InviteList />
                </ScrollContent>
              )}
            </QueryState>
          </Column>
        )}
        {isVisible('roles') && (
          <Column grow>
            <QueryState query={rolesQuery} skeleton="cards">
              {(roles) => (
                <ScrollContent onRefresh={rolesQuery.refetch}>
                  {isWide && <SectionTitle title={t('staff.sections.roles')} />}
                  <RoleList
                    roles={roles}
                    staffList={staffQuery.data ?? []}
                    onSelect={(role) => setSheet({ type: 'role', role })}
                  />
                  {isWide && <Button variant="tinted" icon="plus" {...newRoleAction} />}
                </ScrollContent>
              )}
            </QueryState>
          </Column>
        )}
      </View>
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
          onClose={() => setSheet(sheet.isForInvite ? { type: 'invite' } : null)}
        />
      )}
      {sheet?.type === 'staff' && <StaffSheet staff={sheet.staff} roles={assignableRoles} onClose={closeSheet} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, width: '100%', maxWidth: TWO_COLUMN_MAX_WIDTH, alignSelf: 'center', flexDirection: 'row' },
});
