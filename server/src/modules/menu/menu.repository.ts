import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import { defineBatchedLookup } from '../../database/batchedLookup.js';
import type { Executor } from '../../database/connection.js';
import { definePreparedQuery } from '../../database/queryHelpers.js';
import {
  categories,
  deletedItems,
  items,
  stores,
  type CategoryRow,
  type ItemRow,
} from '../../database/schema/index.js';
import { requireFound } from '../../domain/errors/DomainError.js';

const findMenuVersion = defineBatchedLookup((executor) =>
  executor
    .select({ key: stores.slug, storeId: stores.id, menuVersion: stores.menuVersion })
    .from(stores)
    .where(sql`${stores.slug} = any(${sql.placeholder('keys')})`)
    .prepare('get_menu_version'),
);

export async function getMenuVersion(
  executor: Executor,
  slug: string,
): Promise<{ storeId: string; menuVersion: number }> {
  return requireFound(await findMenuVersion(executor, slug), 'store', slug);
}

/** Every menu write starts here. The update also locks the store row, which serializes those writes. */
export async function incrementMenuVersion(executor: Executor, storeId: string): Promise<void> {
  await executor
    .update(stores)
    .set({ menuVersion: sql`${stores.menuVersion} + 1` })
    .where(eq(stores.id, storeId));
}

/** Returns both lists in menu order. One statement reads them, so every item's category is in the result. */
export async function getMenuRows(
  executor: Executor,
  storeId: string,
): Promise<{ categories: CategoryRow[]; items: ItemRow[] }> {
  const rows = await executor
    .select({ category: categories, item: items })
    .from(categories)
    .leftJoin(items, eq(items.categoryId, categories.id))
    .where(eq(categories.storeId, storeId))
    .orderBy(categories.sortIndex, categories.id, items.sortIndex, items.id);
  const categoriesById = new Map(rows.map(({ category }) => [category.id, category]));
  return { categories: [...categoriesById.values()], items: rows.flatMap(({ item }) => item ?? []) };
}

async function saveSortIndexes(
  executor: Executor,
  table: typeof categories | typeof items,
  orderedIds: string[],
): Promise<void> {
  const ids = sql`${sql.param(orderedIds)}::uuid[]`;
  await executor
    .update(table)
    .set({ sortIndex: sql`array_position(${ids}, ${table.id}) - 1` })
    .where(sql`${table.id} = any(${ids})`);
}

export function countCategories(executor: Executor, storeId: string): Promise<number> {
  return executor.$count(categories, eq(categories.storeId, storeId));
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

export async function renameCategory(
  executor: Executor,
  storeId: string,
  categoryId: string,
  name: string,
): Promise<CategoryRow> {
  const [category] = await executor
    .update(categories)
    .set({ name })
    .where(and(eq(categories.storeId, storeId), eq(categories.id, categoryId)))
    .returning();
  return requireFound(category, 'category', categoryId);
}

export function saveCategoryOrder(executor: Executor, categoryIds: string[]): Promise<void> {
  return saveSortIndexes(executor, categories, categoryIds);
}

async function deleteItems(executor: Executor, condition: SQL): Promise<void> {
  const rows = await executor.delete(items).where(condition).returning({ id: items.id, storeId: items.storeId });
  if (rows.length > 0) {
    await executor.insert(deletedItems).values(rows);
  }
}

export async function deleteCategoryWithItems(executor: Executor, categoryId: string): Promise<void> {
  await deleteItems(executor, eq(items.categoryId, categoryId));
  await executor.delete(categories).where(eq(categories.id, categoryId));
}

export function countItems(executor: Executor, storeId: string): Promise<number> {
  return executor.$count(items, eq(items.storeId, storeId));
}

export function listCategoryItems(executor: Executor, categoryId: string): Promise<ItemRow[]> {
  return executor.select().from(items).where(eq(items.categoryId, categoryId)).orderBy(items.sortIndex, items.id);
}

const getItemsByIdsQuery = definePreparedQuery((executor) =>
  executor
    .select()
    .from(items)
    .where(and(eq(items.storeId, sql.placeholder('storeId')), sql`${items.id} = any(${sql.placeholder('itemIds')})`))
    .prepare('list_items_by_ids'),
);

export function listItemsByIds(executor: Executor, storeId: string, itemIds: string[]): Promise<ItemRow[]> {
  return getItemsByIdsQuery(executor).execute({ storeId, itemIds });
}

export async function getItem(executor: Executor, storeId: string, itemId: string): Promise<ItemRow> {
  const [item] = await listItemsByIds(executor, storeId, [itemId]);
  return requireFound(item, 'item', itemId);
}

export function selectNextItemSortIndex(storeId: string): SQL {
  return sql`(select coalesce(max(sort_index), -1) + 1 from ${items} where store_id = ${storeId})`;
}

export async function appendItem(
  executor: Executor,
  values: Omit<typeof items.$inferInsert, 'sortIndex'>,
): Promise<void> {
  await executor.insert(items).values({ ...values, sortIndex: selectNextItemSortIndex(values.storeId) });
}

export async function updateItem(
  executor: Executor,
  storeId: string,
  itemId: string,
  values: PgUpdateSetSource<typeof items>,
): Promise<ItemRow> {
  const [item] = await executor
    .update(items)
    .set(values)
    .where(and(eq(items.storeId, storeId), eq(items.id, itemId)))
    .returning();
  return requireFound(item, 'item', itemId);
}

export function saveItemOrder(executor: Executor, itemIds: string[]): Promise<void> {
  return saveSortIndexes(executor, items, itemIds);
}

export async function deleteItem(executor: Executor, itemId: string): Promise<void> {
  await deleteItems(executor, eq(items.id, itemId));
}

export function countDeletedItems(executor: Executor, storeId: string, itemIds: string[]): Promise<number> {
  return executor.$count(deletedItems, and(eq(deletedItems.storeId, storeId), inArray(deletedItems.id, itemIds)));
}
