import { mdiCrosshairsGps } from '@mdi/js';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Coordinates } from '@/common/api/memberApi.generated';
import { Button } from '../../../components/Button';
import { FieldError } from '../../../components/TextField';

const POSITION_OPTIONS: PositionOptions = { enableHighAccuracy: true, timeout: 15_000, maximumAge: 60_000 };

export function GeolocationButton({ onLocated }: { onLocated(coordinates: Coordinates): void }): ReactNode {
  const { t } = useTranslation();
  const [status, setStatus] = useState<'idle' | 'locating' | 'failed'>('idle');

  function requestPosition(): void {
    setStatus('locating');
    navigator.geolocation.getCurrentPosition(
      ({ coords: { latitude, longitude } }) => {
        setStatus('idle');
        onLocated({ latitude, longitude });
      },
      () => setStatus('failed'),
      POSITION_OPTIONS,
    );
  }

  // Over plain HTTP, browsers refuse every geolocation request.
  if (!isSecureContext || !('geolocation' in navigator)) {
    return null;
  }
  return (
    <>
      <Button
        variant="tinted"
        icon={mdiCrosshairsGps}
        label={t('checkout.delivery.useMyLocation')}
        isLoading={status === 'locating'}
        onClick={requestPosition}
      />
      <FieldError message={status === 'failed' ? t('checkout.delivery.locationFailed') : undefined} />
    </>
  );
}
