import { mdiLockOutline, mdiTicketPercentOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { useGetMemberAccountQuery, useListMemberCouponsQuery, type Coupon } from '@/common/api/memberApi.generated';
import { formatCouponValue } from '@/common/coupons';
import { Button } from '../../components/Button';
import { ChoiceRow } from '../../components/ChoiceRow';
import { EmptyState } from '../../components/EmptyState';
import { Pill } from '../../components/Pill';
import { QueryState } from '../../components/QueryState';
import { Sheet } from '../../components/Sheet';
import { useFormatters } from '../../hooks/useFormatters';
import { selectCoupon } from '../../state/cartSlice';
import { useAppDispatch, useAppSelector } from '../../state/reduxStore';

function CouponChoices({ coupons, subtotal }: { coupons: Coupon[]; subtotal: number }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatDate, formatMoney, formatShortMoney } = useFormatters();
  const couponId = useAppSelector((state) => state.cart.couponId);
  const listedCoupons = coupons.filter(
    ({ id, status }) => status === 'issued' || status === 'reserved' || id === couponId,
  );

  function describeCoupon({ status, minSpend, lastValidDate }: Coupon): string {
    if (status !== 'issued') {
      return t(`checkout.coupon.statuses.${status}`);
    }
    return subtotal < minSpend
      ? t('checkout.coupon.belowMinSpend', { difference: formatMoney(minSpend - subtotal) })
      : t('checkout.coupon.validUntil', { date: formatDate(lastValidDate) });
  }

  if (listedCoupons.length === 0 && couponId === null) {
    return (
      <EmptyState
        icon={mdiTicketPercentOutline}
        title={t('checkout.coupon.emptyTitle')}
        message={t('checkout.coupon.emptyMessage')}
      />
    );
  }
  return (
    <div role="radiogroup" aria-label={t('checkout.coupon.title')}>
      {listedCoupons.map((coupon) => (
        <ChoiceRow
          key={coupon.id}
          type="radio"
          name="coupon"
          label={coupon.title}
          description={describeCoupon(coupon)}
          trailing={
            <Pill
              tone={coupon.status === 'issued' && subtotal >= coupon.minSpend ? 'primary' : 'neutral'}
              label={`−${formatCouponValue(coupon, { formatShortMoney })}`}
            />
          }
          checked={coupon.id === couponId}
          disabled={coupon.status !== 'issued'}
          onChange={() => dispatch(selectCoupon(coupon.id))}
        />
      ))}
      <ChoiceRow
        type="radio"
        name="coupon"
        label={t('checkout.coupon.none')}
        checked={couponId === null}
        onChange={() => dispatch(selectCoupon(null))}
      />
    </div>
  );
}

export function CouponSheet({ subtotal, onClose }: { subtotal: number; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const couponsQuery = useListMemberCouponsQuery();
  // The server hides points and coupons together: from an unverified device of a member who has a PIN.
  const isMemberPinRequired = useGetMemberAccountQuery().data?.points === null;
  return (
    <Sheet
      title={t('checkout.coupon.title')}
      footer={<Button label={t('checkout.coupon.done')} onClick={onClose} />}
      onClose={onClose}
    >
      {isMemberPinRequired ? (
        <EmptyState
          icon={mdiLockOutline}
          title={t('checkout.coupon.lockedTitle')}
          message={t('checkout.coupon.lockedMessage')}
          action={<Button variant="tinted" label={t('orderStatus.openAccount')} onClick={() => navigate('/account')} />}
        />
      ) : (
        <QueryState query={couponsQuery}>
          {(coupons) => <CouponChoices coupons={coupons} subtotal={subtotal} />}
        </QueryState>
      )}
    </Sheet>
  );
}
