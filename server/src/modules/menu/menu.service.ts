import type { AppContext } from '../../context.js';
import { runTransaction } from '../../database/transaction.js';
import type { StaffCaller } from '../../http/callers.js';
import { runIdempotent, type IdempotencyScope } from '../../http/idempotency.js';
import { toCategory, toEditableItem } from './menu.mappers.js';
import * as menuRepository from './menu.repository.js';
import type { Category, CategoryInput, EditableItem, EditableMenu, ItemInput } from './menu.schemas.js';

export async function getEditableMenu(context: AppContext, { store }: StaffCaller): Promise<EditableMenu> {
  const [categories, items] = await Promise.all([
    menuRepository.listCategories(context.database, store.id),
    menuRepository.listItems(context.database, store.id),
  ]);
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
    await menuRepository.appendCategory(transaction, { ...input, id, storeId: store.id });
  });
  return toCategory(await menuRepository.getCategory(context.database, store.id, categoryId));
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
    await menuRepository.appendItem(transaction, { ...input, id, storeId: store.id, categoryId: category.id });
  });
  return toEditableItem(await menuRepository.getItem(context.database, store.id, itemId));
}

export async function setItemSoldOut(
  context: AppContext,
  { store }: StaffCaller,
  itemId: string,
  soldOut: boolean,
): Promise<void> {
  await runTransaction(context.database, async (transaction) => {
    await menuRepository.incrementMenuVersion(transaction, store.id);
    await menuRepository.updateItem(transaction, store.id, itemId, { soldOut });
  });
}
