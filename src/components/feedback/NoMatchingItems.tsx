import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

/** The result of a menu search without a match. */
export function NoMatchingItems(): ReactNode {
  const { t } = useTranslation();
  return <EmptyState icon="magnify" tone="neutral" title={t('menu.noMatchTitle')} message={t('menu.noMatchMessage')} />;
}
