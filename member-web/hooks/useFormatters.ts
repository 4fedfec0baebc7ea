import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createFormatters, type Formatters } from '@/common/formatters';
import { useStorefront } from './useStorefront';

export function useFormatters(): Formatters {
  const { i18n } = useTranslation();
  const { timeZone, currencyCode, currencyDigits } = useStorefront();
  return useMemo(
    () => createFormatters({ timeZone, currencyCode, currencyDigits }, i18n.language),
    [timeZone, currencyCode, currencyDigits, i18n.language],
  );
}
