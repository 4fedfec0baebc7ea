import { and, eq, exists, or, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection.js';
import { definePreparedQuery, getOnlyRow } from '../../database/queryHelpers.js';
import {
  balanceTransactions,
  items,
  ledgerEntries,
  members,
  orders,
  stores,
  type StoreRow,
} from '../../database/schema/index.js';
import { requireFound } from '../../domain/errors/DomainError.js';

const getStoreBySlugQuery = definePreparedQuery((executor) =>
  executor
    .select()
    .from(stores)
    .where(eq(stores.slug, sql.placeholder('slug')))
    .prepare('get_store_by_slug'),
);

export async function getStoreBySlug(executor: Executor, slug: string): Promise<StoreRow> {
  const [store] = await getStoreBySlugQuery(executor).execute({ slug });
  return requireFound(store, 'store', slug);
}

export async function getStoreById(executor: Executor, storeId: string): Promise<StoreRow> {
  return getOnlyRow(await executor.select().from(stores).where(eq(stores.id, storeId)));
}

/** The default `lockStrength` does not block inserts that reference the store, such as orders. */
export async function lockStore(
  executor: Executor,
  storeId: string,
  lockStrength: 'no key update' | 'update' = 'no key update',
): Promise<StoreRow> {
  return getOnlyRow(await executor.select().from(stores).where(eq(stores.id, storeId)).for(lockStrength));
}

export async function insertStore(executor: Executor, values: typeof stores.$inferInsert): Promise<void> {
  await executor.insert(stores).values(values);
}

export async function updateStore(executor: Executor, storeId: string, values: Partial<StoreRow>): Promise<StoreRow> {
  return getOnlyRow(await executor.update(stores).set(values).where(eq(stores.id, storeId)).returning());
}

export async function getStoreActivity(
  executor: Executor,
  storeId: string,
): Promise<{ hasItems: boolean; hasSelfRegisteredMembers: boolean }> {
  const storeItems = executor.select().from(items).where(eq(items.storeId, storeId));
  const selfRegisteredMembers = executor
    .select()
    .from(members)
    .where(and(eq(members.storeId, storeId), eq(members.source, 'self')));
  return getOnlyRow(
    await executor
      .select({
        hasItems: exists(storeItems).mapWith(Boolean),
        hasSelfRegisteredMembers: exists(selfRegisteredMembers).mapWith(Boolean),
      })
      .from(stores)
      .where(eq(stores.id, storeId)),
  );
}

/** Whether the store has an order, a ledger entry or a balance transaction. */
export async function hasMoneyRecords(executor: Executor, storeId: string): Promise<boolean> {
  const conditions = [orders, ledgerEntries, balanceTransactions].map((table) =>
    exists(executor.select({ id: table.id }).from(table).where(eq(table.storeId, storeId))),
  );
  return (await executor.$count(stores, and(eq(stores.id, storeId), or(...conditions)))) > 0;
}
