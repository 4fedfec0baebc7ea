import {
  useRecordPaymentMutation,
  useUpdateOrderStatusMutation,
  type ExternalPaymentMethod,
  type Order,
  type UpdateOrderStatusApiArg,
} from '@/common/api/staffApi.generated';
import { generateId } from '../services/generateId';

export type TargetStatus = UpdateOrderStatusApiArg['body']['status'];

export interface OrderActions {
  changeStatus(order: Order, status: TargetStatus, reason?: string): Promise<void>;
  recordPayment(order: Order, paymentMethod: ExternalPaymentMethod): Promise<void>;
}

export function useOrderActions(): OrderActions {
  const [updateOrderStatus] = useUpdateOrderStatusMutation();
  const [sendPayment] = useRecordPaymentMutation();
  return {
    async changeStatus(order, status, reason) {
      await updateOrderStatus({
        orderId: order.id,
        'Idempotency-Key': generateId(),
        body: { status, expectedStatus: order.status, reason },
      }).unwrap();
    },
    async recordPayment(order, paymentMethod) {
      await sendPayment({ orderId: order.id, 'Idempotency-Key': generateId(), body: { paymentMethod } }).unwrap();
    },
  };
}
