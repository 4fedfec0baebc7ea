import type { Order } from '@/common/api/staffApi.generated';
import type { Tone } from '../../theme';
import type { IconName } from '../Icon';

type PaymentState = 'unpaid' | 'paid' | 'partlyRefunded' | 'refunded';

export const PAYMENT_STATE_APPEARANCE: Record<PaymentState, { tone: Tone; icon: IconName }> = {
  unpaid: { tone: 'warning', icon: 'cash-clock' },
  paid: { tone: 'success', icon: 'cash-check' },
  partlyRefunded: { tone: 'neutral', icon: 'cash-refund' },
  refunded: { tone: 'neutral', icon: 'cash-refund' },
};

export function isPayable({ paid, status, statusSequence }: Order): boolean {
  return !paid && statusSequence.includes(status);
}

/** Null for a cancelled, rejected or written-off order on which no money moved. */
export function getPaymentState(order: Order): PaymentState | null {
  if (order.refundedTotal > 0) {
    return order.refundedTotal < order.total ? 'partlyRefunded' : 'refunded';
  }
  if (!order.statusSequence.includes(order.status)) {
    return null;
  }
  return order.paid ? 'paid' : 'unpaid';
}
