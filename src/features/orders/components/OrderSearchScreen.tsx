import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CardList } from '@/src/components/CardList';
import { EmptyState } from '@/src/components/feedback/EmptyState';
import { QueryState } from '@/src/components/feedback/QueryState';
import { SearchField } from '@/src/components/form/SearchField';
import { Screen } from '@/src/components/layout/Screen';
import { OrderRow } from '@/src/components/orders/OrderRow';
import { ShowMoreButton } from '@/src/components/ShowMoreButton';
import { useDebouncedValue } from '@/src/hooks/useDebouncedValue';
import { useIsWide } from '@/src/hooks/useIsWide';
import { createStyles, spacing } from '@/src/theme';
import { useOrderSearch } from '../hooks/useOrderSearch';
import { OrderDetailScreen } from './OrderDetailScreen';

export function OrderSearchScreen(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isWide = useIsWide();
  const [searchText, setSearchText] = useState('');
  const [selectedOrderId, setSelectedOrderId] = useState<string>();
  const debouncedText = useDebouncedValue(searchText.trim());
  const results = useOrderSearch(debouncedText);

  const emptyState =
    debouncedText === '' ? (
      <EmptyState
        icon="receipt-text-outline"
        title={t('orders.search.emptyTitle')}
        message={t('orders.search.emptyMessage')}
      />
    ) : (
      <EmptyState
        icon="magnify"
        tone="neutral"
        title={t('orders.search.noMatchTitle')}
        message={t('orders.search.noMatchMessage')}
      />
    );

  return (
    <View style={styles.panes}>
      <View style={isWide ? styles.listPane : styles.mainPane}>
        <Screen
          title={t('orders.search.title')}
          toolbar={
            <View style={styles.toolbar}>
              <SearchField autoFocus label={t('orders.search.label')} value={searchText} onChangeText={setSearchText} />
            </View>
          }
        >
          <QueryState query={results}>
            {(orders) => (
              <CardList
                entries={orders}
                emptyState={emptyState}
                footer={<ShowMoreButton list={results} />}
                renderRow={(order) => (
                  <OrderRow
                    order={order}
                    isSelected={isWide && order.id === selectedOrderId}
                    onPress={isWide ? () => setSelectedOrderId(order.id) : undefined}
                  />
                )}
                onRefresh={results.refetch}
                onEndReached={results.loadMore}
              />
            )}
          </QueryState>
        </Screen>
      </View>
      {isWide && (
        <View style={styles.mainPane}>
          {selectedOrderId === undefined ? (
            <Screen isRoot title={t('orders.search.detailTitle')}>
              <EmptyState
                icon="receipt-text-outline"
                title={t('orders.search.selectTitle')}
                message={t('orders.search.selectMessage')}
              />
            </Screen>
          ) : (
            <OrderDetailScreen key={selectedOrderId} isPane orderId={selectedOrderId} />
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panes: { flex: 1, flexDirection: 'row' },
  listPane: { width: 400, borderRightWidth: 1, borderColor: colors.divider },
  mainPane: { flex: 1 },
  toolbar: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
}));
