import { mdiPlus } from '@mdi/js';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useListMemberReservationsQuery, type MemberReservation } from '@/common/api/memberApi.generated';
import { Button } from '../../components/Button';
import { Page, PageContent, PageHeader } from '../../components/Page';
import { QueryState } from '../../components/QueryState';
import { POLLING_OPTIONS } from '../../hooks/pollingOptions';
import { useIsSignedIn } from '../../hooks/useIsSignedIn';
import { ReservationForm } from './ReservationForm';
import { ReservationStatusCard } from './ReservationStatusCard';

export default function BookPage(): ReactNode {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  const reservationsQuery = useListMemberReservationsQuery(undefined, { ...POLLING_OPTIONS, skip: !isSignedIn });
  const [view, setView] = useState<'loading' | 'form' | 'status'>(isSignedIn ? 'loading' : 'form');
  const [createdReservation, setCreatedReservation] = useState<MemberReservation>();
  const [openedAt] = useState(Date.now);
  const hasUpcoming = reservationsQuery.data?.some((reservation) => reservation.upcoming);

  // The view is chosen once, so that a reservation stays on the screen when it is declined or cancelled.
  if (!isSignedIn && view !== 'form') {
    setView('form');
  } else if (view === 'loading' && hasUpcoming !== undefined) {
    setView(hasUpcoming ? 'status' : 'form');
  }

  function showView(nextView: 'form' | 'status'): void {
    setView(nextView);
    scrollTo(0, 0);
  }

  function handleCreated(reservation: MemberReservation): void {
    setCreatedReservation(reservation);
    showView('status');
  }

  /** The reservation that was just created comes first, also before the list has been refetched. */
  function listVisibleReservations(reservations: MemberReservation[]): MemberReservation[] {
    const otherReservations = reservations
      .filter(
        ({ id, upcoming, startsAt }) => id !== createdReservation?.id && (upcoming || Date.parse(startsAt) > openedAt),
      )
      .sort(
        (first, second) =>
          Number(second.upcoming) - Number(first.upcoming) || first.startsAt.localeCompare(second.startsAt),
      );
    const latestReservation = reservations.find(({ id }) => id === createdReservation?.id) ?? createdReservation;
    return latestReservation ? [latestReservation, ...otherReservations] : otherReservations;
  }

  if (view === 'form') {
    return <ReservationForm onCreated={handleCreated} onClose={hasUpcoming ? () => showView('status') : undefined} />;
  }
  return (
    <Page
      header={<PageHeader title={t(view === 'status' ? 'reservations.statusTitle' : 'reservations.bookTitle')} />}
      footer={
        view === 'status' && (
          <Button
            variant="tinted"
            icon={mdiPlus}
            label={t('reservations.bookAnother')}
            onClick={() => showView('form')}
          />
        )
      }
    >
      <PageContent>
        <QueryState query={reservationsQuery}>
          {(reservations) =>
            listVisibleReservations(reservations).map((reservation) => (
              <ReservationStatusCard key={reservation.id} reservation={reservation} />
            ))
          }
        </QueryState>
      </PageContent>
    </Page>
  );
}
