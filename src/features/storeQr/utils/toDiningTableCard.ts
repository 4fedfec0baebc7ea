import type { TFunction } from 'i18next';
import type { DiningTable } from '@/common/api/staffApi.generated';
import { getDiningTableName } from '@/src/i18n/getDiningTableName';
import type { QrCard } from './qrCardsHtml';

export function toDiningTableCard(t: TFunction, storeName: string, { label, url }: DiningTable): QrCard {
  return { url, title: getDiningTableName(t, label), subtitle: storeName, caption: t('storeQr.tableCardCaption') };
}
