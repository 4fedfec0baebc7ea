import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { InviteCode } from '@/common/api/staffApi.generated';
import { useAdapters } from '@/src/adapters/adapters';
import { AppText } from '@/src/components/AppText';
import { Button } from '@/src/components/Button';
import { showToast } from '@/src/components/feedback/toast';
import { Column } from '@/src/components/layout/Column';
import { Sheet } from '@/src/components/layout/Sheet';
import { QrCode } from '@/src/components/QrCode';
import { useFormatters } from '@/src/hooks/useFormatters';
import { useMembership } from '@/src/hooks/useMembership';
import { useSubmit } from '@/src/hooks/useSubmit';

export function InviteCodeSheet({
  invite: { code, expiresAt },
  onClose,
}: {
  invite: InviteCode;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const { store } = useMembership();
  const { formatDateTime } = useFormatters();
  const { shareText } = useAdapters();
  const sharing = useSubmit(async () => {
    if ((await shareText(t('staff.invite.shareText', { storeName: store.name, code }))) === 'clipboard') {
      showToast(t('staff.invite.copied'));
    }
  });
  return (
    <Sheet
      title={t('staff.invite.code')}
      onClose={onClose}
      footer={
        <>
          <Button grow={1} variant="neutral" label={t('common.done')} onPress={onClose} />
          <Button grow={2} icon="share-variant-outline" label={t('common.share')} onPress={sharing.submit} />
        </>
      }
    >
      <Column align="center" gap="sm">
        <QrCode value={code} label={t('staff.invite.code')} size={200} />
        <AppText selectable variant="display" style={styles.code}>
          {code.slice(0, 4)} {code.slice(4)}
        </AppText>
        <AppText variant="detail" color="textSecondary" align="center">
          {t('staff.invite.instructions', { time: formatDateTime(expiresAt) })}
        </AppText>
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: 3 } });
