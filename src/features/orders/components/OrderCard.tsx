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
import { getCustomerName, getModeLabel } from '@/src/components/orders/orderLabels';
import { Touchable } from '@/src/components/Touchable';
import { useFormatters } from '@/src/hooks/useFormatters';
import type { LocalOrder } from '@/src/hooks/useOrders';
import { createStyles, radius, spacing } from '@/src/theme';
import { OrderButtons, type OrderHandlers } from './OrderButtons';
import { OrderTimePill } from './OrderTimePill';

const NO_BREAK_SPACE = '\u00a0';

interface OrderCardProps extends OrderHandlers {
  order: LocalOrder;
}

export const OrderCard = memo(function OrderCard({ order, onOpenSheet, onAdvance }: OrderCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDistance, formatMoney } = useFormatters();
  const number = formatOrderNumber(order.number);
  // A completed order has a card only while it is unpaid.
  const stripeTone = order.status === 'completed' ? 'warning' : STATUS_APPEARANCE[order.status].tone;
  const distanceMeters = order.delivery?.distanceMeters ?? null;
  return (
    <View role="article" aria-label={t('common.orderTitle', { number })}>
      <Card stripeTone={stripeTone} style={styles.card}>
        <Touchable style={styles.summary} onPress={() => router.push(`/orders/${order.id}`)}>
          <Row wrap style={styles.heading}>
            <AppText variant="headline" style={styles.number}>
              {number}
            </AppText>
            <Column style={styles.customer}>
              <Row gap="xs" align="flex-start">
                <View style={styles.modeIcon}>
                  <Icon name={MODE_ICONS[order.mode]} size={16} />
                </View>
                <AppText grow variant="label" numberOfLines={2}>
                  {getModeLabel(t, order)}
                  {distanceMeters !== null && ` · ${formatDistance(distanceMeters).replace(' ', NO_BREAK_SPACE)}`}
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
          {order.delivery && order.status === 'out_for_delivery' && (
            <Banner
              tone="delivery"
              icon="moped-outline"
              message={t('orders.delivery.onTheWay', { address: order.delivery.address })}
            />
          )}
          {order.delivery && order.status === 'ready' && (
            <Banner tone="delivery" icon="map-marker-outline" message={order.delivery.address} />
          )}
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
          {/* Not in a nested row: Yoga measures a row of growing children at full width, so it would always wrap. */}
          <OrderButtons order={order} placement="card" onOpenSheet={onOpenSheet} onAdvance={onAdvance} />
        </Row>
      </Card>
    </View>
  );
});

const useStyles = createStyles(({ colors }) => ({
  card: { gap: 10, paddingVertical: 14 },
  summary: { gap: 10 },
  heading: { rowGap: spacing.xs },
  customer: { flex: 1, minWidth: 80 },
  modeIcon: { paddingTop: 2 },
  number: { marginRight: spacing.xs, fontSize: 26, fontWeight: '800' },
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
