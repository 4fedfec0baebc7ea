import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { addDaysToDate } from '@/common/dates';
import { useForm } from '@/src/hooks/useForm';
import { useMembership } from '@/src/hooks/useMembership';
import { useSaveAndClose } from '../../hooks/useSaveAndClose';
import { hoursSchema, toDays, toOpeningHours } from '../../utils/hoursForm';
import { ClosedDatesCard } from '../hours/ClosedDatesCard';
import { HoursFields } from '../hours/HoursFields';
import { SettingsFormScreen } from './SettingsFormScreen';

export function HoursSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { openingHours, businessDate, businessDayStartTime, closedDates } = useMembership().store;
  const saveAndClose = useSaveAndClose();
  // The previous date is kept because it also closes that date's overnight interval.
  const earliestDate = addDaysToDate(businessDate, -1);
  const form = useForm({
    initialValues: {
      days: toDays(openingHours),
      businessDayStartTime,
      closedDates: closedDates.filter((date) => date >= earliestDate),
    },
    validationSchema: hoursSchema,
    onSubmit: ({ days, ...changes }) => saveAndClose({ ...changes, openingHours: toOpeningHours(days) }),
  });
  return (
    <SettingsFormScreen title={t('store.settings.hours')} form={form}>
      <HoursFields form={form} />
      <ClosedDatesCard
        closedDates={form.values.closedDates}
        onChange={(dates) => form.setFieldValue('closedDates', dates)}
      />
    </SettingsFormScreen>
  );
}
