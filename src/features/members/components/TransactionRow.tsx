import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { BalanceTransaction, PointTransaction } from '@/common/api/staffApi.generated';
import { formatWithSign } from '@/common/formatters';
import { AppText } from '@/src/components/AppText';
import type { IconName } from '@/src/components/Icon';
import { IconTile } from '@/src/components/IconTile';
import { Column } from '@/src/components/layout/Column';
import { ListRow } from '@/src/components/ListRow';
import { useFormatters } from '@/src/hooks/useFormatters';

type Transaction = PointTransaction | BalanceTransaction;

const KIND_ICONS: Record<Transaction['kind'], IconName> = {
  order: 'receipt-text-outline',
  payment: 'receipt-text-outline',
  refund: 'cash-refund',
  reward: 'ticket-percent-outline',
  top_up: 'wallet-plus-outline',
  top_up_void: 'undo-variant',
  bonus: 'gift-outline',
  bonus_void: 'gift-off-outline',
  bonus_forfeit: 'gift-off-outline',
  payout: 'cash-minus',
  adjustment: 'pencil-outline',
  opening: 'tray-arrow-down',
};

interface TransactionRowProps {
  transaction: Transaction;
  /** Shown under the amount. A transaction of an order is one button, so it cannot hold another. */
  children?: ReactNode;
  formatAmount(amount: number): string;
}

export function TransactionRow({ transaction, children, formatAmount }: TransactionRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDate, formatTime, getBusinessDate } = useFormatters();
  const { kind, amount, reason, orderId, staffName, createdAt } = transaction;
  const isCredit = amount > 0;
  const paymentMethod = 'paymentMethod' in transaction ? transaction.paymentMethod : null;
  const titleParts = [
    t(`members.transactionKinds.${kind}`),
    paymentMethod && t(`common.paymentMethods.${paymentMethod}`),
  ];
  const timeText = `${formatRelativeDate(getBusinessDate(createdAt))} ${formatTime(createdAt)}`;
  const attribution = [staffName, reason].filter(Boolean).join(' · ');
  return (
    <ListRow
      leading={<IconTile icon={KIND_ICONS[kind]} tone={isCredit ? 'success' : 'neutral'} size={40} />}
      title={titleParts.filter(Boolean).join(' · ')}
      subtitle={[timeText, attribution].filter(Boolean).join('\n')}
      trailing={
        <Column align="flex-end">
          <AppText variant="amount" color={isCredit ? 'success' : 'text'}>
            {formatWithSign(amount, formatAmount)}
          </AppText>
          {children}
        </Column>
      }
      onPress={orderId === null ? undefined : () => router.push(`/orders/${orderId}`)}
    />
  );
}
