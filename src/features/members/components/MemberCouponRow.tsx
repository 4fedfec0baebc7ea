import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Coupon } from '@/common/api/staffApi.generated';
import { IconTile } from '@/src/components/IconTile';
import { ListRow } from '@/src/components/ListRow';
import { Pill } from '@/src/components/Pill';
import { useFormatters } from '@/src/hooks/useFormatters';
import type { Tone } from '@/src/theme';

const STATUS_TONES: Record<Coupon['status'], Tone> = {
  issued: 'success',
  reserved: 'primary',
  used: 'neutral',
  expired: 'neutral',
};

export function MemberCouponRow({ coupon }: { coupon: Coupon }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatShortMoney } = useFormatters();
  const tone = STATUS_TONES[coupon.status];
  const terms = [
    coupon.minSpend > 0 && t('members.couponMinSpend', { amount: formatShortMoney(coupon.minSpend) }),
    t('members.couponUntil', { date: formatDate(coupon.lastValidDate) }),
  ];
  return (
    <ListRow
      leading={<IconTile icon="ticket-percent-outline" tone={tone} size={40} />}
      title={coupon.title}
      subtitle={terms.filter(Boolean).join(' · ')}
      trailing={<Pill tone={tone} label={t(`members.couponStatuses.${coupon.status}`)} />}
    />
  );
}
