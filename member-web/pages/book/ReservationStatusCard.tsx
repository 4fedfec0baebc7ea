import { mdiPhoneOutline } from '@mdi/js';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCancelMemberReservationMutation, type MemberReservation } from '@/common/api/memberApi.generated';
import { FormSheet } from '../../components/FormSheet';
import { getToneStyle, Icon } from '../../components/Icon';
import { RESERVATION_APPEARANCE } from '../../components/reservations/reservationAppearance';
import { ReservationRow } from '../../components/reservations/ReservationRow';
import { useFormatters } from '../../hooks/useFormatters';
import { useStorefront } from '../../hooks/useStorefront';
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
    <FormSheet
      isDestructive
      title={t('reservations.cancelTitle')}
      message={t('reservations.cancelMessage')}
      submitLabel={t('reservations.cancel')}
      cancelLabel={t('reservations.keep')}
      isSubmitting={cancellation.isSubmitting}
      error={cancellation.error}
      onSubmit={cancellation.submit}
      onClose={onClose}
    >
      <ReservationRow reservation={reservation} />
    </FormSheet>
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
          {storefront.name}
          <br />
          {storefront.address}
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
