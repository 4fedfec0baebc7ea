import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/src/components/feedback/Banner';
import { BannerSlot } from '@/src/components/feedback/BannerSlot';
import { EmptyState } from '@/src/components/feedback/EmptyState';
import { QueryState } from '@/src/components/feedback/QueryState';
import { CardGrid, useColumnCount } from '@/src/components/layout/CardGrid';
import { Screen } from '@/src/components/layout/Screen';
import { ScrollContent } from '@/src/components/layout/ScrollContent';
import { useKeepScreenAwake } from '@/src/hooks/useKeepScreenAwake';
import { useMembership } from '@/src/hooks/useMembership';
import { useOrderBoard, usePendingOrderCount, type LocalOrder } from '@/src/hooks/useOrders';
import { useTapCooldown } from '@/src/hooks/useTapCooldown';
import { getKitchenOrders } from '../utils/kitchenTickets';
import { ItemTotalsBar } from './ItemTotalsBar';
import { KitchenTicket } from './KitchenTicket';

const MIN_COLUMN_WIDTH = 310;

function TicketGrid({ orders }: { orders: LocalOrder[] }): ReactNode {
  const { pointerEvents, startCooldown } = useTapCooldown();
  const columnCount = useColumnCount(MIN_COLUMN_WIDTH);
  return (
    <View collapsable={false} style={{ pointerEvents }}>
      <CardGrid columnCount={columnCount}>
        {orders.map((order) => (
          <KitchenTicket key={order.id} order={order} onReady={startCooldown} />
        ))}
      </CardGrid>
    </View>
  );
}

export function KitchenScreen({ banners }: { banners: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { store } = useMembership();
  const boardQuery = useOrderBoard();
  useKeepScreenAwake();
  const orders = boardQuery.data ? getKitchenOrders(boardQuery.data, store.preparationMinutes) : [];
  const pendingCount = usePendingOrderCount();
  const openBoardAction = { label: t('kitchen.openBoard'), onPress: () => router.dismissTo('/') };
  return (
    <Screen
      title={t('kitchen.title')}
      subtitle={orders.length > 0 ? t('kitchen.ticketCount', { count: orders.length }) : store.name}
      toolbar={orders.length > 0 && <ItemTotalsBar orders={orders} />}
    >
      {banners}
      {pendingCount > 0 && (
        <BannerSlot>
          <Banner
            icon="bell-ring-outline"
            message={t('kitchen.pendingOrders', { count: pendingCount })}
            action={openBoardAction}
          />
        </BannerSlot>
      )}
      <QueryState query={boardQuery} skeleton="cardGrid">
        {() => (
          <ScrollContent maxWidth="100%" onRefresh={boardQuery.refetch}>
            {orders.length > 0 ? (
              <TicketGrid orders={orders} />
            ) : (
              <EmptyState
                icon="chef-hat"
                title={t('kitchen.emptyTitle')}
                message={t('kitchen.emptyMessage')}
                action={pendingCount > 0 ? undefined : openBoardAction}
              />
            )}
          </ScrollContent>
        )}
      </QueryState>
    </Screen>
  );
}
