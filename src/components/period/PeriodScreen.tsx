import { useState, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DateRange, Period, PeriodType } from '@/common/api/staffApi.generated';
import { useFormatters } from '../../hooks/useFormatters';
import { useMembership } from '../../hooks/useMembership';
import { ChipBar } from '../Chips';
import { IconButton } from '../IconButton';
import { Screen } from '../layout/Screen';
import { CustomPeriodSheet } from './CustomPeriodSheet';
import { useDateRangeFormatter } from './useDateRangeFormatter';

const PERIOD_TYPES: PeriodType[] = ['day', 'week', 'month', 'custom'];

/** Without dates it selects the period that contains today. */
export type PeriodSelection = Partial<DateRange> & { periodType: PeriodType };

interface PeriodScreenProps extends Omit<ComponentProps<typeof Screen>, 'subtitle' | 'toolbar'> {
  selection: PeriodSelection;
  /** What the server resolved `selection` to; undefined until it has answered. */
  period: Period | undefined;
  onSelect(selection: PeriodSelection): void;
}

/** A Screen with period chips, the period's dates and buttons to its neighbours. */
export function PeriodScreen({
  selection,
  period,
  headerActions,
  children,
  onSelect,
  ...screenProps
}: PeriodScreenProps): ReactNode {
  const { t } = useTranslation();
  const { store } = useMembership();
  const { formatDate } = useFormatters();
  const formatDateRange = useDateRangeFormatter();
  const [isCustomSheetOpen, setIsCustomSheetOpen] = useState(false);
  const { periodType } = selection;

  function formatPeriod(range: DateRange): string {
    return periodType === 'month'
      ? formatDate(range.startDate, { month: 'long', year: 'numeric' })
      : formatDateRange(range);
  }

  return (
    <Screen
      {...screenProps}
      subtitle={period ? formatPeriod(period) : store.name}
      headerActions={
        <>
          <IconButton
            isOnHeader
            icon="chevron-left"
            label={t('period.previous')}
            disabled={!period}
            onPress={() => onSelect({ periodType, ...period?.previous })}
          />
          <IconButton
            isOnHeader
            icon="chevron-right"
            label={t('period.next')}
            disabled={!period?.next}
            onPress={() => onSelect({ periodType, ...period?.next })}
          />
          {headerActions}
        </>
      }
      toolbar={
        <ChipBar
          options={PERIOD_TYPES.map((value) => ({ value, label: t(`period.types.${value}`) }))}
          value={periodType}
          onChange={(value) => (value === 'custom' ? setIsCustomSheetOpen(true) : onSelect({ periodType: value }))}
        />
      }
    >
      {children}
      {isCustomSheetOpen && (
        <CustomPeriodSheet
          initialRange={period ?? { startDate: store.businessDate, endDate: store.businessDate }}
          onSelect={(range) => onSelect({ periodType: 'custom', ...range })}
          onClose={() => setIsCustomSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
