import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/src/components/feedback/EmptyState';
import { QueryState } from '@/src/components/feedback/QueryState';
import { Screen } from '@/src/components/layout/Screen';
import { ScrollContent } from '@/src/components/layout/ScrollContent';
import { useFormatters } from '@/src/hooks/useFormatters';
import { useOrderBoard } from '@/src/hooks/useOrders';
import { listTableBills, type TableBill } from '../utils/listTableBills';
import { sumNetTotals } from '../utils/sumNetTotals';
import { TableBillCard } from './TableBillCard';
import { TableBillSheet } from './TableBillSheet';

export function TableBillsScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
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
      <QueryState query={boardQuery} skeleton="cards">
        {() => (
          <ScrollContent onRefresh={boardQuery.refetch}>
            {bills.length === 0 && (
              <EmptyState
                icon="silverware-fork-knife"
                title={t('orders.tableBills.emptyTitle')}
                message={t('orders.tableBills.emptyMessage')}
              />
            )}
            {bills.map((bill) => (
              <TableBillCard key={bill.diningTableId} bill={bill} onPay={setBillToPay} />
            ))}
          </ScrollContent>
        )}
      </QueryState>
      {billToPay && <TableBillSheet bill={billToPay} onClose={() => setBillToPay(null)} />}
    </Screen>
  );
}
