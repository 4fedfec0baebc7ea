import { useTranslation } from 'react-i18next';
import { useGetOrderQuery, type Order } from '@/common/api/staffApi.generated';
import { useFormatters } from '@/src/hooks/useFormatters';
import { useIsOffline } from '@/src/hooks/useIsOffline';
import { getErrorMessage } from '@/src/i18n/getErrorMessage';

interface BalanceOption {
  isAvailable: boolean;
  /** Whether the payment needs a memberCode or an identity confirmation. */
  requiresProof: boolean;
  /** The balance, or why it is not available. */
  message: string;
}

/** Null for a walk-in order and for a deleted member. */
export function useBalanceOption(order: Order): BalanceOption | null {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const isOffline = useIsOffline();
  const { currentData: detail, error } = useGetOrderQuery({ orderId: order.id }, { skip: !order.memberName });
  if (!order.memberName) {
    return null;
  }
  if (isOffline) {
    return { isAvailable: false, requiresProof: false, message: t('orders.balance.offline') };
  }
  if (!detail?.member) {
    return {
      isAvailable: false,
      requiresProof: false,
      message: error ? getErrorMessage(error) : t('orders.balance.loading'),
    };
  }
  const { member } = detail;
  const isSufficient = member.balance >= order.total;
  return {
    isAvailable: isSufficient,
    requiresProof: !detail.isFromVerifiedDevice,
    message: t(isSufficient ? 'orders.balance.sufficient' : 'orders.balance.insufficient', {
      name: member.name,
      amount: formatMoney(member.balance),
    }),
  };
}
