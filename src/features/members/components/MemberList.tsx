import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MemberSummary, MemberTotals } from '@/common/api/staffApi.generated';
import { CardList } from '@/src/components/CardList';
import { EmptyState } from '@/src/components/feedback/EmptyState';
import { QueryState } from '@/src/components/feedback/QueryState';
import { SearchField } from '@/src/components/form/SearchField';
import { SectionTitle } from '@/src/components/layout/SectionTitle';
import { ShowMoreButton } from '@/src/components/ShowMoreButton';
import { useDebouncedValue } from '@/src/hooks/useDebouncedValue';
import { useHasPermission } from '@/src/hooks/useMembership';
import { MAX_CONTENT_WIDTH, spacing } from '@/src/theme';
import { useMemberSearch } from '../hooks/useMemberLists';
import { MemberRow } from './MemberRow';
import { MemberTotalsCard } from './MemberTotalsCard';

interface MemberListProps {
  totals: MemberTotals | undefined;
  selectedMemberId: string | undefined;
  onSelect(member: MemberSummary): void;
}

export function MemberList({ totals, selectedMemberId, onSelect }: MemberListProps): ReactNode {
  const { t } = useTranslation();
  const canImport = useHasPermission('members.adjust');
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim());
  const memberList = useMemberSearch(searchText);

  const header = (
    <>
      {searchText === '' && <MemberTotalsCard totals={totals} />}
      <SectionTitle title={t(searchText === '' ? 'members.recentVisits' : 'members.results')} />
    </>
  );
  const emptyState =
    searchText === '' ? (
      <EmptyState
        icon="account-group-outline"
        title={t('members.emptyTitle')}
        message={t('members.emptyMessage')}
        action={{
          label: t('members.showStoreQr'),
          icon: 'qrcode',
          variant: 'tinted',
          onPress: () => router.push('/store-qr'),
        }}
        secondaryAction={
          canImport
            ? {
                label: t('imports.fromSpreadsheet'),
                icon: 'file-table-outline',
                onPress: () => router.push('/import/members'),
              }
            : undefined
        }
      />
    ) : (
      <EmptyState
        icon="account-search-outline"
        tone="neutral"
        title={t('members.noMatchTitle')}
        message={t('members.noMatchMessage')}
      />
    );

  return (
    <>
      <View style={styles.search}>
        <SearchField label={t('members.search')} value={text} onChangeText={setText} />
      </View>
      <QueryState query={memberList}>
        {(members) => (
          <CardList
            // A new search starts at the top of the list.
            key={searchText}
            entries={members}
            header={members.length > 0 && header}
            emptyState={emptyState}
            footer={<ShowMoreButton list={memberList} />}
            renderRow={(member) => (
              <MemberRow member={member} isSelected={member.id === selectedMemberId} onPress={() => onSelect(member)} />
            )}
            onRefresh={memberList.refetch}
            onEndReached={memberList.loadMore}
          />
        )}
      </QueryState>
    </>
  );
}

const styles = StyleSheet.create({
  search: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
});
