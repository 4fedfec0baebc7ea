import { Platform } from 'react-native';
import type { OrderDelivery } from '@/common/api/staffApi.generated';

/** A link that shows the destination in the device's map app, or on a map site from a browser. */
export function buildMapUrl({ address, coordinates }: OrderDelivery): string {
  const query = encodeURIComponent(coordinates ? `${coordinates.latitude},${coordinates.longitude}` : address);
  return Platform.select({
    ios: `maps:?q=${query}`,
    android: `geo:0,0?q=${query}`,
    default: `https://www.openstreetmap.org/search?query=${query}`,
  });
}
