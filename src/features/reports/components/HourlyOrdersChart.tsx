import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Report } from '@/common/api/staffApi.generated';
import { formatClockTime } from '@/common/formatters';
import { BarChartCard } from './BarChartCard';

const MIN_HOUR_COUNT = 8;

/** Drops the hours before the first order and after the last, but keeps at least MIN_HOUR_COUNT. */
function trimEmptyHours(hours: Report['ordersByHour']): Report['ordersByHour'] {
  const activeIndexes = hours.flatMap(({ orderCount }, index) => (orderCount > 0 ? [index] : []));
  const startIndex = Math.min(...activeIndexes, hours.length - MIN_HOUR_COUNT);
  return hours.slice(startIndex, Math.max(...activeIndexes, startIndex + MIN_HOUR_COUNT - 1) + 1);
}

export function HourlyOrdersChart({ report }: { report: Report }): ReactNode {
  const { t, i18n } = useTranslation();
  if (report.totals.orderCount === 0) {
    return null;
  }
  const axisFormat = new Intl.DateTimeFormat(i18n.language, { hour: 'numeric', timeZone: 'UTC' });
  const formatHour = (hour: number): string =>
    formatClockTime(`${String(hour % 24).padStart(2, '0')}:00`, i18n.language);
  const bars = trimEmptyHours(report.ordersByHour).map(({ hour, orderCount }) => ({
    axisLabel: axisFormat.format(Date.UTC(2024, 0, 1, hour)),
    value: orderCount,
    label: `${formatHour(hour)} – ${formatHour(hour + 1)}`,
    valueText: t('reports.orderCount', { count: orderCount }),
  }));
  return <BarChartCard title={t('reports.busiestHours')} bars={bars} />;
}
