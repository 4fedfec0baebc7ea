import { useEffect, useRef, useState } from 'react';
import type { MenuSection } from './menuSections';

/** A section is active once its top edge is at most this far from the top of the viewport. */
const ACTIVATION_OFFSET_PX = 120;

function findActiveCategoryId(sections: MenuSection[]): string | undefined {
  const categoryIds = sections.map(({ category }) => category.id);
  const isScrolledToEnd = scrollY > 0 && scrollY + innerHeight >= document.documentElement.scrollHeight - 1;
  if (isScrolledToEnd) {
    return categoryIds.at(-1);
  }
  return categoryIds
    .filter((id) => (document.getElementById(id)?.getBoundingClientRect().top ?? Infinity) <= ACTIVATION_OFFSET_PX)
    .at(-1);
}

interface ActiveCategory {
  activeCategoryId: string | undefined;
  scrollToCategory(categoryId: string): void;
}

/** Tracks the section at the top of the viewport. Each section element has its category's id. */
export function useActiveCategory(sections: MenuSection[]): ActiveCategory {
  const [activeCategoryId, setActiveCategoryId] = useState<string>();
  // The last sections cannot reach the top, so a tapped category stays active until the member scrolls away.
  const tappedScrollY = useRef<number>(null);

  useEffect(() => {
    function handleScroll(): void {
      if (tappedScrollY.current === null || Math.abs(scrollY - tappedScrollY.current) > ACTIVATION_OFFSET_PX) {
        tappedScrollY.current = null;
        setActiveCategoryId(findActiveCategoryId(sections));
      }
    }
    addEventListener('scroll', handleScroll, { passive: true });
    return () => removeEventListener('scroll', handleScroll);
  }, [sections]);

  return {
    activeCategoryId: activeCategoryId ?? sections[0]?.category.id,
    scrollToCategory(categoryId) {
      const section = document.getElementById(categoryId);
      section?.scrollIntoView();
      section?.querySelector('button')?.focus({ preventScroll: true });
      tappedScrollY.current = scrollY;
      setActiveCategoryId(categoryId);
    },
  };
}
