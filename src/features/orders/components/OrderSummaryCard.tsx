import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { OrderDetail } from '@/common/api/staffApi.generated';
import { formatOrderNumber } from '@/common/formatters';
import { AppText } from '@/src/components/AppText';
import { Avatar } from '@/src/components/Avatar';
import { Card } from '@/src/components/Card';
import { Banner } from '@/src/components/feedback/Banner';
import { IconTile } from '@/src/components/IconTile';
import { Divider } from '@/src/components/layout/Divider';
import { Row } from '@/src/components/layout/Row';
import { ListRow } from '@/src/components/ListRow';
import { formatOrderTime, getCustomerName } from '@/src/components/orders/orderLabels';
import { OrderStatusPill } from '@/src/components/orders/OrderStatusPill';
import { getPaymentState, PAYMENT_STATE_APPEARANCE } from '@/src/components/orders/paymentState';
import { WaitingToSyncPill } from '@/src/components/orders/WaitingToSyncPill';
import { Pill } from '@/src/components/Pill';
import { PulseOnChange } from '@/src/components/PulseOnChange';
import { useFormatters } from '@/src/hooks/useFormatters';
import { useHasPermission } from '@/src/hooks/useMembership';
import type { LocalOrder } from '@/src/hooks/useOrders';
import { spacing } from '@/src/theme';
import { CallNumberButton } from './CallNumberButton';
import type { OrderSheetRequest } from './OrderSheets';

interface OrderSummaryCardProps {
  order: LocalOrder<OrderDetail>;
  onOpenSheet(request: OrderSheetRequest): void;
}

export function OrderSummaryCard({ order, onOpenSheet }: OrderSummaryCardProps): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const canManageOrders = useHasPermission('orders.manage');
  const canViewMembers = useHasPermission('members.view');
  const paymentState = getPaymentState(order);
  const { member } = order;
  return (
    <Card>
      <Row wrap>
        <AppText variant="display" style={styles.number}>
          {formatOrderNumber(order.number)}
        </AppText>
        <Row wrap style={styles.pills}>
          <PulseOnChange value={order.status}>
            <OrderStatusPill order={order} />
          </PulseOnChange>
          {paymentState && <Pill label={t(`orders.${paymentState}`)} {...PAYMENT_STATE_APPEARANCE[paymentState]} />}
          {order.isWaitingToSync && <WaitingToSyncPill />}
        </Row>
      </Row>
      {order.scheduledFor !== null && (
        <Banner
          tone="primary"
          icon="calendar-clock"
          message={t('orders.scheduledFor', { time: formatOrderTime(order, formatters) })}
        />
      )}
      {order.statusReason !== null && <Banner tone="neutral" icon="information-outline" message={order.statusReason} />}
      {canManageOrders && <CallNumberButton order={order} label={t('orders.callNumber')} onOpenSheet={onOpenSheet} />}
      <View style={styles.customer}>
        <Divider />
        {member ? (
          <ListRow
            leading={<Avatar name={member.name} />}
            title={member.name}
            subtitle={`${formatters.formatPhone(member.phone)} · ${t('common.points', { count: member.points })}`}
            onPress={canViewMembers ? () => router.push(`/members/${member.id}`) : undefined}
          />
        ) : (
          <ListRow
            leading={<IconTile isRound icon="account-outline" tone="neutral" />}
            title={getCustomerName(t, order)}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  number: { flexGrow: 1, fontSize: 40, lineHeight: 44, fontWeight: '800' },
  pills: { maxWidth: '100%' },
  customer: { marginBottom: -spacing.md },
});
