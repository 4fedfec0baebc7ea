import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useListReservationsQuery, type Reservation, type ReservationStatus } from '@/common/api/staffApi.generated';
import { EmptyState } from '@/src/components/feedback/EmptyState';
import { QueryState, type QueryResult } from '@/src/components/feedback/QueryState';
import { CardGrid, useColumnCount } from '@/src/components/layout/CardGrid';
import { ScrollContent } from '@/src/components/layout/ScrollContent';
import { SectionTitle } from '@/src/components/layout/SectionTitle';
import { usePolling } from '@/src/hooks/usePolling';
import { useDayLabel } from '../hooks/useDayLabel';
import { ReservationCard } from './ReservationCard';

const MIN_COLUMN_WIDTH = 340;
const SEAT_HOLDING_STATUSES: ReservationStatus[] = ['pending', 'confirmed', 'seated'];

function DayTotals({ reservations }: { reservations: Reservation[] }): ReactNode {
  const { t } = useTranslation();
  const activeReservations = reservations.filter(({ status }) => SEAT_HOLDING_STATUSES.includes(status));
  const guestCount = activeReservations.reduce((sum, { partySize }) => sum + partySize, 0);
  return (
    <SectionTitle
      title={`${t('reservations.reservationCount', { count: activeReservations.length })} · ${t('reservations.guestCount', { count: guestCount })}`}
    />
  );
}

function ReservationGrid({ reservations }: { reservations: Reservation[] }): ReactNode {
  const columnCount = useColumnCount(MIN_COLUMN_WIDTH);
  return (
    <CardGrid columnCount={columnCount}>
      {reservations.map((reservation) => (
        <ReservationCard key={reservation.id} reservation={reservation} />
      ))}
    </CardGrid>
  );
}

export function DayReservationList({ businessDate, header }: { businessDate: string; header: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const reservationsQuery = useListReservationsQuery({ businessDate }, usePolling());
  return (
    <QueryState query={reservationsQuery} skeleton="cardGrid">
      {(reservations) => (
        <ScrollContent maxWidth="100%" onRefresh={reservationsQuery.refetch}>
          {header}
          {reservations.length > 0 ? (
            <DayTotals reservations={reservations} />
          ) : (
            <EmptyState
              icon="calendar-blank-outline"
              title={t('reservations.emptyTitle')}
              message={t('reservations.emptyMessage')}
            />
          )}
          <ReservationGrid reservations={reservations} />
        </ScrollContent>
      )}
    </QueryState>
  );
}

export function PendingReservationList({ query }: { query: QueryResult<Reservation[]> }): ReactNode {
  const { t } = useTranslation();
  const getDayLabel = useDayLabel();
  return (
    <QueryState query={query} skeleton="cardGrid">
      {(reservations) => (
        <ScrollContent maxWidth="100%" onRefresh={query.refetch}>
          {reservations.length === 0 && (
            <EmptyState
              icon="calendar-check-outline"
              tone="success"
              title={t('reservations.nonePendingTitle')}
              message={t('reservations.nonePendingMessage')}
            />
          )}
          {[...new Set(reservations.map(({ businessDate }) => businessDate))].map((date) => (
            <Fragment key={date}>
              <SectionTitle title={getDayLabel(date)} />
              <ReservationGrid reservations={reservations.filter(({ businessDate }) => businessDate === date)} />
            </Fragment>
          ))}
        </ScrollContent>
      )}
    </QueryState>
  );
}
