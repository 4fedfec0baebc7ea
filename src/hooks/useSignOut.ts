import { useTranslation } from 'react-i18next';
import { useConfirm } from '../components/feedback/ConfirmProvider';
import { signOut } from '../state/authSlice';
import { useAppDispatch } from '../state/reduxStore';

/** Returns a function that asks for confirmation and then signs out. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const dispatch = useAppDispatch();
  return async () => {
    if (
      await confirm({
        title: t('auth.signOutTitle'),
        message: t('auth.signOutMessage'),
        confirmLabel: t('common.signOut'),
        isDestructive: true,
      })
    ) {
      await dispatch(signOut());
    }
  };
}
