import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Report } from '@/common/api/staffApi.generated';
import { AppText } from '@/src/components/AppText';
import { Card } from '@/src/components/Card';
import { Column } from '@/src/components/layout/Column';
import { Divider } from '@/src/components/layout/Divider';
import { ValueRow } from '@/src/components/ValueRow';
import { useFormatters } from '@/src/hooks/useFormatters';

const CHANGE_KEYS = ['topUps', 'bonuses', 'payments', 'payouts', 'adjustments'] as const;

export function BalancesCard({ report: { balances, period } }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  return (
    <Card title={t('reports.balances.title')}>
      <Column gap="sm">
        <ValueRow label={t('reports.balances.opening')} value={formatMoney(balances.opening)} />
        {CHANGE_KEYS.filter((key) => balances[key] !== 0).map((key) => (
          <ValueRow key={key} label={t(`reports.balances.${key}`)} value={formatMoney(balances[key])} />
        ))}
        <Divider />
        <ValueRow
          isTotal
          label={period.includesToday ? t('reports.balances.current') : t('reports.balances.closing')}
          value={formatMoney(balances.closing)}
        />
      </Column>
      <AppText variant="caption" color="textSecondary">
        {t('reports.balances.footnote')}
      </AppText>
    </Card>
  );
}
