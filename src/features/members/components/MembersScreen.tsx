import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useGetMemberTotalsQuery, type MemberSummary } from '@/common/api/staffApi.generated';
import { EmptyState } from '@/src/components/feedback/EmptyState';
import { IconButton } from '@/src/components/IconButton';
import { HeaderButton } from '@/src/components/layout/HeaderButton';
import { ListAndDetail } from '@/src/components/layout/ListAndDetail';
import { Screen } from '@/src/components/layout/Screen';
import { MemberLookupSheet } from '@/src/components/members/MemberLookupSheet';
import { useActionMenu } from '@/src/hooks/useActionMenu';
import { useExport } from '@/src/hooks/useExport';
import { useIsWide } from '@/src/hooks/useIsWide';
import { useHasPermission, useMembership } from '@/src/hooks/useMembership';
import { usePolling } from '@/src/hooks/usePolling';
import { MemberDetailPane } from './MemberDetailPane';
import { MemberFormSheet } from './MemberFormSheet';
import { MemberList } from './MemberList';

export function MembersScreen(): ReactNode {
  const { t } = useTranslation();
  const { store } = useMembership();
  const { data: totals } = useGetMemberTotalsQuery(undefined, usePolling());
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

  const detail =
    selectedMemberId === undefined ? (
      isWide &&
      totals?.memberCount !== 0 && (
        <EmptyState
          icon="card-account-details-outline"
          tone="neutral"
          title={t('members.chooseTitle')}
          message={t('members.chooseMessage')}
        />
      )
    ) : (
      <MemberDetailPane
        key={selectedMemberId}
        memberId={selectedMemberId}
        onDeleted={() => setSelectedMemberId(undefined)}
      />
    );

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
      <ListAndDetail
        list={
          <MemberList totals={totals} selectedMemberId={isWide ? selectedMemberId : undefined} onSelect={openMember} />
        }
        detail={detail}
      />
      {openSheet === 'add' && <MemberFormSheet onCreated={openMember} onClose={closeSheet} />}
      {openSheet === 'scan' && (
        <MemberLookupSheet initialMethod="memberCode" onSelect={openMember} onClose={closeSheet} />
      )}
    </Screen>
  );
}
