import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/src/components/Card';
import { IconTile } from '@/src/components/IconTile';
import { ListRow } from '@/src/components/ListRow';
import { useFormatters } from '@/src/hooks/useFormatters';
import type { TableBill } from '@/src/hooks/useOrderActions';
import { sumNetTotals } from '../utils/sumNetTotals';

export function TableBillsLink({ bills }: { bills: TableBill[] }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const amount = formatMoney(sumNetTotals(bills.flatMap((bill) => bill.orders)));
  return (
    <Card style={styles.card}>
      <ListRow
        leading={<IconTile icon="receipt-text-outline" />}
        title={t('orders.tableBills.title')}
        subtitle={t('orders.tableBills.summary', { count: bills.length, amount })}
        onPress={() => router.push('/table-bills')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 2 } });
