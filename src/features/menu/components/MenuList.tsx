import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Category, EditableItem, EditableMenu } from '@/common/api/staffApi.generated';
import { searchItems } from '@/common/searchItems';
import { Button } from '@/src/components/Button';
import { NoMatchingItems } from '@/src/components/feedback/NoMatchingItems';
import { SearchField } from '@/src/components/form/SearchField';
import { Column } from '@/src/components/layout/Column';
import { SCROLL_END_PADDING, useRefreshControl } from '@/src/components/layout/ScrollContent';
import { MAX_CONTENT_WIDTH, spacing } from '@/src/theme';
import { useMenuActions } from '../hooks/useMenuActions';
import { CategoryHeader } from './CategoryHeader';
import { ItemRow } from './ItemRow';

type MenuRow =
  | { type: 'category'; id: string; category: Category; itemCount: number }
  | { type: 'item'; id: string; item: EditableItem; isLast: boolean };

/** A search covers every category, whichever is selected. */
function buildMenuRows(menu: EditableMenu, categoryId: string | undefined, searchText: string): MenuRow[] {
  return menu.categories.flatMap((category): MenuRow[] => {
    const categoryItems = menu.items.filter((item) => item.categoryId === category.id);
    const items = searchItems(categoryItems, searchText);
    const isVisible = searchText ? items.length > 0 : categoryId === undefined || categoryId === category.id;
    if (!isVisible) {
      return [];
    }
    return [
      { type: 'category', id: category.id, category, itemCount: categoryItems.length },
      ...items.map((item, index): MenuRow => ({ type: 'item', id: item.id, item, isLast: index === items.length - 1 })),
    ];
  });
}

interface MenuListProps {
  menu: EditableMenu;
  categoryId: string | undefined;
  onAddCategory(): void;
  onRenameCategory(category: Category): void;
  onRefresh(): unknown;
}

export function MenuList({ menu, categoryId, onAddCategory, onRenameCategory, onRefresh }: MenuListProps): ReactNode {
  const { t } = useTranslation();
  const { setSoldOut } = useMenuActions();
  const refreshControl = useRefreshControl(onRefresh);
  const [searchText, setSearchText] = useState('');
  return (
    <Column grow>
      <FlashList
        data={buildMenuRows(menu, categoryId, searchText.trim())}
        keyExtractor={(row) => row.id}
        getItemType={(row) => row.type}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          menu.items.length > 0 || searchText ? (
            <View style={styles.column}>
              <SearchField label={t('menu.searchItems')} value={searchText} onChangeText={setSearchText} />
            </View>
          ) : null
        }
        ListEmptyComponent={<NoMatchingItems />}
        ListFooterComponent={
          searchText ? null : (
            <Button
              variant="tinted"
              icon="playlist-plus"
              label={t('menu.category.add')}
              style={[styles.column, styles.addButton]}
              onPress={onAddCategory}
            />
          )
        }
        renderItem={({ item: row }) => (
          <View style={styles.column}>
            {row.type === 'category' ? (
              <CategoryHeader category={row.category} itemCount={row.itemCount} onRename={onRenameCategory} />
            ) : (
              <ItemRow item={row.item} isLast={row.isLast} onSoldOutChange={setSoldOut} />
            )}
          </View>
        )}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg, paddingBottom: SCROLL_END_PADDING },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  addButton: { marginTop: spacing.lg },
});
