import { insertItemSales } from '../reports/itemSales.repository.js';
import type { OrderAction } from './orderAction.js';
import { updateOrder } from './orders.repository.js';

/** Makes a completed or written-off order, and its lines, count in the reports of the action's businessDate. */
export async function markOrderSettled({ transaction, businessDate }: OrderAction, orderId: string): Promise<void> {
  await updateOrder(transaction, orderId, { settledBusinessDate: businessDate });
  await insertItemSales(transaction, orderId);
}
