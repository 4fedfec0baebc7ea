import { useTranslation } from 'react-i18next';
import { POLLING_INTERVAL_MS } from '@/common/api/httpClient';
import { useListPendingReservationsQuery } from '@/common/api/staffApi.generated';
import { showToast } from '@/src/components/feedback/toast';
import { useChangeEffect } from '@/src/hooks/useChangeEffect';
import { useFormatters } from '@/src/hooks/useFormatters';
import { playAlertSound } from '@/src/services/sound/alertSound';

/** Sounds on every screen when a member requests a reservation. */
export function ReservationAlerts(): null {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { data } = useListPendingReservationsQuery(undefined, { pollingInterval: POLLING_INTERVAL_MS });

  useChangeEffect(data, (previousReservations, reservations) => {
    const previousIds = new Set(previousReservations.map(({ id }) => id));
    const newReservations = reservations.filter(({ id }) => !previousIds.has(id));
    if (newReservations[0]) {
      const { partySize, startsAt } = newReservations[0];
      void playAlertSound();
      showToast(
        t('alerts.reservationsArrived', { count: newReservations.length, partySize, time: formatDateTime(startsAt) }),
      );
    }
  });

  return null;
}
