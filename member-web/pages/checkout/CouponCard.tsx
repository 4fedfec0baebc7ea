import { mdiChevronRight, mdiTicketPercentOutline } from '@mdi/js';
import { skipToken } from '@reduxjs/toolkit/query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useListMemberCouponsQuery } from '@/common/api/memberApi.generated';
import { hasErrorCode } from '@/common/api/requestError';
import { ListCard, ListRow } from '../../components/Card';
import { Icon, IconTile } from '../../components/Icon';
import { RegistrationSheet } from '../../components/RegistrationSheet';
import { POLLING_OPTIONS } from '../../hooks/pollingOptions';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsSignedIn } from '../../hooks/useIsSignedIn';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { useAppSelector } from '../../state/reduxStore';
import { CouponSheet } from './CouponSheet';
import type { QuoteState } from './useQuote';

export function CouponCard({ quoteState }: { quoteState: QuoteState }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const isSignedIn = useIsSignedIn();
  const couponId = useAppSelector((state) => state.cart.couponId);
  const { currentData: coupons = [] } = useListMemberCouponsQuery(isSignedIn ? undefined : skipToken, POLLING_OPTIONS);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const { couponRefusal, displayedQuote } = quoteState;
  const subtotal = displayedQuote?.subtotal ?? 0;
  const selectedCoupon = coupons.find(({ id }) => id === couponId);

  function getSubtitle(): string | undefined {
    if (!isSignedIn) {
      return t('checkout.coupon.signIn');
    }
    if (couponRefusal) {
      const reason = hasErrorCode(couponRefusal, 'COUPON_MIN_SPEND')
        ? t('checkout.coupon.belowMinSpend', {
            difference: formatMoney(Math.max(0, couponRefusal.details.minSpend - subtotal)),
          })
        : getErrorMessage(couponRefusal);
      return t('checkout.coupon.notApplied', { reason });
    }
    if (couponId !== null && displayedQuote?.discount) {
      return t('checkout.coupon.applied', { amount: formatMoney(displayedQuote.discount) });
    }
    const availableCount = coupons.filter(({ status }) => status === 'issued').length;
    return availableCount > 0 ? t('checkout.coupon.available', { count: availableCount }) : undefined;
  }

  return (
    <>
      <ListCard>
        <ListRow
          leading={<IconTile path={mdiTicketPercentOutline} tone={couponRefusal ? 'warning' : 'primary'} />}
          title={selectedCoupon?.title ?? t('checkout.coupon.title')}
          subtitle={getSubtitle()}
          trailing={<Icon path={mdiChevronRight} />}
          onClick={() => setIsSheetOpen(true)}
        />
      </ListCard>
      {isSheetOpen && !isSignedIn && <RegistrationSheet onClose={() => setIsSheetOpen(false)} />}
      {isSheetOpen && isSignedIn && <CouponSheet subtotal={subtotal} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
