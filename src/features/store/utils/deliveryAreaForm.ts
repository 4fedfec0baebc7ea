import { object, string } from 'yup';
import type { Store } from '@/common/api/staffApi.generated';
import { i18n } from '@/src/i18n';
import { formatCoordinates, parseCoordinates } from './coordinates';

const MIN_RADIUS_KM = 0.1;
const MAX_RADIUS_KM = 100;

export const EXAMPLE_COORDINATES = '40.7128, -74.0060';

export type DeliveryArea = Pick<Store, 'coordinates' | 'radiusKm'>;

export const DEFAULT_DELIVERY_AREA: DeliveryArea = { coordinates: null, radiusKm: 3 };

export interface DeliveryAreaValues {
  coordinates: string;
  radiusKm: string;
}

function parseRadius(text: string): number {
  return Number(text.replace(',', '.'));
}

export const deliveryAreaSchema = object({
  coordinates: string().test(
    'coordinates',
    () => i18n.t('store.deliveryArea.coordinatesInvalid', { example: EXAMPLE_COORDINATES }),
    (text = '') => parseCoordinates(text) !== null,
  ),
  radiusKm: string().test(
    'radius',
    () => i18n.t('store.deliveryArea.radiusInvalid', { min: MIN_RADIUS_KM, max: MAX_RADIUS_KM }),
    (text = '') => parseRadius(text) >= MIN_RADIUS_KM && parseRadius(text) <= MAX_RADIUS_KM,
  ),
});

export function toDeliveryAreaValues({ coordinates, radiusKm }: DeliveryArea): DeliveryAreaValues {
  return {
    coordinates: coordinates ? formatCoordinates(coordinates) : '',
    radiusKm: new Intl.NumberFormat(i18n.language).format(radiusKm),
  };
}

export function toDeliveryArea({ coordinates, radiusKm }: DeliveryAreaValues): DeliveryArea {
  return { coordinates: parseCoordinates(coordinates), radiusKm: parseRadius(radiusKm) };
}
