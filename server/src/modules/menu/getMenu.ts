import type { AppContext } from '../../context.js';
import type { RawResponse } from '../../http/defineRoute.js';
import { getCachedResponse } from '../../http/responseCache.js';
import { toCategory, toMenuItem } from './menu.mappers.js';
import { getMenuRows, getMenuVersion } from './menu.repository.js';
import type { Menu } from './menu.schemas.js';

export async function getMenu({ database }: AppContext, storeSlug: string): Promise<RawResponse> {
  const { storeId, menuVersion } = await getMenuVersion(database, storeSlug);
  return getCachedResponse(`menu:${storeId}`, String(menuVersion), async (): Promise<Menu> => {
    const { categories, items } = await getMenuRows(database, storeId);
    return { categories: categories.map(toCategory), items: items.map(toMenuItem) };
  });
}
