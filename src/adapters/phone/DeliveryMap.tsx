import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import { radius, useTheme } from '@/src/theme';
import type { DeliveryMapProps } from '../adapters';

const MIN_SPAN_DEGREES = 0.008;
const SPAN_FACTOR = 2;

export function DeliveryMap({ storeCoordinates, deliveryCoordinates }: DeliveryMapProps): ReactNode {
  const { tones } = useTheme();
  const origin = storeCoordinates ?? deliveryCoordinates;
  const region = {
    latitude: (origin.latitude + deliveryCoordinates.latitude) / 2,
    longitude: (origin.longitude + deliveryCoordinates.longitude) / 2,
    latitudeDelta: Math.max(MIN_SPAN_DEGREES, Math.abs(origin.latitude - deliveryCoordinates.latitude) * SPAN_FACTOR),
    longitudeDelta: Math.max(
      MIN_SPAN_DEGREES,
      Math.abs(origin.longitude - deliveryCoordinates.longitude) * SPAN_FACTOR,
    ),
  };
  return (
    <View style={styles.frame}>
      <MapView style={StyleSheet.absoluteFill} region={region} liteMode toolbarEnabled={false}>
        {storeCoordinates && <Marker coordinate={storeCoordinates} pinColor={tones.primary.color} />}
        <Marker coordinate={deliveryCoordinates} pinColor={tones.error.color} />
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: 180, borderRadius: radius.md, overflow: 'hidden', pointerEvents: 'none' },
});
