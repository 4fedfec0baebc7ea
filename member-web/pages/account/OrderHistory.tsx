import { mdiChevronRight, mdiReceiptTextOutline } from '@mdi/js';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, useNavigate } from 'react-router';
import type { MemberOrder, MenuItem, OrderLine } from '@/common/api/memberApi.generated';
import { toPagedList } from '@/common/api/paging';
import { Button } from '../../components/Button';
import { ListCard, ListRow, SectionTitle } from '../../components/Card';
import { Icon, IconTile } from '../../components/Icon';
import { ItemPhoto } from '../../components/ItemPhoto';
import { Pill } from '../../components/Pill';
import { QueryState } from '../../components/QueryState';
import { POLLING_OPTIONS } from '../../hooks/pollingOptions';
import { useFormatters } from '../../hooks/useFormatters';
import { useMenuQuery } from '../../hooks/useMenuQuery';
import { addCartLines, type NamedCartLine } from '../../state/cartSlice';
import { useAppDispatch } from '../../state/reduxStore';
import { isOrderOpen } from '../orderStatus/orderStatus';
import { accountApi } from './accountApi';
import styles from './OrderHistory.module.css';

const INITIAL_ROW_COUNT = 3;
const ROW_COUNT_STEP = 10;

function toCartLine({ itemId, name, options, unitPrice, quantity, note }: OrderLine): NamedCartLine {
  return { itemId, name, unitPrice, quantity, note, choiceIds: options.map((option) => option.choiceId) };
}

function OrderRow({ order, menuItems }: { order: MemberOrder; menuItems: MenuItem[] }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatters();
  const dispatch = useAppDispatch();
  const navigate = useNavigate();
  const { lines, status } = order;
  const name = lines[0]?.name;
  const firstItem = menuItems.find((item) => item.id === lines[0]?.itemId);
  const isCancelled = status === 'cancelled' || status === 'rejected';
  const details = [
    formatDate(order.businessDate),
    isCancelled ? t('account.orders.cancelled') : formatMoney(order.total),
  ];

  function repeatOrder(): void {
    dispatch(addCartLines(lines.map(toCartLine)));
    void navigate('/checkout');
  }

  return (
    <div className={styles.row}>
      <Link to={`/orders/${order.id}`} className={styles.link}>
        <ListRow
          leading={
            firstItem?.photo ? <ItemPhoto item={firstItem} size={44} /> : <IconTile path={mdiReceiptTextOutline} />
          }
          title={lines.length > 1 ? t('account.orders.summary', { name, count: lines.length - 1 }) : name}
          subtitle={details.join(' · ')}
        />
      </Link>
      {isOrderOpen(order) ? (
        <Pill tone="info" label={t('account.orders.inProgress')} />
      ) : (
        <Button variant="text" label={t('account.orders.orderAgain')} onClick={repeatOrder} />
      )}
    </div>
  );
}

export function OrderHistory({ isVerified }: { isVerified: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const menuItems = useMenuQuery().data?.items ?? [];
  const orderList = toPagedList(accountApi.useListOrderPagesInfiniteQuery(undefined, POLLING_OPTIONS));
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const loadedCount = orderList.data?.length ?? 0;

  function showMoreOrders(): void {
    setRowCount(rowCount + ROW_COUNT_STEP);
    if (rowCount + ROW_COUNT_STEP > loadedCount) {
      orderList.loadMore();
    }
  }

  return (
    <>
      <SectionTitle>{t('account.orders.title')}</SectionTitle>
      {/* The banner at the top of the page already reports a failed refresh. */}
      <QueryState query={orderList.data ? { ...orderList, error: undefined } : orderList}>
        {(orders) => (
          <ListCard>
            {orders.length === 0 && (
              <ListRow
                leading={<IconTile path={mdiReceiptTextOutline} tone="neutral" />}
                title={t(isVerified ? 'account.orders.emptyTitle' : 'account.orders.emptyOnDeviceTitle')}
                subtitle={t('common.browseMenu')}
                trailing={<Icon path={mdiChevronRight} />}
                onClick={() => navigate('/')}
              />
            )}
            {orders.slice(0, rowCount).map((order) => (
              <OrderRow key={order.id} order={order} menuItems={menuItems} />
            ))}
          </ListCard>
        )}
      </QueryState>
      {(loadedCount > rowCount || orderList.hasMore) && (
        <Button
          variant="text"
          label={t('common.showMore')}
          isLoading={orderList.isLoadingMore}
          onClick={showMoreOrders}
        />
      )}
    </>
  );
}
