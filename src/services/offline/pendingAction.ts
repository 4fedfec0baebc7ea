import type { RequestError } from '@/common/api/requestError';
import type {
  LedgerEntryInput,
  Order,
  RecordPaymentApiArg,
  UpdateOrderStatusApiArg,
} from '@/common/api/staffApi.generated';

interface OrderReference {
  orderId: string;
  orderNumber: number;
}

/** `body` is sent unchanged on every attempt, because the server refuses an Idempotency-Key with another body. */
export type ActionPayload =
  | (OrderReference & { type: 'statusChange'; body: UpdateOrderStatusApiArg['body'] })
  | (OrderReference & { type: 'payment'; amount: number; body: RecordPaymentApiArg['body'] })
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
  return order;
}

export function isActionOfOrder({ payload }: PendingAction, orderId: string): boolean {
  return 'orderId' in payload && payload.orderId === orderId;
}
