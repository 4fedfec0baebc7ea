import type { ExpenseCategory, LedgerCategory, LedgerEntry } from '@/common/api/staffApi.generated';
import { formatOrderNumber } from '@/common/formatters';
import type { IconName } from '@/src/components/Icon';
import type { Tone } from '@/src/theme';
import type { TFunction } from 'i18next';

export const EXPENSE_CATEGORIES: ExpenseCategory[] = [
  'ingredients',
  'wages',
  'rent',
  'utilities',
  'supplies',
  'marketing',
  'other',
];

const CATEGORY_ICONS: Record<LedgerCategory, IconName> = {
  sales: 'receipt-text-outline',
  ingredients: 'carrot',
  wages: 'account-cash-outline',
  rent: 'home-outline',
  utilities: 'lightning-bolt-outline',
  supplies: 'package-variant-closed',
  marketing: 'bullhorn-outline',
  other: 'dots-horizontal',
};

export function getEntryAppearance({ kind, source, category }: LedgerEntry): { icon: IconName; tone: Tone } {
  if (source === 'refund') {
    return { icon: 'cash-refund', tone: 'error' };
  }
  return { icon: CATEGORY_ICONS[category], tone: kind === 'income' ? 'success' : 'warning' };
}

export function getEntryTitle(t: TFunction, { source, category, amount, orderNumber }: LedgerEntry): string {
  if (source === 'top_up_bonus') {
    return amount < 0 ? t('accounts.bonusReversed') : t('accounts.bonus');
  }
  if (orderNumber === null) {
    return t(`accounts.categories.${category}`);
  }
  const number = formatOrderNumber(orderNumber);
  return source === 'refund' ? t('accounts.refundTitle', { number }) : t('common.orderTitle', { number });
}

/** The entry's effect on the net total. */
export function getNetAmount({ kind, amount }: LedgerEntry): number {
  return kind === 'income' ? amount : -amount;
}
