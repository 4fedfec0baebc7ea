import { useOutletContext } from 'react-router';
import type { Storefront } from '@/common/api/memberApi.generated';

/** Available to every page under StoreLayout. */
export function useStorefront(): Storefront {
  return useOutletContext<Storefront>();
}
