import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { useListMemberCouponsQuery, type Coupon } from '@/common/api/memberApi.generated';
import { POLLING_OPTIONS } from '../../hooks/pollingOptions';
import { useFormatters } from '../../hooks/useFormatters';
import { selectCoupon } from '../../state/cartSlice';
import { useAppDispatch, useAppSelector } from '../../state/reduxStore';
import { ErrorBanner } from '../Banner';
import { Button } from '../Button';
import { ListCard, ListRow, SectionTitle } from '../Card';
import { Pill } from '../Pill';
import { Sheet } from '../Sheet';
import { CouponValueTile } from './CouponValueTile';

function CouponRow({ coupon, trailing }: { coupon: Coupon; trailing?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatShortMoney } = useFormatters();
  const date = formatDate(coupon.lastValidDate);
  const terms =
    coupon.minSpend > 0
      ? t('coupons.termsWithMinSpend', { date, minSpend: formatShortMoney(coupon.minSpend) })
      : t('coupons.terms', { date });
  return (
    <ListRow leading={<CouponValueTile coupon={coupon} />} title={coupon.title} subtitle={terms} trailing={trailing} />
  );
}

/** Renders nothing while the member has no issued or reserved coupon. */
export function CouponsSection(): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const dispatch = useAppDispatch();
  const isCartEmpty = useAppSelector((state) => state.cart.lines.length === 0);
  const { data, error } = useListMemberCouponsQuery(undefined, POLLING_OPTIONS);
  const [selectedCoupon, setSelectedCoupon] = useState<Coupon>();
  const activeCoupons = data?.filter(({ status }) => status === 'issued' || status === 'reserved');

  function applyCoupon(coupon: Coupon): void {
    dispatch(selectCoupon(coupon.id));
    if (isCartEmpty) {
      setSelectedCoupon(coupon);
    } else {
      void navigate('/checkout');
    }
  }

  if (!activeCoupons) {
    return <ErrorBanner error={error} />;
  }
  if (activeCoupons.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle>{t('coupons.title')}</SectionTitle>
      <ListCard>
        {activeCoupons.map((coupon) => (
          <CouponRow
            key={coupon.id}
            coupon={coupon}
            trailing={
              coupon.status === 'reserved' ? (
                <Pill label={t('coupons.reserved')} />
              ) : (
                <Button
                  variant="text"
                  label={t('coupons.use')}
                  aria-label={t('coupons.useCoupon', { title: coupon.title })}
                  onClick={() => applyCoupon(coupon)}
                />
              )
            }
          />
        ))}
      </ListCard>
      {selectedCoupon && (
        <Sheet
          title={t('coupons.selectedTitle')}
          footer={<Button label={t('common.browseMenu')} onClick={() => navigate('/')} />}
          onClose={() => setSelectedCoupon(undefined)}
        >
          <CouponRow coupon={selectedCoupon} />
          <p>{t('coupons.selectedMessage')}</p>
        </Sheet>
      )}
    </>
  );
}
