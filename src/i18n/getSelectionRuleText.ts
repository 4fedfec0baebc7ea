import type { TFunction } from 'i18next';
import type { OptionGroup } from '@/common/api/staffApi.generated';

export function getSelectionRuleText(t: TFunction, { minSelections: min, maxSelections: max }: OptionGroup): string {
  if (min === 0) {
    return t('menu.selectionRules.optional', { max });
  }
  return min === max ? t('menu.selectionRules.exact', { min }) : t('menu.selectionRules.range', { min, max });
}
