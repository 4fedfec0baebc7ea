import { hasErrorCode } from '@/common/api/requestError';
import {
  staffApi,
  useGetOrderQuery,
  useListOrdersQuery,
  type Order,
  type OrderBoard,
  type OrderDetail,
} from '@/common/api/staffApi.generated';
import type { QueryResult } from '../components/feedback/QueryState';
import { applyPendingAction, isActionOfOrder } from '../services/offline/pendingAction';
import { useAppSelector } from '../state/reduxStore';
import { selectIsQueueWaiting, selectUnsentActions } from '../state/syncSlice';
import { useIsOffline } from './useIsOffline';
import { usePolling } from './usePolling';

/** An order as this device sees it: the server's, with queued changes applied. */
export type LocalOrder<Base extends Order = Order> = Base & { isWaitingToSync?: boolean };

export type LocalOrderBoard = Omit<OrderBoard, 'orders'> & { orders: LocalOrder[] };

const EMPTY_DETAIL_FIELDS: Omit<OrderDetail, keyof Order> = { member: null, isFromVerifiedDevice: false, events: [] };

const selectBoardQuery = staffApi.endpoints.listOrders.select();

function useLocalOrderMapper(): <Base extends Order>(order: Base) => LocalOrder<Base> {
  const unsentActions = useAppSelector(selectUnsentActions);
  const isWaitingToSync = useAppSelector(selectIsQueueWaiting);
  return (order) => {
    const actions = unsentActions.filter((action) => isActionOfOrder(action, order.id));
    return actions.length === 0 ? order : { ...actions.reduce(applyPendingAction, order), isWaitingToSync };
  };
}

/** The board is polled on every screen by OrderAlerts. */
export function useOrderBoard(): QueryResult<LocalOrderBoard> {
  const toLocalOrder = useLocalOrderMapper();
  const { board, error, refetch } = useListOrdersQuery(undefined, {
    selectFromResult: (result) => ({ board: result.data, error: result.error }),
  });
  return { data: board && { ...board, orders: board.orders.map(toLocalOrder) }, error, refetch };
}

export function usePendingOrderCount(): number {
  return useOrderBoard().data?.orders.filter((order) => order.status === 'pending').length ?? 0;
}

/** Returns a function that gives the board's version of an order, or the order itself if it is not on the board. */
export function useLatestOrderLookup(): (order: Order) => LocalOrder {
  const boardOrders = useOrderBoard().data?.orders;
  return (order) => boardOrders?.find(({ id }) => id === order.id) ?? order;
}

export function useOrderDetail(orderId: string): QueryResult<LocalOrder<OrderDetail>> {
  const toLocalOrder = useLocalOrderMapper();
  const isOffline = useIsOffline();
  const { data: detail, error, refetch } = useGetOrderQuery({ orderId }, usePolling());
  const boardOrder = useAppSelector((state) => selectBoardQuery(state).data?.orders.find(({ id }) => id === orderId));
  // The board is refreshed on every screen, so its copy is at least as recent as a cached detail.
  const order =
    boardOrder && (isOffline || hasErrorCode(error, 'UNREACHABLE'))
      ? { ...EMPTY_DETAIL_FIELDS, ...detail, ...boardOrder }
      : detail;
  return { data: order && toLocalOrder(order), error, refetch };
}
