import type { Category, Menu, MenuItem } from '@/common/api/memberApi.generated';

export interface MenuSection {
  category: Category;
  items: MenuItem[];
}

function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/\p{Mark}/gu, '')
    .toLowerCase();
}

/** Groups the items that contain every word of `searchText`, ignoring case and accents. Omits empty categories. */
export function listMenuSections(menu: Menu, searchText: string): MenuSection[] {
  const words = normalizeText(searchText).match(/\S+/g) ?? [];
  return menu.categories
    .map((category) => ({
      category,
      items: menu.items.filter(
        (item) =>
          item.categoryId === category.id &&
          words.every((word) => normalizeText(`${item.name} ${item.description} ${category.name}`).includes(word)),
      ),
    }))
    .filter((section) => section.items.length > 0);
}
