import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Order } from '@/common/api/staffApi.generated';
import { formatOrderNumber } from '@/common/formatters';
import { AppText } from '@/src/components/AppText';
import { Button } from '@/src/components/Button';
import { Card } from '@/src/components/Card';
import { Icon } from '@/src/components/Icon';
import { IconTile } from '@/src/components/IconTile';
import { Column } from '@/src/components/layout/Column';
import { Divider } from '@/src/components/layout/Divider';
import { Row } from '@/src/components/layout/Row';
import { getCustomerName } from '@/src/components/orders/orderLabels';
import { Touchable } from '@/src/components/Touchable';
import { useFormatters } from '@/src/hooks/useFormatters';
import type { TableBill } from '@/src/hooks/useOrderActions';
import { getDiningTableName } from '@/src/i18n/getDiningTableName';
import { spacing } from '@/src/theme';
import { useInstantFormatter } from '../hooks/useInstantFormatter';
import { sumNetTotals } from '../utils/sumNetTotals';

function BillOrderRow({
  order,
  isSelected,
  onToggle,
}: {
  order: Order;
  isSelected: boolean;
  onToggle(): void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const formatInstant = useInstantFormatter();
  return (
    <Touchable role="checkbox" aria-checked={isSelected} style={styles.orderRow} onPress={onToggle}>
      <Icon
        name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={24}
        color={isSelected ? 'primary' : 'textMuted'}
      />
      <Column grow>
        <Row>
          <AppText
            grow
            variant="bodyStrong"
            numberOfLines={1}
          >{`${formatOrderNumber(order.number)} · ${getCustomerName(t, order)}`}</AppText>
          <AppText variant="amount">{formatMoney(order.total)}</AppText>
        </Row>
        <AppText variant="detail" color="textSecondary">
          {order.lines.map((line) => `${line.quantity}× ${line.name}`).join(', ')}
        </AppText>
        <AppText
          variant="caption"
          color="textMuted"
        >{`${formatInstant(order.createdAt)} · ${t(`common.orderStatuses.${order.status}`)}`}</AppText>
      </Column>
    </Touchable>
  );
}

export function TableBillCard({ bill, onPay }: { bill: TableBill; onPay(selection: TableBill): void }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const [excludedOrderIds, setExcludedOrderIds] = useState<string[]>([]);
  const selectedOrders = bill.orders.filter((order) => !excludedOrderIds.includes(order.id));
  const diningTableName = getDiningTableName(t, bill.diningTableLabel);

  function toggleOrder(orderId: string): void {
    setExcludedOrderIds((ids) => (ids.includes(orderId) ? ids.filter((id) => id !== orderId) : [...ids, orderId]));
  }

  return (
    <View role="article" aria-label={diningTableName}>
      <Card>
        <Row gap="md">
          <IconTile icon="silverware-fork-knife" />
          <Column grow>
            <AppText role="heading" variant="subtitle">
              {diningTableName}
            </AppText>
            <AppText variant="detail" color="textSecondary">
              {t('orders.tableBills.orderCount', { count: bill.orders.length })}
            </AppText>
          </Column>
          <AppText variant="title" color="primary">
            {formatMoney(sumNetTotals(bill.orders))}
          </AppText>
        </Row>
        <Divider />
        {bill.orders.map((order) => (
          <BillOrderRow
            key={order.id}
            order={order}
            isSelected={selectedOrders.includes(order)}
            onToggle={() => toggleOrder(order.id)}
          />
        ))}
        <Button
          label={
            selectedOrders.length > 0
              ? t('orders.tableBills.pay', { amount: formatMoney(sumNetTotals(selectedOrders)) })
              : t('orders.tableBills.selectOrders')
          }
          disabled={selectedOrders.length === 0}
          onPress={() => onPay({ ...bill, orders: selectedOrders })}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({ orderRow: { flexDirection: 'row', gap: spacing.md } });
