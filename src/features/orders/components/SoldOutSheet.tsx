import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { staffApi, useGetMenuQuery, useSetItemSoldOutMutation, type MenuItem } from '@/common/api/staffApi.generated';
import { searchItems } from '@/common/searchItems';
import { AppText } from '@/src/components/AppText';
import { Button } from '@/src/components/Button';
import { Chips } from '@/src/components/Chips';
import { EmptyState } from '@/src/components/feedback/EmptyState';
import { NoMatchingItems } from '@/src/components/feedback/NoMatchingItems';
import { QueryState } from '@/src/components/feedback/QueryState';
import { showErrorToast } from '@/src/components/feedback/toast';
import { SearchField } from '@/src/components/form/SearchField';
import { SwitchRow } from '@/src/components/form/SwitchRow';
import { ItemPhoto } from '@/src/components/ItemPhoto';
import { Column } from '@/src/components/layout/Column';
import { Divider } from '@/src/components/layout/Divider';
import { Sheet } from '@/src/components/layout/Sheet';
import { useMembership } from '@/src/hooks/useMembership';
import { useSubmit } from '@/src/hooks/useSubmit';
import { useAppDispatch } from '@/src/state/reduxStore';

const PAGE_SIZE = 30;

function SoldOutRow({ item }: { item: MenuItem }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { store } = useMembership();
  const [setItemSoldOut] = useSetItemSoldOutMutation();
  const soldOutChange = useSubmit(async (_idempotencyHeader, soldOut: boolean) => {
    const cacheUpdate = dispatch(
      staffApi.util.updateQueryData('getMenu', { storeSlug: store.slug }, (menu) => {
        const cachedItem = menu.items.find(({ id }) => id === item.id);
        if (cachedItem) {
          cachedItem.soldOut = soldOut;
        }
      }),
    );
    const { error } = await setItemSoldOut({ itemId: item.id, body: { soldOut } });
    if (error) {
      cacheUpdate.undo();
      showErrorToast(error);
    }
  });
  return (
    <SwitchRow
      leading={<ItemPhoto photo={item.photo} size={44} isDimmed={item.soldOut} />}
      label={item.name}
      description={item.soldOut ? t('menu.soldOut') : undefined}
      value={item.soldOut}
      onChange={soldOutChange.submit}
    />
  );
}

function SoldOutList({ items }: { items: MenuItem[] }): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState('all');
  const [rowLimit, setRowLimit] = useState(PAGE_SIZE);
  const soldOutItems = items.filter((item) => item.soldOut);
  const matchingItems = searchItems(filter === 'all' ? items : soldOutItems, searchText);
  const filterOptions = [
    { value: 'all', label: `${t('common.all')} ${items.length}` },
    { value: 'soldOut', label: `${t('menu.soldOut')} ${soldOutItems.length}` },
  ];
  return (
    <>
      <AppText color="textSecondary">{t('orders.soldOut.hint')}</AppText>
      <SearchField label={t('menu.searchItems')} value={searchText} onChangeText={setSearchText} />
      <Chips options={filterOptions} value={filter} onChange={setFilter} />
      <Column>
        {matchingItems.slice(0, rowLimit).map((item) => (
          <Column key={item.id}>
            <Divider />
            <SoldOutRow item={item} />
          </Column>
        ))}
        {matchingItems.length === 0 && <NoMatchingItems />}
      </Column>
      {matchingItems.length > rowLimit && (
        <Button variant="tinted" label={t('common.showMore')} onPress={() => setRowLimit(rowLimit + PAGE_SIZE)} />
      )}
    </>
  );
}

export function SoldOutSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { store } = useMembership();
  const menuQuery = useGetMenuQuery({ storeSlug: store.slug });
  return (
    <Sheet title={t('orders.soldOut.title')} onClose={onClose}>
      <QueryState query={menuQuery}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon="silverware-fork-knife"
              title={t('manualOrder.emptyMenuTitle')}
              message={t('manualOrder.emptyMenuMessage')}
            />
          ) : (
            <SoldOutList items={items} />
          )
        }
      </QueryState>
    </Sheet>
  );
}
