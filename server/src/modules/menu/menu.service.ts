import type { AppContext } from '../../context.js';
import { runTransaction, type Transaction } from '../../database/transaction.js';
import { DomainError } from '../../domain/errors/DomainError.js';
import type { StaffCaller } from '../../http/callers.js';
import { runIdempotent, type IdempotencyScope } from '../../http/idempotency.js';
import { deleteUnusedPhotos } from '../photos/photos.repository.js';
import { toCategory, toEditableItem } from './menu.mappers.js';
import * as menuRepository from './menu.repository.js';
import {
  MAX_CATEGORY_COUNT,
  MAX_ITEM_COUNT,
  type Category,
  type CategoryInput,
  type EditableItem,
  type EditableMenu,
  type ItemChanges,
  type ItemInput,
} from './menu.schemas.js';

/** Runs `operation` in a transaction that holds the store's row lock and increments its menuVersion. */
export function runMenuWrite<Result>(
  context: AppContext,
  storeId: string,
  operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return runTransaction(context.database, async (transaction) => {
    await menuRepository.incrementMenuVersion(transaction, storeId);
    return operation(transaction);
  });
}

/** Returns the ids of `rows` with `movedId` at `index`, or last if `index` is past the end. */
function getReorderedIds(rows: { id: string }[], movedId: string, index: number): string[] {
  const otherIds = rows.map(({ id }) => id).filter((id) => id !== movedId);
  return [...otherIds.slice(0, index), movedId, ...otherIds.slice(index)];
}

export async function getEditableMenu(context: AppContext, { store }: StaffCaller): Promise<EditableMenu> {
  const { categories, items } = await menuRepository.getMenuRows(context.database, store.id);
  return { categories: categories.map(toCategory), items: items.map(toEditableItem) };
}

export async function createCategory(
  context: AppContext,
  { store }: StaffCaller,
  input: CategoryInput,
  idempotencyScope: IdempotencyScope,
): Promise<Category> {
  const categoryId = await runIdempotent(context, idempotencyScope, async (transaction, id) => {
    await menuRepository.incrementMenuVersion(transaction, store.id);
    if ((await menuRepository.countCategories(transaction, store.id)) >= MAX_CATEGORY_COUNT) {
      throw new DomainError('CATEGORY_LIMIT_REACHED', `store ${store.id} has ${MAX_CATEGORY_COUNT} categories`, {
        maxCount: MAX_CATEGORY_COUNT,
      });
    }
    await menuRepository.appendCategory(transaction, { ...input, id, storeId: store.id });
  });
  return toCategory(await menuRepository.getCategory(context.database, store.id, categoryId));
}

export function renameCategory(
  context: AppContext,
  { store }: StaffCaller,
  categoryId: string,
  name: string,
): Promise<Category> {
  return runMenuWrite(context, store.id, async (transaction) =>
    toCategory(await menuRepository.renameCategory(transaction, store.id, categoryId, name)),
  );
}

export function moveCategory(
  context: AppContext,
  { store }: StaffCaller,
  categoryId: string,
  index: number,
): Promise<void> {
  return runMenuWrite(context, store.id, async (transaction) => {
    const category = await menuRepository.getCategory(transaction, store.id, categoryId);
    const categories = await menuRepository.listCategories(transaction, store.id);
    await menuRepository.saveCategoryOrder(transaction, getReorderedIds(categories, category.id, index));
  });
}

export function deleteCategory(context: AppContext, { store }: StaffCaller, categoryId: string): Promise<void> {
  return runMenuWrite(context, store.id, async (transaction) => {
    const category = await menuRepository.getCategory(transaction, store.id, categoryId);
    await menuRepository.deleteCategoryWithItems(transaction, category.id);
    await deleteUnusedPhotos(transaction, store.id);
  });
}

export async function createItem(
  context: AppContext,
  { store }: StaffCaller,
  input: ItemInput,
  idempotencyScope: IdempotencyScope,
): Promise<EditableItem> {
  const itemId = await runIdempotent(context, idempotencyScope, async (transaction, id) => {
    await menuRepository.incrementMenuVersion(transaction, store.id);
    const category = await menuRepository.getCategory(transaction, store.id, input.categoryId);
    if ((await menuRepository.countItems(transaction, store.id)) >= MAX_ITEM_COUNT) {
      throw new DomainError('ITEM_LIMIT_REACHED', `store ${store.id} has ${MAX_ITEM_COUNT} items`, {
        maxCount: MAX_ITEM_COUNT,
      });
    }
    await menuRepository.appendItem(transaction, { ...input, id, storeId: store.id, categoryId: category.id });
  });
  return toEditableItem(await menuRepository.getItem(context.database, store.id, itemId));
}

export function updateItem(
  context: AppContext,
  { store }: StaffCaller,
  itemId: string,
  changes: ItemChanges,
): Promise<EditableItem> {
  return runMenuWrite(context, store.id, async (transaction) => {
    const item = await menuRepository.getItem(transaction, store.id, itemId);
    const category = await menuRepository.getCategory(transaction, store.id, changes.categoryId ?? item.categoryId);
    const sortIndex =
      category.id === item.categoryId ? item.sortIndex : menuRepository.selectNextItemSortIndex(store.id);
    return toEditableItem(await menuRepository.updateItem(transaction, store.id, itemId, { ...changes, sortIndex }));
  });
}

export async function setItemSoldOut(
  context: AppContext,
  { store }: StaffCaller,
  itemId: string,
  soldOut: boolean,
): Promise<void> {
  await runMenuWrite(context, store.id, (transaction) =>
    menuRepository.updateItem(transaction, store.id, itemId, { soldOut }),
  );
}

export function moveItem(context: AppContext, { store }: StaffCaller, itemId: string, index: number): Promise<void> {
  return runMenuWrite(context, store.id, async (transaction) => {
    const item = await menuRepository.getItem(transaction, store.id, itemId);
    const categoryItems = await menuRepository.listCategoryItems(transaction, item.categoryId);
    await menuRepository.saveItemOrder(transaction, getReorderedIds(categoryItems, item.id, index));
  });
}

export function deleteItem(context: AppContext, { store }: StaffCaller, itemId: string): Promise<void> {
  return runMenuWrite(context, store.id, async (transaction) => {
    const item = await menuRepository.getItem(transaction, store.id, itemId);
    await menuRepository.deleteItem(transaction, item.id);
    await deleteUnusedPhotos(transaction, store.id);
  });
}
