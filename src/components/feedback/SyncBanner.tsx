import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useAppDispatch, useAppSelector } from '../../state/reduxStore';
import {
  selectIsQueueWaiting,
  selectRefusedActions,
  selectUnsentActions,
  setQueueSheetOpen,
} from '../../state/syncSlice';
import { Banner } from './Banner';
import { BannerSlot } from './BannerSlot';

/** Says that the server is unreachable, that changes are waiting, or that the server refused some. */
export function SyncBanner(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();
  const waitingCount = useAppSelector((state) => (selectIsQueueWaiting(state) ? selectUnsentActions(state).length : 0));
  const refusedCount = useAppSelector((state) => selectRefusedActions(state).length);
  const viewAction = { label: t('sync.view'), onPress: () => dispatch(setQueueSheetOpen(true)) };
  return (
    <>
      {isOffline && waitingCount === 0 && (
        <BannerSlot>
          <Banner icon="cloud-off-outline" message={t('sync.offline')} />
        </BannerSlot>
      )}
      {waitingCount > 0 && (
        <BannerSlot>
          <Banner
            icon={isOffline ? 'cloud-off-outline' : 'cloud-upload-outline'}
            message={t(isOffline ? 'sync.offlineWithChanges' : 'sync.syncing', { count: waitingCount })}
            action={viewAction}
          />
        </BannerSlot>
      )}
      {refusedCount > 0 && (
        <BannerSlot>
          <Banner
            icon="alert-circle-outline"
            tone="error"
            message={t('sync.notSaved', { count: refusedCount })}
            action={viewAction}
          />
        </BannerSlot>
      )}
    </>
  );
}
