import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { QueryState, type QueryResult } from '@/src/components/feedback/QueryState';
import type { IconName } from '@/src/components/Icon';
import { IconTile } from '@/src/components/IconTile';
import { ListCard } from '@/src/components/ListCard';
import { ListRow } from '@/src/components/ListRow';
import { spacing } from '@/src/theme';

interface HistoryListProps<Entry> {
  query: QueryResult<Entry[]>;
  emptyState: { icon: IconName; title: string; message: string };
  renderRow(entry: Entry): ReactNode;
}

export function HistoryList<Entry extends { id: string }>({
  query,
  emptyState,
  renderRow,
}: HistoryListProps<Entry>): ReactNode {
  return (
    <View style={styles.container}>
      <QueryState query={query}>
        {(entries) => (
          <View style={styles.list}>
            <ListCard>
              {entries.length === 0 && (
                <ListRow
                  leading={<IconTile isRound icon={emptyState.icon} tone="neutral" />}
                  title={emptyState.title}
                  subtitle={emptyState.message}
                />
              )}
              {entries.map((entry) => (
                <Fragment key={entry.id}>{renderRow(entry)}</Fragment>
              ))}
            </ListCard>
          </View>
        )}
      </QueryState>
    </View>
  );
}

const styles = StyleSheet.create({
  // QueryState's skeleton and banner bring their own page margins.
  container: { marginHorizontal: -spacing.lg, marginVertical: -spacing.md },
  list: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
