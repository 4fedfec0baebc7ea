import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { Button } from '@/src/components/Button';
import { Banner } from '@/src/components/feedback/Banner';
import { TextField } from '@/src/components/form/TextField';
import { Icon } from '@/src/components/Icon';
import { bindTextField, type Form } from '@/src/hooks/useForm';
import { useSubmit } from '@/src/hooks/useSubmit';
import { formatCoordinates, parseCoordinates } from '../../utils/coordinates';
import { EXAMPLE_COORDINATES, type DeliveryAreaValues } from '../../utils/deliveryAreaForm';

export function DeliveryAreaFields<Values extends DeliveryAreaValues>({ form }: { form: Form<Values> }): ReactNode {
  const { t } = useTranslation();
  const [locationFailure, setLocationFailure] = useState<'denied' | 'unavailable'>();
  const locationRequest = useSubmit(
    async () => {
      const { granted } = await requestForegroundPermissionsAsync();
      setLocationFailure(granted ? undefined : 'denied');
      if (granted) {
        const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.High });
        await form.setFieldValue('coordinates', formatCoordinates(coords));
      }
    },
    () => setLocationFailure('unavailable'),
  );
  const canOpenSettings = locationFailure === 'denied' && Platform.OS !== 'web';
  return (
    <>
      <Button
        variant="tinted"
        icon="crosshairs-gps"
        label={t('store.deliveryArea.useLocation')}
        isLoading={locationRequest.isSubmitting}
        onPress={locationRequest.submit}
      />
      {locationFailure && (
        <Banner
          icon="map-marker-off-outline"
          message={t(`store.deliveryArea.${locationFailure}`)}
          action={
            canOpenSettings ? { label: t('common.openSettings'), onPress: () => Linking.openSettings() } : undefined
          }
        />
      )}
      <TextField
        label={t('store.deliveryArea.coordinates')}
        hint={t('store.deliveryArea.coordinatesHint')}
        placeholder={EXAMPLE_COORDINATES}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        maxLength={1000}
        trailing={parseCoordinates(form.values.coordinates) && <Icon name="check-circle" color="success" />}
        {...bindTextField(form, 'coordinates')}
      />
      <TextField
        label={t('store.deliveryArea.radius')}
        hint={t('store.deliveryArea.radiusHint')}
        inputMode="decimal"
        maxLength={5}
        unit={t('store.deliveryArea.radiusUnit')}
        {...bindTextField(form, 'radiusKm')}
      />
    </>
  );
}
