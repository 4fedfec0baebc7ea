import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatOrderNumber } from '@/common/formatters';
import { AppText } from '@/src/components/AppText';
import { Card } from '@/src/components/Card';
import { Banner } from '@/src/components/feedback/Banner';
import { Icon } from '@/src/components/Icon';
import { Column } from '@/src/components/layout/Column';
import { Row } from '@/src/components/layout/Row';
import { MODE_ICONS, STATUS_APPEARANCE } from '@/src/components/orders/orderAppearance';
import { Touchable } from '@/src/components/Touchable';
import { useFormatters } from '@/src/hooks/useFormatters';
import type { LocalOrder } from '@/src/hooks/useOrders';
import { createStyles, radius, spacing } from '@/src/theme';
import { getCustomerName, getModeLabel } from '../utils/orderLabels';
import { OrderButtons } from './OrderButtons';
import type { OrderSheetRequest } from './OrderSheets';
import { OrderTimePill } from './OrderTimePill';

interface OrderCardProps {
  order: LocalOrder;
  onOpenSheet(request: OrderSheetRequest): void;
}

export const OrderCard = memo(function OrderCard({ order, onOpenSheet }: OrderCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatMoney } = useFormatters();
  const number = formatOrderNumber(order.number);
  return (
    <View role="article" aria-label={t('common.orderTitle', { number })}>
      <Card stripeTone={STATUS_APPEARANCE[order.status].tone} style={styles.card}>
        <Touchable style={styles.summary} onPress={() => router.push(`/orders/${order.id}`)}>
          <Row gap="md">
            <AppText variant="headline" style={styles.number}>
              {number}
            </AppText>
            <Column grow>
              <Row gap="xs">
                <Icon name={MODE_ICONS[order.mode]} size={16} />
                <AppText grow variant="label" numberOfLines={1}>
                  {getModeLabel(t, order)}
                </AppText>
              </Row>
              <AppText variant="caption" color="textSecondary" numberOfLines={1}>
                {getCustomerName(t, order)}
              </AppText>
            </Column>
            <OrderTimePill order={order} />
          </Row>
          <View style={styles.lines}>
            {order.lines.map((line, lineIndex) => (
              <Row key={lineIndex} align="flex-start">
                <AppText variant="bodyStrong" style={styles.quantity}>
                  {line.quantity}×
                </AppText>
                <Column grow>
                  <AppText>
                    {line.name}
                    <AppText variant="detail" color="textSecondary">
                      {line.options.map((option) => ` · ${option.name}`)}
                    </AppText>
                  </AppText>
                  {line.note !== '' && (
                    <AppText variant="label" color="warning">
                      {line.note}
                    </AppText>
                  )}
                </Column>
              </Row>
            ))}
          </View>
          {order.note !== '' && <Banner icon="message-alert-outline" message={order.note} />}
        </Touchable>
        <Row wrap>
          <View style={styles.total}>
            <AppText variant="amount" color="primary">
              {formatMoney(order.total)}
            </AppText>
            <AppText variant="captionStrong" color={order.paid ? 'success' : 'warning'}>
              {t(order.paid ? 'orders.paid' : 'orders.unpaid')}
            </AppText>
          </View>
          <OrderButtons order={order} placement="card" onOpenSheet={onOpenSheet} />
        </Row>
      </Card>
    </View>
  );
});

const useStyles = createStyles(({ colors }) => ({
  card: { gap: 10, paddingVertical: 14 },
  summary: { gap: 10 },
  number: { fontSize: 26, fontWeight: '800' },
  lines: {
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radius.md,
    backgroundColor: colors.inset,
  },
  quantity: { minWidth: 22 },
  total: { minWidth: '24%' },
}));
