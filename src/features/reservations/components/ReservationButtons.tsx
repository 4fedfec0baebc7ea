import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdateReservationStatusMutation, type Reservation } from '@/common/api/staffApi.generated';
import { Button } from '@/src/components/Button';
import { useConfirm } from '@/src/components/feedback/ConfirmProvider';
import { playHaptic } from '@/src/components/feedback/toast';
import { Row } from '@/src/components/layout/Row';
import { useFormatters } from '@/src/hooks/useFormatters';
import { useSubmit } from '@/src/hooks/useSubmit';

/** In the sequence of their buttons. */
const TARGET_STATUSES = ['cancelled', 'declined', 'no_show', 'confirmed', 'seated'] as const;

interface StatusButtonProps {
  reservation: Reservation;
  status: (typeof TARGET_STATUSES)[number];
}

function StatusButton({ reservation, status }: StatusButtonProps): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { formatDateTime } = useFormatters();
  const [updateStatus] = useUpdateReservationStatusMutation();
  const label = t(`reservations.actions.${status}`);
  const { submit, isSubmitting } = useSubmit(async (idempotencyHeader) => {
    const body = { status, expectedStatus: reservation.status };
    await updateStatus({ ...idempotencyHeader, reservationId: reservation.id, body }).unwrap();
    playHaptic('success');
  });

  async function confirmAndSubmit(title: string): Promise<void> {
    const summary = `${reservation.name ?? t('common.deletedMember')} · ${formatDateTime(reservation.startsAt)}`;
    const consequence = t(
      reservation.memberId === null ? 'reservations.guestConsequence' : 'reservations.memberConsequence',
    );
    if (
      await confirm({
        title,
        message: `${summary}\n${consequence}`,
        confirmLabel: label,
        cancelLabel: t('common.back'),
        isDestructive: true,
      })
    ) {
      await submit();
    }
  }

  if (status === 'confirmed' || status === 'seated') {
    return (
      <Button
        grow={2}
        variant={reservation.status === 'no_show' ? 'tinted' : 'filled'}
        tone={status === 'seated' ? 'success' : 'primary'}
        label={label}
        isLoading={isSubmitting}
        onPress={submit}
      />
    );
  }
  return (
    <Button
      grow={1}
      variant="neutral"
      label={status === 'cancelled' ? t('common.cancel') : label}
      isLoading={isSubmitting}
      onPress={() => confirmAndSubmit(t(`reservations.confirmTitles.${status}`))}
    />
  );
}

export function ReservationButtons({ reservation }: { reservation: Reservation }): ReactNode {
  return (
    <Row wrap>
      {TARGET_STATUSES.filter((status) => reservation.nextStatuses.includes(status)).map((status) => (
        <StatusButton key={status} reservation={reservation} status={status} />
      ))}
    </Row>
  );
}
