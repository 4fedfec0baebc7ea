import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import type { MenuItem } from '@/common/api/memberApi.generated';
import { countUnits, estimateSubtotal } from '@/common/cart';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppSelector } from '../../state/reduxStore';
import styles from './CartBar.module.css';

export function CartBar({ items }: { items: MenuItem[] }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { lines, unansweredOrder } = useAppSelector((state) => state.cart);
  const unitCount = countUnits(lines);
  const isCartEmpty = unitCount === 0;

  // The preloaded chunk opens the cart without a delay, and also after the connection is lost.
  useEffect(() => {
    if (!isCartEmpty) {
      import('../checkout/CheckoutPage').catch((error) => console.warn('CheckoutPage did not preload', error));
    }
  }, [isCartEmpty]);

  if (isCartEmpty) {
    return null;
  }
  return (
    <Link to="/checkout" className={styles.cartBar}>
      <span key={unitCount} className={styles.unitCount}>
        {unitCount}
      </span>
      <span className={styles.label}>{t(unansweredOrder ? 'menu.checkOrder' : 'menu.viewCart')}</span>
      <span>{formatMoney(estimateSubtotal(lines, items))}</span>
    </Link>
  );
}
