import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/src/hooks/useFormatters';
import { useMembership } from '@/src/hooks/useMembership';

/** Returns a function that formats a businessDate as "Today", or else with its weekday. */
export function useDayLabel(): (businessDate: string) => string {
  const { t } = useTranslation();
  const { store } = useMembership();
  const { formatDate } = useFormatters();
  return (businessDate) =>
    businessDate === store.businessDate
      ? t('common.today')
      : formatDate(businessDate, { weekday: 'short', month: 'short', day: 'numeric' });
}
