import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { OrderMode } from '@/common/api/staffApi.generated';
import { ChipBar } from '@/src/components/Chips';
import { EmptyState } from '@/src/components/feedback/EmptyState';
import { QueryState } from '@/src/components/feedback/QueryState';
import { Column } from '@/src/components/layout/Column';
import { Screen } from '@/src/components/layout/Screen';
import { ScrollContent } from '@/src/components/layout/ScrollContent';
import { MODE_ICONS } from '@/src/components/orders/orderAppearance';
import { useLastOnlineTime } from '@/src/hooks/useLastOnlineTime';
import { useMembership } from '@/src/hooks/useMembership';
import { useOrderBoard, type LocalOrder } from '@/src/hooks/useOrders';
import { useTapCooldown } from '@/src/hooks/useTapCooldown';
import { useInstantFormatter } from '../hooks/useInstantFormatter';
import { isClosed } from '../utils/boardGroups';
import { BoardColumns } from './BoardColumns';
import { BoardHeaderActions } from './BoardHeaderActions';
import { OrderSheets, type OrderSheetRequest } from './OrderSheets';
import { SetupChecklist } from './SetupChecklist';

type ModeFilter = OrderMode | 'all';

const MODE_FILTERS: ModeFilter[] = ['all', 'pickup', 'delivery', 'dine_in'];

function filterByMode(orders: LocalOrder[], modeFilter: ModeFilter): LocalOrder[] {
  return orders.filter((order) => modeFilter === 'all' || order.mode === modeFilter);
}

export function OrdersBoardScreen({ banners }: { banners: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { store } = useMembership();
  const formatInstant = useInstantFormatter();
  const lastOnlineTime = useLastOnlineTime();
  const boardQuery = useOrderBoard();
  const { pointerEvents, startCooldown } = useTapCooldown();
  const [modeFilter, setModeFilter] = useState<ModeFilter>('all');
  const [sheetRequest, setSheetRequest] = useState<OrderSheetRequest | null>(null);

  const openOrders = boardQuery.data?.orders.filter((order) => !isClosed(order)) ?? [];
  const filterOptions = MODE_FILTERS.map((value) => {
    const name = value === 'all' ? t('common.all') : t(`common.modes.${value}`);
    const openCount = filterByMode(openOrders, value).length;
    return { value, label: openCount > 0 ? `${name} ${openCount}` : name };
  });

  const noOpenOrdersState =
    modeFilter === 'all' ? (
      <EmptyState
        icon="check-all"
        tone="success"
        title={t('orders.noOpenOrders.all')}
        message={t('orders.emptyMessage')}
      />
    ) : (
      <EmptyState
        icon={MODE_ICONS[modeFilter]}
        title={t(`orders.noOpenOrders.${modeFilter}`)}
        message={t('orders.filteredMessage')}
        action={{ label: t('orders.showAll'), variant: 'tinted', onPress: () => setModeFilter('all') }}
      />
    );

  return (
    <Screen
      isRoot
      title={t('common.tabs.orders')}
      subtitle={lastOnlineTime === null ? store.name : t('orders.updatedAt', { time: formatInstant(lastOnlineTime) })}
      headerActions={<BoardHeaderActions />}
      toolbar={<ChipBar options={filterOptions} value={modeFilter} onChange={setModeFilter} />}
      primaryAction={{ label: t('orders.newOrder'), onPress: () => router.push('/new-order') }}
    >
      {banners}
      <QueryState query={boardQuery} skeleton="cardGrid">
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
            <Column grow collapsable={false} style={{ pointerEvents }}>
              <BoardColumns
                key={modeFilter}
                orders={filterByMode(orders, modeFilter)}
                emptyState={noOpenOrdersState}
                onRefresh={boardQuery.refetch}
                onOpenSheet={setSheetRequest}
                onAdvance={startCooldown}
              />
            </Column>
          )
        }
      </QueryState>
      {sheetRequest && <OrderSheets request={sheetRequest} onChange={setSheetRequest} />}
    </Screen>
  );
}
