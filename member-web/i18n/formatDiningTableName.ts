import type { TFunction } from 'i18next';
import { isDiningTableCode } from '@/common/diningTables';

export function formatDiningTableName(label: string, t: TFunction): string {
  return isDiningTableCode(label) ? t('menu.diningTable', { label }) : label;
}
