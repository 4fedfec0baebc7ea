import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetReportQuery, type DateRange, type Report } from '@/common/api/staffApi.generated';
import { EmptyState } from '@/src/components/feedback/EmptyState';
import { QueryState } from '@/src/components/feedback/QueryState';
import { HeaderButton } from '@/src/components/layout/HeaderButton';
import { ScrollContent } from '@/src/components/layout/ScrollContent';
import { TWO_COLUMN_MAX_WIDTH } from '@/src/components/layout/TwoColumns';
import { PeriodScreen, type PeriodSelection } from '@/src/components/period/PeriodScreen';
import { useActionMenu } from '@/src/hooks/useActionMenu';
import { useExport } from '@/src/hooks/useExport';
import { usePolling } from '@/src/hooks/usePolling';
import { ReportSections } from './ReportSections';

function hasActivity({ totals, profitBreakdown, balances, staffPerformance }: Report): boolean {
  const figures = [...Object.values(totals), ...Object.values(balances), profitBreakdown.expenses];
  return staffPerformance.length > 0 || figures.some((figure) => figure !== 0);
}

export function ReportsScreen(): ReactNode {
  const { t } = useTranslation();
  const showActionMenu = useActionMenu();
  const { exportFile, isExporting } = useExport();
  const [selection, setSelection] = useState<PeriodSelection>({ periodType: 'week' });
  const { currentData, error, refetch } = useGetReportQuery(selection, usePolling());
  const period = currentData?.period;

  function showExportActions(range: DateRange): void {
    showActionMenu([
      { label: t('exports.report'), onPress: () => exportFile('report', range) },
      { label: t('exports.orders'), onPress: () => exportFile('orders', range) },
    ]);
  }

  return (
    <PeriodScreen
      isRoot
      title={t('common.tabs.reports')}
      selection={selection}
      period={period}
      headerActions={
        <HeaderButton
          icon="export-variant"
          label={t('exports.title')}
          disabled={!period}
          isLoading={isExporting}
          onPress={() => period && showExportActions(period)}
        />
      }
      onSelect={setSelection}
    >
      <QueryState query={{ data: currentData, error, refetch }} skeleton="tiles">
        {(report) => (
          <ScrollContent maxWidth={TWO_COLUMN_MAX_WIDTH} onRefresh={refetch}>
            {hasActivity(report) ? (
              <ReportSections report={report} />
            ) : (
              <EmptyState
                icon="chart-box-outline"
                title={t('reports.emptyTitle')}
                message={t('reports.emptyMessage')}
                action={{
                  label: t('reports.showPrevious'),
                  onPress: () => setSelection({ ...selection, ...report.period.previous }),
                }}
              />
            )}
          </ScrollContent>
        )}
      </QueryState>
    </PeriodScreen>
  );
}
