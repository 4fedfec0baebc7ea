import { mdiStoreSearchOutline } from '@mdi/js';
import { Suspense, useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Outlet } from 'react-router';
import { useGetStorefrontQuery } from '@/common/api/memberApi.generated';
import { isFinalRefusal } from '@/common/api/requestError';
import { POLLING_OPTIONS } from '../hooks/pollingOptions';
import { useChangeSocket } from '../hooks/useChangeSocket';
import { useScrollReset } from '../hooks/useScrollReset';
import { storeSlug } from '../state/storage';
import { EmptyState } from './EmptyState';
import { Page, PageContent, PageHeader } from './Page';
import { QueryState } from './QueryState';
import { Skeleton } from './Skeleton';

const APP_NAME = 'Dishbell';

/** Loads the storefront, which the pages under it read with useStorefront. */
export function StoreLayout(): ReactNode {
  const { t } = useTranslation();
  const storefrontQuery = useGetStorefrontQuery({ storeSlug }, POLLING_OPTIONS);
  const storefront = storefrontQuery.data;
  const title = storefront?.name ?? APP_NAME;

  useChangeSocket();
  useScrollReset();

  useEffect(() => {
    document.title = title;
  }, [title]);

  const fallbackPage = (
    <Page header={<PageHeader title={title} />} hasTabBar={false}>
      <PageContent>
        {isFinalRefusal(storefrontQuery.error) ? (
          <EmptyState
            icon={mdiStoreSearchOutline}
            title={t('common.storeNotFoundTitle')}
            message={t('common.storeNotFoundMessage')}
          />
        ) : (
          <QueryState query={storefrontQuery}>{() => <Skeleton />}</QueryState>
        )}
      </PageContent>
    </Page>
  );
  return storefront ? (
    <Suspense fallback={fallbackPage}>
      <Outlet context={storefront} />
    </Suspense>
  ) : (
    fallbackPage
  );
}
