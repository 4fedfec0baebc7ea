import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatOrderTime } from '@/src/components/orders/orderLabels';
import { WaitingToSyncPill } from '@/src/components/orders/WaitingToSyncPill';
import { Pill } from '@/src/components/Pill';
import { useCurrentTime } from '@/src/hooks/useCurrentTime';
import { useFormatters } from '@/src/hooks/useFormatters';
import { useMembership } from '@/src/hooks/useMembership';
import type { LocalOrder } from '@/src/hooks/useOrders';

const MINUTE_MS = 60_000;
const MINUTES_PER_HOUR = 60;
const REFRESH_INTERVAL_MS = 15_000;

function formatDuration(t: TFunction, totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  return hours > 0 ? t('orders.hoursAndMinutes', { hours, minutes }) : t('orders.minutes', { minutes });
}

export function OrderTimePill({ order }: { order: LocalOrder }): ReactNode {
  const { t } = useTranslation();
  const { store } = useMembership();
  const formatters = useFormatters();
  const currentTime = useCurrentTime(REFRESH_INTERVAL_MS);
  const countMinutesSince = (instant: string): number =>
    Math.max(0, Math.floor((currentTime - Date.parse(instant)) / MINUTE_MS));
  const lateMinutes = order.status === 'pending' || order.status === 'accepted' ? countMinutesSince(order.dueAt) : 0;

  if (order.isWaitingToSync) {
    return <WaitingToSyncPill />;
  }
  if (order.businessDate !== store.businessDate) {
    return (
      <Pill
        icon="calendar-clock"
        tone={lateMinutes > 0 ? 'error' : 'primary'}
        label={formatOrderTime(order, formatters)}
      />
    );
  }
  if (lateMinutes > 0) {
    return (
      <Pill icon="clock-outline" tone="error" label={t('orders.late', { duration: formatDuration(t, lateMinutes) })} />
    );
  }
  if (order.scheduledFor !== null) {
    return <Pill icon="calendar-clock" tone="primary" label={formatters.formatTime(order.scheduledFor)} />;
  }
  const ageMinutes = countMinutesSince(order.createdAt);
  return <Pill icon="clock-outline" label={ageMinutes > 0 ? formatDuration(t, ageMinutes) : t('orders.justNow')} />;
}
