import { useIsFocused } from '@react-navigation/native';
import { POLLING_INTERVAL_MS } from '@/common/api/httpClient';

/** Query options that poll while the screen is in front. */
export function usePolling(): { pollingInterval: number } {
  return { pollingInterval: useIsFocused() ? POLLING_INTERVAL_MS : 0 };
}
