import { useMemo } from 'react';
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
  const { timeZone, currencyCode, currencyDigits } = useStorefront();
  return useMemo(
    () => createFormatters({ timeZone, currencyCode, currencyDigits }, i18n.language),
    [timeZone, currencyCode, currencyDigits, i18n.language],
  );
}
