import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Report } from '@/common/api/staffApi.generated';
import { AppText } from '@/src/components/AppText';
import { TwoColumns } from '@/src/components/layout/TwoColumns';
import { useDateRangeFormatter } from '@/src/components/period/useDateRangeFormatter';
import { BalancesCard } from './BalancesCard';
import { HourlyOrdersChart } from './HourlyOrdersChart';
import { ProfitCard } from './ProfitCard';
import { CouponsTable, StaffTable, TopItemsTable } from './ReportTables';
import { RevenueChart } from './RevenueChart';
import { OrderModesCard, PaymentMethodsCard } from './ShareCards';
import { TotalTiles } from './TotalTiles';

export function ReportSections({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  const formatDateRange = useDateRangeFormatter();
  return (
    <>
      <TotalTiles report={report} />
      <AppText variant="caption" color="textSecondary">
        {t('reports.comparisonRange', { range: formatDateRange(report.comparison) })}
      </AppText>
      <TwoColumns
        first={
          <>
            <RevenueChart report={report} />
            <OrderModesCard report={report} />
            <ProfitCard report={report} />
            <PaymentMethodsCard report={report} />
          </>
        }
        second={
          <>
            <HourlyOrdersChart report={report} />
            <TopItemsTable report={report} />
            <StaffTable report={report} />
            <CouponsTable report={report} />
            <BalancesCard report={report} />
          </>
        }
      />
    </>
  );
}
