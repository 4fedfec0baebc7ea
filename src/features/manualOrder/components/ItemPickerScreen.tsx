import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Menu, MenuItem } from '@/common/api/staffApi.generated';
import { countUnits, estimateSubtotal } from '@/common/cart';
import { searchItems } from '@/common/searchItems';
import { AppText } from '@/src/components/AppText';
import { Button } from '@/src/components/Button';
import { ChipBar } from '@/src/components/Chips';
import { EmptyState } from '@/src/components/feedback/EmptyState';
import { QueryState, type QueryResult } from '@/src/components/feedback/QueryState';
import { SearchBar } from '@/src/components/form/SearchBar';
import { IconButton } from '@/src/components/IconButton';
import { Column } from '@/src/components/layout/Column';
import { Row } from '@/src/components/layout/Row';
import { Screen } from '@/src/components/layout/Screen';
import { PulseOnChange } from '@/src/components/PulseOnChange';
import { useCategoryFilter } from '@/src/hooks/useCategoryFilter';
import { useFormatters } from '@/src/hooks/useFormatters';
import { useHasPermission } from '@/src/hooks/useMembership';
import { getDiningTableName } from '@/src/i18n/getDiningTableName';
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
  const unitCount = countUnits(draft.lines);
  const modeText =
    draft.mode === 'dine_in' && draft.diningTable
      ? getDiningTableName(t, draft.diningTable.label)
      : t(`common.modes.${draft.mode}`);

  const toolbar = isSearching ? (
    <SearchBar label={t('menu.searchItems')} value={searchText} onChangeText={setSearchText} />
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
      <Column align="flex-start" style={styles.summary}>
        <PulseOnChange value={unitCount}>
          <AppText variant="caption" color="textSecondary">
            {t('menu.itemCount', { count: unitCount })}
          </AppText>
          <AppText variant="title">
            {formatMoney(quote && isQuoteCurrent ? quote.total : estimateSubtotal(draft.lines, items))}
          </AppText>
        </PulseOnChange>
      </Column>
      <Button grow={1} label={t('manualOrder.review')} disabled={draft.lines.length === 0} onPress={onReview} />
    </>
  );

  return (
    <Screen
      title={t('manualOrder.title')}
      subtitle={`${modeText} · ${draft.member?.name ?? t('common.walkIn')}`}
      headerActions={items.length > 0 && headerActions}
      toolbar={items.length > 0 && !sidePanel && toolbar}
      footer={items.length > 0 && !sidePanel && footer}
    >
      <QueryState query={menuQuery} skeleton="tiles">
        {() =>
          items.length === 0 ? (
            <EmptyMenu />
          ) : (
            <Row align="stretch" style={styles.panes}>
              <Column grow>
                {sidePanel && toolbar}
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

const styles = StyleSheet.create({ panes: { flex: 1, gap: 0 }, summary: { minWidth: 88, flexGrow: 1 } });
