import type { RequestError } from '@/common/api/requestError';
import type {
  ExternalPaymentMethod,
  LedgerEntryInput,
  Order,
  RecordPaymentApiArg,
  UpdateOrderStatusApiArg,
} from '@/common/api/staffApi.generated';

interface OrderReference {
  orderId: string;
  orderNumber: number;
}

interface OrderAmount extends OrderReference {
  amount: number;
}

interface TableBillPayload {
  type: 'tableBill';
  diningTableId: string;
  diningTableLabel: string;
  orders: OrderAmount[];
  paymentMethod: ExternalPaymentMethod;
}

/** A payload is sent unchanged on every attempt, because the server refuses an Idempotency-Key with another body. */
export type ActionPayload =
  | (OrderReference & { type: 'statusChange'; body: UpdateOrderStatusApiArg['body'] })
  | (OrderAmount & { type: 'payment'; body: RecordPaymentApiArg['body'] })
  | TableBillPayload
  | { type: 'ledgerEntry'; body: LedgerEntryInput };

export interface PendingAction {
  /** Also the Idempotency-Key. */
  id: string;
  /** The position in the queue. It does not depend on the device's clock, which can move backwards. */
  sequenceNumber: number;
  /** Sent as occurredAt. */
  createdAt: string;
  payload: ActionPayload;
  /** Set once the server has refused the action, which is then never sent again. */
  refusal: RequestError | null;
}

/** A status change applies only from its expectedStatus, so any other status from the server wins. */
export function applyPendingAction<Base extends Order>(order: Base, { payload }: PendingAction): Base {
  if (payload.type === 'statusChange' && order.status === payload.body.expectedStatus) {
    return { ...order, status: payload.body.status, statusReason: payload.body.reason ?? null };
  }
  if (payload.type === 'payment' && !order.paid) {
    return { ...order, paid: true, paymentMethod: payload.body.paymentMethod };
  }
  if (payload.type === 'tableBill' && !order.paid) {
    return { ...order, paid: true, paymentMethod: payload.paymentMethod };
  }
  return order;
}

export function isActionOfOrder({ payload }: PendingAction, orderId: string): boolean {
  if (payload.type === 'tableBill') {
    return payload.orders.some((order) => order.orderId === orderId);
  }
  return 'orderId' in payload && payload.orderId === orderId;
}

/**
 * Returns one payment per order, at the bill's position in the queue.
 * Their ids derive from the bill's, so splitting it again after a crash or in another tab yields the same actions.
 */
export function splitTableBill(action: PendingAction, { orders, paymentMethod }: TableBillPayload): PendingAction[] {
  return orders.map((order) => ({
    ...action,
    id: `${action.id}-${order.orderId}`,
    payload: { type: 'payment', ...order, body: { paymentMethod } },
  }));
}
