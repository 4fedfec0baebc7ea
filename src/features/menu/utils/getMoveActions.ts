import type { TFunction } from 'i18next';
import type { MenuAction } from '@/src/hooks/useActionMenu';
import { moveEntry } from './moveEntry';

/** The action menu entries that move `entryId` by one index. */
export function getMoveActions<Entry extends { id: string }>(
  t: TFunction,
  entries: Entry[],
  entryId: string,
  onChange: (entries: Entry[]) => void,
): (MenuAction | false)[] {
  const index = entries.findIndex(({ id }) => id === entryId);
  const moveToIndex = (newIndex: number): void => onChange(moveEntry(entries, entryId, newIndex));
  return [
    index > 0 && { label: t('menu.options.moveUp'), onPress: () => moveToIndex(index - 1) },
    index < entries.length - 1 && { label: t('menu.options.moveDown'), onPress: () => moveToIndex(index + 1) },
  ];
}
