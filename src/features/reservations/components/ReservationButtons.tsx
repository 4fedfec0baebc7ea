import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useUpdateReservationStatusMutation, type Reservation } from '@/common/api/staffApi.generated';
import { Button } from '@/src/components/Button';
import { playHaptic } from '@/src/components/feedback/toast';
import { Row } from '@/src/components/layout/Row';
import { useConfirmedSubmit } from '@/src/hooks/useConfirmedSubmit';
import { useFormatters } from '@/src/hooks/useFormatters';
import { useSubmit, type IdempotencyHeader } from '@/src/hooks/useSubmit';
import { spacing } from '@/src/theme';

/** In the sequence of their buttons. */
const TARGET_STATUSES = ['cancelled', 'declined', 'no_show', 'confirmed', 'seated'] as const;

type TargetStatus = (typeof TARGET_STATUSES)[number];

interface StatusButtonProps<Status> {
  reservation: Reservation;
  status: Status;
}

function useStatusUpdate({
  reservation,
  status,
}: StatusButtonProps<TargetStatus>): (idempotencyHeader: IdempotencyHeader) => Promise<void> {
  const [updateStatus] = useUpdateReservationStatusMutation();
  return async (idempotencyHeader) => {
    const body = { status, expectedStatus: reservation.status };
    await updateStatus({ ...idempotencyHeader, reservationId: reservation.id, body }).unwrap();
    playHaptic('success');
  };
}

function AdvanceButton({ reservation, status }: StatusButtonProps<'confirmed' | 'seated'>): ReactNode {
  const { t } = useTranslation();
  const { submit, isSubmitting } = useSubmit(useStatusUpdate({ reservation, status }));
  return (
    <Button
      grow={2}
      variant={reservation.status === 'no_show' ? 'tinted' : 'filled'}
      tone={status === 'seated' ? 'success' : 'primary'}
      label={t(`reservations.actions.${status}`)}
      isLoading={isSubmitting}
      style={styles.button}
      onPress={submit}
    />
  );
}

/** Releases the reservation's seats, after a confirmation. */
function ReleaseButton({ reservation, status }: StatusButtonProps<'cancelled' | 'declined' | 'no_show'>): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const label = t(`reservations.actions.${status}`);
  const summary = `${reservation.name ?? t('common.deletedMember')} · ${formatDateTime(reservation.startsAt)}`;
  const consequence = t(
    reservation.memberId === null ? 'reservations.guestConsequence' : 'reservations.memberConsequence',
  );
  const { submit, isSubmitting } = useConfirmedSubmit(
    {
      title: t(`reservations.confirmTitles.${status}`),
      message: `${summary}\n${consequence}`,
      confirmLabel: label,
      cancelLabel: t('common.back'),
      isDestructive: true,
    },
    useStatusUpdate({ reservation, status }),
  );
  return (
    <Button
      grow={1}
      variant="neutral"
      label={status === 'cancelled' ? t('common.cancel') : label}
      isLoading={isSubmitting}
      style={styles.button}
      onPress={submit}
    />
  );
}

export function ReservationButtons({ reservation }: { reservation: Reservation }): ReactNode {
  return (
    <Row wrap style={styles.row}>
      {TARGET_STATUSES.filter((status) => reservation.nextStatuses.includes(status)).map((status) =>
        status === 'confirmed' || status === 'seated' ? (
          <AdvanceButton key={status} reservation={reservation} status={status} />
        ) : (
          <ReleaseButton key={status} reservation={reservation} status={status} />
        ),
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: 'auto' },
  // Three buttons fit in one row at 320 points.
  button: { paddingHorizontal: spacing.sm },
});
