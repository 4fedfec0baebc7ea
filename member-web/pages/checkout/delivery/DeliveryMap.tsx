import 'leaflet/dist/leaflet.css';
import { mdiMinus, mdiPlus } from '@mdi/js';
import { useEffect, useId, useRef, useState, type KeyboardEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Coordinates } from '@/common/api/memberApi.generated';
import { IconButton } from '../../../components/Button';
import { useFormatters } from '../../../hooks/useFormatters';
import { useStorefront } from '../../../hooks/useStorefront';
import styles from './DeliveryMap.module.css';
import { createMapController, type MapController } from './mapController';

const KEY_STEP_PX = 10;
const KEY_OFFSETS: Record<string, [x: number, y: number]> = {
  ArrowLeft: [-KEY_STEP_PX, 0],
  ArrowRight: [KEY_STEP_PX, 0],
  ArrowUp: [0, -KEY_STEP_PX],
  ArrowDown: [0, KEY_STEP_PX],
};

interface DeliveryMapProps {
  storeCoordinates: Coordinates;
  deliveryCoordinates: Coordinates | null;
  isOutsideArea: boolean;
  isInvalid: boolean;
  /** Must be stable between renders: a new function recreates the map. */
  onChange(deliveryCoordinates: Coordinates): void;
}

export default function DeliveryMap({
  storeCoordinates,
  deliveryCoordinates,
  isOutsideArea,
  isInvalid,
  onChange,
}: DeliveryMapProps): ReactNode {
  const { t, i18n } = useTranslation();
  const { formatDistance } = useFormatters();
  const { radiusKm, mapArchiveUrl } = useStorefront();
  const keyboardHintId = useId();
  const containerRef = useRef<HTMLDivElement>(null);
  const [controller, setController] = useState<MapController>();

  useEffect(() => {
    if (!containerRef.current) {
      return;
    }
    const createdController = createMapController(containerRef.current, {
      storeCoordinates,
      radiusMeters: radiusKm * 1000,
      mapArchiveUrl,
      locale: i18n.language,
      formatDistance,
      onChange,
    });
    setController(createdController);
    return () => createdController.destroyMap();
  }, [storeCoordinates, radiusKm, mapArchiveUrl, i18n.language, formatDistance, onChange]);

  useEffect(() => controller?.setMarkerPosition(deliveryCoordinates), [controller, deliveryCoordinates]);

  function handleKeyDown(event: KeyboardEvent): void {
    const offset = KEY_OFFSETS[event.key];
    if (offset) {
      event.preventDefault();
      controller?.moveMarker(offset);
    }
  }

  return (
    <div className={styles.deliveryMap} data-outside-area={isOutsideArea}>
      <div
        ref={containerRef}
        role="application"
        tabIndex={0}
        aria-label={t('checkout.delivery.map')}
        aria-describedby={keyboardHintId}
        aria-invalid={isInvalid}
        onKeyDown={handleKeyDown}
      />
      <p id={keyboardHintId} className={styles.keyboardHint}>
        {t('checkout.delivery.keyboardHint')}
      </p>
      <div className={styles.zoomButtons}>
        <IconButton icon={mdiPlus} label={t('checkout.delivery.zoomIn')} onClick={() => controller?.changeZoom(1)} />
        <IconButton icon={mdiMinus} label={t('checkout.delivery.zoomOut')} onClick={() => controller?.changeZoom(-1)} />
      </div>
      {mapArchiveUrl && (
        <a
          className={styles.attribution}
          href="https://www.openstreetmap.org/copyright"
          target="_blank"
          rel="noreferrer"
        >
          © OpenStreetMap
        </a>
      )}
    </div>
  );
}
