import { mdiBullhornOutline, mdiClockOutline, mdiQrcodeRemove } from '@mdi/js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useDiningTable } from '../../hooks/useDiningTable';
import { useSlotFormatters } from '../../hooks/useSlotFormatters';
import { useStorefront } from '../../hooks/useStorefront';
import { OpenOrderLinks } from './OpenOrderLinks';

export function MenuBanners(): ReactNode {
  const { t } = useTranslation();
  const { formatSlot } = useSlotFormatters();
  const { availability, modes, orderSlots, pinnedAnnouncement } = useStorefront();
  const { isTokenRefused } = useDiningTable();
  const nextSlot = modes.some((mode) => mode !== 'dine_in') ? orderSlots[0] : undefined;
  return (
    <>
      <OpenOrderLinks />
      {isTokenRefused && (
        <Banner tone="error" icon={mdiQrcodeRemove}>
          {t('errors.DINING_TABLE_TOKEN_INVALID')}
        </Banner>
      )}
      {availability.state !== 'open' && (
        <Banner tone="info" icon={mdiClockOutline}>
          {t(`checkout.time.${availability.state}`)} {nextSlot && t('menu.orderAhead', { time: formatSlot(nextSlot) })}
        </Banner>
      )}
      {pinnedAnnouncement && <Banner icon={mdiBullhornOutline}>{pinnedAnnouncement}</Banner>}
    </>
  );
}
