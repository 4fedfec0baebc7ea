import { and, eq, exists, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection.js';
import { definePreparedQuery, getOnlyRow } from '../../database/queryHelpers.js';
import { items, members, stores, type StoreRow } from '../../database/schema/index.js';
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
