import { mdiChevronRight } from '@mdi/js';
import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { useListMemberOrdersQuery } from '@/common/api/memberApi.generated';
import { formatOrderNumber } from '@/common/formatters';
import { ListCard, ListRow } from '../../components/Card';
import { Icon, IconTile } from '../../components/Icon';
import { POLLING_OPTIONS } from '../../hooks/pollingOptions';
import { useIsSignedIn } from '../../hooks/useIsSignedIn';
import { formatOrderStatus, isOrderOpen, STATUS_ICONS } from '../orderStatus/orderStatus';

export function OpenOrderLinks(): ReactNode {
  const { t } = useTranslation();
  const { currentData } = useListMemberOrdersQuery(useIsSignedIn() ? {} : skipToken, POLLING_OPTIONS);
  const openOrders = currentData?.entries.filter(isOrderOpen) ?? [];
  if (openOrders.length === 0) {
    return null;
  }
  return (
    <ListCard>
      {openOrders.map((order) => (
        <Link key={order.id} to={`/orders/${order.id}`}>
          <ListRow
            leading={<IconTile path={STATUS_ICONS[order.status]} />}
            title={t('menu.openOrder', { number: formatOrderNumber(order.number) })}
            subtitle={formatOrderStatus(order, t)}
            trailing={<Icon path={mdiChevronRight} />}
          />
        </Link>
      ))}
    </ListCard>
  );
}
