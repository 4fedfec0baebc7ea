import { and, desc, eq, isNull, lte, ne, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection.js';
import { orders, stores, type OrderRow, type StoreRow } from '../../database/schema/index.js';

export async function findStoreByDisplayToken(
  executor: Executor,
  storeSlug: string,
  displayToken: string,
): Promise<StoreRow | undefined> {
  const [store] = await executor
    .select()
    .from(stores)
    .where(and(eq(stores.slug, storeSlug), eq(stores.displayToken, displayToken)));
  return store;
}

/** Numbers restart daily, so of two orders with one number only the later one is returned. */
export function listDisplayedOrders(
  executor: Executor,
  storeId: string,
  businessDate: string,
): Promise<Pick<OrderRow, 'number' | 'status' | 'dueAt' | 'updatedAt'>[]> {
  return executor
    .selectDistinctOn([orders.number], {
      number: orders.number,
      status: orders.status,
      dueAt: orders.dueAt,
      updatedAt: orders.updatedAt,
    })
    .from(orders)
    .where(
      and(
        eq(orders.storeId, storeId),
        // These two conditions select the partial index orders_unsettled_index.
        isNull(orders.settledBusinessDate),
        sql`${orders.status} in ('pending', 'accepted', 'ready')`,
        lte(orders.businessDate, businessDate),
        ne(orders.mode, 'delivery'),
      ),
    )
    .orderBy(orders.number, desc(orders.businessDate));
}
