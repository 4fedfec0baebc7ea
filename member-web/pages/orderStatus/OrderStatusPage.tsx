import { mdiReceiptTextOutline } from '@mdi/js';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate, useParams } from 'react-router';
import { POLLING_INTERVAL_MS } from '@/common/api/httpClient';
import { useGetMemberOrderQuery } from '@/common/api/memberApi.generated';
import { isFinalRefusal } from '@/common/api/requestError';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Page, PageContent, PageHeader } from '../../components/Page';
import { QueryState } from '../../components/QueryState';
import { useIsSignedIn } from '../../hooks/useIsSignedIn';
import { clearPlacedOrderId } from '../../state/cartSlice';
import { useAppDispatch } from '../../state/reduxStore';
import { OrderDetails } from './OrderDetails';

export default function OrderStatusPage(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigate = useNavigate();
  const { orderId = '' } = useParams();
  const isSignedIn = useIsSignedIn();
  // Polling continues in a hidden tab, so that the chime still plays.
  const {
    currentData: order,
    error,
    refetch,
  } = useGetMemberOrderQuery(isSignedIn ? { orderId } : skipToken, { pollingInterval: POLLING_INTERVAL_MS });

  useEffect(() => {
    dispatch(clearPlacedOrderId());
  }, [dispatch]);

  if (order) {
    return <OrderDetails key={order.id} order={order} refreshError={error} />;
  }
  return (
    <Page header={<PageHeader title={t('checkout.title')} backPath="/" />}>
      <PageContent>
        {isSignedIn && !isFinalRefusal(error) ? (
          <QueryState query={{ error, refetch }}>{() => null}</QueryState>
        ) : (
          <EmptyState
            icon={mdiReceiptTextOutline}
            title={t('orderStatus.notFoundTitle')}
            message={t('orderStatus.notFoundMessage')}
            action={<Button label={t('orderStatus.openAccount')} onClick={() => navigate('/account')} />}
          />
        )}
      </PageContent>
    </Page>
  );
}
