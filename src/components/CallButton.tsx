import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { showToast } from './feedback/toast';
import { IconButton } from './IconButton';

export function CallButton({ name, phone }: { name: string; phone: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="phone-outline"
      color="primary"
      label={t('members.call', { name })}
      onPress={() => Linking.openURL(`tel:${phone}`).catch(() => showToast(t('members.callFailed'), 'warning'))}
    />
  );
}
