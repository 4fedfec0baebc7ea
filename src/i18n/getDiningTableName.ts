import type { TFunction } from 'i18next';
import { isDiningTableCode } from '@/common/diningTables';

export function getDiningTableName(t: TFunction, label: string): string {
  return isDiningTableCode(label) ? t('common.table', { label }) : label;
}
