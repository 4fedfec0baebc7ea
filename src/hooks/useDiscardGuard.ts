import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useConfirmDiscard } from '../components/feedback/ConfirmProvider';

/** Asks before the screen is left while `hasUnsavedChanges`. For a form, pass `form.dirty && !form.isSubmitting`. */
export function useDiscardGuard(hasUnsavedChanges: boolean): void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (await confirmDiscard()) {
      navigation.dispatch(data.action);
    }
  });
}
