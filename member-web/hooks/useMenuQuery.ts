import { useGetMenuQuery, type Menu } from '@/common/api/memberApi.generated';
import { storeSlug } from '../state/storage';
import { POLLING_OPTIONS } from './pollingOptions';

export function useMenuQuery(): { data?: Menu; error?: unknown; refetch(): unknown } {
  return useGetMenuQuery({ storeSlug }, POLLING_OPTIONS);
}
