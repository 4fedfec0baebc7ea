import { isRequestError, type RequestError } from '@/common/api/requestError';
import { staffApi, type Order, type OrderDetail } from '@/common/api/staffApi.generated';
import { applyPendingAction, type PendingAction } from '../services/offline/pendingAction';
import type { AppThunk } from './reduxStore';

const BOARD_REQUEST = { url: '/orders' };
const UNTRACKED = { track: false };

const { createLedgerEntry, listOrders, payTableBill, recordPayment, updateOrderStatus } = staffApi.endpoints;

function updateBoardOrders(updateOrder: (order: Order) => Order): AppThunk<void> {
  return (dispatch, getState, { responseCache }) => {
    dispatch(
      staffApi.util.updateQueryData('listOrders', undefined, (board) => {
        board.orders = board.orders.map(updateOrder);
      }),
    );
    const board = listOrders.select()(getState()).data;
    if (board) {
      responseCache.write(BOARD_REQUEST, board);
    }
  };
}

/** Replaces the loaded copies of `order`, so that they do not revert when its action leaves the queue. */
function storeOrder(order: OrderDetail): AppThunk<void> {
  return (dispatch) => {
    dispatch(staffApi.util.updateQueryData('getOrder', { orderId: order.id }, () => order));
    dispatch(updateBoardOrders((boardOrder) => (boardOrder.id === order.id ? order : boardOrder)));
  };
}

/** The equivalent of storeOrder for an action whose response holds no order. */
function storeActionEffect(action: PendingAction, orderIds: string[]): AppThunk<void> {
  return (dispatch) => {
    for (const orderId of orderIds) {
      dispatch(staffApi.util.updateQueryData('getOrder', { orderId }, (order) => applyPendingAction(order, action)));
    }
    dispatch(updateBoardOrders((order) => (orderIds.includes(order.id) ? applyPendingAction(order, action) : order)));
  };
}

function sendMutation(action: PendingAction): AppThunk {
  const { id, createdAt: occurredAt, payload } = action;
  return async (dispatch) => {
    const idempotencyHeader = { 'Idempotency-Key': id };
    switch (payload.type) {
      case 'statusChange': {
        const argument = { ...idempotencyHeader, orderId: payload.orderId, body: { ...payload.body, occurredAt } };
        dispatch(storeOrder(await dispatch(updateOrderStatus.initiate(argument, UNTRACKED)).unwrap()));
        break;
      }
      case 'payment': {
        const argument = { ...idempotencyHeader, orderId: payload.orderId, body: { ...payload.body, occurredAt } };
        dispatch(storeOrder(await dispatch(recordPayment.initiate(argument, UNTRACKED)).unwrap()));
        break;
      }
      case 'tableBill': {
        const orderIds = payload.orders.map(({ orderId }) => orderId);
        const body = { orderIds, paymentMethod: payload.paymentMethod, occurredAt };
        const argument = { ...idempotencyHeader, diningTableId: payload.diningTableId, body };
        await dispatch(payTableBill.initiate(argument, UNTRACKED)).unwrap();
        dispatch(storeActionEffect(action, orderIds));
        break;
      }
      case 'ledgerEntry': {
        const argument = { ...idempotencyHeader, ledgerEntryInput: { ...payload.body, occurredAt } };
        await dispatch(createLedgerEntry.initiate(argument, UNTRACKED)).unwrap();
        break;
      }
    }
  };
}

/** Resolves to the request's failure, or to undefined once the server has acknowledged the action. */
export function sendPendingAction(action: PendingAction): AppThunk<Promise<RequestError | undefined>> {
  return async (dispatch) => {
    try {
      await dispatch(sendMutation(action));
      return undefined;
    } catch (error) {
      if (!isRequestError(error)) {
        throw error;
      }
      if (error.code === 'ORDER_STATUS_CONFLICT') {
        dispatch(storeOrder(error.details.order));
      }
      return error.code === 'REQUEST_ALREADY_APPLIED' ? undefined : error;
    }
  };
}
