import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetEditableMenuQuery } from '@/common/api/staffApi.generated';
import { EmptyState } from '@/src/components/feedback/EmptyState';
import { QueryState } from '@/src/components/feedback/QueryState';
import { Screen } from '@/src/components/layout/Screen';
import { usePolling } from '@/src/hooks/usePolling';
import { returnToMenu } from '../utils/menuNavigation';
import { ItemForm } from './ItemForm';

/** Edits the item `itemId`. Without it, creates an item in `categoryId` or else in the first category. */
export function ItemScreen({ itemId, categoryId }: { itemId?: string; categoryId?: string }): ReactNode {
  const { t } = useTranslation();
  const query = useGetEditableMenuQuery(undefined, usePolling());
  const menu = query.data;
  const isNewItem = itemId === undefined;
  const item = menu?.items.find(({ id }) => id === itemId);
  const category = menu?.categories.find(({ id }) => id === categoryId) ?? menu?.categories[0];
  if (menu && category && (item || isNewItem)) {
    return <ItemForm menu={menu} item={item} defaultCategoryId={category.id} />;
  }
  return (
    <Screen title={t(isNewItem ? 'menu.item.newTitle' : 'menu.item.editTitle')}>
      <QueryState query={query} skeleton="cards">
        {() => (
          <EmptyState
            icon="silverware-variant"
            title={t(isNewItem ? 'menu.emptyTitle' : 'menu.item.missingTitle')}
            message={t(isNewItem ? 'menu.emptyMessage' : 'menu.item.missingMessage')}
            action={{ label: t('menu.item.backToMenu'), onPress: returnToMenu }}
          />
        )}
      </QueryState>
    </Screen>
  );
}
