import { mdiClose, mdiMagnify } from '@mdi/js';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/Button';
import type { MenuSection } from './menuSections';
import styles from './MenuToolbar.module.css';
import { useActiveCategory } from './useActiveCategory';

function CategoryTabs({ sections }: { sections: MenuSection[] }): ReactNode {
  const { t } = useTranslation();
  const { activeCategoryId, scrollToCategory } = useActiveCategory(sections);
  const listRef = useRef<HTMLElement>(null);

  useEffect(() => {
    const list = listRef.current;
    const activeTab = list?.querySelector<HTMLElement>('[aria-current="true"]');
    if (list && activeTab) {
      list.scrollTo({ left: activeTab.offsetLeft - (list.clientWidth - activeTab.clientWidth) / 2 });
    }
  }, [activeCategoryId]);

  return (
    <nav ref={listRef} className={styles.tabs} aria-label={t('menu.categories')}>
      {sections.map(({ category }) => (
        <button
          key={category.id}
          type="button"
          aria-current={category.id === activeCategoryId}
          onClick={() => scrollToCategory(category.id)}
        >
          <span>{category.name}</span>
        </button>
      ))}
    </nav>
  );
}

interface MenuToolbarProps {
  sections: MenuSection[];
  /** Null while the search field is closed. */
  searchText: string | null;
  onChangeSearchText(searchText: string | null): void;
}

export function MenuToolbar({ sections, searchText, onChangeSearchText }: MenuToolbarProps): ReactNode {
  const { t } = useTranslation();
  const isSearchOpen = searchText !== null;
  return (
    <div className={styles.toolbar}>
      <IconButton
        icon={isSearchOpen ? mdiClose : mdiMagnify}
        label={t(isSearchOpen ? 'menu.closeSearch' : 'menu.search')}
        onClick={() => onChangeSearchText(isSearchOpen ? null : '')}
      />
      {isSearchOpen ? (
        <input
          autoFocus
          type="search"
          enterKeyHint="search"
          className={styles.searchField}
          aria-label={t('menu.search')}
          placeholder={t('menu.search')}
          value={searchText}
          onChange={(event) => {
            onChangeSearchText(event.target.value);
            scrollTo(0, 0);
          }}
          // The results are already listed, so Enter only closes the keyboard that covers them.
          onKeyDown={(event) => event.key === 'Enter' && !event.nativeEvent.isComposing && event.currentTarget.blur()}
        />
      ) : (
        <CategoryTabs sections={sections} />
      )}
    </div>
  );
}
