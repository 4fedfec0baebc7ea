import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '@/src/components/feedback/ConfirmProvider';
import { useDiscardGuard } from '@/src/hooks/useDiscardGuard';
import { hasUserInput } from '../utils/orderDraft';
import type { ManualOrder } from './useManualOrder';

/** Asks before the screen is left with a cart, and warns if that cart may already be an order. */
export function useLeaveGuard({ draft, pendingAttempt }: ManualOrder): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  useDiscardGuard(hasUserInput(draft) && pendingAttempt === null);
  usePreventRemove(pendingAttempt !== null, async ({ data }) => {
    const isConfirmed = await confirm({
      title: t('manualOrder.leaveTitle'),
      message: t('manualOrder.leaveMessage'),
      confirmLabel: t('manualOrder.leave'),
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.dispatch(data.action);
    }
  });
}
