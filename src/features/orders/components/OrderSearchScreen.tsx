import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '@/src/components/CardList';
import { EmptyState } from '@/src/components/feedback/EmptyState';
import { QueryState } from '@/src/components/feedback/QueryState';
import { SearchBar } from '@/src/components/form/SearchBar';
import { ListAndDetail } from '@/src/components/layout/ListAndDetail';
import { Screen } from '@/src/components/layout/Screen';
import { OrderRow } from '@/src/components/orders/OrderRow';
import { ShowMoreButton } from '@/src/components/ShowMoreButton';
import { useDebouncedValue } from '@/src/hooks/useDebouncedValue';
import { useIsWide } from '@/src/hooks/useIsWide';
import { useOrderSearch } from '../hooks/useOrderSearch';
import { OrderDetailScreen } from './OrderDetailScreen';

export function OrderSearchScreen(): ReactNode {
  const { t } = useTranslation();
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

  const list = (
    <Screen
      title={t('orders.search.title')}
      toolbar={<SearchBar label={t('orders.search.label')} value={searchText} onChangeText={setSearchText} />}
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
  );
  const detail =
    selectedOrderId === undefined ? (
      <Screen isRoot title={t('orders.search.detailTitle')}>
        <EmptyState
          icon="receipt-text-outline"
          title={t('orders.search.selectTitle')}
          message={t('orders.search.selectMessage')}
        />
      </Screen>
    ) : (
      <OrderDetailScreen key={selectedOrderId} isPane orderId={selectedOrderId} />
    );
  return <ListAndDetail list={list} detail={isWide && detail} />;
}
