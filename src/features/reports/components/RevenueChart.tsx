import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Report } from '@/common/api/staffApi.generated';
import { useDateRangeFormatter } from '@/src/components/period/useDateRangeFormatter';
import { useFormatters } from '@/src/hooks/useFormatters';
import { useMembership } from '@/src/hooks/useMembership';
import { BarChartCard } from './BarChartCard';

const AXIS_FORMATS: Record<Report['revenueSeries']['unit'], Intl.DateTimeFormatOptions> = {
  day: { day: 'numeric' },
  week: { month: 'numeric', day: 'numeric' },
  month: { month: 'short' },
};

export function RevenueChart({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  const { currencyDigits } = useMembership().store;
  const { formatDate, formatMoney } = useFormatters();
  const formatDateRange = useDateRangeFormatter();
  const { unit, points } = report.revenueSeries;
  if (points.length === 1 || points.every(({ revenue }) => revenue === 0)) {
    return null;
  }
  const bars = points.map((point) => ({
    axisLabel: formatDate(
      point.startDate,
      report.period.periodType === 'week' ? { weekday: 'short' } : AXIS_FORMATS[unit],
    ),
    value: point.revenue / 10 ** currencyDigits,
    label: formatDateRange(point),
    valueText: formatMoney(point.revenue),
  }));
  return <BarChartCard title={t(`reports.revenueBy.${unit}`)} bars={bars} />;
}
