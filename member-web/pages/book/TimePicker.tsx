import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { DayPeriod, ReservationSlot } from '@/common/api/memberApi.generated';
import { FieldError } from '../../components/TextField';
import { useFormatters } from '../../hooks/useFormatters';
import styles from './Pickers.module.css';
import { RadioTile } from './RadioTile';

interface TimePickerProps {
  ref: Ref<HTMLFieldSetElement>;
  slots: ReservationSlot[];
  partySize: number;
  value: string | undefined;
  disabled: boolean;
  errorMessage: string | undefined;
  onChange(startsAt: string): void;
}

export function TimePicker({
  ref,
  slots,
  partySize,
  value,
  disabled,
  errorMessage,
  onChange,
}: TimePickerProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const [preferredPeriod, setPreferredPeriod] = useState<DayPeriod>('evening');
  const dayPeriods = [...new Set(slots.map((slot) => slot.dayPeriod))];
  const selectedPeriod = dayPeriods.includes(preferredPeriod) ? preferredPeriod : dayPeriods[0];
  const visibleSlots = slots.filter((slot) => slot.dayPeriod === selectedPeriod);
  const isFull = (slot: ReservationSlot): boolean => slot.maxPartySize < partySize;
  return (
    <fieldset ref={ref} className={styles.timePicker} disabled={disabled}>
      <legend className={styles.legend}>{t('reservations.time')}</legend>
      <FieldError message={errorMessage} />
      {dayPeriods.length > 1 && (
        <div role="radiogroup" aria-label={t('reservations.dayPeriod')} className={styles.dayPeriods}>
          {dayPeriods.map((dayPeriod) => (
            <RadioTile
              key={dayPeriod}
              name="dayPeriod"
              variant="tab"
              checked={dayPeriod === selectedPeriod}
              onChange={() => setPreferredPeriod(dayPeriod)}
            >
              {t(`reservations.dayPeriods.${dayPeriod}`)}
            </RadioTile>
          ))}
        </div>
      )}
      <div className={styles.slots}>
        {visibleSlots.map((slot) => (
          <RadioTile
            key={slot.startsAt}
            name="time"
            checked={slot.startsAt === value}
            disabled={isFull(slot)}
            onChange={() => onChange(slot.startsAt)}
          >
            {isFull(slot) ? <s>{formatTime(slot.startsAt)}</s> : formatTime(slot.startsAt)}
          </RadioTile>
        ))}
      </div>
      {slots.length === 0 && <p className={styles.hint}>{t('reservations.noSlotsOnDate')}</p>}
      {visibleSlots.some(isFull) && <p className={styles.hint}>{t('reservations.fullSlotsHint')}</p>}
    </fieldset>
  );
}
