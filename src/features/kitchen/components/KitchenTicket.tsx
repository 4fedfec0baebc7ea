import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import type { OrderLine } from '@/common/api/staffApi.generated';
import { formatOrderNumber } from '@/common/formatters';
import { AppText } from '@/src/components/AppText';
import { Button } from '@/src/components/Button';
import { Card } from '@/src/components/Card';
import { playHaptic } from '@/src/components/feedback/toast';
import { Icon } from '@/src/components/Icon';
import { Column } from '@/src/components/layout/Column';
import { Divider } from '@/src/components/layout/Divider';
import { Row } from '@/src/components/layout/Row';
import { MODE_ICONS } from '@/src/components/orders/orderAppearance';
import { getCustomerName, getModeLabel } from '@/src/components/orders/orderLabels';
import { WaitingToSyncPill } from '@/src/components/orders/WaitingToSyncPill';
import { useOrderActions } from '@/src/hooks/useOrderActions';
import type { LocalOrder } from '@/src/hooks/useOrders';
import { useSubmit } from '@/src/hooks/useSubmit';
import { radius, spacing, useTheme } from '@/src/theme';
import { motion } from '@/src/theme/motion';
import { TicketHeader } from './TicketHeader';

function TicketLine({ line }: { line: OrderLine }): ReactNode {
  return (
    <Row align="flex-start">
      <AppText variant="title" color="primary" style={styles.quantity}>
        {line.quantity}×
      </AppText>
      <Column grow>
        <AppText variant="title">{line.name}</AppText>
        {line.options.length > 0 && (
          <AppText variant="subtitle" color="textSecondary">
            {line.options.map((option) => option.name).join(' · ')}
          </AppText>
        )}
        {line.note !== '' && (
          <AppText variant="subtitle" color="warning">
            {line.note}
          </AppText>
        )}
      </Column>
    </Row>
  );
}

function TicketNote({ note }: { note: string }): ReactNode {
  const { tones } = useTheme();
  return (
    <Row style={[styles.note, { backgroundColor: tones.warning.tint }]}>
      <Icon name="message-alert-outline" color="warning" />
      <AppText grow variant="subtitle" color="warning">
        {note}
      </AppText>
    </Row>
  );
}

interface KitchenTicketProps {
  order: LocalOrder;
  /** Called as the ticket starts to leave the grid. */
  onReady(): void;
}

export function KitchenTicket({ order, onReady }: KitchenTicketProps): ReactNode {
  const { t } = useTranslation();
  const { changeStatus } = useOrderActions();
  const statusChange = useSubmit(async () => {
    onReady();
    await changeStatus(order, 'ready');
    playHaptic('success');
  });
  return (
    <Animated.View
      entering={motion.fadeIn}
      role="article"
      aria-label={t('common.orderTitle', { number: formatOrderNumber(order.number) })}
    >
      <Card style={styles.card}>
        <TicketHeader order={order} />
        <Column gap="md" style={styles.body}>
          <Row>
            <Icon name={MODE_ICONS[order.mode]} size={20} />
            <AppText grow variant="bodyStrong" numberOfLines={1}>
              {getModeLabel(t, order)}
              <AppText color="textSecondary"> · {getCustomerName(t, order)}</AppText>
            </AppText>
          </Row>
          <Divider />
          {order.lines.map((line, lineIndex) => (
            <TicketLine key={lineIndex} line={line} />
          ))}
          {order.note !== '' && <TicketNote note={order.note} />}
          {order.isWaitingToSync && (
            <Row>
              <WaitingToSyncPill />
            </Row>
          )}
          <Button
            icon="check"
            label={t('orders.nextSteps.ready')}
            isLoading={statusChange.isSubmitting}
            style={styles.button}
            onPress={statusChange.submit}
          />
        </Column>
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  body: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  note: { padding: spacing.md, borderRadius: radius.md },
  quantity: { minWidth: 32 },
  button: { minHeight: 60 },
});
