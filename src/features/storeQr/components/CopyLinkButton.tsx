import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/components/Button';
import { showToast } from '@/src/components/feedback/toast';

export function CopyLinkButton({ url, onCopied }: { url: string; onCopied?(): void }): ReactNode {
  const { t } = useTranslation();

  async function copyLink(): Promise<void> {
    if (await setStringAsync(url).catch(() => false)) {
      showToast(t('storeQr.linkCopied'));
      onCopied?.();
    } else {
      showToast(t('common.unknownError'), 'error');
    }
  }

  return <Button grow={1} variant="tinted" icon="link-variant" label={t('storeQr.copyLink')} onPress={copyLink} />;
}
