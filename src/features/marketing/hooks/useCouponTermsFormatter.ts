import { useTranslation } from 'react-i18next';
import type { CouponTemplate } from '@/common/api/staffApi.generated';
import { useFormatters } from '@/src/hooks/useFormatters';

/** Returns a function that formats a template's minSpend and validDays. */
export function useCouponTermsFormatter(): (template: CouponTemplate) => string {
  const { t } = useTranslation();
  const { formatShortMoney } = useFormatters();
  return ({ minSpend, validDays }) => {
    const minSpendText =
      minSpend > 0
        ? t('marketing.coupons.minSpend', { amount: formatShortMoney(minSpend) })
        : t('marketing.coupons.noMinSpend');
    return `${minSpendText} · ${t('marketing.coupons.validDays', { count: validDays })}`;
  };
}
