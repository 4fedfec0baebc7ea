import { mdiMagnify } from '@mdi/js';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Menu } from '@/common/api/memberApi.generated';
import { countUnits } from '@/common/cart';
import { ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ItemSheet } from '../../components/itemSheet/ItemSheet';
import { PageContent } from '../../components/Page';
import { addCartLines } from '../../state/cartSlice';
import { useAppDispatch, useAppSelector } from '../../state/reduxStore';
import styles from './MenuBrowser.module.css';
import { MenuItemRow } from './MenuItemRow';
import { MenuBanners } from './MenuBanners';
import { listMenuSections } from './menuSections';
import { MenuToolbar } from './MenuToolbar';
import { useMenuScrollRestoration } from './useMenuScrollRestoration';

const FIRST_RENDER_ITEM_COUNT = 12;

export function MenuBrowser({ menu, refreshError }: { menu: Menu; refreshError: unknown }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const cartLines = useAppSelector((state) => state.cart.lines);
  const [searchText, setSearchText] = useState<string | null>(null);
  const [openItemId, setOpenItemId] = useState<string>();
  const openItem = menu.items.find((item) => item.id === openItemId);

  // An empty cart starts a new order, which starts at the top of the menu.
  const isScrollRestored = useMenuScrollRestoration(cartLines.length > 0);
  const matchingSections = useMemo(() => listMenuSections(menu, searchText ?? ''), [menu, searchText]);
  const [firstSections] = useState(() =>
    listMenuSections({ ...menu, items: menu.items.slice(0, FIRST_RENDER_ITEM_COUNT) }, ''),
  );
  // A long menu renders in the background, so it delays neither the first paint nor a keystroke.
  const sections = useDeferredValue(matchingSections, isScrollRestored ? matchingSections : firstSections);

  return (
    <>
      <MenuToolbar sections={sections} searchText={searchText} onChangeSearchText={setSearchText} />
      <PageContent>
        <ErrorBanner error={refreshError} />
        {searchText === null && <MenuBanners />}
        {sections.map(({ category, items }) => (
          <section key={category.id} id={category.id} className={styles.section}>
            <h2>{category.name}</h2>
            <ul>
              {items.map((item) => (
                <MenuItemRow
                  key={item.id}
                  item={item}
                  cartQuantity={countUnits(cartLines.filter((line) => line.itemId === item.id))}
                  onOpen={setOpenItemId}
                />
              ))}
            </ul>
          </section>
        ))}
        {sections.length === 0 && (
          <EmptyState
            icon={mdiMagnify}
            tone="neutral"
            title={t('menu.noMatchTitle')}
            message={t('menu.noMatchMessage')}
            action={<Button variant="tinted" label={t('menu.showAll')} onClick={() => setSearchText(null)} />}
          />
        )}
      </PageContent>
      {openItem && (
        <ItemSheet
          item={openItem}
          onSubmit={(line) => dispatch(addCartLines([line]))}
          onClose={() => setOpenItemId(undefined)}
        />
      )}
    </>
  );
}
