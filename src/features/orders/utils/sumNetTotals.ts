import type { Order } from '@/common/api/staffApi.generated';

export function sumNetTotals(orders: Order[]): number {
  return orders.reduce((sum, order) => sum + order.total - order.refundedTotal, 0);
}
