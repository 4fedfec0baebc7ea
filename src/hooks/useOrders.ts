import {
  useGetOrderQuery,
  useListOrdersQuery,
  type Order,
  type OrderBoard,
  type OrderDetail,
} from '@/common/api/staffApi.generated';
import type { QueryResult } from '../components/feedback/QueryState';
import { usePolling } from './usePolling';

/** An order as this device sees it: the server's, with queued changes applied. */
export type LocalOrder<Base extends Order = Order> = Base & { isWaitingToSync?: boolean };

export type LocalOrderBoard = Omit<OrderBoard, 'orders'> & { orders: LocalOrder[] };

/** The board is polled on every screen by OrderAlerts. */
export function useOrderBoard(): QueryResult<LocalOrderBoard> {
  return useListOrdersQuery(undefined, { selectFromResult: ({ data, error }) => ({ data, error }) });
}

export function useOrderDetail(orderId: string): QueryResult<LocalOrder<OrderDetail>> {
  return useGetOrderQuery({ orderId }, usePolling());
}
