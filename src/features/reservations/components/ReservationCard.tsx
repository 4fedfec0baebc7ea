import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Reservation, ReservationStatus } from '@/common/api/staffApi.generated';
import { AppText } from '@/src/components/AppText';
import { CallButton } from '@/src/components/CallButton';
import { Card } from '@/src/components/Card';
import { Column } from '@/src/components/layout/Column';
import { Row } from '@/src/components/layout/Row';
import { Pill } from '@/src/components/Pill';
import { useFormatters } from '@/src/hooks/useFormatters';
import { useHasPermission } from '@/src/hooks/useMembership';
import { createStyles, radius, spacing, type Tone } from '@/src/theme';
import { ReservationButtons } from './ReservationButtons';

const STATUS_TONES: Record<ReservationStatus, Tone> = {
  pending: 'warning',
  confirmed: 'primary',
  seated: 'success',
  declined: 'error',
  no_show: 'error',
  cancelled: 'neutral',
};

export function ReservationCard({ reservation }: { reservation: Reservation }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatPhone, formatTime } = useFormatters();
  const canSeePhone = useHasPermission('members.view');
  const { phone, status, note } = reservation;
  const name = reservation.name ?? t('common.deletedMember');
  return (
    <View role="article" aria-label={name} style={styles.article}>
      <Card stripeTone={STATUS_TONES[status]} style={styles.card}>
        <Row>
          <Row wrap align="baseline" style={styles.heading}>
            <AppText variant="title">{formatTime(reservation.startsAt)}</AppText>
            <AppText variant="label" color="textSecondary">
              {t('reservations.guestCount', { count: reservation.partySize })}
            </AppText>
          </Row>
          <Pill tone={STATUS_TONES[status]} label={t(`reservations.statuses.${status}`)} />
        </Row>
        <Row>
          <Column grow>
            <AppText variant="bodyStrong" numberOfLines={2}>
              {name}
            </AppText>
            {phone !== null && (
              <AppText variant="detail" color="textSecondary">
                {reservation.memberId === null
                  ? formatPhone(phone)
                  : `${formatPhone(phone)} · ${t('reservations.member')}`}
              </AppText>
            )}
          </Column>
          {phone !== null && canSeePhone && <CallButton name={name} phone={phone} />}
        </Row>
        {note !== '' && (
          <View style={styles.note}>
            <AppText variant="detail">{note}</AppText>
          </View>
        )}
        {reservation.nextStatuses.length > 0 && <ReservationButtons reservation={reservation} />}
      </Card>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  article: { flexGrow: 1 },
  card: { flexGrow: 1, gap: spacing.sm, paddingVertical: 14 },
  heading: { flex: 1, rowGap: 0 },
  note: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
    backgroundColor: colors.inset,
  },
}));
