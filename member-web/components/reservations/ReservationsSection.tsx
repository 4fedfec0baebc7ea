import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { useListMemberReservationsQuery } from '@/common/api/memberApi.generated';
import { POLLING_OPTIONS } from '../../hooks/pollingOptions';
import { ListCard, SectionTitle } from '../Card';
import { ReservationRow } from './ReservationRow';

const MAX_ENDED_RESERVATION_COUNT = 2;

/** Renders nothing until the member has a reservation. An upcoming one opens its status on the Book page. */
export function ReservationsSection(): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const { data: reservations = [] } = useListMemberReservationsQuery(undefined, POLLING_OPTIONS);
  if (reservations.length === 0) {
    return null;
  }
  const upcomingReservations = reservations.filter(({ upcoming }) => upcoming).reverse();
  const endedReservations = reservations.filter(({ upcoming }) => !upcoming).slice(0, MAX_ENDED_RESERVATION_COUNT);
  return (
    <>
      <SectionTitle>{t('reservations.sectionTitle')}</SectionTitle>
      <ListCard>
        {upcomingReservations.map((reservation) => (
          <ReservationRow key={reservation.id} reservation={reservation} onClick={() => navigate('/book')} />
        ))}
        {endedReservations.map((reservation) => (
          <ReservationRow key={reservation.id} reservation={reservation} />
        ))}
      </ListCard>
    </>
  );
}
