import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import type { OrderDelivery } from '@/common/api/staffApi.generated';
import { useAdapters } from '@/src/adapters/adapters';
import { AppText } from '@/src/components/AppText';
import { Button } from '@/src/components/Button';
import { Card } from '@/src/components/Card';
import { Banner } from '@/src/components/feedback/Banner';
import { showToast } from '@/src/components/feedback/toast';
import { IconTile } from '@/src/components/IconTile';
import { Column } from '@/src/components/layout/Column';
import { Row } from '@/src/components/layout/Row';
import { useFormatters } from '@/src/hooks/useFormatters';
import { useMembership } from '@/src/hooks/useMembership';
import { buildMapUrl } from '../utils/buildMapUrl';

export function DeliveryCard({ delivery }: { delivery: OrderDelivery }): ReactNode {
  const { t } = useTranslation();
  const { DeliveryMap } = useAdapters();
  const { store } = useMembership();
  const { formatDistance, formatPhone } = useFormatters();
  const { address, coordinates, distanceMeters, instructions, phone } = delivery;
  // The server masks the number for a role that may not see it.
  const canCall = phone?.startsWith('+');

  function openUrl(url: string): void {
    Linking.openURL(url).catch(() => showToast(t('orders.delivery.noApp'), 'error'));
  }

  return (
    <Card title={t('common.modes.delivery')}>
      {DeliveryMap && coordinates && (
        <DeliveryMap storeCoordinates={store.coordinates} deliveryCoordinates={coordinates} />
      )}
      <Row gap="md">
        <IconTile icon="map-marker-outline" tone="delivery" />
        <Column grow>
          <AppText selectable variant="bodyStrong">
            {address}
          </AppText>
          {distanceMeters !== null && (
            <AppText variant="detail" color="textSecondary">
              {t('orders.delivery.distance', { distance: formatDistance(distanceMeters) })}
            </AppText>
          )}
          {phone !== null && (
            <AppText selectable variant="detail" color="textSecondary">
              {canCall ? formatPhone(phone) : t('orders.delivery.maskedPhone', { phone })}
            </AppText>
          )}
        </Column>
      </Row>
      {instructions ? <Banner tone="delivery" icon="sign-direction" message={instructions} /> : null}
      <Row wrap>
        <Button
          grow={1}
          variant="tinted"
          icon="map-outline"
          label={t('orders.delivery.openInMaps')}
          onPress={() => openUrl(buildMapUrl(delivery))}
        />
        {canCall && (
          <Button
            grow={1}
            variant="tinted"
            icon="phone-outline"
            label={t('orders.delivery.call')}
            onPress={() => openUrl(`tel:${phone}`)}
          />
        )}
      </Row>
    </Card>
  );
}
