import type { AppContext } from '../../context.js';
import { getStoreBySlug } from '../stores/stores.repository.js';
import { toCategory, toMenuItem } from './menu.mappers.js';
import { listCategories, listItems } from './menu.repository.js';
import type { Menu } from './menu.schemas.js';

export async function getMenu(context: AppContext, storeSlug: string): Promise<Menu> {
  const store = await getStoreBySlug(context.database, storeSlug);
  const [categories, items] = await Promise.all([
    listCategories(context.database, store.id),
    listItems(context.database, store.id),
  ]);
  return { categories: categories.map(toCategory), items: items.map(toMenuItem) };
}
