import { mdiSilverwareForkKnife } from '@mdi/js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Page, PageContent } from '../../components/Page';
import { QueryState } from '../../components/QueryState';
import { useMenuQuery } from '../../hooks/useMenuQuery';
import { CartBar } from './CartBar';
import { MenuBrowser } from './MenuBrowser';
import { MenuHeader } from './MenuHeader';
import { MenuBanners } from './MenuBanners';

export default function MenuPage(): ReactNode {
  const { t } = useTranslation();
  const menuQuery = useMenuQuery();
  const menu = menuQuery.data;
  return (
    <Page header={<MenuHeader />}>
      {menu && menu.items.length > 0 ? (
        <MenuBrowser menu={menu} refreshError={menuQuery.error} />
      ) : (
        <PageContent>
          <MenuBanners />
          <QueryState query={menuQuery} skeletonVariant="menu">
            {() => (
              <EmptyState icon={mdiSilverwareForkKnife} title={t('menu.emptyTitle')} message={t('menu.emptyMessage')} />
            )}
          </QueryState>
        </PageContent>
      )}
      {menu && <CartBar items={menu.items} />}
    </Page>
  );
}
