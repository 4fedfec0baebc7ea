import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useGetEditableMenuQuery, type Category } from '@/common/api/staffApi.generated';
import { ChipBar } from '@/src/components/Chips';
import { EmptyState } from '@/src/components/feedback/EmptyState';
import { QueryState } from '@/src/components/feedback/QueryState';
import { HeaderButton } from '@/src/components/layout/HeaderButton';
import { Row } from '@/src/components/layout/Row';
import { Screen } from '@/src/components/layout/Screen';
import { useActionMenu } from '@/src/hooks/useActionMenu';
import { useCategoryFilter } from '@/src/hooks/useCategoryFilter';
import { useExport } from '@/src/hooks/useExport';
import { useIsWide } from '@/src/hooks/useIsWide';
import { usePolling } from '@/src/hooks/usePolling';
import { openNewItem } from '../utils/menuNavigation';
import { CategoryPanel } from './CategoryPanel';
import { CategorySheet } from './CategorySheet';
import { MenuList } from './MenuList';

export function MenuScreen(): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const showActionMenu = useActionMenu();
  const { exportFile, isExporting } = useExport();
  const query = useGetEditableMenuQuery(undefined, usePolling());
  const categories = query.data?.categories ?? [];
  const hasCategories = categories.length > 0;
  const { categoryId, ...filterProps } = useCategoryFilter(categories);
  const [categorySheet, setCategorySheet] = useState<{ category?: Category } | null>(null);
  const addCategoryAction = { label: t('menu.category.add'), onPress: () => setCategorySheet({}) };

  function showMenuActions(): void {
    showActionMenu([
      addCategoryAction,
      categories.length > 1 && { label: t('menu.reorder.categories'), onPress: () => router.push('/menu/reorder') },
      { label: t('imports.menu.title'), onPress: () => router.push('/import/menu') },
      hasCategories && { label: t('exports.menu'), onPress: () => exportFile('menu') },
    ]);
  }

  return (
    <Screen
      title={t('menu.title')}
      subtitle={query.data && t('menu.itemCount', { count: query.data.items.length })}
      headerActions={
        query.data && (
          <HeaderButton
            icon="dots-vertical"
            isLoading={isExporting}
            label={t('common.moreActions')}
            onPress={showMenuActions}
          />
        )
      }
      toolbar={hasCategories && !isWide && <ChipBar {...filterProps} />}
      primaryAction={hasCategories ? { label: t('menu.item.add'), onPress: () => openNewItem(categoryId) } : undefined}
    >
      <QueryState query={query}>
        {(menu) =>
          hasCategories ? (
            <Row align="stretch" style={styles.panes}>
              {isWide && <CategoryPanel {...filterProps} items={menu.items} />}
              <MenuList
                key={filterProps.value}
                menu={menu}
                categoryId={categoryId}
                onAddCategory={addCategoryAction.onPress}
                onRenameCategory={(category) => setCategorySheet({ category })}
                onRefresh={query.refetch}
              />
            </Row>
          ) : (
            <EmptyState
              icon="book-open-page-variant-outline"
              title={t('menu.emptyTitle')}
              message={t('menu.emptyMessage')}
              action={{ ...addCategoryAction, icon: 'plus' }}
              secondaryAction={{
                label: t('imports.fromSpreadsheet'),
                icon: 'file-table-outline',
                onPress: () => router.push('/import/menu'),
              }}
            />
          )
        }
      </QueryState>
      {categorySheet && (
        <CategorySheet
          category={categorySheet.category}
          onCreated={({ id }) => filterProps.onChange(id)}
          onClose={() => setCategorySheet(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ panes: { flex: 1, gap: 0 } });
