import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LedgerEntry } from '@/common/api/staffApi.generated';
import { CardList } from '@/src/components/CardList';
import { EmptyState } from '@/src/components/feedback/EmptyState';
import { QueryState } from '@/src/components/feedback/QueryState';
import { Column } from '@/src/components/layout/Column';
import { ScrollContent } from '@/src/components/layout/ScrollContent';
import { PeriodScreen, type PeriodSelection } from '@/src/components/period/PeriodScreen';
import { ShowMoreButton } from '@/src/components/ShowMoreButton';
import { useIsWide } from '@/src/hooks/useIsWide';
import { useQueuedLedgerEntries } from '@/src/hooks/useQueuedLedgerEntries';
import { spacing } from '@/src/theme';
import { isFilterActive, useLedger, type LedgerFilter } from '../hooks/useLedger';
import { LedgerEntryFormSheet } from './LedgerEntryFormSheet';
import { LedgerEntryRow } from './LedgerEntryRow';
import { LedgerEntrySheet } from './LedgerEntrySheet';
import { LedgerFilterBar, LedgerFilterCard, LedgerFilterSheet } from './LedgerFilters';
import { LedgerTotalsCard } from './LedgerTotalsCard';
import { QueuedEntries } from './QueuedEntries';

export function AccountsScreen(): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const [selection, setSelection] = useState<PeriodSelection>({ periodType: 'month' });
  const [filter, setFilter] = useState<LedgerFilter>({});
  const [openSheet, setOpenSheet] = useState<'newExpense' | 'filters' | null>(null);
  const [selectedEntry, setSelectedEntry] = useState<LedgerEntry | null>(null);
  const ledger = useLedger({ ...selection, ...filter });
  const { queuedEntries } = useQueuedLedgerEntries();
  const isFiltered = isFilterActive(filter);
  const hasFilters = isFiltered || ledger.data?.entries.length !== 0;

  const queuedSection = queuedEntries.length > 0 && <QueuedEntries entries={queuedEntries} />;
  const emptyState = isFiltered ? (
    <EmptyState
      icon="filter-variant"
      title={t('accounts.noMatchTitle')}
      message={t('accounts.noMatchMessage')}
      action={{ variant: 'tinted', label: t('accounts.clearFilters'), onPress: () => setFilter({}) }}
    />
  ) : (
    <EmptyState icon="notebook-outline" title={t('accounts.emptyTitle')} message={t('accounts.emptyMessage')} />
  );

  return (
    <PeriodScreen
      title={t('accounts.title')}
      selection={selection}
      period={ledger.data?.period}
      primaryAction={{ label: t('accounts.addExpense'), onPress: () => setOpenSheet('newExpense') }}
      onSelect={setSelection}
    >
      <View style={styles.panes}>
        {/* The filters stay outside QueryState, so that one whose request fails can be cleared. */}
        {hasFilters && isWide && (
          <View style={styles.filterPane}>
            <ScrollContent>
              <LedgerFilterCard filter={filter} onChange={setFilter} />
            </ScrollContent>
          </View>
        )}
        <Column grow>
          {hasFilters && !isWide && (
            <LedgerFilterBar filter={filter} onChange={setFilter} onOpenSheet={() => setOpenSheet('filters')} />
          )}
          {!ledger.data && queuedSection && <ScrollContent>{queuedSection}</ScrollContent>}
          <QueryState query={ledger}>
            {({ period, totals, entries }) => (
              <CardList
                entries={entries}
                header={
                  entries.length === 0 ? (
                    queuedSection
                  ) : (
                    <>
                      <LedgerTotalsCard period={period} totals={totals} filter={filter} />
                      {queuedSection}
                    </>
                  )
                }
                emptyState={emptyState}
                footer={<ShowMoreButton list={ledger} />}
                renderRow={(entry) => <LedgerEntryRow entry={entry} onPress={() => setSelectedEntry(entry)} />}
                onRefresh={ledger.refetch}
                onEndReached={ledger.loadMore}
              />
            )}
          </QueryState>
        </Column>
      </View>
      {openSheet === 'newExpense' && <LedgerEntryFormSheet onClose={() => setOpenSheet(null)} />}
      {openSheet === 'filters' && (
        <LedgerFilterSheet filter={filter} onChange={setFilter} onClose={() => setOpenSheet(null)} />
      )}
      {selectedEntry && <LedgerEntrySheet entry={selectedEntry} onClose={() => setSelectedEntry(null)} />}
    </PeriodScreen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, width: '100%', maxWidth: 1000, alignSelf: 'center', flexDirection: 'row' },
  // The list brings its own margin.
  filterPane: { width: '38%', marginRight: -spacing.lg },
});
