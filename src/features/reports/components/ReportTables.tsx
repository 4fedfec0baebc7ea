import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Report } from '@/common/api/staffApi.generated';
import { TableCard } from './TableCard';

export function TopItemsTable({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  return (
    <TableCard
      title={t('reports.items.title')}
      headings={{ name: t('reports.items.name'), count: t('reports.items.quantity'), amount: t('reports.sales') }}
      rows={report.topItems.map(({ itemId, name, quantity, sales }) => ({
        id: itemId,
        name,
        count: quantity,
        amount: sales,
      }))}
      emptyMessage={t('reports.items.empty')}
      footnote={t('reports.items.footnote')}
    />
  );
}

export function CouponsTable({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  return (
    <TableCard
      title={t('reports.coupons.title')}
      headings={{ name: t('common.coupon'), count: t('reports.coupons.used'), amount: t('reports.coupons.discount') }}
      rows={report.couponRedemptions.map(({ title, redemptionCount, discount }) => ({
        id: title,
        name: title,
        count: redemptionCount,
        amount: discount,
      }))}
      emptyMessage={t('reports.coupons.empty')}
    />
  );
}

export function StaffTable({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  return (
    <TableCard
      title={t('reports.staff.title')}
      headings={{ name: t('reports.staff.name'), count: t('reports.staff.handled'), amount: t('reports.sales') }}
      rows={report.staffPerformance.map(({ staffId, staffName, handledOrderCount, sales }) => ({
        id: staffId,
        name: staffName,
        count: handledOrderCount,
        amount: sales,
      }))}
      emptyMessage={t('reports.staff.empty')}
      footnote={t('reports.staff.footnote')}
    />
  );
}
