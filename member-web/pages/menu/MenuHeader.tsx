import { mdiChevronRight, mdiClockOutline, mdiRoomService, mdiSilverwareForkKnife, mdiTimerSand } from '@mdi/js';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import { LanguageSwitch } from '../../components/LanguageSwitch';
import { useDiningTable } from '../../hooks/useDiningTable';
import { useFormatters } from '../../hooks/useFormatters';
import { useSlotFormatters } from '../../hooks/useSlotFormatters';
import { useStorefront } from '../../hooks/useStorefront';
import styles from './MenuHeader.module.css';
import { StoreDetailsSheet } from './StoreDetailsSheet';

function useAvailabilityLabel(): string {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { formatSlot } = useSlotFormatters();
  const { state, closesAt, nextOpensAt, pausedUntil } = useStorefront().availability;
  if (state === 'open') {
    return closesAt ? t('menu.openUntil', { time: formatTime(closesAt) }) : t('menu.open');
  }
  if (state === 'paused' && pausedUntil) {
    const resumesBeforeClosing = closesAt === null || pausedUntil < closesAt;
    return resumesBeforeClosing ? t('menu.pausedUntil', { time: formatTime(pausedUntil) }) : t('menu.paused');
  }
  return nextOpensAt ? t('menu.closedUntil', { time: formatSlot(nextOpensAt) }) : t('menu.closed');
}

function HeaderPill({ icon, label }: { icon: string; label: string }): ReactNode {
  return (
    <li>
      <Icon path={icon} size={14} />
      {label}
    </li>
  );
}

export function MenuHeader(): ReactNode {
  const { t } = useTranslation();
  const { name, address, availability, preparationMinutes } = useStorefront();
  const availabilityLabel = useAvailabilityLabel();
  const diningTable = useDiningTable();
  const [isDetailsSheetOpen, setIsDetailsSheetOpen] = useState(false);
  return (
    <>
      <header className={styles.header}>
        <span className={styles.watermark}>
          <Icon path={mdiRoomService} size={168} />
        </span>
        <div>
          <h1>{name}</h1>
          <button
            type="button"
            aria-haspopup="dialog"
            aria-description={t('menu.storeDetails.title')}
            className={styles.address}
            onClick={() => setIsDetailsSheetOpen(true)}
          >
            {address}
            <Icon path={mdiChevronRight} size={18} />
          </button>
        </div>
        <LanguageSwitch variant="header" />
        <ul className={styles.pills}>
          <HeaderPill icon={mdiClockOutline} label={availabilityLabel} />
          {availability.state === 'open' && preparationMinutes > 0 && (
            <HeaderPill icon={mdiTimerSand} label={t('menu.preparationTime', { minutes: preparationMinutes })} />
          )}
          {diningTable.name && <HeaderPill icon={mdiSilverwareForkKnife} label={diningTable.name} />}
        </ul>
      </header>
      {isDetailsSheetOpen && <StoreDetailsSheet onClose={() => setIsDetailsSheetOpen(false)} />}
    </>
  );
}
