import type { Category, Menu, MenuItem } from '@/common/api/memberApi.generated';
import { searchItems } from '@/common/searchItems';

export interface MenuSection {
  category: Category;
  items: MenuItem[];
}

/** Groups the items whose name, description or category matches `searchText`. Omits empty categories. */
export function listMenuSections(menu: Menu, searchText: string): MenuSection[] {
  return menu.categories
    .map((category) => {
      const candidates = menu.items
        .filter((item) => item.categoryId === category.id)
        .map((item) => ({ item, name: `${item.name} ${item.description} ${category.name}` }));
      return { category, items: searchItems(candidates, searchText).map(({ item }) => item) };
    })
    .filter((section) => section.items.length > 0);
}
