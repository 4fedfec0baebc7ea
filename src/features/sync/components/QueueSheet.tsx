import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/src/components/AppText';
import { Button } from '@/src/components/Button';
import { EmptyState } from '@/src/components/feedback/EmptyState';
import { Column } from '@/src/components/layout/Column';
import { Sheet } from '@/src/components/layout/Sheet';
import { useAppDispatch, useAppSelector } from '@/src/state/reduxStore';
import { selectUnsentActions, setQueueSheetOpen } from '@/src/state/syncSlice';
import { retryActions } from '@/src/state/syncThunks';
import { PendingActionRow } from './PendingActionRow';

/** Lists the queue. The banner of any screen opens it. */
export function QueueSheet(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isQueueSheetOpen, pendingActions } = useAppSelector((state) => state.sync);
  const hasUnsentActions = useAppSelector((state) => selectUnsentActions(state).length > 0);
  if (!isQueueSheetOpen) {
    return null;
  }

  function closeSheet(): void {
    dispatch(setQueueSheetOpen(false));
  }

  return (
    <Sheet
      title={t('sync.sheetTitle')}
      onClose={closeSheet}
      footer={
        <>
          <Button grow={1} variant="neutral" label={t('common.done')} onPress={closeSheet} />
          {hasUnsentActions && (
            <Button grow={2} icon="sync" label={t('sync.syncNow')} onPress={() => dispatch(retryActions())} />
          )}
        </>
      }
    >
      {pendingActions.length === 0 ? (
        <EmptyState
          icon="cloud-check-outline"
          tone="success"
          title={t('sync.emptyTitle')}
          message={t('sync.emptyMessage')}
        />
      ) : (
        <>
          <AppText variant="detail" color="textSecondary">
            {t(hasUnsentActions ? 'sync.waitingMessage' : 'sync.refusedMessage')}
          </AppText>
          <Column role="list" gap="md">
            {pendingActions.map((action) => (
              <PendingActionRow key={action.id} action={action} />
            ))}
          </Column>
        </>
      )}
    </Sheet>
  );
}
