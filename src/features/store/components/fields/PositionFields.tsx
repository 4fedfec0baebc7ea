import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { AppText } from '@/src/components/AppText';
import { Button } from '@/src/components/Button';
import { Banner } from '@/src/components/feedback/Banner';
import { TextField } from '@/src/components/form/TextField';
import { Icon } from '@/src/components/Icon';
import { bindTextField, type Form } from '@/src/hooks/useForm';
import { useSubmit } from '@/src/hooks/useSubmit';
import { formatCoordinates, parseCoordinates } from '../../utils/coordinates';
import { EXAMPLE_COORDINATES, type PositionValues } from '../../utils/positionForm';

export function PositionFields<Values extends PositionValues>({ form }: { form: Form<Values> }): ReactNode {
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
        label={t('store.position.useLocation')}
        isLoading={locationRequest.isSubmitting}
        onPress={locationRequest.submit}
      />
      {locationFailure && (
        <Banner
          icon="map-marker-off-outline"
          message={t(`store.position.${locationFailure}`)}
          action={
            canOpenSettings ? { label: t('common.openSettings'), onPress: () => Linking.openSettings() } : undefined
          }
        />
      )}
      <TextField
        label={t('store.position.coordinates')}
        hint={t('store.position.coordinatesHint')}
        placeholder={EXAMPLE_COORDINATES}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        maxLength={1000}
        trailing={parseCoordinates(form.values.coordinates) && <Icon name="check-circle" color="success" />}
        {...bindTextField(form, 'coordinates')}
      />
      <TextField
        label={t('store.position.radius')}
        hint={t('store.position.radiusHint')}
        inputMode="decimal"
        maxLength={5}
        trailing={
          <AppText variant="label" color="textMuted">
            {t('store.position.radiusUnit')}
          </AppText>
        }
        {...bindTextField(form, 'radiusKm')}
      />
    </>
  );
}
