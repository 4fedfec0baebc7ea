import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, MAX_CONTENT_WIDTH, radius, spacing } from '../theme';
import { Divider } from './layout/Divider';
import { SCROLL_END_PADDING, useRefreshControl } from './layout/ScrollContent';

interface CardListProps<Entry> {
  entries: Entry[];
  header?: ReactNode;
  /** Shown when `entries` is empty. */
  emptyState?: ReactElement;
  footer?: ReactNode;
  renderRow(entry: Entry): ReactNode;
  onRefresh?(): unknown;
  onEndReached?(): void;
}

/** A virtualized list that looks like one ListCard. */
export function CardList<Entry extends { id: string }>({
  entries,
  header,
  emptyState,
  footer,
  renderRow,
  onRefresh,
  onEndReached,
}: CardListProps<Entry>): ReactNode {
  const styles = useStyles();
  return (
    <FlashList
      // A list whose rows have no control can be scrolled by keyboard only if it takes the focus itself.
      tabIndex={0}
      data={entries}
      keyExtractor={(entry) => entry.id}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={useRefreshControl(onRefresh)}
      onEndReached={onEndReached}
      ListHeaderComponent={header ? <View style={[styles.column, styles.header]}>{header}</View> : null}
      ListFooterComponent={footer ? <View style={[styles.column, styles.footer]}>{footer}</View> : null}
      ListEmptyComponent={emptyState}
      renderItem={({ item, index }) => (
        <View
          style={[
            styles.column,
            styles.row,
            index === 0 && styles.firstRow,
            index === entries.length - 1 && styles.lastRow,
          ]}
        >
          {index > 0 && <Divider />}
          {renderRow(item)}
        </View>
      )}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: SCROLL_END_PADDING },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH - 2 * spacing.lg, alignSelf: 'center' },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  footer: { paddingTop: spacing.md },
  row: { paddingHorizontal: spacing.lg, backgroundColor: colors.card },
  firstRow: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  lastRow: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
}));
