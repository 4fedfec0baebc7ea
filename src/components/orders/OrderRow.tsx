import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Order } from '@/common/api/staffApi.generated';
import { formatOrderNumber } from '@/common/formatters';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { IconTile } from '../IconTile';
import { Column } from '../layout/Column';
import { Row } from '../layout/Row';
import { Touchable } from '../Touchable';
import { MODE_ICONS, STATUS_APPEARANCE } from './orderAppearance';
import { formatOrderTime, getCustomerName, getModeLabel, getStatusLabel } from './orderLabels';
import { getPaymentState, PAYMENT_STATE_APPEARANCE } from './paymentState';

interface OrderRowProps {
  order: Order;
  isSelected?: boolean;
  /** Defaults to opening the order's detail. */
  onPress?(): void;
}

export function OrderRow({ order, isSelected, onPress }: OrderRowProps): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const paymentState = getPaymentState(order);
  const { label, tone } =
    order.status === 'completed' && paymentState !== null && paymentState !== 'paid'
      ? { label: t(`orders.${paymentState}`), ...PAYMENT_STATE_APPEARANCE[paymentState] }
      : { label: getStatusLabel(t, order), ...STATUS_APPEARANCE[order.status] };

  return (
    <Touchable style={styles.row} onPress={onPress ?? (() => router.push(`/orders/${order.id}`))}>
      <IconTile icon={MODE_ICONS[order.mode]} tone={tone} size={40} />
      <Column grow>
        <Row>
          <AppText grow variant="bodyStrong" color={isSelected ? 'primary' : 'text'} numberOfLines={1}>
            {`${formatOrderNumber(order.number)} · ${getCustomerName(t, order)}`}
          </AppText>
          <AppText variant="amount">{formatters.formatMoney(order.total)}</AppText>
        </Row>
        <Row>
          <AppText grow variant="detail" color="textSecondary" numberOfLines={1}>
            {`${formatOrderTime(order, formatters)} · ${getModeLabel(t, order)}`}
          </AppText>
          <AppText variant="captionStrong" color={tone}>
            {label}
          </AppText>
        </Row>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
});
