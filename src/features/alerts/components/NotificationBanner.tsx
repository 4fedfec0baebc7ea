import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { Banner } from '@/src/components/feedback/Banner';
import { BannerSlot } from '@/src/components/feedback/BannerSlot';
import { usePushWarning } from '../hooks/usePushWarning';

export function NotificationBanner(): ReactNode {
  const { t } = useTranslation();
  const warning = usePushWarning();
  if (!warning) {
    return null;
  }
  const actions = {
    undetermined: { label: t('common.allow'), onPress: warning.requestPermission },
    // A page cannot open the browser's settings.
    denied:
      Platform.OS === 'web' ? undefined : { label: t('common.openSettings'), onPress: () => Linking.openSettings() },
    unavailable: undefined,
  };
  return (
    <BannerSlot>
      <Banner
        icon="bell-off-outline"
        tone="neutral"
        message={t(warning.reason === 'unavailable' ? 'alerts.onlyWhileOpen' : 'alerts.notificationsOff')}
        action={actions[warning.reason]}
        onDismiss={warning.dismiss}
      />
    </BannerSlot>
  );
}
