import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import {
  useListCouponsOfMemberQuery,
  type BalanceTransaction,
  type MemberDetail,
} from '@/common/api/staffApi.generated';
import { Button } from '@/src/components/Button';
import { Chips } from '@/src/components/Chips';
import { OrderRow } from '@/src/components/orders/OrderRow';
import { Pill } from '@/src/components/Pill';
import { ShowMoreButton } from '@/src/components/ShowMoreButton';
import { useFormatters } from '@/src/hooks/useFormatters';
import { useHasPermission } from '@/src/hooks/useMembership';
import { usePolling } from '@/src/hooks/usePolling';
import { MIN_TOUCH_SIZE, spacing } from '@/src/theme';
import { useBalanceTransactions, useMemberOrders, usePointTransactions } from '../hooks/useMemberLists';
import { HistoryList } from './HistoryList';
import { MemberCouponRow } from './MemberCouponRow';
import { TransactionRow } from './TransactionRow';
import { VoidTopUpSheet } from './VoidTopUpSheet';

interface HistoryProps {
  member: MemberDetail;
}

function OrderHistory({ member }: HistoryProps): ReactNode {
  const { t } = useTranslation();
  const orderList = useMemberOrders(member.id);
  return (
    <>
      <HistoryList
        query={orderList}
        emptyState={{
          icon: 'receipt-text-outline',
          title: t('members.history.noOrders'),
          message: t('members.history.noOrdersMessage'),
        }}
        renderRow={(order) => <OrderRow order={order} />}
      />
      <ShowMoreButton list={orderList} />
    </>
  );
}

function CouponHistory({ member }: HistoryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <HistoryList
      query={useListCouponsOfMemberQuery({ memberId: member.id }, usePolling())}
      emptyState={{
        icon: 'ticket-percent-outline',
        title: t('members.history.noCoupons'),
        message: t('members.history.noCouponsMessage'),
      }}
      renderRow={(coupon) => <MemberCouponRow coupon={coupon} />}
    />
  );
}

function PointHistory({ member }: HistoryProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const transactionList = usePointTransactions(member.id);
  return (
    <>
      <HistoryList
        query={transactionList}
        emptyState={{
          icon: 'star-outline',
          title: t('members.history.noPoints'),
          message: t('members.history.noPointsMessage'),
        }}
        renderRow={(transaction) => <TransactionRow transaction={transaction} formatAmount={formatNumber} />}
      />
      <ShowMoreButton list={transactionList} />
    </>
  );
}

function BalanceHistory({ member }: HistoryProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const canAdjust = useHasPermission('members.adjust');
  const transactionList = useBalanceTransactions(member.id);
  const [topUpToVoid, setTopUpToVoid] = useState<BalanceTransaction>();

  function canVoid({ kind, isVoided, amount, bonus }: BalanceTransaction): boolean {
    return canAdjust && kind === 'top_up' && !isVoided && member.balance >= amount + bonus;
  }

  return (
    <>
      <HistoryList
        query={transactionList}
        emptyState={{
          icon: 'wallet-outline',
          title: t('members.history.noBalance'),
          message: t('members.history.noBalanceMessage'),
        }}
        renderRow={(transaction) => (
          <TransactionRow transaction={transaction} formatAmount={formatMoney}>
            {transaction.isVoided && <Pill label={t('members.void.voided')} />}
            {canVoid(transaction) && (
              <Button
                variant="text"
                tone="error"
                label={t('members.void.action')}
                style={styles.voidButton}
                onPress={() => setTopUpToVoid(transaction)}
              />
            )}
          </TransactionRow>
        )}
      />
      <ShowMoreButton list={transactionList} />
      {topUpToVoid && <VoidTopUpSheet member={member} topUp={topUpToVoid} onClose={() => setTopUpToVoid(undefined)} />}
    </>
  );
}

const SECTIONS = { orders: OrderHistory, balance: BalanceHistory, points: PointHistory, coupons: CouponHistory };

type SectionName = keyof typeof SECTIONS;

export function MemberHistory({ member }: HistoryProps): ReactNode {
  const { t } = useTranslation();
  const [sectionName, setSectionName] = useState<SectionName>('orders');
  const Section = SECTIONS[sectionName];
  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.sectionBar}
        contentContainerStyle={styles.sectionBarContent}
      >
        <Chips<SectionName>
          options={[
            { value: 'orders', label: t('members.history.orders') },
            { value: 'balance', label: t('members.balance') },
            { value: 'points', label: t('members.points') },
            { value: 'coupons', label: t('members.history.coupons') },
          ]}
          value={sectionName}
          onChange={setSectionName}
        />
      </ScrollView>
      <Section member={member} />
    </>
  );
}

const styles = StyleSheet.create({
  sectionBar: { flexGrow: 0, marginHorizontal: -spacing.lg },
  sectionBarContent: { paddingHorizontal: spacing.lg },
  voidButton: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    marginVertical: -spacing.sm,
    paddingHorizontal: 0,
  },
});
