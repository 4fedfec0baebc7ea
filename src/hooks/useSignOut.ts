import { useTranslation } from 'react-i18next';
import { useConfirm } from '../components/feedback/ConfirmProvider';
import { signOut } from '../state/authSlice';
import { useAppDispatch, useAppSelector } from '../state/reduxStore';
import { useSession } from './useSession';

/** Returns a function that asks for confirmation, with a warning about queued actions, and then signs out. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const dispatch = useAppDispatch();
  const hasStore = Boolean(useSession()?.membership);
  const actionCount = useAppSelector((state) => state.sync.pendingActions.length);
  return async () => {
    const isConfirmed = await confirm({
      title: t('auth.signOutTitle'),
      message:
        actionCount > 0
          ? t('sync.signOutWarning', { count: actionCount })
          : t(hasStore ? 'auth.signOutMessage' : 'auth.signOutWithoutStoreMessage'),
      confirmLabel: t('common.signOut'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await dispatch(signOut());
    }
  };
}
