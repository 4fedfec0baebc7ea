import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '@/src/components/CardList';
import { ChipBar } from '@/src/components/Chips';
import { EmptyState } from '@/src/components/feedback/EmptyState';
import { QueryState } from '@/src/components/feedback/QueryState';
import { Screen } from '@/src/components/layout/Screen';
import { useMembership } from '@/src/hooks/useMembership';
import { useAuditEntries } from '../hooks/useAuditEntries';
import { AuditEntryRow } from './AuditEntryRow';

const TOPIC_FILTERS = ['all', 'money', 'members', 'staff', 'settings'] as const;

export function AuditLogScreen(): ReactNode {
  const { t } = useTranslation();
  const { store } = useMembership();
  const [topicFilter, setTopicFilter] = useState<(typeof TOPIC_FILTERS)[number]>('all');
  const auditEntries = useAuditEntries(topicFilter === 'all' ? undefined : topicFilter);
  const options = TOPIC_FILTERS.map((value) => ({ value, label: t(`audit.topics.${value}`) }));
  return (
    <Screen
      title={t('audit.title')}
      subtitle={store.name}
      toolbar={<ChipBar options={options} value={topicFilter} onChange={setTopicFilter} />}
    >
      <QueryState query={auditEntries}>
        {(entries) => (
          <CardList
            entries={entries}
            renderRow={(entry) => <AuditEntryRow entry={entry} />}
            emptyState={
              <EmptyState
                icon="history"
                title={t(topicFilter === 'all' ? 'audit.emptyTitle' : 'audit.noMatchTitle')}
                message={t('audit.emptyMessage')}
              />
            }
            onRefresh={auditEntries.refetch}
            onEndReached={auditEntries.loadMore}
          />
        )}
      </QueryState>
    </Screen>
  );
}
