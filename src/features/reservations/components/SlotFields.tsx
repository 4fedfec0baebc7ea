import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReservationAvailability } from '@/common/api/staffApi.generated';
import { Banner } from '@/src/components/feedback/Banner';
import { SelectField } from '@/src/components/form/SelectField';
import { Row } from '@/src/components/layout/Row';
import { useFormatters } from '@/src/hooks/useFormatters';
import { useDayLabel } from '../hooks/useDayLabel';

interface SlotSelection {
  businessDate: string;
  /** Empty until a time is selected. */
  startsAt: string;
}

interface SlotFieldsProps extends SlotSelection {
  availability: ReservationAvailability;
  partySize: number;
  errorMessage: string | undefined;
  onChange(selection: SlotSelection): void;
}

export function SlotFields({
  availability,
  partySize,
  businessDate,
  startsAt,
  errorMessage,
  onChange,
}: SlotFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const getDayLabel = useDayLabel();
  // `availability` describes the previous date until the request for the selected one has finished.
  const isCurrent = availability.businessDate === businessDate;
  const dateOptions = availability.dates
    .filter((date) => date.hasSlots || date.businessDate === businessDate)
    .map((date) => ({ value: date.businessDate, label: getDayLabel(date.businessDate) }));
  const timeOptions = (isCurrent ? availability.slots : [])
    .filter((slot) => slot.maxPartySize >= partySize || slot.startsAt === startsAt)
    .map((slot) => ({ value: slot.startsAt, label: formatTime(slot.startsAt) }));
  return (
    <>
      <Row gap="md" align="flex-start">
        <SelectField
          grow
          label={t('reservations.date')}
          options={dateOptions}
          value={businessDate}
          onChange={(value) => onChange({ businessDate: value, startsAt: '' })}
        />
        <SelectField
          grow
          label={t('reservations.time')}
          options={[{ value: '', label: t('reservations.chooseTime') }, ...timeOptions]}
          value={startsAt}
          errorMessage={errorMessage}
          onChange={(value) => onChange({ businessDate, startsAt: value })}
        />
      </Row>
      {isCurrent && timeOptions.length === 0 && (
        <Banner icon="calendar-remove-outline" message={t('reservations.noSlots')} />
      )}
    </>
  );
}
