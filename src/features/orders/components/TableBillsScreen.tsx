import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/src/components/feedback/EmptyState';
import { QueryState } from '@/src/components/feedback/QueryState';
import { CardGrid, useColumnCount } from '@/src/components/layout/CardGrid';
import { Screen } from '@/src/components/layout/Screen';
import { ScrollContent } from '@/src/components/layout/ScrollContent';
import { useFormatters } from '@/src/hooks/useFormatters';
import type { TableBill } from '@/src/hooks/useOrderActions';
import { useOrderBoard } from '@/src/hooks/useOrders';
import { listTableBills } from '../utils/listTableBills';
import { sumNetTotals } from '../utils/sumNetTotals';
import { TableBillCard } from './TableBillCard';
import { TableBillSheet } from './TableBillSheet';

const MIN_COLUMN_WIDTH = 360;

export function TableBillsScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const columnCount = useColumnCount(MIN_COLUMN_WIDTH);
  const boardQuery = useOrderBoard();
  // A snapshot, so that an order that arrives while the sheet is open stays unpaid.
  const [billToPay, setBillToPay] = useState<TableBill | null>(null);
  const bills = listTableBills(boardQuery.data?.orders ?? []);
  const amount = formatMoney(sumNetTotals(bills.flatMap((bill) => bill.orders)));
  return (
    <Screen
      title={t('orders.tableBills.title')}
      subtitle={bills.length > 0 ? t('orders.tableBills.summary', { count: bills.length, amount }) : undefined}
    >
      <QueryState query={boardQuery} skeleton="cardGrid">
        {() => (
          <ScrollContent maxWidth="100%" onRefresh={boardQuery.refetch}>
            {bills.length === 0 && (
              <EmptyState
                icon="silverware-fork-knife"
                title={t('orders.tableBills.emptyTitle')}
                message={t('orders.tableBills.emptyMessage')}
              />
            )}
            <CardGrid columnCount={columnCount}>
              {bills.map((bill) => (
                <TableBillCard key={bill.diningTableId} bill={bill} onPay={setBillToPay} />
              ))}
            </CardGrid>
          </ScrollContent>
        )}
      </QueryState>
      {billToPay && <TableBillSheet bill={billToPay} onClose={() => setBillToPay(null)} />}
    </Screen>
  );
}
