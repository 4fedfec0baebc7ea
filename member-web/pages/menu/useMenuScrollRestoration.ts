import { useEffect, useLayoutEffect, useState } from 'react';

interface ScrollAnchor {
  itemId: string;
  /** The row's distance from the top of the viewport. */
  offsetPx: number;
}

// A row, not scrollY: rows outside the viewport have estimated heights, which differ between two visits.
let savedAnchor: ScrollAnchor | undefined;

function findScrollAnchor(): ScrollAnchor | undefined {
  const row = Array.from(document.querySelectorAll('main section li')).find(
    (element) => element.getBoundingClientRect().top >= 0,
  );
  return row && scrollY > 0 ? { itemId: row.id, offsetPx: row.getBoundingClientRect().top } : undefined;
}

/**
 * Restores the previous visit's scroll position if `isEnabled` on mount, and returns whether it does.
 * The first render must then include every row. Each row element has its item's id.
 */
export function useMenuScrollRestoration(isEnabled: boolean): boolean {
  const [anchor] = useState(isEnabled ? savedAnchor : undefined);

  useLayoutEffect(
    () => () => {
      savedAnchor = findScrollAnchor();
    },
    [],
  );

  // A passive effect, so that it runs after useScrollReset.
  useEffect(() => {
    const row = anchor && document.getElementById(anchor.itemId);
    if (row) {
      scrollBy(0, row.getBoundingClientRect().top - anchor.offsetPx);
    }
  }, [anchor]);

  return anchor !== undefined;
}
