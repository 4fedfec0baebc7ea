import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { MemberReservation } from '@/common/api/memberApi.generated';
import { WEEKDAY_DATE_OPTIONS } from '@/common/formatters';
import { useFormatters } from '../../hooks/useFormatters';
import { ListRow } from '../Card';
import { IconTile } from '../Icon';
import { Pill } from '../Pill';
import { RESERVATION_APPEARANCE } from './reservationAppearance';

export function ReservationRow({
  reservation,
  onClick,
}: {
  reservation: MemberReservation;
  onClick?(): void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatTime, getLocalDate } = useFormatters();
  const { startsAt, partySize, status } = reservation;
  const { icon, tone } = RESERVATION_APPEARANCE[status];
  return (
    <ListRow
      leading={<IconTile path={icon} tone={tone} />}
      title={formatDate(getLocalDate(startsAt), WEEKDAY_DATE_OPTIONS)}
      subtitle={`${formatTime(startsAt)} · ${t('reservations.guests', { count: partySize })}`}
      trailing={<Pill tone={tone} label={t(`reservations.statuses.${status}`)} />}
      onClick={onClick}
    />
  );
}
