import { mdiMapMarkerAlertOutline, mdiMapMarkerCheckOutline, mdiMapMarkerPlusOutline } from '@mdi/js';
import { lazy, Suspense, useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Coordinates, Quote } from '@/common/api/memberApi.generated';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { TextField } from '../../../components/TextField';
import { useFormatters } from '../../../hooks/useFormatters';
import { useStorefront } from '../../../hooks/useStorefront';
import { updateCheckout } from '../../../state/checkoutSlice';
import { useAppDispatch, useAppSelector } from '../../../state/reduxStore';
import styles from './DeliveryCard.module.css';
import { GeolocationButton } from './GeolocationButton';

const DeliveryMap = lazy(() => import('./DeliveryMap'));

interface DeliveryCardProps {
  eligibility: Quote['delivery'] | undefined;
  isValidationShown: boolean;
  isPhoneRefused: boolean;
  isLocked: boolean;
}

function DistanceBanner({
  eligibility,
  isInvalid,
}: Pick<DeliveryCardProps, 'eligibility'> & { isInvalid: boolean }): ReactNode {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const radius = formatDistance(useStorefront().radiusKm * 1000);
  if (!eligibility || eligibility.distanceMeters === null) {
    return (
      <Banner tone={isInvalid ? 'error' : 'neutral'} icon={mdiMapMarkerPlusOutline}>
        {t('checkout.delivery.coordinatesRequired')}
      </Banner>
    );
  }
  const distance = formatDistance(eligibility.distanceMeters);
  return eligibility.isOutsideArea ? (
    <Banner tone="error" icon={mdiMapMarkerAlertOutline}>
      {t('checkout.delivery.distanceOutside', { distance, radius })}
    </Banner>
  ) : (
    <Banner tone="primary" icon={mdiMapMarkerCheckOutline}>
      {t('checkout.delivery.distanceInside', { distance })}
    </Banner>
  );
}

export function DeliveryCard({
  eligibility,
  isValidationShown,
  isPhoneRefused,
  isLocked,
}: DeliveryCardProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const storefront = useStorefront();
  const { deliveryAddress, deliveryCoordinates, deliveryInstructions, deliveryPhone } = useAppSelector(
    (state) => state.checkout,
  );
  const areCoordinatesMissing = isValidationShown && deliveryCoordinates === null;

  const setCoordinates = useCallback(
    (coordinates: Coordinates) => dispatch(updateCheckout({ deliveryCoordinates: coordinates })),
    [dispatch],
  );

  return (
    <Card>
      <TextField
        label={t('checkout.delivery.address')}
        autoComplete="street-address"
        maxLength={200}
        value={deliveryAddress}
        errorMessage={isValidationShown && !deliveryAddress.trim() ? t('checkout.delivery.addressRequired') : undefined}
        onChangeText={(text) => dispatch(updateCheckout({ deliveryAddress: text }))}
      />
      <div className={styles.location}>
        <div role="status">
          <DistanceBanner eligibility={eligibility} isInvalid={areCoordinatesMissing} />
        </div>
        {storefront.coordinates && (
          <div className={styles.mapFrame} inert={isLocked}>
            <Suspense
              fallback={<div role="progressbar" aria-label={t('common.loading')} className={styles.mapSkeleton} />}
            >
              <DeliveryMap
                storeCoordinates={storefront.coordinates}
                deliveryCoordinates={deliveryCoordinates}
                isOutsideArea={eligibility?.isOutsideArea ?? false}
                isInvalid={areCoordinatesMissing}
                onChange={setCoordinates}
              />
            </Suspense>
          </div>
        )}
        <GeolocationButton onLocated={setCoordinates} />
      </div>
      <TextField
        label={t('checkout.delivery.instructions')}
        placeholder={t('checkout.delivery.instructionsExample')}
        maxLength={200}
        value={deliveryInstructions}
        onChangeText={(text) => dispatch(updateCheckout({ deliveryInstructions: text }))}
      />
      <TextField
        label={t('checkout.delivery.phone')}
        type="tel"
        autoComplete="tel"
        maxLength={40}
        value={deliveryPhone}
        errorMessage={isPhoneRefused ? t('errors.PHONE_INVALID') : undefined}
        onChangeText={(text) => dispatch(updateCheckout({ deliveryPhone: text }))}
      />
    </Card>
  );
}
