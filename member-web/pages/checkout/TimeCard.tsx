import { mdiClockAlertOutline, mdiClockOutline } from '@mdi/js';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { OrderMode } from '@/common/api/memberApi.generated';
import { Button } from '../../components/Button';
import { ListCard, ListRow } from '../../components/Card';
import { IconTile } from '../../components/Icon';
import { useCurrentTimestamp } from '../../hooks/useCurrentTimestamp';
import { useSlotFormatters } from '../../hooks/useSlotFormatters';
import { useStorefront } from '../../hooks/useStorefront';
import { updateCheckout } from '../../state/checkoutSlice';
import { useAppDispatch, useAppSelector } from '../../state/reduxStore';
import { findTimeIssue } from './checkoutRules';
import styles from './TimeCard.module.css';
import { TimeSheet } from './TimeSheet';

const MINUTE_MS = 60_000;

function scrollToElement(element: HTMLElement | null): void {
  element?.scrollIntoView({ block: 'center' });
}

export function TimeCard({ mode }: { mode: Exclude<OrderMode, 'dine_in'> }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const storefront = useStorefront();
  const { formatSlot } = useSlotFormatters();
  const scheduledFor = useAppSelector((state) => state.checkout.scheduledFor);
  const readyAt = new Date(useCurrentTimestamp() + storefront.preparationMinutes * MINUTE_MS).toISOString();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const timeIssue = findTimeIssue(storefront, scheduledFor);
  const nextSlot = storefront.orderSlots[0];
  const hasAlternatives = nextSlot !== undefined || (scheduledFor !== null && storefront.availability.state === 'open');
  const changeButton = hasAlternatives && (
    <Button variant="text" label={t('checkout.time.change')} onClick={() => setIsSheetOpen(true)} />
  );

  function selectTime(slot: string | null): void {
    dispatch(updateCheckout({ scheduledFor: slot }));
    setIsSheetOpen(false);
  }

  return (
    <>
      <ListCard>
        {timeIssue ? (
          <div ref={scrollToElement} className={styles.slotOffer}>
            <ListRow
              leading={<IconTile path={mdiClockAlertOutline} tone="warning" />}
              title={t(`checkout.time.${timeIssue}`)}
              subtitle={t(nextSlot ? 'checkout.time.orderAhead' : 'checkout.time.noSlots')}
              trailing={changeButton}
            />
            {nextSlot && (
              <Button
                variant="tinted"
                label={t('checkout.time.orderFor', { time: formatSlot(nextSlot) })}
                onClick={() => selectTime(nextSlot)}
              />
            )}
          </div>
        ) : (
          <ListRow
            leading={<IconTile path={mdiClockOutline} />}
            title={scheduledFor ? formatSlot(scheduledFor) : t('checkout.time.asSoonAsPossible')}
            subtitle={
              scheduledFor
                ? t(`checkout.time.scheduled.${mode}`)
                : t(`checkout.time.estimates.${mode}`, { time: formatSlot(readyAt) })
            }
            trailing={changeButton}
          />
        )}
      </ListCard>
      {isSheetOpen && (
        <TimeSheet scheduledFor={scheduledFor} onSelect={selectTime} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
