import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Report } from '@/common/api/staffApi.generated';
import { Card } from '@/src/components/Card';
import { Column } from '@/src/components/layout/Column';
import { Divider } from '@/src/components/layout/Divider';
import { ValueRow } from '@/src/components/ValueRow';
import { useFormatters } from '@/src/hooks/useFormatters';
import { ReportNote } from './ReportNote';

const MAX_LISTED_NAME_COUNT = 5;

export function ProfitCard({ report: { totals, profitBreakdown, writeOffs } }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { sales, refunds, itemCosts, expensesByCategory, missingCostItemNames, profitWithoutIngredientExpenses } =
    profitBreakdown;
  const listedNames = missingCostItemNames.slice(0, MAX_LISTED_NAME_COUNT).join(t('reports.listSeparator'));
  const unlistedCount = missingCostItemNames.length - MAX_LISTED_NAME_COUNT;
  return (
    <Card title={t('reports.profit.title')}>
      <Column gap="sm">
        <ValueRow label={t('reports.sales')} value={formatMoney(sales)} />
        {refunds !== 0 && <ValueRow label={t('reports.profit.refunds')} value={formatMoney(-refunds)} />}
        <ValueRow isTotal label={t('reports.totals.revenue')} value={formatMoney(totals.revenue)} />
        <Divider />
        <ValueRow label={t('reports.profit.itemCosts')} value={formatMoney(-itemCosts)} />
        {expensesByCategory.map(({ category, amount }) => (
          <ValueRow key={category} label={t(`accounts.categories.${category}`)} value={formatMoney(-amount)} />
        ))}
        <Divider />
        <ValueRow
          isTotal
          color={totals.profit < 0 ? 'error' : 'success'}
          label={t('reports.totals.profit')}
          value={formatMoney(totals.profit)}
        />
      </Column>
      {missingCostItemNames.length > 0 && (
        <ReportNote
          tone="warning"
          title={t('reports.profit.missingCostTitle', { count: missingCostItemNames.length })}
          message={t('reports.profit.missingCostMessage', {
            names:
              unlistedCount > 0 ? t('reports.profit.moreNames', { names: listedNames, unlistedCount }) : listedNames,
          })}
        />
      )}
      {profitWithoutIngredientExpenses !== null && (
        <ReportNote
          tone="primary"
          title={t('reports.profit.ingredientsTitle', { amount: formatMoney(profitWithoutIngredientExpenses) })}
          message={t('reports.profit.ingredientsMessage')}
        />
      )}
      {writeOffs.orderCount > 0 && (
        <ReportNote
          tone="primary"
          title={t('reports.profit.writeOffsTitle', {
            count: writeOffs.orderCount,
            amount: formatMoney(writeOffs.total),
          })}
          message={t('reports.profit.writeOffsMessage')}
        />
      )}
    </Card>
  );
}
