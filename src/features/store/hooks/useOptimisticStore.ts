import { useState } from 'react';
import type { Store } from '@/common/api/staffApi.generated';
import { showErrorToast } from '@/src/components/feedback/toast';
import { useMembership } from '@/src/hooks/useMembership';
import { useSaveStore, type StoreChanges } from './useSaveStore';

/** For controls that save at once: `store` includes the changes in flight, and a failed change is reverted. */
export function useOptimisticStore(): { store: Store; changeStore(changes: StoreChanges): Promise<void> } {
  const { store: savedStore } = useMembership();
  const saveStore = useSaveStore();
  const [pendingChanges, setPendingChanges] = useState<StoreChanges[]>([]);

  async function changeStore(changes: StoreChanges): Promise<void> {
    setPendingChanges((entries) => [...entries, changes]);
    await saveStore(changes).catch(showErrorToast);
    setPendingChanges((entries) => entries.filter((entry) => entry !== changes));
  }

  return {
    store: pendingChanges.reduce<Store>((store, changes) => ({ ...store, ...changes }), savedStore),
    changeStore,
  };
}
