import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReservationAvailability } from '@/common/api/memberApi.generated';
import { useFormatters } from '../../hooks/useFormatters';
import styles from './Pickers.module.css';
import { RadioTile } from './RadioTile';

interface DatePickerProps {
  /** Starts with the current businessDate. */
  dates: ReservationAvailability['dates'];
  value: string;
  onChange(businessDate: string): void;
}

export function DatePicker({ dates, value, onChange }: DatePickerProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    <fieldset>
      <legend className={styles.legend}>{t('reservations.date')}</legend>
      <div className={styles.dates}>
        {dates.map(({ businessDate, hasSlots }, index) => (
          <RadioTile
            key={businessDate}
            name="date"
            checked={businessDate === value}
            disabled={!hasSlots}
            onChange={() => onChange(businessDate)}
          >
            <small>{index === 0 ? t('common.today') : formatDate(businessDate, { weekday: 'short' })}</small>
            <span className={styles.dayNumber}>{Number(businessDate.slice(-2))}</span>
            <small>{hasSlots ? formatDate(businessDate, { month: 'short' }) : t('reservations.closed')}</small>
          </RadioTile>
        ))}
      </div>
    </fieldset>
  );
}
