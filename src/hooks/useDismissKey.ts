import { useEffect, useRef } from 'react';
import { useAdapters } from '../adapters/adapters';

/** Calls `onDismiss` on Android's back button or the Escape key, if this is the overlay that opened last. */
export function useDismissKey(onDismiss: () => void): void {
  const { subscribeToDismissKey } = useAdapters();
  // Subscribing again on each render would move this overlay in front of later ones.
  const onDismissRef = useRef(onDismiss);
  useEffect(() => {
    onDismissRef.current = onDismiss;
  });
  useEffect(() => subscribeToDismissKey(() => onDismissRef.current()), [subscribeToDismissKey]);
}
