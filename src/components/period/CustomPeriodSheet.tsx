import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import type { DateRange } from '@/common/api/staffApi.generated';
import { countDaysBetween } from '@/common/dates';
import { getFieldError, useForm } from '../../hooks/useForm';
import { Button } from '../Button';
import { DateTimeField } from '../form/DateTimeField';
import { Sheet } from '../layout/Sheet';

const MAX_PERIOD_DAYS = 1096;

interface CustomPeriodSheetProps {
  initialRange: DateRange;
  onSelect(range: DateRange): void;
  onClose(): void;
}

function isValidRange(startDate: string, endDate: string): boolean {
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  return dayCount >= 1 && dayCount <= MAX_PERIOD_DAYS;
}

export function CustomPeriodSheet({ initialRange, onSelect, onClose }: CustomPeriodSheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm({
    initialValues: { startDate: initialRange.startDate, endDate: initialRange.endDate },
    validationSchema: object({
      endDate: string()
        .required()
        .test('range', t('errors.PERIOD_INVALID'), (endDate, { parent }) => isValidRange(parent.startDate, endDate)),
    }),
    onSubmit: async (range) => {
      onSelect(range);
      onClose();
    },
  });
  return (
    <Sheet
      title={t('period.customTitle')}
      onClose={onClose}
      footer={<Button grow={1} label={t('period.apply')} onPress={form.submitForm} />}
    >
      <DateTimeField
        mode="date"
        label={t('period.startDate')}
        value={form.values.startDate}
        onChange={(date) => form.setFieldValue('startDate', date)}
      />
      <DateTimeField
        mode="date"
        label={t('period.endDate')}
        value={form.values.endDate}
        errorMessage={getFieldError(form, 'endDate')}
        onChange={(date) => form.setFieldValue('endDate', date)}
      />
    </Sheet>
  );
}
