import { mdiMopedOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatWeekday } from '@/common/formatters';
import { ListRow } from '../../components/Card';
import { IconTile } from '../../components/Icon';
import { Sheet } from '../../components/Sheet';
import { StoreContactRow } from '../../components/StoreContactRow';
import { useFormatters } from '../../hooks/useFormatters';
import { useStorefront } from '../../hooks/useStorefront';
import { formatOpeningIntervals } from './openingHours';
import styles from './StoreDetailsSheet.module.css';

const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

function DeliveryTermsRow(): ReactNode {
  const { t } = useTranslation();
  const { formatDistance, formatShortMoney } = useFormatters();
  const { radiusKm, deliveryFee, minOrderSubtotal } = useStorefront();
  const terms = [
    deliveryFee > 0
      ? t('menu.storeDetails.deliveryFee', { amount: formatShortMoney(deliveryFee) })
      : t('menu.storeDetails.freeDelivery'),
    minOrderSubtotal > 0 && t('menu.storeDetails.minOrderSubtotal', { amount: formatShortMoney(minOrderSubtotal) }),
  ];
  return (
    <ListRow
      leading={<IconTile path={mdiMopedOutline} />}
      title={t('menu.storeDetails.deliveryRadius', { radius: formatDistance(radiusKm * 1000) })}
      subtitle={terms.filter(Boolean).join(' · ')}
    />
  );
}

function OpeningHoursRow({ weekday }: { weekday: number }): ReactNode {
  const { t, i18n } = useTranslation();
  const { openingHours } = useStorefront();
  const timeRanges = formatOpeningIntervals(openingHours, weekday, i18n.language, t('menu.storeDetails.allDay'));
  return (
    <div>
      <dt>{formatWeekday(weekday, i18n.language)}</dt>
      <dd>{timeRanges.join('\n') || t('menu.storeDetails.closed')}</dd>
    </div>
  );
}

export function StoreDetailsSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { modes } = useStorefront();
  return (
    <Sheet title={t('menu.storeDetails.title')} onClose={onClose}>
      <div>
        <StoreContactRow />
        {modes.includes('delivery') && <DeliveryTermsRow />}
      </div>
      <h3>{t('menu.storeDetails.openingHours')}</h3>
      <dl className={styles.openingHours}>
        {ISO_WEEKDAYS.map((weekday) => (
          <OpeningHoursRow key={weekday} weekday={weekday} />
        ))}
      </dl>
    </Sheet>
  );
}
