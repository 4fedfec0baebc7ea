import { useEffect } from 'react';

/** Keeps the screen on. The browser releases the lock when the page is hidden, so it is requested on every return. */
export function useWakeLock(): void {
  useEffect(() => {
    if (!('wakeLock' in navigator)) {
      return;
    }
    let lockRequest: Promise<WakeLockSentinel | null>;

    function requestLock(): void {
      // The browser refuses while the page is hidden and in power-saving mode.
      lockRequest = navigator.wakeLock.request().catch(() => null);
    }

    requestLock();
    document.addEventListener('visibilitychange', requestLock);
    return () => {
      document.removeEventListener('visibilitychange', requestLock);
      void lockRequest.then((lock) => lock?.release());
    };
  }, []);
}
