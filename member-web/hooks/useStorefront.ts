import { useTranslation } from 'react-i18next';
import { useOutletContext } from 'react-router';
import type { Storefront } from '@/common/api/memberApi.generated';
import { createFormatters, type Formatters } from '@/common/formatters';

/** Available to every page under StoreLayout. */
export function useStorefront(): Storefront {
  return useOutletContext<Storefront>();
}

export function useFormatters(): Formatters {
  const { i18n } = useTranslation();
  return createFormatters(useStorefront(), i18n.language);
}
