import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getDisplayedData } from '@/common/api/getDisplayedData';
import { useSearchMembersQuery, type MemberSummary } from '@/common/api/staffApi.generated';
import { AppText } from '@/src/components/AppText';
import { QueryState } from '@/src/components/feedback/QueryState';
import { SearchField } from '@/src/components/form/SearchField';
import { SelectionRow } from '@/src/components/form/SelectionRow';
import { Column } from '@/src/components/layout/Column';
import { useDebouncedValue } from '@/src/hooks/useDebouncedValue';
import { useFormatters } from '@/src/hooks/useFormatters';

const MAX_VISIBLE_MATCH_COUNT = 5;

interface MemberPickerProps {
  selectedMembers: MemberSummary[];
  onChange(selectedMembers: MemberSummary[]): void;
}

export function MemberPicker({ selectedMembers, onChange }: MemberPickerProps): ReactNode {
  const { t } = useTranslation();
  const { formatPhone } = useFormatters();
  const [searchText, setSearchText] = useState('');
  const searchQuery = useSearchMembersQuery({ text: useDebouncedValue(searchText.trim()) });
  const isSelected = (member: MemberSummary): boolean => selectedMembers.some(({ id }) => id === member.id);

  /** Without a search, the members selected in earlier searches are listed too, so that they can be deselected. */
  function listVisibleMembers(matches: MemberSummary[]): MemberSummary[] {
    const visibleMatches = matches.slice(0, MAX_VISIBLE_MATCH_COUNT);
    const otherSelectedMembers = selectedMembers.filter(({ id }) => !visibleMatches.some((match) => match.id === id));
    return searchText === '' ? [...visibleMatches, ...otherSelectedMembers] : visibleMatches;
  }

  function toggleMember(member: MemberSummary): void {
    onChange(isSelected(member) ? selectedMembers.filter(({ id }) => id !== member.id) : [...selectedMembers, member]);
  }

  return (
    <>
      <SearchField label={t('marketing.issue.search')} value={searchText} onChangeText={setSearchText} />
      <QueryState query={{ ...searchQuery, data: getDisplayedData(searchQuery) }}>
        {({ entries }) => (
          <Column style={styles.matches}>
            {listVisibleMembers(entries).map((member) => (
              <SelectionRow
                key={member.id}
                role="checkbox"
                title={member.name}
                subtitle={formatPhone(member.phone)}
                isChecked={isSelected(member)}
                onPress={() => toggleMember(member)}
              />
            ))}
            {entries.length === 0 && <AppText color="textSecondary">{t('marketing.issue.noMatch')}</AppText>}
            {entries.length > MAX_VISIBLE_MATCH_COUNT && (
              <AppText variant="detail" color="textSecondary">
                {t('marketing.issue.moreMatches')}
              </AppText>
            )}
          </Column>
        )}
      </QueryState>
    </>
  );
}

// The minimum height keeps the sheet from resizing while the matches change.
const styles = StyleSheet.create({ matches: { minHeight: 310 } });
