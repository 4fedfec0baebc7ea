import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatWeekday } from '@/common/formatters';
import { Button } from '@/src/components/Button';
import { FieldError } from '@/src/components/form/Field';
import { SwitchRow } from '@/src/components/form/SwitchRow';
import { Sheet } from '@/src/components/layout/Sheet';
import {
  addInterval,
  ALL_DAY_INTERVAL,
  DEFAULT_INTERVAL,
  hasOverlap,
  isAllDay,
  MAX_INTERVALS_PER_DAY,
  sortIntervals,
  type DayHours,
  type TimeInterval,
} from '../../utils/hoursForm';
import { IntervalFields } from './IntervalFields';

interface DayHoursSheetProps {
  day: DayHours;
  copyLabel: string;
  onApply(intervals: TimeInterval[], scope: 'day' | 'week'): void;
  onClose(): void;
}

export function DayHoursSheet({ day, copyLabel, onApply, onClose }: DayHoursSheetProps): ReactNode {
  const { t, i18n } = useTranslation();
  const [isOpenAllDay, setIsOpenAllDay] = useState(isAllDay(day.intervals));
  const [intervals, setIntervals] = useState(isOpenAllDay ? [DEFAULT_INTERVAL] : day.intervals);
  const newIntervals = isOpenAllDay ? [ALL_DAY_INTERVAL] : sortIntervals(intervals);
  const isInvalid = hasOverlap(newIntervals);

  function replaceInterval(changedIndex: number, newInterval: TimeInterval): void {
    setIntervals(intervals.map((interval, index) => (index === changedIndex ? newInterval : interval)));
  }

  function removeInterval(removedIndex: number): void {
    setIntervals(intervals.filter((_interval, index) => index !== removedIndex));
  }

  return (
    <Sheet
      title={formatWeekday(day.weekday, i18n.language)}
      hasUnsavedChanges={JSON.stringify(newIntervals) !== JSON.stringify(day.intervals)}
      onClose={onClose}
      footer={
        <>
          <Button
            grow={1}
            variant="tinted"
            label={copyLabel}
            disabled={isInvalid}
            onPress={() => onApply(newIntervals, 'week')}
          />
          <Button grow={2} label={t('common.done')} disabled={isInvalid} onPress={() => onApply(newIntervals, 'day')} />
        </>
      }
    >
      <SwitchRow label={t('store.hours.allDay')} value={isOpenAllDay} onChange={setIsOpenAllDay} />
      {!isOpenAllDay &&
        intervals.map((interval, index) => (
          <IntervalFields
            key={index}
            interval={interval}
            index={index}
            isRemovable={intervals.length > 1}
            onChange={(newInterval) => replaceInterval(index, newInterval)}
            onRemove={() => removeInterval(index)}
          />
        ))}
      {isInvalid && <FieldError message={t('store.hours.overlap')} />}
      {!isOpenAllDay && intervals.length < MAX_INTERVALS_PER_DAY && (
        <Button
          variant="text"
          icon="plus"
          label={t('store.hours.addInterval')}
          onPress={() => setIntervals(addInterval(intervals))}
        />
      )}
    </Sheet>
  );
}
