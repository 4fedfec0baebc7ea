import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Quote } from '@/common/api/memberApi.generated';
import { useFormatters } from '../hooks/useFormatters';
import styles from './OrderTotals.module.css';

interface OrderTotalsProps {
  /** Undefined until the first quote arrives. */
  totals: Pick<Quote, 'subtotal' | 'discount' | 'deliveryFee' | 'total'> | undefined;
  couponTitle?: string | null;
  /** Omits a subtotal that has no discount or deliveryFee after it. */
  isCompact?: boolean;
}

function AmountRow({
  label,
  amount,
  className,
}: {
  label: string;
  amount: number | undefined;
  className?: string;
}): ReactNode {
  const { formatMoney } = useFormatters();
  return (
    <div className={className}>
      <dt>{label}</dt>
      <dd>{amount === undefined ? '–' : formatMoney(amount)}</dd>
    </div>
  );
}

export function OrderTotals({ totals, couponTitle, isCompact }: OrderTotalsProps): ReactNode {
  const { t } = useTranslation();
  const { discount = 0, deliveryFee = 0 } = totals ?? {};
  return (
    <dl className={styles.totals}>
      {(!isCompact || discount > 0 || deliveryFee > 0) && (
        <AmountRow label={t('checkout.totals.subtotal')} amount={totals?.subtotal} />
      )}
      {discount > 0 && (
        <AmountRow
          label={couponTitle ?? t('checkout.totals.discount')}
          amount={-discount}
          className={styles.discount}
        />
      )}
      {deliveryFee > 0 && <AmountRow label={t('checkout.totals.deliveryFee')} amount={deliveryFee} />}
      <AmountRow label={t('checkout.totals.total')} amount={totals?.total} className={styles.total} />
    </dl>
  );
}
