import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Quote } from '@/common/api/staffApi.generated';
import { useFormatters } from '../../hooks/useFormatters';
import { Column } from '../layout/Column';
import { ValueRow } from '../ValueRow';

interface OrderTotalsProps {
  totals: Pick<Quote, 'subtotal' | 'discount' | 'deliveryFee' | 'total'>;
  couponTitle: string | null;
}

export function OrderTotals({ totals, couponTitle }: OrderTotalsProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  return (
    <Column gap="sm">
      <ValueRow label={t('common.subtotal')} value={formatMoney(totals.subtotal)} />
      {couponTitle !== null && (
        <ValueRow
          color="success"
          label={`${t('common.coupon')} · ${couponTitle}`}
          value={formatMoney(-totals.discount)}
        />
      )}
      {totals.deliveryFee > 0 && <ValueRow label={t('common.deliveryFee')} value={formatMoney(totals.deliveryFee)} />}
      <ValueRow isTotal color="primary" label={t('common.total')} value={formatMoney(totals.total)} />
    </Column>
  );
}
