import type { CategoryRow, ItemRow } from '../../database/schema/index.js';
import { API_BASE_PATH } from '../../http/apiRouter.js';
import type { Category, EditableItem, MenuItem } from './menu.schemas.js';

export function toCategory({ id, name }: CategoryRow): Category {
  return { id, name };
}

export function toMenuItem(item: ItemRow): MenuItem {
  const photoPath = `${API_BASE_PATH}/photos/${item.photoId}`;
  return {
    id: item.id,
    categoryId: item.categoryId,
    name: item.name,
    description: item.description,
    allergens: item.allergens,
    price: item.price,
    photo: item.photoId === null ? null : { thumbnailPath: `${photoPath}/thumbnail`, largePath: `${photoPath}/large` },
    optionGroups: item.optionGroups,
    soldOut: item.soldOut,
  };
}

export function toEditableItem(item: ItemRow): EditableItem {
  return { ...toMenuItem(item), cost: item.cost };
}
