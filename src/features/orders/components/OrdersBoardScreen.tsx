import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Order, OrderMode } from '@/common/api/staffApi.generated';
import { ChipBar } from '@/src/components/Chips';
import { EmptyState } from '@/src/components/feedback/EmptyState';
import { QueryState } from '@/src/components/feedback/QueryState';
import { Screen } from '@/src/components/layout/Screen';
import { ScrollContent } from '@/src/components/layout/ScrollContent';
import { useMembership } from '@/src/hooks/useMembership';
import { useOrderBoard } from '@/src/hooks/useOrders';
import { getBoardGroup } from '../utils/boardGroups';
import { BoardColumns } from './BoardColumns';
import { OrderSheets, type OrderSheetRequest } from './OrderSheets';
import { SetupChecklist } from './SetupChecklist';

type ModeFilter = OrderMode | 'all';

const MODE_FILTERS: ModeFilter[] = ['all', 'pickup', 'delivery', 'dine_in'];

function filterByMode(orders: Order[], modeFilter: ModeFilter): Order[] {
  return orders.filter((order) => modeFilter === 'all' || order.mode === modeFilter);
}

export function OrdersBoardScreen(): ReactNode {
  const { t } = useTranslation();
  const { store } = useMembership();
  const boardQuery = useOrderBoard();
  const [modeFilter, setModeFilter] = useState<ModeFilter>('all');
  const [sheetRequest, setSheetRequest] = useState<OrderSheetRequest | null>(null);

  const filterOptions = MODE_FILTERS.map((value) => {
    const name = value === 'all' ? t('common.all') : t(`common.modes.${value}`);
    const openCount = filterByMode(boardQuery.data?.orders ?? [], value).filter(
      (order) => getBoardGroup(order, 0) !== 'closed',
    ).length;
    return { value, label: openCount > 0 ? `${name} ${openCount}` : name };
  });

  return (
    <Screen
      isRoot
      title={t('common.tabs.orders')}
      subtitle={store.name}
      toolbar={<ChipBar options={filterOptions} value={modeFilter} onChange={setModeFilter} />}
      primaryAction={{ label: t('orders.newOrder'), onPress: () => router.push('/new-order') }}
    >
      <QueryState query={boardQuery} skeleton="cards">
        {({ orders }) =>
          orders.length === 0 ? (
            <ScrollContent onRefresh={boardQuery.refetch}>
              <EmptyState
                icon="room-service-outline"
                title={t('orders.emptyTitle')}
                message={t('orders.emptyMessage')}
              />
              <SetupChecklist />
            </ScrollContent>
          ) : (
            <ScrollContent maxWidth="100%" onRefresh={boardQuery.refetch}>
              <BoardColumns orders={filterByMode(orders, modeFilter)} onOpenSheet={setSheetRequest} />
            </ScrollContent>
          )
        }
      </QueryState>
      {sheetRequest && <OrderSheets request={sheetRequest} onChange={setSheetRequest} />}
    </Screen>
  );
}
