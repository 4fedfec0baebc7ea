import { and, eq, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection.js';
import { categories, items, stores, type CategoryRow, type ItemRow } from '../../database/schema/index.js';
import { requireFound } from '../../domain/errors/DomainError.js';

/** Every menu write starts here. The update also locks the store row, which serializes those writes. */
export async function incrementMenuVersion(executor: Executor, storeId: string): Promise<void> {
  await executor
    .update(stores)
    .set({ menuVersion: sql`${stores.menuVersion} + 1` })
    .where(eq(stores.id, storeId));
}

export function listCategories(executor: Executor, storeId: string): Promise<CategoryRow[]> {
  return executor
    .select()
    .from(categories)
    .where(eq(categories.storeId, storeId))
    .orderBy(categories.sortIndex, categories.id);
}

export async function getCategory(executor: Executor, storeId: string, categoryId: string): Promise<CategoryRow> {
  const [category] = await executor
    .select()
    .from(categories)
    .where(and(eq(categories.storeId, storeId), eq(categories.id, categoryId)));
  return requireFound(category, 'category', categoryId);
}

export async function appendCategory(executor: Executor, values: Omit<CategoryRow, 'sortIndex'>): Promise<void> {
  const sortIndex = sql`(select coalesce(max(sort_index), -1) + 1 from ${categories} where store_id = ${values.storeId})`;
  await executor.insert(categories).values({ ...values, sortIndex });
}

export function listItems(executor: Executor, storeId: string): Promise<ItemRow[]> {
  return executor.select().from(items).where(eq(items.storeId, storeId)).orderBy(items.sortIndex, items.id);
}

export function listItemsByIds(executor: Executor, storeId: string, itemIds: string[]): Promise<ItemRow[]> {
  return executor
    .select()
    .from(items)
    .where(and(eq(items.storeId, storeId), sql`${items.id} = any(${sql.param(itemIds)})`));
}

export async function getItem(executor: Executor, storeId: string, itemId: string): Promise<ItemRow> {
  const [item] = await listItemsByIds(executor, storeId, [itemId]);
  return requireFound(item, 'item', itemId);
}

export async function appendItem(
  executor: Executor,
  values: Omit<typeof items.$inferInsert, 'sortIndex'>,
): Promise<void> {
  const sortIndex = sql`(select coalesce(max(sort_index), -1) + 1 from ${items} where store_id = ${values.storeId})`;
  await executor.insert(items).values({ ...values, sortIndex });
}

export async function updateItem(
  executor: Executor,
  storeId: string,
  itemId: string,
  values: Partial<ItemRow>,
): Promise<ItemRow> {
  const [item] = await executor
    .update(items)
    .set(values)
    .where(and(eq(items.storeId, storeId), eq(items.id, itemId)))
    .returning();
  return requireFound(item, 'item', itemId);
}
