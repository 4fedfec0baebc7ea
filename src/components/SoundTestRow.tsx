import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { playAlertSound } from '../services/sound/alertSound';
import { enqueueVoiceCall } from '../services/voice/voiceCalls';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';

// No order has this number, so the test calls no customer to the counter.
const TEST_ORDER_NUMBER = 0;
const ALERT_SOUND_DURATION_MS = 1000;

async function playTestSounds(): Promise<void> {
  await playAlertSound();
  setTimeout(() => enqueueVoiceCall(TEST_ORDER_NUMBER, 1), ALERT_SOUND_DURATION_MS);
}

export function SoundTestRow(): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      title={t('alerts.soundTest')}
      subtitle={t('alerts.soundTestHint')}
      leading={<IconTile icon="volume-high" />}
      trailing={<Icon name="play-circle-outline" color="primary" />}
      onPress={playTestSounds}
    />
  );
}
