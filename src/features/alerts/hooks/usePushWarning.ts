import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';
import { useAdapters, type NotificationPermission } from '@/src/adapters/adapters';
import { useIsAppActive } from '@/src/hooks/useIsAppActive';
import { useSession } from '@/src/hooks/useSession';

const DISMISSED_REASON_KEY = 'dishbell.staff.dismissedPushWarning';

/** Why no push would reach this device. `unavailable` means that the server has no PushSender. */
type WarningReason = Exclude<NotificationPermission, 'granted'> | 'unavailable';

interface PushWarning {
  reason: WarningReason;
  requestPermission(): Promise<void>;
  dismiss(): Promise<void>;
}

/** Null while pushes can arrive, and after the user has dismissed the warning for the current reason. */
export function usePushWarning(): PushWarning | null {
  const { getNotificationPermission, requestNotificationPermission } = useAdapters();
  const isPushAvailable = useSession()?.pushAvailable;
  const isAppActive = useIsAppActive();
  const [state, setState] = useState<{ permission: NotificationPermission; dismissedReason: string | null }>();

  // The permission can change in the system settings while the app is in the background.
  useEffect(() => {
    if (isAppActive) {
      void Promise.all([getNotificationPermission(), AsyncStorage.getItem(DISMISSED_REASON_KEY)]).then(
        ([permission, dismissedReason]) => setState({ permission, dismissedReason }),
      );
    }
  }, [getNotificationPermission, isAppActive]);

  if (!state) {
    return null;
  }
  const reason = isPushAvailable ? state.permission : 'unavailable';
  if (reason === 'granted' || reason === state.dismissedReason) {
    return null;
  }
  return {
    reason,
    requestPermission: async () => setState({ ...state, permission: await requestNotificationPermission() }),
    async dismiss() {
      setState({ ...state, dismissedReason: reason });
      await AsyncStorage.setItem(DISMISSED_REASON_KEY, reason);
    },
  };
}
