import {
  staffApi,
  useMoveCategoryMutation,
  useMoveItemMutation,
  useSetItemSoldOutMutation,
  type Category,
  type EditableItem,
  type EditableMenu,
} from '@/common/api/staffApi.generated';
import { showErrorToast } from '@/src/components/feedback/toast';
import { useAppDispatch } from '@/src/state/reduxStore';
import { moveEntry } from '../utils/moveEntry';

interface MenuActions {
  setSoldOut(item: EditableItem, soldOut: boolean): Promise<void>;
  moveItem(item: EditableItem, index: number): Promise<void>;
  moveCategory(category: Category, index: number): Promise<void>;
}

/** Optimistic writes: each changes the cached menu at once, and is rolled back with a toast if it fails. */
export function useMenuActions(): MenuActions {
  const dispatch = useAppDispatch();
  const [setItemSoldOut] = useSetItemSoldOutMutation();
  const [moveItem] = useMoveItemMutation();
  const [moveCategory] = useMoveCategoryMutation();

  async function updateMenu(
    request: Promise<{ error?: unknown }>,
    editMenu: (menu: EditableMenu) => void,
  ): Promise<void> {
    const patch = dispatch(staffApi.util.updateQueryData('getEditableMenu', undefined, editMenu));
    const { error } = await request;
    if (error) {
      patch.undo();
      showErrorToast(error);
    }
  }

  return {
    setSoldOut: ({ id }, soldOut) =>
      updateMenu(setItemSoldOut({ itemId: id, body: { soldOut } }), (menu) => {
        const item = menu.items.find((candidate) => candidate.id === id);
        if (item) {
          item.soldOut = soldOut;
        }
      }),
    moveItem: ({ id, categoryId }, index) =>
      updateMenu(moveItem({ itemId: id, body: { index } }), (menu) => {
        const categoryItems = menu.items.filter((item) => item.categoryId === categoryId);
        const startIndex = menu.items.findIndex((item) => item.categoryId === categoryId);
        menu.items.splice(startIndex, categoryItems.length, ...moveEntry(categoryItems, id, index));
      }),
    moveCategory: ({ id }, index) =>
      updateMenu(moveCategory({ categoryId: id, body: { index } }), (menu) => {
        menu.categories = moveEntry(menu.categories, id, index);
      }),
  };
}
