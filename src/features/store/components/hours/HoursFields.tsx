import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/src/components/Card';
import { DateTimeField } from '@/src/components/form/DateTimeField';
import { FieldError } from '@/src/components/form/Field';
import { ListCard } from '@/src/components/ListCard';
import { getFieldError, type Form } from '@/src/hooks/useForm';
import {
  hasOvernightHours,
  overlapsPreviousDay,
  proposeDayStartTime,
  type DayHours,
  type HoursValues,
  type TimeInterval,
} from '../../utils/hoursForm';
import { DayHoursSheet } from './DayHoursSheet';
import { DayRow } from './DayRow';

export function HoursFields<Values extends HoursValues>({ form }: { form: Form<Values> }): ReactNode {
  const { t } = useTranslation();
  const [editedWeekday, setEditedWeekday] = useState<number>();
  const { days, businessDayStartTime } = form.values;
  const editedDay = days.find((day) => day.weekday === editedWeekday);
  const areOtherDaysOpen = days.every((day) => day.isOpen || day === editedDay);

  function setDays(newDays: DayHours[]): void {
    void form.setValues({
      ...form.values,
      days: newDays,
      businessDayStartTime: proposeDayStartTime(form.values, newDays),
    });
  }

  function setDayOpen(weekday: number, isOpen: boolean): void {
    setDays(days.map((day) => (day.weekday === weekday ? { ...day, isOpen } : day)));
  }

  function applyIntervals(intervals: TimeInterval[], scope: 'day' | 'week'): void {
    setDays(
      days.map((day) => {
        if (day === editedDay) {
          return { ...day, isOpen: true, intervals };
        }
        return scope === 'week' ? { ...day, intervals } : day;
      }),
    );
    setEditedWeekday(undefined);
  }

  return (
    <>
      <FieldError message={getFieldError(form, 'days')} />
      <ListCard>
        {days.map((day) => (
          <DayRow
            key={day.weekday}
            day={day}
            errorMessage={overlapsPreviousDay(days, day.weekday) ? t('store.hours.overlapsPreviousDay') : undefined}
            onEdit={() => setEditedWeekday(day.weekday)}
            onOpenChange={(isOpen) => setDayOpen(day.weekday, isOpen)}
          />
        ))}
      </ListCard>
      <Card>
        <DateTimeField
          mode="time"
          label={t('store.hours.dayStart')}
          hint={t(hasOvernightHours(days) ? 'store.hours.dayStartOvernightHint' : 'store.hours.dayStartHint')}
          value={businessDayStartTime}
          onChange={(time) => form.setFieldValue('businessDayStartTime', time)}
        />
      </Card>
      {editedDay && (
        <DayHoursSheet
          day={editedDay}
          copyLabel={t(areOtherDaysOpen ? 'store.hours.copyToAll' : 'store.hours.copyToOpen')}
          onApply={applyIntervals}
          onClose={() => setEditedWeekday(undefined)}
        />
      )}
    </>
  );
}
