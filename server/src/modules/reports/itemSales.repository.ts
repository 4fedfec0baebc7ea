import { and, between, eq, isNull, sql, type SQL } from 'drizzle-orm';
import { countWhere, sumWhere } from '../../database/aggregates.js';
import type { Executor } from '../../database/connection.js';
import { getOnlyRow } from '../../database/queryHelpers.js';
import { itemSales, orderLines, orders } from '../../database/schema/index.js';
import type { DateRange } from '../../domain/period.js';

export interface ItemGroup {
  itemId: string;
  name: string;
  quantity: number;
  sales: number;
  cost: number;
  missingCostLineCount: number;
}

/** Call once, after the order has its final status and its settledBusinessDate. */
export async function insertItemSales(executor: Executor, orderId: string): Promise<void> {
  const soldQuantity = sql`case when ${eq(orders.status, 'completed')} then ${orderLines.quantity} else 0 end`;
  await executor.insert(itemSales).select(
    executor
      .select({
        storeId: orders.storeId,
        businessDate: orders.settledBusinessDate,
        itemId: orderLines.itemId,
        name: orderLines.name,
        soldQuantity: soldQuantity.as('sold_quantity'),
        unitPrice: orderLines.unitPrice,
        cost: sql`${orderLines.unitCost} * ${orderLines.quantity}`.as('cost'),
        orderedAt: orders.createdAt,
      })
      .from(orders)
      .innerJoin(orderLines, eq(orderLines.orderId, orders.id))
      .where(eq(orders.id, orderId)),
  );
}

function matchItemSales(storeId: string, { startDate, endDate }: DateRange): SQL | undefined {
  return and(eq(itemSales.storeId, storeId), between(itemSales.businessDate, startDate, endDate));
}

/** One group for each name under which an item was sold, the most recently used name last. */
export function listItemGroups(executor: Executor, storeId: string, range: DateRange): Promise<ItemGroup[]> {
  return executor
    .select({
      itemId: itemSales.itemId,
      name: itemSales.name,
      quantity: sumWhere(itemSales.soldQuantity),
      sales: sumWhere(sql`${itemSales.unitPrice} * ${itemSales.soldQuantity}`),
      cost: sumWhere(itemSales.cost),
      missingCostLineCount: countWhere(isNull(itemSales.cost)),
    })
    .from(itemSales)
    .where(matchItemSales(storeId, range))
    .groupBy(itemSales.itemId, itemSales.name)
    .orderBy(sql`max(${itemSales.orderedAt})`, itemSales.name);
}

export async function sumItemCosts(executor: Executor, storeId: string, range: DateRange): Promise<number> {
  const rows = await executor
    .select({ cost: sumWhere(itemSales.cost) })
    .from(itemSales)
    .where(matchItemSales(storeId, range));
  return getOnlyRow(rows).cost;
}
