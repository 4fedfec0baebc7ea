import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Order } from '@/common/api/staffApi.generated';
import { Card } from '@/src/components/Card';
import { Icon } from '@/src/components/Icon';
import { IconTile } from '@/src/components/IconTile';
import { ListRow } from '@/src/components/ListRow';
import { Touchable } from '@/src/components/Touchable';
import { useFormatters } from '@/src/hooks/useFormatters';
import { sumNetTotals } from '../utils/sumNetTotals';

interface ClosedOrdersSummaryProps {
  orders: Order[];
  isExpanded: boolean;
  onChange(isExpanded: boolean): void;
}

export function ClosedOrdersSummary({ orders, isExpanded, onChange }: ClosedOrdersSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const completedOrders = orders.filter((order) => order.status === 'completed');
  const otherCount = orders.length - completedOrders.length;
  const amount = formatMoney(sumNetTotals(completedOrders));
  return (
    <Touchable aria-expanded={isExpanded} onPress={() => onChange(!isExpanded)}>
      <Card style={styles.card}>
        <ListRow
          leading={<IconTile icon="check-all" tone="success" />}
          title={t('orders.completedToday', { count: completedOrders.length })}
          subtitle={otherCount > 0 ? `${amount} · ${t('orders.notCompleted', { count: otherCount })}` : amount}
          trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textSecondary" />}
        />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 2 } });
