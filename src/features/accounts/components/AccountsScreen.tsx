import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LedgerEntry } from '@/common/api/staffApi.generated';
import { CardList } from '@/src/components/CardList';
import { EmptyState } from '@/src/components/feedback/EmptyState';
import { QueryState } from '@/src/components/feedback/QueryState';
import { ScrollContent } from '@/src/components/layout/ScrollContent';
import { PeriodScreen, type PeriodSelection } from '@/src/components/period/PeriodScreen';
import { ShowMoreButton } from '@/src/components/ShowMoreButton';
import { useQueuedLedgerEntries } from '@/src/hooks/useQueuedLedgerEntries';
import { useLedger, type LedgerFilter } from '../hooks/useLedger';
import { ExportLedgerButton } from './ExportLedgerButton';
import { LedgerEntryFormSheet } from './LedgerEntryFormSheet';
import { LedgerEntryRow } from './LedgerEntryRow';
import { LedgerEntrySheet } from './LedgerEntrySheet';
import { LedgerFilterBar, LedgerFilterSheet } from './LedgerFilters';
import { LedgerTotalsCard } from './LedgerTotalsCard';
import { QueuedEntries } from './QueuedEntries';

export function AccountsScreen(): ReactNode {
  const { t } = useTranslation();
  const [selection, setSelection] = useState<PeriodSelection>({ periodType: 'month' });
  const [filter, setFilter] = useState<LedgerFilter>({});
  const [openSheet, setOpenSheet] = useState<'newExpense' | 'filters' | null>(null);
  const [selectedEntry, setSelectedEntry] = useState<LedgerEntry | null>(null);
  const ledger = useLedger({ ...selection, ...filter });
  const { queuedEntries } = useQueuedLedgerEntries();
  const isFiltered = Object.values(filter).some((value) => value !== undefined);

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
      {!ledger.data && queuedSection && <ScrollContent>{queuedSection}</ScrollContent>}
      <QueryState query={ledger}>
        {({ period, totals, entries }) => (
          <CardList
            entries={entries}
            header={
              entries.length === 0 && !isFiltered ? (
                queuedSection
              ) : (
                <>
                  <LedgerTotalsCard totals={totals} isFiltered={isFiltered}>
                    <ExportLedgerButton range={period} filter={filter} />
                  </LedgerTotalsCard>
                  {queuedSection}
                  <LedgerFilterBar filter={filter} onChange={setFilter} onOpenSheet={() => setOpenSheet('filters')} />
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
      {openSheet === 'newExpense' && <LedgerEntryFormSheet onClose={() => setOpenSheet(null)} />}
      {openSheet === 'filters' && (
        <LedgerFilterSheet filter={filter} onChange={setFilter} onClose={() => setOpenSheet(null)} />
      )}
      {selectedEntry && <LedgerEntrySheet entry={selectedEntry} onClose={() => setSelectedEntry(null)} />}
    </PeriodScreen>
  );
}
