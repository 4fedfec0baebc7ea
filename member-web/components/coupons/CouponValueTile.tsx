import type { ReactNode } from 'react';
import type { Coupon } from '@/common/api/memberApi.generated';
import { formatCouponValue } from '@/common/coupons';
import { useFormatters } from '../../hooks/useFormatters';
import styles from './CouponValueTile.module.css';

export function CouponValueTile({ coupon }: { coupon: Pick<Coupon, 'type' | 'value'> }): ReactNode {
  return <span className={styles.tile}>{formatCouponValue(coupon, useFormatters())}</span>;
}
