import type { LocalOrder, LocalOrderBoard } from '../../hooks/useOrders';

/** The accepted orders, without those due on a later date. */
export function listPreparingOrders({ orders, businessDate }: LocalOrderBoard): LocalOrder[] {
  return orders.filter((order) => order.status === 'accepted' && order.businessDate <= businessDate);
}
