import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { OrderDetail } from '@/common/api/staffApi.generated';
import { formatOrderNumber } from '@/common/formatters';
import { Button } from '@/src/components/Button';
import { QueryState } from '@/src/components/feedback/QueryState';
import { Row } from '@/src/components/layout/Row';
import { Screen } from '@/src/components/layout/Screen';
import { ScrollContent } from '@/src/components/layout/ScrollContent';
import { TWO_COLUMN_MAX_WIDTH, TwoColumns } from '@/src/components/layout/TwoColumns';
import { formatOrderTime, getModeLabel } from '@/src/components/orders/orderLabels';
import { useFormatters } from '@/src/hooks/useFormatters';
import { useIsWide } from '@/src/hooks/useIsWide';
import { useHasPermission } from '@/src/hooks/useMembership';
import { useOrderDetail, type LocalOrder } from '@/src/hooks/useOrders';
import { useTapCooldown } from '@/src/hooks/useTapCooldown';
import { isClosed } from '../utils/boardGroups';
import { DeliveryCard } from './DeliveryCard';
import { OrderButtons } from './OrderButtons';
import { OrderHistoryCard } from './OrderHistoryCard';
import { OrderLinesCard } from './OrderLinesCard';
import { OrderMenuButton } from './OrderMenuButton';
import { OrderSheets, type OrderSheetRequest } from './OrderSheets';
import { OrderSummaryCard } from './OrderSummaryCard';

interface OrderDetailScreenProps {
  orderId: string;
  /** Shown beside a list, without a back button. */
  isPane?: boolean;
}

export function OrderDetailScreen({ orderId, isPane }: OrderDetailScreenProps): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const canManageOrders = useHasPermission('orders.manage');
  const canEditAccounts = useHasPermission('accounts.edit');
  const orderQuery = useOrderDetail(orderId);
  const { pointerEvents, startCooldown } = useTapCooldown();
  const [sheetRequest, setSheetRequest] = useState<OrderSheetRequest | null>(null);
  const hasTwoColumns = useIsWide() && !isPane;
  const order = orderQuery.data;

  function renderCards(loadedOrder: LocalOrder<OrderDetail>): ReactNode {
    const summaryCard = <OrderSummaryCard order={loadedOrder} onOpenSheet={setSheetRequest} />;
    const deliveryCard = loadedOrder.delivery && <DeliveryCard delivery={loadedOrder.delivery} />;
    const linesCard = <OrderLinesCard order={loadedOrder} />;
    const historyCard = loadedOrder.events.length > 0 && <OrderHistoryCard events={loadedOrder.events} />;
    return hasTwoColumns ? (
      <TwoColumns
        first={
          <>
            {summaryCard}
            {deliveryCard}
          </>
        }
        second={
          <>
            {linesCard}
            {historyCard}
          </>
        }
      />
    ) : (
      <>
        {summaryCard}
        {deliveryCard}
        {linesCard}
        {historyCard}
      </>
    );
  }

  function renderFooter(): ReactNode {
    if (order && canManageOrders && !isClosed(order)) {
      return (
        <Row wrap style={[styles.buttons, { pointerEvents }]}>
          <OrderButtons order={order} placement="detail" onOpenSheet={setSheetRequest} onAdvance={startCooldown} />
        </Row>
      );
    }
    if (order?.status === 'completed' && order.paid && order.refundedTotal < order.total && canEditAccounts) {
      return (
        <Button
          grow={1}
          variant="tinted"
          icon="cash-refund"
          label={t('orders.refund.action')}
          onPress={() => setSheetRequest({ type: 'refund', order })}
        />
      );
    }
    return null;
  }

  return (
    <Screen
      isRoot={isPane}
      title={
        order ? t('common.orderTitle', { number: formatOrderNumber(order.number) }) : t('orders.search.detailTitle')
      }
      subtitle={order && `${getModeLabel(t, order)} · ${formatOrderTime(order, formatters)}`}
      headerActions={order && <OrderMenuButton order={order} onOpenSheet={setSheetRequest} />}
      footer={renderFooter()}
    >
      <QueryState query={orderQuery} skeleton="cards">
        {(loadedOrder) => (
          <ScrollContent maxWidth={hasTwoColumns ? TWO_COLUMN_MAX_WIDTH : undefined} onRefresh={orderQuery.refetch}>
            {renderCards(loadedOrder)}
          </ScrollContent>
        )}
      </QueryState>
      {sheetRequest && <OrderSheets request={sheetRequest} onChange={setSheetRequest} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ buttons: { flex: 1 } });
