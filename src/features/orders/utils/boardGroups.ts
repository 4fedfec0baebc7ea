import type { Order } from '@/common/api/staffApi.generated';

export type BoardGroup = 'new' | 'scheduled' | 'preparing' | 'ready' | 'outForDelivery' | 'unpaid' | 'closed';

/** An accepted order stays scheduled until its time is no later than `preparationHorizon`, a timestamp. */
export function getBoardGroup(order: Order, preparationHorizon: number): BoardGroup {
  switch (order.status) {
    case 'pending':
      return 'new';
    case 'accepted':
      return order.scheduledFor !== null && Date.parse(order.scheduledFor) > preparationHorizon
        ? 'scheduled'
        : 'preparing';
    case 'ready':
      return 'ready';
    case 'out_for_delivery':
      return 'outForDelivery';
    default:
      return isClosed(order) ? 'closed' : 'unpaid';
  }
}

/** Whether the order needs neither a status change nor a payment. */
export function isClosed({ status, statusSequence, paid }: Order): boolean {
  return status === 'completed' ? paid : !statusSequence.includes(status);
}
