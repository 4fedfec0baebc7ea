import { mdiShoppingOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Navigate, useNavigate } from 'react-router';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Page, PageContent, PageHeader } from '../../components/Page';
import { QueryState } from '../../components/QueryState';
import { Skeleton } from '../../components/Skeleton';
import { useMenuQuery } from '../../hooks/useMenuQuery';
import { useAppSelector } from '../../state/reduxStore';
import { CheckoutForm } from './CheckoutForm';

export default function CheckoutPage(): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const menuQuery = useMenuQuery();
  const { lines, placedOrderId } = useAppSelector((state) => state.cart);

  if (lines.length > 0 && menuQuery.data) {
    return <CheckoutForm items={menuQuery.data.items} />;
  }
  return (
    <Page header={<PageHeader title={t('checkout.title')} backPath="/" />}>
      <PageContent>
        {placedOrderId ? (
          <>
            <Navigate to={`/orders/${placedOrderId}`} replace />
            <Skeleton />
          </>
        ) : (
          <QueryState query={menuQuery}>
            {() => (
              <EmptyState
                icon={mdiShoppingOutline}
                title={t('checkout.emptyTitle')}
                message={t('checkout.emptyMessage')}
                action={<Button label={t('common.browseMenu')} onClick={() => navigate('/')} />}
              />
            )}
          </QueryState>
        )}
      </PageContent>
    </Page>
  );
}
