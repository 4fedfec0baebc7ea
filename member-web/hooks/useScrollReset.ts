import { useLayoutEffect } from 'react';
import { NavigationType, useLocation, useNavigationType } from 'react-router';

/** Opens each new page at its top. The browser restores the position after Back and Forward. */
export function useScrollReset(): void {
  const { pathname } = useLocation();
  const navigationType = useNavigationType();
  useLayoutEffect(() => {
    if (navigationType !== NavigationType.Pop) {
      scrollTo(0, 0);
    }
  }, [pathname, navigationType]);
}
