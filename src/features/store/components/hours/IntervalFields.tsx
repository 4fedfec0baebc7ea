import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DateTimeField } from '@/src/components/form/DateTimeField';
import { IconButton } from '@/src/components/IconButton';
import { Column } from '@/src/components/layout/Column';
import { Row } from '@/src/components/layout/Row';
import { SectionTitle } from '@/src/components/layout/SectionTitle';
import { passesMidnight, type TimeInterval } from '../../utils/hoursForm';

interface IntervalFieldsProps {
  interval: TimeInterval;
  index: number;
  isRemovable: boolean;
  onChange(interval: TimeInterval): void;
  onRemove(): void;
}

export function IntervalFields({ interval, index, isRemovable, onChange, onRemove }: IntervalFieldsProps): ReactNode {
  const { t } = useTranslation();
  const title = t('store.hours.intervalTitle', { number: index + 1 });
  return (
    <View role="group" aria-label={title}>
      {isRemovable && (
        <Row>
          <Column grow>
            <SectionTitle title={title} />
          </Column>
          <IconButton
            icon="trash-can-outline"
            label={t('store.hours.removeInterval', { number: index + 1 })}
            onPress={onRemove}
          />
        </Row>
      )}
      <Row align="flex-start">
        <DateTimeField
          grow
          mode="time"
          label={t('store.hours.opens')}
          value={interval.startTime}
          onChange={(startTime) => onChange({ ...interval, startTime })}
        />
        <DateTimeField
          grow
          mode="time"
          label={t('store.hours.closes')}
          hint={passesMidnight(interval) ? t('store.hours.nextDay') : undefined}
          value={interval.endTime}
          onChange={(endTime) => onChange({ ...interval, endTime })}
        />
      </Row>
    </View>
  );
}
