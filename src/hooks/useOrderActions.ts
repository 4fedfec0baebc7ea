import type { ExternalPaymentMethod, Order, UpdateOrderStatusApiArg } from '@/common/api/staffApi.generated';
import { useAppDispatch } from '../state/reduxStore';
import { enqueueAction } from '../state/syncThunks';

type TargetStatus = UpdateOrderStatusApiArg['body']['status'];

export interface TableBill {
  diningTableId: string;
  diningTableLabel: string;
  orders: Order[];
}

/** Each function resolves once its action is stored in the queue, which sends it and reports a refusal. */
interface OrderActions {
  changeStatus(order: Order, status: TargetStatus, reason?: string): Promise<void>;
  recordPayment(order: Order, paymentMethod: ExternalPaymentMethod): Promise<void>;
  payTableBill(bill: TableBill, paymentMethod: ExternalPaymentMethod): Promise<void>;
}

export function useOrderActions(): OrderActions {
  const dispatch = useAppDispatch();
  return {
    changeStatus: ({ id: orderId, number: orderNumber, status: expectedStatus }, status, reason) =>
      dispatch(enqueueAction({ type: 'statusChange', orderId, orderNumber, body: { status, expectedStatus, reason } })),
    recordPayment: ({ id: orderId, number: orderNumber, total: amount }, paymentMethod) =>
      dispatch(enqueueAction({ type: 'payment', orderId, orderNumber, amount, body: { paymentMethod } })),
    payTableBill: ({ diningTableId, diningTableLabel, orders }, paymentMethod) =>
      dispatch(
        enqueueAction({
          type: 'tableBill',
          diningTableId,
          diningTableLabel,
          paymentMethod,
          orders: orders.map(({ id, number, total }) => ({ orderId: id, orderNumber: number, amount: total })),
        }),
      ),
  };
}
