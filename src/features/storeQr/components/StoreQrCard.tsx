import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMarkQrSharedMutation } from '@/common/api/staffApi.generated';
import { AppText } from '@/src/components/AppText';
import { Card } from '@/src/components/Card';
import { Column } from '@/src/components/layout/Column';
import { useMembership } from '@/src/hooks/useMembership';
import { ShareableQr } from './ShareableQr';

export function StoreQrCard(): ReactNode {
  const { t } = useTranslation();
  const { name, address, memberPageUrl } = useMembership().store;
  const [markQrShared] = useMarkQrSharedMutation();
  return (
    <Card>
      <Column>
        <AppText role="heading" variant="title" align="center">
          {name}
        </AppText>
        <AppText selectable variant="caption" color="textSecondary" align="center">
          {memberPageUrl}
        </AppText>
      </Column>
      <ShareableQr
        card={{ url: memberPageUrl, title: name, subtitle: address, caption: t('storeQr.posterCaption') }}
        printLayout="poster"
        label={t('storeQr.title')}
        message={t('storeQr.storeMessage')}
        // This only completes a step of the setup checklist, so a failure is not reported.
        onShared={() => void markQrShared()}
      />
    </Card>
  );
}
