import { useIsFocused, useNavigationState, useRoute } from '@react-navigation/native';
import { POLLING_INTERVAL_MS } from '@/common/api/httpClient';

/**
 * Query options that poll while the screen is in front. A tab stays mounted while another is selected, so its
 * queries are skipped then: they keep `data`, ignore change events, and refetch when the tab is selected again.
 */
export function usePolling(): { pollingInterval: number; skip?: true } {
  const routeKey = useRoute().key;
  const isFocused = useIsFocused();
  const isHiddenTab = useNavigationState(
    ({ type, routes, index }) => type === 'tab' && routes[index]?.key !== routeKey,
  );
  if (isHiddenTab) {
    return { pollingInterval: 0, skip: true };
  }
  return { pollingInterval: isFocused ? POLLING_INTERVAL_MS : 0 };
}
