import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type Svg from 'react-native-svg';
import { useAdapters } from '@/src/adapters/adapters';
import { AppText } from '@/src/components/AppText';
import { Button } from '@/src/components/Button';
import { Column } from '@/src/components/layout/Column';
import { Row } from '@/src/components/layout/Row';
import { QrCode } from '@/src/components/QrCode';
import { useSubmit } from '@/src/hooks/useSubmit';
import { buildQrCardsHtml, type QrCard, type QrCardLayout } from '../utils/qrCardsHtml';
import { renderPng } from '../utils/renderPng';
import { CopyLinkButton } from './CopyLinkButton';

const QR_SIZE = 240;

interface ShareableQrProps {
  card: QrCard;
  printLayout: QrCardLayout;
  /** The accessibility label, and the name of the image file. */
  label: string;
  message: string;
  /** Called after the code is exported, copied or printed. */
  onShared?(): void;
}

export function ShareableQr({ card, printLayout, label, message, onShared }: ShareableQrProps): ReactNode {
  const { t, i18n } = useTranslation();
  const { saveFile, printHtml } = useAdapters();
  const [svg, setSvg] = useState<Svg | null>(null);

  const imageExport = useSubmit(async () => {
    if (svg) {
      await saveFile({
        name: `${label}.png`,
        mimeType: 'image/png',
        content: await renderPng(svg),
        encoding: 'base64',
      });
      onShared?.();
    }
  });
  const printJob = useSubmit(async () => {
    await printHtml(await buildQrCardsHtml([card], printLayout, i18n.language));
    onShared?.();
  });

  return (
    <>
      <QrCode value={card.url} label={label} size={QR_SIZE} onSvgChange={setSvg} />
      <AppText variant="detail" color="textSecondary" align="center">
        {message}
      </AppText>
      <Column gap="sm">
        <Button
          icon="export-variant"
          label={t('storeQr.shareImage')}
          isLoading={imageExport.isSubmitting}
          onPress={imageExport.submit}
        />
        <Row wrap>
          <CopyLinkButton url={card.url} onCopied={onShared} />
          <Button
            grow={1}
            variant="tinted"
            icon="printer-outline"
            label={t('storeQr.print')}
            isLoading={printJob.isSubmitting}
            onPress={printJob.submit}
          />
        </Row>
      </Column>
    </>
  );
}
