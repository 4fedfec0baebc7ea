import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteCategoryMutation, type Category } from '@/common/api/staffApi.generated';
import { AppText } from '@/src/components/AppText';
import { Button } from '@/src/components/Button';
import { Card } from '@/src/components/Card';
import { showToast } from '@/src/components/feedback/toast';
import { IconButton } from '@/src/components/IconButton';
import { Row } from '@/src/components/layout/Row';
import { useActionMenu } from '@/src/hooks/useActionMenu';
import { useConfirmedSubmit } from '@/src/hooks/useConfirmedSubmit';
import { createStyles, radius, spacing } from '@/src/theme';
import { openNewItem } from '../utils/menuNavigation';

interface CategoryHeaderProps {
  category: Category;
  itemCount: number;
  onRename(category: Category): void;
}

/** A category's title and actions, and the top edge of the card that its ItemRows continue. */
export function CategoryHeader({ category, itemCount, onRename }: CategoryHeaderProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const showActionMenu = useActionMenu();
  const [deleteCategory] = useDeleteCategoryMutation();
  const { id: categoryId, name } = category;
  const addItemAction = { label: t('menu.item.add'), onPress: () => openNewItem(categoryId) };

  const deletion = useConfirmedSubmit(
    {
      title: t('menu.deleteTitle', { name }),
      message:
        itemCount > 0 ? t('menu.category.deleteMessage', { count: itemCount }) : t('menu.category.deleteEmptyMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    },
    async () => {
      await deleteCategory({ categoryId }).unwrap();
      showToast(t('menu.deleted', { name }));
    },
  );

  function showCategoryActions(): void {
    showActionMenu(
      [
        addItemAction,
        itemCount > 1 && { label: t('menu.reorder.items'), onPress: () => router.push(`/menu/reorder/${categoryId}`) },
        { label: t('menu.category.rename'), onPress: () => onRename(category) },
        { label: t('menu.category.delete'), isDestructive: true, onPress: deletion.submit },
      ],
      name,
    );
  }

  return (
    <>
      <Row style={styles.titleRow}>
        <AppText grow role="heading" variant="subtitle" numberOfLines={2} style={styles.title}>
          {name}
        </AppText>
        <IconButton icon="dots-vertical" label={t('menu.actionsFor', { name })} onPress={showCategoryActions} />
      </Row>
      {itemCount > 0 ? (
        <Row style={styles.captionRow}>
          <AppText grow variant="caption" color="textSecondary">
            {t('menu.itemCount', { count: itemCount })}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {t('menu.soldOut')}
          </AppText>
        </Row>
      ) : (
        <Card>
          <AppText color="textSecondary" align="center">
            {t('menu.category.noItems')}
          </AppText>
          <Button variant="text" icon="plus" {...addItemAction} />
        </Card>
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  titleRow: { paddingTop: spacing.sm },
  title: { paddingVertical: spacing.sm },
  captionRow: {
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.card,
  },
}));
