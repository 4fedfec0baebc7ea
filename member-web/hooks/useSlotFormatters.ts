import { useTranslation } from 'react-i18next';
import { addDaysToDate } from '@/common/dates';
import { WEEKDAY_DATE_OPTIONS } from '@/common/formatters';
import { useCurrentTimestamp } from './useCurrentTimestamp';
import { useFormatters } from './useFormatters';

interface SlotFormatters {
  /** "Today", "Tomorrow, Jan 10" or "Mon, Jan 11" for a YYYY-MM-DD date. */
  formatDay(date: string): string;
  /** The time of an instant, after its date when that is not today. */
  formatSlot(instant: string): string;
}

export function useSlotFormatters(): SlotFormatters {
  const { t } = useTranslation();
  const { formatDate, formatTime, getLocalDate } = useFormatters();
  const today = getLocalDate(useCurrentTimestamp());
  const formatDateWithWeekday = (date: string): string => formatDate(date, WEEKDAY_DATE_OPTIONS);

  return {
    formatDay(date) {
      if (date === today) {
        return t('common.today');
      }
      const isTomorrow = date === addDaysToDate(today, 1);
      return isTomorrow ? t('checkout.time.tomorrow', { date: formatDate(date) }) : formatDateWithWeekday(date);
    },
    formatSlot(instant) {
      const date = getLocalDate(instant);
      const time = formatTime(instant);
      return date === today ? time : t('checkout.time.dateAndTime', { date: formatDateWithWeekday(date), time });
    },
  };
}
