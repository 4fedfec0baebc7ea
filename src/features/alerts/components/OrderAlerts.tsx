import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { POLLING_INTERVAL_MS } from '@/common/api/httpClient';
import { useListOrdersQuery, type Order } from '@/common/api/staffApi.generated';
import { formatOrderNumber } from '@/common/formatters';
import { showToast } from '@/src/components/feedback/toast';
import { useChangeEffect } from '@/src/hooks/useChangeEffect';
import { usePendingOrderCount } from '@/src/hooks/useOrders';
import { playAlertSound } from '@/src/services/sound/alertSound';
import { useAppSelector } from '@/src/state/reduxStore';
import { findOrderAlerts } from '../utils/findOrderAlerts';

const REPEAT_INTERVAL_MS = 8000;
const PATHS_THAT_SHOW_NEW_ORDERS = ['/', '/kitchen'];

function getMessageValues(orders: Order[]): { count: number; numbers: string } {
  return { count: orders.length, numbers: orders.map((order) => formatOrderNumber(order.number)).join(', ') };
}

/** Polls the board on every screen. Sounds for new and cancelled orders, and repeats while an order is pending. */
export function OrderAlerts(): null {
  const { t } = useTranslation();
  const pathname = usePathname();
  const ownChanges = useAppSelector((state) => state.ownChanges);
  const serverOrders = useListOrdersQuery(undefined, { pollingInterval: POLLING_INTERVAL_MS }).data?.orders;
  const hasPendingOrder = usePendingOrderCount() > 0;

  useChangeEffect(serverOrders, (previousOrders, orders) => {
    const { newOrders, cancelledOrders } = findOrderAlerts(previousOrders, orders, ownChanges);
    if (newOrders.length + cancelledOrders.length === 0) {
      return;
    }
    void playAlertSound();
    if (cancelledOrders.length > 0) {
      showToast(t('alerts.ordersCancelled', getMessageValues(cancelledOrders)), 'warning');
    } else if (!PATHS_THAT_SHOW_NEW_ORDERS.includes(pathname)) {
      showToast(t('alerts.ordersArrived', getMessageValues(newOrders)));
    }
  });

  useEffect(() => {
    if (!hasPendingOrder) {
      return;
    }
    const interval = setInterval(playAlertSound, REPEAT_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [hasPendingOrder]);

  return null;
}
