import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import { addDaysToDate } from '@/common/dates';
import { DateTimeField } from '@/src/components/form/DateTimeField';
import { FormSheet } from '@/src/components/form/FormSheet';
import { getFieldError, useForm } from '@/src/hooks/useForm';
import { useMembership } from '@/src/hooks/useMembership';
import type { DateRange } from '../../utils/dateRanges';

// With today and the previous date, this gives the server's limit of 366 closedDates.
const MAX_DAYS_AHEAD = 364;

export function ClosedDatesSheet({ onAdd, onClose }: { onAdd(range: DateRange): void; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { businessDate } = useMembership().store;
  const maxDate = addDaysToDate(businessDate, MAX_DAYS_AHEAD);
  const form = useForm({
    initialValues: { firstDate: businessDate, lastDate: businessDate },
    validationSchema: object({
      firstDate: string().test('min', t('store.closedDates.inPast'), (date = '') => date >= businessDate),
      lastDate: string()
        .test('min', t('store.closedDates.beforeFirst'), (date = '', { parent }) => date >= parent.firstDate)
        .test('max', t('store.closedDates.tooLate'), (date = '') => date <= maxDate),
    }),
    onSubmit: async (range) => {
      onAdd(range);
      onClose();
    },
  });
  const { firstDate, lastDate } = form.values;

  function changeFirstDate(date: string): void {
    const keepsLastDate = lastDate !== firstDate && lastDate >= date;
    void form.setValues({ firstDate: date, lastDate: keepsLastDate ? lastDate : date });
  }

  return (
    <FormSheet title={t('store.closedDates.add')} submitLabel={t('common.add')} form={form} onClose={onClose}>
      <DateTimeField
        mode="date"
        label={t('store.closedDates.firstDate')}
        errorMessage={getFieldError(form, 'firstDate')}
        value={firstDate}
        onChange={changeFirstDate}
      />
      <DateTimeField
        mode="date"
        label={t('store.closedDates.lastDate')}
        hint={t('store.closedDates.existingHint')}
        errorMessage={getFieldError(form, 'lastDate')}
        value={lastDate}
        onChange={(date) => form.setFieldValue('lastDate', date)}
      />
    </FormSheet>
  );
}
