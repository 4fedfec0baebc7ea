import type { Order } from '@/common/api/staffApi.generated';

export const OPEN_BOARD_GROUPS = ['new', 'scheduled', 'preparing', 'ready', 'outForDelivery', 'unpaid'] as const;

export type OpenBoardGroup = (typeof OPEN_BOARD_GROUPS)[number];

/** An accepted order stays scheduled until its time is no later than `preparationHorizon`, a timestamp. */
export function getBoardGroup(order: Order, preparationHorizon: number): OpenBoardGroup | 'closed' {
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
      return order.status === 'completed' && !order.paid ? 'unpaid' : 'closed';
  }
}
