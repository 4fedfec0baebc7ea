import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Order } from '@/common/api/staffApi.generated';
import { formatOrderNumber } from '@/common/formatters';
import { AppText } from '@/src/components/AppText';
import { Icon, type IconName } from '@/src/components/Icon';
import { Column } from '@/src/components/layout/Column';
import { Row } from '@/src/components/layout/Row';
import { useCurrentTime } from '@/src/hooks/useCurrentTime';
import { useFormatters } from '@/src/hooks/useFormatters';
import { useMembership } from '@/src/hooks/useMembership';
import { radius, spacing, useTheme, type Tone } from '@/src/theme';
import { formatElapsedTime, getStartTime } from '../utils/kitchenTickets';

const TICK_INTERVAL_MS = 1000;
const DUE_SOON_THRESHOLD_MS = 3 * 60_000;

function useTicketTimer(order: Order): { tone: Tone; time: string; label?: string; icon?: IconName } {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const startTime = getStartTime(order, useMembership().store.preparationMinutes);
  const currentTime = useCurrentTime(TICK_INTERVAL_MS);
  if (order.scheduledFor !== null && currentTime < startTime) {
    return { tone: 'neutral', time: formatTime(order.scheduledFor), label: t('kitchen.due'), icon: 'calendar-clock' };
  }
  const time = formatElapsedTime(currentTime - startTime);
  const remainingMs = Date.parse(order.dueAt) - currentTime;
  if (remainingMs < 0) {
    return { tone: 'error', time, label: t('kitchen.late') };
  }
  return remainingMs < DUE_SOON_THRESHOLD_MS
    ? { tone: 'warning', time, label: t('kitchen.dueSoon') }
    : { tone: 'primary', time };
}

export function TicketHeader({ order }: { order: Order }): ReactNode {
  const { tones } = useTheme();
  const { tone, time, label, icon = 'timer-outline' } = useTicketTimer(order);
  return (
    <Row style={[styles.header, { backgroundColor: tones[tone].tint }]}>
      <AppText variant="display" style={styles.number}>
        {formatOrderNumber(order.number)}
      </AppText>
      <Column grow align="flex-end">
        {label !== undefined && (
          <AppText variant="captionStrong" color={tone}>
            {label}
          </AppText>
        )}
        <Row gap="xs">
          <Icon name={icon} size={20} color={tone} />
          <AppText variant="headline" color={tone}>
            {time}
          </AppText>
        </Row>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 68,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  number: { fontSize: 36, lineHeight: 44, fontWeight: '900' },
});
