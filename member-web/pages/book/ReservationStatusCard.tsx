import { mdiPhoneOutline } from '@mdi/js';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCancelMemberReservationMutation, type MemberReservation } from '@/common/api/memberApi.generated';
import { ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { getToneStyle, Icon } from '../../components/Icon';
import { RESERVATION_APPEARANCE } from '../../components/reservations/reservationAppearance';
import { ReservationRow } from '../../components/reservations/ReservationRow';
import { Sheet } from '../../components/Sheet';
import { useFormatters, useStorefront } from '../../hooks/useStorefront';
import { useSubmit } from '../../hooks/useSubmit';
import styles from './ReservationStatusCard.module.css';

function CancellationSheet({ reservation, onClose }: { reservation: MemberReservation; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const [cancelReservation] = useCancelMemberReservationMutation();
  const cancellation = useSubmit(async (idempotencyHeader) => {
    await cancelReservation({ ...idempotencyHeader, reservationId: reservation.id }).unwrap();
    onClose();
  });
  return (
    <Sheet
      title={t('reservations.cancelTitle')}
      onClose={onClose}
      footer={
        <>
          <Button variant="neutral" label={t('reservations.keep')} onClick={onClose} />
          <Button
            variant="danger"
            label={t('reservations.cancel')}
            isLoading={cancellation.isSubmitting}
            onClick={() => cancellation.submit()}
          />
        </>
      }
    >
      <ReservationRow reservation={reservation} />
      <p>{t('reservations.cancelMessage')}</p>
      <ErrorBanner error={cancellation.error} />
    </Sheet>
  );
}

export function ReservationStatusCard({ reservation }: { reservation: MemberReservation }): ReactNode {
  const { t } = useTranslation();
  const storefront = useStorefront();
  const { formatDate, formatTime, getLocalDate } = useFormatters();
  const [isCancelling, setIsCancelling] = useState(false);
  const { startsAt, partySize, note, status } = reservation;
  const { icon, tone } = RESERVATION_APPEARANCE[status];
  return (
    <article className={styles.card}>
      <div role="status" className={styles.status} style={getToneStyle(tone)}>
        <Icon path={icon} size={28} />
        <p>
          <strong>{t(`reservations.statuses.${status}`)}</strong>
          {t(`reservations.statusMessages.${status}`)}
        </p>
      </div>
      <div className={styles.details}>
        <h2>{formatDate(getLocalDate(startsAt), { weekday: 'long', month: 'long', day: 'numeric' })}</h2>
        <p className={styles.time}>
          {formatTime(startsAt)} <span>{t('reservations.guests', { count: partySize })}</span>
        </p>
        <p className={styles.address}>
          {storefront.name} · {storefront.address}
        </p>
        {note !== '' && <p className={styles.note}>{note}</p>}
      </div>
      {reservation.upcoming && (
        <div className={styles.actions}>
          <a href={`tel:${storefront.phone}`}>
            <Icon path={mdiPhoneOutline} size={18} />
            {t('reservations.callStore')}
          </a>
          <button type="button" onClick={() => setIsCancelling(true)}>
            {t('reservations.cancel')}
          </button>
        </div>
      )}
      {isCancelling && <CancellationSheet reservation={reservation} onClose={() => setIsCancelling(false)} />}
    </article>
  );
}
