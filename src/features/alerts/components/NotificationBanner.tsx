import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { Banner } from '@/src/components/feedback/Banner';
import { BannerSlot } from '@/src/components/feedback/BannerSlot';
import { useNotificationNotice } from '../hooks/useNotificationNotice';

export function NotificationBanner(): ReactNode {
  const { t } = useTranslation();
  const notice = useNotificationNotice();
  if (!notice) {
    return null;
  }
  const actions = {
    undetermined: { label: t('common.allow'), onPress: notice.requestPermission },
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
        message={t(notice.reason === 'unavailable' ? 'alerts.onlyWhileOpen' : 'alerts.notificationsOff')}
        action={actions[notice.reason]}
        onDismiss={notice.dismiss}
      />
    </BannerSlot>
  );
}
