import { useEffect, useState } from 'react';

const COOLDOWN_MS = 500;

interface TapCooldown {
  /** For the view that contains the order buttons. */
  pointerEvents: 'auto' | 'none';
  startCooldown(): void;
}

/** A status change at once puts another button at the same position, which the second tap of a double tap would press. */
export function useTapCooldown(): TapCooldown {
  const [isActive, setIsActive] = useState(false);
  useEffect(() => {
    if (!isActive) {
      return;
    }
    const timeout = setTimeout(() => setIsActive(false), COOLDOWN_MS);
    return () => clearTimeout(timeout);
  }, [isActive]);
  return { pointerEvents: isActive ? 'none' : 'auto', startCooldown: () => setIsActive(true) };
}
