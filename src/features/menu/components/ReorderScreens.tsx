import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetEditableMenuQuery } from '@/common/api/staffApi.generated';
import { QueryState } from '@/src/components/feedback/QueryState';
import { Screen } from '@/src/components/layout/Screen';
import { usePolling } from '@/src/hooks/usePolling';
import { useMenuActions } from '../hooks/useMenuActions';
import { ReorderList } from './ReorderList';

export function ReorderCategoriesScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useGetEditableMenuQuery(undefined, usePolling());
  const { moveCategory } = useMenuActions();
  return (
    <Screen title={t('menu.reorder.categories')}>
      <QueryState query={query}>{(menu) => <ReorderList entries={menu.categories} onMove={moveCategory} />}</QueryState>
    </Screen>
  );
}

export function ReorderItemsScreen({ categoryId }: { categoryId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useGetEditableMenuQuery(undefined, usePolling());
  const { moveItem } = useMenuActions();
  return (
    <Screen title={t('menu.reorder.items')} subtitle={query.data?.categories.find(({ id }) => id === categoryId)?.name}>
      <QueryState query={query}>
        {(menu) => (
          <ReorderList entries={menu.items.filter((item) => item.categoryId === categoryId)} onMove={moveItem} />
        )}
      </QueryState>
    </Screen>
  );
}
