import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatOrderNumber } from '@/common/formatters';
import { QueryState } from '@/src/components/feedback/QueryState';
import { IconButton } from '@/src/components/IconButton';
import { Screen } from '@/src/components/layout/Screen';
import { ScrollContent } from '@/src/components/layout/ScrollContent';
import { useActionMenu } from '@/src/hooks/useActionMenu';
import { useFormatters } from '@/src/hooks/useFormatters';
import { useHasPermission } from '@/src/hooks/useMembership';
import { useOrderDetail } from '@/src/hooks/useOrders';
import { getBoardGroup } from '../utils/boardGroups';
import { getModeLabel } from '../utils/orderLabels';
import { OrderButtons } from './OrderButtons';
import { OrderLinesCard } from './OrderLinesCard';
import { OrderSheets, type OrderSheetRequest } from './OrderSheets';
import { OrderSummaryCard } from './OrderSummaryCard';

export function OrderDetailScreen({ orderId }: { orderId: string }): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDate, formatTime } = useFormatters();
  const canManageOrders = useHasPermission('orders.manage');
  const showActionMenu = useActionMenu();
  const orderQuery = useOrderDetail(orderId);
  const [sheetRequest, setSheetRequest] = useState<OrderSheetRequest | null>(null);
  const order = orderQuery.data;
  const canCancel = canManageOrders && (order?.status === 'pending' || order?.status === 'accepted');

  return (
    <Screen
      title={t('common.orderTitle', { number: order ? formatOrderNumber(order.number) : '' })}
      subtitle={
        order && `${getModeLabel(t, order)} · ${formatRelativeDate(order.businessDate)} ${formatTime(order.dueAt)}`
      }
      headerActions={
        canCancel && (
          <IconButton
            isOnHeader
            icon="dots-vertical"
            label={t('common.moreActions')}
            onPress={() =>
              showActionMenu([
                {
                  label: t('orders.end.cancelled.confirm'),
                  isDestructive: true,
                  onPress: () => setSheetRequest({ type: 'cancelled', order }),
                },
              ])
            }
          />
        )
      }
      footer={
        order &&
        canManageOrders &&
        getBoardGroup(order, 0) !== 'closed' && (
          <OrderButtons order={order} placement="detail" onOpenSheet={setSheetRequest} />
        )
      }
    >
      <QueryState query={orderQuery} skeleton="cards">
        {(loadedOrder) => (
          <ScrollContent onRefresh={orderQuery.refetch}>
            <OrderSummaryCard order={loadedOrder} onOpenSheet={setSheetRequest} />
            <OrderLinesCard order={loadedOrder} />
          </ScrollContent>
        )}
      </QueryState>
      {sheetRequest && <OrderSheets request={sheetRequest} onChange={setSheetRequest} />}
    </Screen>
  );
}
