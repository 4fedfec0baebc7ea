import { router } from 'expo-router';
import { showToast } from '@/src/components/feedback/toast';
import { i18n } from '@/src/i18n';
import { useSaveStore, type StoreChanges } from './useSaveStore';

/** Saves a settings form's changes, then returns to the Settings screen. */
export function useSaveAndClose(): (changes: StoreChanges) => Promise<void> {
  const saveStore = useSaveStore();
  return async (changes) => {
    await saveStore(changes);
    showToast(i18n.t('common.saved'));
    router.dismissTo('/settings');
  };
}
