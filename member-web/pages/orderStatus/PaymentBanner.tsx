import { mdiCash, mdiCashRefund } from '@mdi/js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { MemberOrder } from '@/common/api/memberApi.generated';
import { Banner, SuccessBanner } from '../../components/Banner';
import { useFormatters } from '../../hooks/useFormatters';
import { isInStatusSequence } from './orderStatus';

export function PaymentBanner({ order }: { order: MemberOrder }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  if (order.refundedTotal > 0) {
    return (
      <Banner tone="info" icon={mdiCashRefund}>
        {t('orderStatus.refunded', { amount: formatMoney(order.refundedTotal) })}
      </Banner>
    );
  }
  if (!isInStatusSequence(order)) {
    return null;
  }
  if (!order.paid) {
    return (
      <Banner icon={mdiCash}>
        {t(order.mode === 'delivery' ? 'orderStatus.payOnDelivery' : 'orderStatus.payAtCounter', {
          amount: formatMoney(order.total),
        })}
      </Banner>
    );
  }
  const hasEarnedPoints = order.status === 'completed' && order.points > 0;
  return (
    <SuccessBanner>
      {hasEarnedPoints ? t('orderStatus.pointsEarned', { count: order.points }) : t('orderStatus.paid')}
    </SuccessBanner>
  );
}
