import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '../Pill';

export function WaitingToSyncPill(): ReactNode {
  const { t } = useTranslation();
  return <Pill icon="cloud-upload-outline" tone="warning" label={t('orders.waitingToSync')} />;
}
