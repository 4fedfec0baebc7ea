import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/src/components/AppText';
import { Button } from '@/src/components/Button';
import { EmptyState } from '@/src/components/feedback/EmptyState';
import { Column } from '@/src/components/layout/Column';
import { Sheet } from '@/src/components/layout/Sheet';
import type { PendingAction } from '@/src/services/offline/pendingAction';
import { useAppDispatch, useAppSelector } from '@/src/state/reduxStore';
import { selectRefusedActions, selectUnsentActions, setQueueSheetOpen } from '@/src/state/syncSlice';
import { retryActions } from '@/src/state/syncThunks';
import { PendingActionRow } from './PendingActionRow';

function ActionList({ message, actions }: { message: string; actions: PendingAction[] }): ReactNode {
  if (actions.length === 0) {
    return null;
  }
  return (
    <>
      <AppText variant="detail" color="textSecondary">
        {message}
      </AppText>
      <Column role="list" gap="md">
        {actions.map((action) => (
          <PendingActionRow key={action.id} action={action} />
        ))}
      </Column>
    </>
  );
}

/** Lists the queue. The banner of any screen opens it. */
export function QueueSheet(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isQueueSheetOpen, pendingActions } = useAppSelector((state) => state.sync);
  const unsentActions = useAppSelector(selectUnsentActions);
  const refusedActions = useAppSelector(selectRefusedActions);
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
          {unsentActions.length > 0 && (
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
          <ActionList message={t('sync.refusedMessage')} actions={refusedActions} />
          <ActionList message={t('sync.waitingMessage')} actions={unsentActions} />
        </>
      )}
    </Sheet>
  );
}
