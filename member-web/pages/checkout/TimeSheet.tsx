import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../components/Sheet';
import { useFormatters } from '../../hooks/useFormatters';
import { useSlotFormatters } from '../../hooks/useSlotFormatters';
import { useStorefront } from '../../hooks/useStorefront';
import styles from './TimeSheet.module.css';

interface TimeSheetProps {
  scheduledFor: string | null;
  /** `slot` is null for an order for now. */
  onSelect(slot: string | null): void;
  onClose(): void;
}

export function TimeSheet({ scheduledFor, onSelect, onClose }: TimeSheetProps): ReactNode {
  const { t } = useTranslation();
  const { availability, orderSlots } = useStorefront();
  const { formatTime, getLocalDate } = useFormatters();
  const { formatDay } = useSlotFormatters();
  const dates = [...new Set(orderSlots.map(getLocalDate))];
  return (
    <Sheet title={t('checkout.time.title')} onClose={onClose}>
      {availability.state === 'open' && (
        <button
          type="button"
          className={styles.slot}
          aria-pressed={scheduledFor === null}
          onClick={() => onSelect(null)}
        >
          {t('checkout.time.asSoonAsPossible')}
        </button>
      )}
      {dates.map((date) => (
        <fieldset key={date} className={styles.day}>
          <legend>{formatDay(date)}</legend>
          {orderSlots
            .filter((slot) => getLocalDate(slot) === date)
            .map((slot) => (
              <button
                key={slot}
                type="button"
                className={styles.slot}
                aria-pressed={slot === scheduledFor}
                onClick={() => onSelect(slot)}
              >
                {formatTime(slot)}
              </button>
            ))}
        </fieldset>
      ))}
    </Sheet>
  );
}
