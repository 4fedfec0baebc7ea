import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useReplaceDisplayTokenMutation } from '@/common/api/staffApi.generated';
import { AppText } from '@/src/components/AppText';
import { Button } from '@/src/components/Button';
import { Card } from '@/src/components/Card';
import { showErrorToast, showToast } from '@/src/components/feedback/toast';
import { IconTile } from '@/src/components/IconTile';
import { Column } from '@/src/components/layout/Column';
import { Row } from '@/src/components/layout/Row';
import { Sheet } from '@/src/components/layout/Sheet';
import { QrCode } from '@/src/components/QrCode';
import { useConfirmedSubmit } from '@/src/hooks/useConfirmedSubmit';
import { useHasPermission } from '@/src/hooks/useMembership';
import { createStyles, radius, spacing } from '@/src/theme';
import { CopyLinkButton } from './CopyLinkButton';

export function DisplayLinkCard({ url }: { url: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const canManage = useHasPermission('staff.manage');
  const [isQrVisible, setIsQrVisible] = useState(false);
  const [replaceDisplayToken] = useReplaceDisplayTokenMutation();
  const replacement = useConfirmedSubmit(
    {
      title: t('storeQr.display.replaceTitle'),
      message: t('storeQr.display.replaceMessage'),
      confirmLabel: t('storeQr.display.replace'),
      isDestructive: true,
    },
    async () => {
      await replaceDisplayToken().unwrap();
      showToast(t('storeQr.display.replaced'));
    },
  );

  return (
    <Card>
      <Row gap="md">
        <IconTile icon="television" tone="ready" />
        <AppText grow role="heading" variant="subtitle">
          {t('storeQr.display.title')}
        </AppText>
      </Row>
      <AppText variant="detail" color="textSecondary">
        {t('storeQr.display.message')}
      </AppText>
      <AppText selectable variant="label" style={styles.url}>
        {url}
      </AppText>
      <Column gap="sm">
        <Button
          icon="open-in-new"
          label={t('storeQr.display.open')}
          onPress={() => Linking.openURL(url).catch(showErrorToast)}
        />
        <Row wrap>
          <CopyLinkButton url={url} />
          <Button
            grow={1}
            variant="tinted"
            icon="qrcode"
            label={t('storeQr.display.showQr')}
            onPress={() => setIsQrVisible(true)}
          />
        </Row>
        {canManage && (
          <Button
            variant="text"
            tone="error"
            label={t('storeQr.display.replace')}
            isLoading={replacement.isSubmitting}
            onPress={replacement.submit}
          />
        )}
      </Column>
      {isQrVisible && (
        <Sheet title={t('storeQr.tabs.display')} onClose={() => setIsQrVisible(false)}>
          <QrCode value={url} label={t('storeQr.display.qrLabel')} size={240} />
          <AppText variant="detail" color="textSecondary" align="center">
            {t('storeQr.display.qrMessage')}
          </AppText>
        </Sheet>
      )}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  url: { padding: spacing.md, borderRadius: radius.md, backgroundColor: colors.inset, overflow: 'hidden' },
}));
