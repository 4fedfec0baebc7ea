import type { Order, OrderStatus } from '@/common/api/staffApi.generated';
import type { OwnChanges } from '@/src/state/ownChangesSlice';

interface OrderAlerts {
  newOrders: Order[];
  cancelledOrders: Order[];
}

function isAwaitingKitchen(status: OrderStatus | undefined): boolean {
  return status === 'pending' || status === 'accepted';
}

/** Compares two versions of the board, and omits this device's own changes. */
export function findOrderAlerts(previousOrders: Order[], orders: Order[], ownChanges: OwnChanges): OrderAlerts {
  const previousStatuses = new Map(previousOrders.map((order) => [order.id, order.status]));

  function isNew({ id, status, isManual }: Order): boolean {
    // The board can show a manual order before the response that holds its id arrives.
    const isOwnOrder = ownChanges.createdOrderIds.includes(id) || (isManual && ownChanges.isCreatingOrder);
    return !previousStatuses.has(id) && isAwaitingKitchen(status) && !isOwnOrder;
  }

  function isCancelled({ id, status }: Order): boolean {
    const previousStatus = previousStatuses.get(id);
    // Rejecting an accepted order stops work in the kitchen, as cancelling it does.
    const isEnded = status === 'cancelled' || (status === 'rejected' && previousStatus === 'accepted');
    return isEnded && isAwaitingKitchen(previousStatus) && !ownChanges.endedOrderIds.includes(id);
  }

  return { newOrders: orders.filter(isNew), cancelledOrders: orders.filter(isCancelled) };
}
