import { mdiStarOutline, mdiWalletOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AccountBalanceTransaction, AccountPointTransaction } from '@/common/api/memberApi.generated';
import { toPagedList, type PagedList } from '@/common/api/paging';
import { formatWithSign } from '@/common/formatters';
import { ListRow } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/Icon';
import { QueryState } from '../../components/QueryState';
import { Sheet } from '../../components/Sheet';
import { ShowMoreButton } from '../../components/ShowMoreButton';
import { useFormatters } from '../../hooks/useFormatters';
import { accountApi } from './accountApi';
import styles from './TransactionHistorySheets.module.css';

interface HistorySheetProps {
  field: 'points' | 'balance';
  icon: string;
  list: PagedList<AccountPointTransaction | AccountBalanceTransaction>;
  formatAmount(amount: number): string;
  onClose(): void;
}

function HistorySheet({ field, icon, list, formatAmount, onClose }: HistorySheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  return (
    <Sheet title={t(`account.history.${field}`)} onClose={onClose}>
      <QueryState query={list}>
        {(transactions) =>
          transactions.length === 0 ? (
            <EmptyState
              icon={icon}
              title={t('account.history.emptyTitle')}
              message={t(`account.history.${field}Empty`)}
            />
          ) : (
            // The list holds no control, so it takes the focus itself for scrolling by keyboard.
            <ul tabIndex={0} className={styles.list}>
              {transactions.map(({ id, kind, amount, createdAt }) => (
                <li key={id}>
                  <ListRow
                    leading={<IconTile path={icon} tone={amount > 0 ? 'primary' : 'neutral'} />}
                    title={t(`account.transactionKinds.${kind}`)}
                    subtitle={formatDateTime(createdAt)}
                    trailing={
                      <span className={styles.amount} data-credit={amount > 0}>
                        {formatWithSign(amount, formatAmount)}
                      </span>
                    }
                  />
                </li>
              ))}
            </ul>
          )
        }
      </QueryState>
      <ShowMoreButton list={list} />
    </Sheet>
  );
}

export function PointHistorySheet({ onClose }: { onClose(): void }): ReactNode {
  const { formatNumber } = useFormatters();
  const list = toPagedList(accountApi.useListPointPagesInfiniteQuery(undefined));
  return (
    <HistorySheet field="points" icon={mdiStarOutline} list={list} formatAmount={formatNumber} onClose={onClose} />
  );
}

export function BalanceHistorySheet({ onClose }: { onClose(): void }): ReactNode {
  const { formatMoney } = useFormatters();
  const list = toPagedList(accountApi.useListBalancePagesInfiniteQuery(undefined));
  return (
    <HistorySheet field="balance" icon={mdiWalletOutline} list={list} formatAmount={formatMoney} onClose={onClose} />
  );
}
