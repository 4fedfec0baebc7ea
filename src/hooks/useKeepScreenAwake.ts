import { useIsFocused } from '@react-navigation/native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { generateId } from '../services/generateId';
import { useIsAppActive } from './useIsAppActive';

/** Keeps the display on while the screen is in front. A browser releases the lock whenever its tab is hidden. */
export function useKeepScreenAwake(): void {
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  useEffect(() => {
    if (!isFocused || !isAppActive) {
      return;
    }
    const tag = generateId();
    // A browser refuses the lock over plain HTTP and in power-saving mode; the screen works without it.
    const activation = activateKeepAwakeAsync(tag).catch(() => undefined);
    return () => void activation.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
  }, [isFocused, isAppActive]);
}
