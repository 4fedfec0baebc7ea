import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/src/components/IconTile';
import { SectionTitle } from '@/src/components/layout/SectionTitle';
import { ListCard } from '@/src/components/ListCard';
import { ListRow } from '@/src/components/ListRow';
import { useFormatters } from '@/src/hooks/useFormatters';
import { useMembership } from '@/src/hooks/useMembership';
import { formatIntervals } from '../../utils/hoursForm';

/** Links to the settings forms, each with a summary of its values. */
export function StoreSection(): ReactNode {
  const { t, i18n } = useTranslation();
  const { store } = useMembership();
  const { formatDistance, formatMoney } = useFormatters();

  const currentWeekday = getISODay(parseISO(store.businessDate));
  const currentIntervals = store.closedDates.includes(store.businessDate)
    ? []
    : store.openingHours.filter(({ weekday }) => weekday === currentWeekday);
  const hoursSummary = formatIntervals(t, i18n.language, currentIntervals).join(', ');
  const deliverySummary = store.coordinates
    ? t('store.settings.deliverySummary', {
        distance: formatDistance(store.radiusKm * 1000),
        fee: formatMoney(store.deliveryFee),
      })
    : t('store.settings.noDeliveryArea');
  const seatSummary =
    store.seatCapacity === null
      ? t('store.settings.noSeatLimit')
      : t('store.settings.seatSummary', { count: store.seatCapacity });

  return (
    <>
      <SectionTitle title={t('store.settings.storeSection')} />
      <ListCard>
        <ListRow
          title={t('store.settings.info')}
          subtitle={store.address}
          leading={<IconTile icon="storefront-outline" />}
          onPress={() => router.push('/settings/info')}
        />
        <ListRow
          title={t('store.settings.hours')}
          subtitle={t('store.settings.hoursToday', { hours: hoursSummary })}
          leading={<IconTile icon="clock-outline" tone="success" />}
          onPress={() => router.push('/settings/hours')}
        />
        <ListRow
          title={t('store.settings.delivery')}
          subtitle={deliverySummary}
          leading={<IconTile icon="map-marker-radius-outline" tone="delivery" />}
          onPress={() => router.push('/settings/delivery')}
        />
        <ListRow
          title={t('store.settings.capacity')}
          subtitle={`${t('store.settings.preparationSummary', { minutes: store.preparationMinutes })} · ${seatSummary}`}
          leading={<IconTile icon="timer-outline" tone="warning" />}
          onPress={() => router.push('/settings/capacity')}
        />
      </ListCard>
    </>
  );
}
