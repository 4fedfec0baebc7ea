import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/src/components/Pill';
import { useFormatters } from '@/src/hooks/useFormatters';

/** `difference` is counted cash minus expected cash. */
export function DifferencePill({ difference }: { difference: number }): ReactNode {
  const { t } = useTranslation();
  const amount = useFormatters().formatMoney(Math.abs(difference));
  if (difference === 0) {
    return <Pill icon="check" tone="success" label={t('dayClosing.balanced')} />;
  }
  return difference > 0 ? (
    <Pill icon="arrow-up" tone="warning" label={t('dayClosing.over', { amount })} />
  ) : (
    <Pill icon="arrow-down" tone="error" label={t('dayClosing.short', { amount })} />
  );
}
