import type { LedgerEntryInput } from '@/common/api/staffApi.generated';
import { useAppDispatch, useAppSelector } from '../state/reduxStore';
import { selectIsQueueWaiting, selectUnsentActions } from '../state/syncSlice';
import { enqueueAction } from '../state/syncThunks';

export interface QueuedLedgerEntry {
  id: string;
  createdAt: string;
  body: LedgerEntryInput;
}

interface QueuedLedgerEntries {
  /** The entries that are waiting to sync. One that the server answers promptly never appears here. */
  queuedEntries: QueuedLedgerEntry[];
  /** Resolves once the entry is stored on this device. */
  queueLedgerEntry(body: LedgerEntryInput): Promise<void>;
}

export function useQueuedLedgerEntries(): QueuedLedgerEntries {
  const dispatch = useAppDispatch();
  const unsentActions = useAppSelector(selectUnsentActions);
  const isQueueWaiting = useAppSelector(selectIsQueueWaiting);
  return {
    queuedEntries: unsentActions.flatMap(({ id, createdAt, payload }) =>
      isQueueWaiting && payload.type === 'ledgerEntry' ? { id, createdAt, body: payload.body } : [],
    ),
    queueLedgerEntry: (body) => dispatch(enqueueAction({ type: 'ledgerEntry', body })),
  };
}
