import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DaySummary } from '@/common/api/staffApi.generated';
import { Banner } from '@/src/components/feedback/Banner';
import { useFormatters } from '@/src/hooks/useFormatters';
import { useHasPermission } from '@/src/hooks/useMembership';

export function DayWarnings({ summary, onShowYesterday }: { summary: DaySummary; onShowYesterday(): void }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const canManageOrders = useHasPermission('orders.manage');
  const { closing, totals } = summary;
  const cashChangeSinceClosing = closing ? totals.cash.net - closing.totals.cash.net : 0;
  const orderWarning = [
    totals.openOrderCount > 0 && t('dayClosing.openOrders', { count: totals.openOrderCount }),
    totals.unpaidOrderCount > 0 &&
      t('dayClosing.unpaidOrders', { count: totals.unpaidOrderCount, amount: formatMoney(totals.unpaidTotal) }),
  ]
    .filter(Boolean)
    .join(' ');
  return (
    <>
      {summary.yesterdayNeedsClosing && summary.businessDate === summary.today && (
        <Banner
          icon="calendar-alert"
          message={t('dayClosing.yesterdayOpen')}
          action={{ label: t('dayClosing.showYesterday'), onPress: onShowYesterday }}
        />
      )}
      {!closing && orderWarning !== '' && (
        <Banner
          icon="alert-outline"
          message={orderWarning}
          action={
            canManageOrders ? { label: t('common.tabs.orders'), onPress: () => router.dismissTo('/') } : undefined
          }
        />
      )}
      {cashChangeSinceClosing !== 0 && (
        <Banner
          icon="information-outline"
          tone="primary"
          message={t('dayClosing.changedSinceClosing', { amount: formatMoney(cashChangeSinceClosing) })}
        />
      )}
    </>
  );
}
