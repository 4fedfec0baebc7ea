import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Menu, MenuItem } from '@/common/api/staffApi.generated';
import { countUnits, estimateSubtotal } from '@/common/cart';
import { searchItems } from '@/common/searchItems';
import { AppText } from '@/src/components/AppText';
import { Button } from '@/src/components/Button';
import { ChipBar } from '@/src/components/Chips';
import { EmptyState } from '@/src/components/feedback/EmptyState';
import { QueryState, type QueryResult } from '@/src/components/feedback/QueryState';
import { SearchField } from '@/src/components/form/SearchField';
import { IconButton } from '@/src/components/IconButton';
import { Column } from '@/src/components/layout/Column';
import { Row } from '@/src/components/layout/Row';
import { Screen } from '@/src/components/layout/Screen';
import { useCategoryFilter } from '@/src/hooks/useCategoryFilter';
import { useFormatters } from '@/src/hooks/useFormatters';
import { useHasPermission } from '@/src/hooks/useMembership';
import { getDiningTableName } from '@/src/i18n/getDiningTableName';
import { createStyles, spacing } from '@/src/theme';
import type { ManualOrder } from '../hooks/useManualOrder';
import { ItemGrid } from './ItemGrid';

interface ItemPickerScreenProps {
  menuQuery: QueryResult<Menu>;
  manualOrder: ManualOrder;
  /** The cart in the wide layout. Without it a footer leads to the cart. */
  sidePanel: ReactNode;
  onAddItem(item: MenuItem): void;
  onFindMember(): void;
  onReview(): void;
}

function EmptyMenu(): ReactNode {
  const { t } = useTranslation();
  const canEditMenu = useHasPermission('menu.edit');
  return (
    <EmptyState
      icon="silverware-variant"
      title={t('manualOrder.emptyMenuTitle')}
      message={t('manualOrder.emptyMenuMessage')}
      action={canEditMenu ? { label: t('manualOrder.openMenu'), onPress: () => router.push('/menu') } : undefined}
    />
  );
}

export function ItemPickerScreen({
  menuQuery,
  manualOrder,
  sidePanel,
  onAddItem,
  onFindMember,
  onReview,
}: ItemPickerScreenProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatMoney } = useFormatters();
  const { draft, quote, isQuoteCurrent, pendingAttempt } = manualOrder;
  const { categories = [], items = [] } = menuQuery.data ?? {};
  const { categoryId, ...filterProps } = useCategoryFilter(
    categories.filter(({ id }) => items.some((item) => item.categoryId === id)),
  );
  const [searchText, setSearchText] = useState<string | null>(null);
  const isSearching = searchText !== null;
  const visibleItems = isSearching
    ? searchItems(items, searchText)
    : items.filter((item) => categoryId === undefined || item.categoryId === categoryId);
  const modeText =
    draft.mode === 'dine_in' && draft.diningTable
      ? getDiningTableName(t, draft.diningTable.label)
      : t(`common.modes.${draft.mode}`);

  const toolbar = isSearching ? (
    <View style={styles.searchBar}>
      <SearchField autoFocus label={t('menu.searchItems')} value={searchText} onChangeText={setSearchText} />
    </View>
  ) : (
    <ChipBar {...filterProps} />
  );
  const headerActions = (
    <>
      <IconButton
        isOnHeader
        icon={isSearching ? 'close' : 'magnify'}
        label={t(isSearching ? 'manualOrder.closeSearch' : 'common.search')}
        onPress={() => setSearchText(isSearching ? null : '')}
      />
      <IconButton
        isOnHeader
        icon="account-search-outline"
        label={t('manualOrder.findMember')}
        disabled={pendingAttempt !== null}
        onPress={onFindMember}
      />
    </>
  );
  const footer = (
    <>
      <Column style={styles.summary}>
        <AppText variant="caption" color="textSecondary">
          {t('menu.itemCount', { count: countUnits(draft.lines) })}
        </AppText>
        <AppText variant="title">
          {formatMoney(quote && isQuoteCurrent ? quote.total : estimateSubtotal(draft.lines, items))}
        </AppText>
      </Column>
      <Button grow={1} label={t('manualOrder.review')} disabled={draft.lines.length === 0} onPress={onReview} />
    </>
  );

  return (
    <Screen
      title={t('manualOrder.title')}
      subtitle={`${modeText} · ${draft.member?.name ?? t('common.walkIn')}`}
      headerActions={items.length > 0 && headerActions}
      footer={items.length > 0 && !sidePanel && footer}
    >
      <QueryState query={menuQuery} skeleton="tiles">
        {() =>
          items.length === 0 ? (
            <EmptyMenu />
          ) : (
            <Row align="stretch" style={styles.panes}>
              <Column grow>
                {toolbar}
                <ItemGrid
                  key={isSearching ? 'search' : filterProps.value}
                  items={visibleItems}
                  lines={draft.lines}
                  disabled={pendingAttempt !== null}
                  onAddItem={onAddItem}
                  onRefresh={menuQuery.refetch}
                />
              </Column>
              {sidePanel}
            </Row>
          )
        }
      </QueryState>
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panes: { flex: 1, gap: 0 },
  searchBar: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm, backgroundColor: colors.card },
  summary: { minWidth: 88, flexGrow: 1 },
}));
