import { POLLING_INTERVAL_MS } from '@/common/api/httpClient';
import { useGetMenuQuery, type Menu } from '@/common/api/memberApi.generated';
import { storeSlug } from '../state/storage';

export function useMenuQuery(): { data?: Menu; error?: unknown; refetch(): unknown } {
  return useGetMenuQuery({ storeSlug }, { pollingInterval: POLLING_INTERVAL_MS, skipPollingIfUnfocused: true });
}
