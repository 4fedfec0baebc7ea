import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSetStorePauseMutation, type PauseDuration } from '@/common/api/staffApi.generated';
import { AppText } from '@/src/components/AppText';
import { Button } from '@/src/components/Button';
import { Banner } from '@/src/components/feedback/Banner';
import { showToast } from '@/src/components/feedback/toast';
import { IconTile } from '@/src/components/IconTile';
import { Column } from '@/src/components/layout/Column';
import { Divider } from '@/src/components/layout/Divider';
import { Row } from '@/src/components/layout/Row';
import { Sheet } from '@/src/components/layout/Sheet';
import { ListRow } from '@/src/components/ListRow';
import { useMembership } from '@/src/hooks/useMembership';
import { useSubmit } from '@/src/hooks/useSubmit';
import { useInstantFormatter } from '../hooks/useInstantFormatter';

const PAUSE_DURATIONS: PauseDuration[] = ['15_minutes', '30_minutes', '60_minutes', 'rest_of_day'];

function AvailabilityBanner(): ReactNode {
  const { t } = useTranslation();
  const formatInstant = useInstantFormatter();
  const { state, closesAt, nextOpensAt, pausedUntil } = useMembership().store.availability;
  if (state === 'closed') {
    const message = nextOpensAt
      ? t('orders.availability.closedUntil', { time: formatInstant(nextOpensAt) })
      : t('orders.availability.closed');
    return <Banner tone="neutral" icon="store-clock-outline" message={message} />;
  }
  if (pausedUntil) {
    return (
      <Banner
        icon="pause-circle-outline"
        message={t('orders.availability.pausedUntil', { time: formatInstant(pausedUntil) })}
      />
    );
  }
  const message = closesAt
    ? t('orders.availability.openUntil', { time: formatInstant(closesAt) })
    : t('orders.availability.open');
  return <Banner tone="success" icon="store-check-outline" message={message} />;
}

/** A null `duration` resumes ordering. */
function PauseButton({ duration, onSaved }: { duration: PauseDuration | null; onSaved(): void }): ReactNode {
  const { t } = useTranslation();
  const [setStorePause] = useSetStorePauseMutation();
  const pauseChange = useSubmit(async () => {
    await setStorePause({ body: { duration } }).unwrap();
    showToast(t(duration ? 'orders.availability.paused' : 'orders.availability.resumed'));
    onSaved();
  });
  const buttonProps = { isLoading: pauseChange.isSubmitting, onPress: pauseChange.submit };
  return duration ? (
    <Button
      grow={1}
      variant="tinted"
      label={t(`orders.availability.durations.${duration}`)}
      style={styles.duration}
      {...buttonProps}
    />
  ) : (
    <Button icon="play" label={t('orders.availability.resume')} {...buttonProps} />
  );
}

export function AvailabilitySheet({ onOpenSoldOut, onClose }: { onOpenSoldOut(): void; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { pausedUntil } = useMembership().store.availability;
  return (
    <Sheet title={t('orders.availability.title')} onClose={onClose}>
      <AvailabilityBanner />
      {pausedUntil !== null && <PauseButton duration={null} onSaved={onClose} />}
      <Column>
        <AppText role="heading" variant="bodyStrong">
          {t('orders.availability.pauseTitle')}
        </AppText>
        <AppText variant="detail" color="textSecondary">
          {t('orders.availability.pauseMessage')}
        </AppText>
      </Column>
      <Row wrap align="stretch">
        {PAUSE_DURATIONS.map((duration) => (
          <PauseButton key={duration} duration={duration} onSaved={onClose} />
        ))}
      </Row>
      <Column>
        <Divider />
        <ListRow
          leading={<IconTile icon="food-off-outline" tone="neutral" />}
          title={t('orders.soldOut.title')}
          subtitle={t('orders.soldOut.message')}
          onPress={onOpenSoldOut}
        />
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({ duration: { flexBasis: '40%' } });
