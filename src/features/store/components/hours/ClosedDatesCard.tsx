import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/src/components/AppText';
import { Button } from '@/src/components/Button';
import { Card } from '@/src/components/Card';
import { IconButton } from '@/src/components/IconButton';
import { IconTile } from '@/src/components/IconTile';
import { Row } from '@/src/components/layout/Row';
import { useFormatters } from '@/src/hooks/useFormatters';
import { useMembership } from '@/src/hooks/useMembership';
import { groupConsecutiveDates, listDatesInRange, type DateRange } from '../../utils/dateRanges';
import { ClosedDatesSheet } from './ClosedDatesSheet';

const DATE_OPTIONS: Intl.DateTimeFormatOptions = { weekday: 'short', month: 'short', day: 'numeric' };

interface ClosedDatesCardProps {
  closedDates: string[];
  onChange(closedDates: string[]): void;
}

export function ClosedDatesCard({ closedDates, onChange }: ClosedDatesCardProps): ReactNode {
  const { t } = useTranslation();
  const { businessDate } = useMembership().store;
  const { formatDate } = useFormatters();
  const [isAdding, setIsAdding] = useState(false);
  const ranges = groupConsecutiveDates(closedDates.filter((date) => date >= businessDate));

  function formatRange({ firstDate, lastDate }: DateRange): string {
    const dates = firstDate === lastDate ? [firstDate] : [firstDate, lastDate];
    return dates.map((date) => formatDate(date, DATE_OPTIONS)).join(' – ');
  }

  function addRange(range: DateRange): void {
    onChange([...new Set([...closedDates, ...listDatesInRange(range)])].sort());
  }

  function removeRange({ firstDate, lastDate }: DateRange): void {
    onChange(closedDates.filter((date) => date < firstDate || date > lastDate));
  }

  return (
    <Card title={t('store.closedDates.title')}>
      <AppText variant="detail" color="textSecondary">
        {t('store.closedDates.message')}
      </AppText>
      {ranges.map((range) => (
        <Row key={range.firstDate} gap="md">
          <IconTile icon="calendar-remove-outline" tone="warning" size={36} />
          <AppText grow variant="label">
            {formatRange(range)}
          </AppText>
          <IconButton
            icon="trash-can-outline"
            label={t('store.closedDates.remove', { dates: formatRange(range) })}
            onPress={() => removeRange(range)}
          />
        </Row>
      ))}
      <Button variant="tinted" icon="plus" label={t('store.closedDates.add')} onPress={() => setIsAdding(true)} />
      {isAdding && <ClosedDatesSheet onAdd={addRange} onClose={() => setIsAdding(false)} />}
    </Card>
  );
}
