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
import { Divider } from '@/src/components/layout/Divider';
import { Row } from '@/src/components/layout/Row';
import { ListRow } from '@/src/components/ListRow';
import { OrderStatusPill } from '@/src/components/orders/OrderStatusPill';
import { Pill } from '@/src/components/Pill';
import { useFormatters } from '@/src/hooks/useFormatters';
import { useHasPermission } from '@/src/hooks/useMembership';
import { spacing } from '@/src/theme';
import { CallButton } from './CallButton';
import type { OrderSheetRequest } from './OrderSheets';

export function OrderSummaryCard({
  order,
  onOpenSheet,
}: {
  order: OrderDetail;
  onOpenSheet(request: OrderSheetRequest): void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatPhone } = useFormatters();
  const canViewMembers = useHasPermission('members.view');
  const { member } = order;
  return (
    <Card>
      <Row wrap>
        <AppText variant="display" style={styles.number}>
          {formatOrderNumber(order.number)}
        </AppText>
        <OrderStatusPill status={order.status} />
        {order.paid ? (
          <Pill tone="success" icon="cash-check" label={t('orders.paid')} />
        ) : (
          <Pill tone="warning" icon="cash-clock" label={t('orders.unpaid')} />
        )}
      </Row>
      {order.statusReason !== null && <Banner tone="neutral" icon="information-outline" message={order.statusReason} />}
      <CallButton order={order} label={t('orders.callNumber')} onOpenSheet={onOpenSheet} />
      {member && (
        <View style={styles.member}>
          <Divider />
          <ListRow
            leading={<Avatar name={member.name} />}
            title={member.name}
            subtitle={`${formatPhone(member.phone)} · ${t('common.points', { count: member.points })}`}
            onPress={canViewMembers ? () => router.push(`/members/${member.id}`) : undefined}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  number: { flexGrow: 1, fontSize: 40, lineHeight: 44, fontWeight: '800' },
  member: { marginBottom: -spacing.md },
});
