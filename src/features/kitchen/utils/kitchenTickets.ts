import type { Order } from '@/common/api/staffApi.generated';
import { listPreparingOrders } from '@/src/components/orders/listPreparingOrders';
import type { LocalOrder, LocalOrderBoard } from '@/src/hooks/useOrders';

interface ItemTotal {
  name: string;
  quantity: number;
}

/** When the kitchen's wait for an order starts: at submit, or `preparationMinutes` before a scheduled time. */
export function getStartTime(order: Order, preparationMinutes: number): number {
  return order.scheduledFor === null
    ? Date.parse(order.createdAt)
    : Date.parse(order.scheduledFor) - preparationMinutes * 60_000;
}

/** The orders to prepare, oldest first. */
export function getKitchenOrders(board: LocalOrderBoard, preparationMinutes: number): LocalOrder[] {
  return listPreparingOrders(board).sort(
    (first, second) => getStartTime(first, preparationMinutes) - getStartTime(second, preparationMinutes),
  );
}

/** The quantity of each item across `orders`, largest first. */
export function getItemTotals(orders: Order[]): ItemTotal[] {
  const quantities = new Map<string, number>();
  for (const { name, quantity } of orders.flatMap((order) => order.lines)) {
    quantities.set(name, (quantities.get(name) ?? 0) + quantity);
  }
  return [...quantities]
    .map(([name, quantity]) => ({ name, quantity }))
    .sort((first, second) => second.quantity - first.quantity);
}

/** Formats a duration as m:ss, or as h:mm:ss from one hour. */
export function formatElapsedTime(durationMs: number): string {
  const totalSeconds = Math.max(0, Math.floor(durationMs / 1000));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${String(minutes).padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}
