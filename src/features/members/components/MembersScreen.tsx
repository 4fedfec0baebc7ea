import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import type { MemberSummary } from '@/common/api/staffApi.generated';
import { EmptyState } from '@/src/components/feedback/EmptyState';
import { IconButton } from '@/src/components/IconButton';
import { Column } from '@/src/components/layout/Column';
import { HeaderButton } from '@/src/components/layout/HeaderButton';
import { Screen } from '@/src/components/layout/Screen';
import { MemberLookupSheet } from '@/src/components/members/MemberLookupSheet';
import { useActionMenu } from '@/src/hooks/useActionMenu';
import { useExport } from '@/src/hooks/useExport';
import { useIsWide } from '@/src/hooks/useIsWide';
import { useHasPermission, useMembership } from '@/src/hooks/useMembership';
import { createStyles } from '@/src/theme';
import { MemberDetailPane } from './MemberDetailPane';
import { MemberFormSheet } from './MemberFormSheet';
import { MemberList } from './MemberList';

export function MembersScreen(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { store } = useMembership();
  const isWide = useIsWide();
  const canAdjust = useHasPermission('members.adjust');
  const showActionMenu = useActionMenu();
  const { exportFile, isExporting } = useExport();
  const [selectedMemberId, setSelectedMemberId] = useState<string>();
  const [openSheet, setOpenSheet] = useState<'add' | 'scan'>();
  const closeSheet = (): void => setOpenSheet(undefined);

  function openMember({ id }: MemberSummary): void {
    Keyboard.dismiss();
    if (isWide) {
      setSelectedMemberId(id);
    } else {
      router.push(`/members/${id}`);
    }
  }

  function showMoreActions(): void {
    showActionMenu([
      { label: t('imports.members.title'), onPress: () => router.push('/import/members') },
      { label: t('exports.members'), onPress: () => exportFile('members') },
    ]);
  }

  return (
    <Screen
      isRoot
      title={t('common.tabs.members')}
      subtitle={store.name}
      headerActions={
        <>
          <IconButton isOnHeader icon="qrcode-scan" label={t('common.scanCode')} onPress={() => setOpenSheet('scan')} />
          {canAdjust && (
            <HeaderButton
              icon="dots-vertical"
              label={t('exports.importAndExport')}
              isLoading={isExporting}
              onPress={showMoreActions}
            />
          )}
        </>
      }
      primaryAction={canAdjust ? { label: t('members.add'), onPress: () => setOpenSheet('add') } : undefined}
    >
      <View style={styles.panes}>
        <Column grow={!isWide} style={isWide && styles.listPane}>
          <MemberList selectedMemberId={isWide ? selectedMemberId : undefined} onSelect={openMember} />
        </Column>
        {isWide && (
          <Column grow>
            {selectedMemberId === undefined ? (
              <EmptyState
                icon="card-account-details-outline"
                tone="neutral"
                title={t('members.chooseTitle')}
                message={t('members.chooseMessage')}
              />
            ) : (
              <MemberDetailPane
                key={selectedMemberId}
                memberId={selectedMemberId}
                onDeleted={() => setSelectedMemberId(undefined)}
              />
            )}
          </Column>
        )}
      </View>
      {openSheet === 'add' && <MemberFormSheet onCreated={openMember} onClose={closeSheet} />}
      {openSheet === 'scan' && (
        <MemberLookupSheet initialMethod="memberCode" onSelect={openMember} onClose={closeSheet} />
      )}
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panes: { flex: 1, flexDirection: 'row' },
  listPane: { width: '48%', maxWidth: 440, borderRightWidth: 1, borderColor: colors.divider },
}));
