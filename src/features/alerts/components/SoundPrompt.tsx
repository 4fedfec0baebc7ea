import { useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/src/components/feedback/Banner';
import { BannerSlot } from '@/src/components/feedback/BannerSlot';
import { isSoundUnconfirmed, playAlertSound, subscribeToSoundState } from '@/src/services/sound/alertSound';

/** Asks for the tap that a browser requires before it plays sound. Renders `fallback` when no tap is needed. */
export function SoundPrompt({ fallback }: { fallback?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const isTapNeeded = useSyncExternalStore(subscribeToSoundState, isSoundUnconfirmed);
  if (!isTapNeeded) {
    return fallback;
  }
  return (
    <BannerSlot>
      <Banner
        icon="volume-high"
        tone="primary"
        message={t('alerts.soundPrompt')}
        action={{ label: t('alerts.turnOnSound'), onPress: playAlertSound }}
      />
    </BannerSlot>
  );
}
