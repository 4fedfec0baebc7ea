import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { infiniteQueryOptions, toPagedList } from '@/common/api/paging';
import { staffApi, type DayClosing, type ListDayClosingsApiResponse } from '@/common/api/staffApi.generated';
import { AppText } from '@/src/components/AppText';
import { CardList } from '@/src/components/CardList';
import { EmptyState } from '@/src/components/feedback/EmptyState';
import { QueryState } from '@/src/components/feedback/QueryState';
import { Column } from '@/src/components/layout/Column';
import { SectionTitle } from '@/src/components/layout/SectionTitle';
import { Sheet } from '@/src/components/layout/Sheet';
import { ListRow } from '@/src/components/ListRow';
import { useDateRangeFormatter } from '@/src/components/period/useDateRangeFormatter';
import { useFormatters } from '@/src/hooks/useFormatters';
import { usePolling } from '@/src/hooks/usePolling';
import { DifferencePill } from './DifferencePill';
import { PaymentTotalsByMethod, PaymentTotalsByStaff } from './PaymentTotals';
import { SavedCount } from './SavedCount';

const { useDayClosingPagesInfiniteQuery } = staffApi.injectEndpoints({
  endpoints: (build) => ({
    dayClosingPages: build.infiniteQuery<ListDayClosingsApiResponse, undefined, number>({
      infiniteQueryOptions,
      query: ({ pageParam }) => ({ url: '/day-closings', params: { offset: pageParam } }),
      providesTags: ['Ledger'],
    }),
  }),
});

export function DayClosingList({ onShowToday }: { onShowToday(): void }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const formatDateRange = useDateRangeFormatter();
  const closings = toPagedList(useDayClosingPagesInfiniteQuery(undefined, usePolling()));
  const [selectedClosing, setSelectedClosing] = useState<DayClosing | null>(null);
  const formatTitle = ({ businessDate }: DayClosing): string =>
    formatDateRange({ startDate: businessDate, endDate: businessDate });
  return (
    <>
      <QueryState query={closings}>
        {(entries) => (
          <CardList
            entries={entries}
            emptyState={
              <EmptyState
                icon="cash-register"
                title={t('dayClosing.emptyTitle')}
                message={t('dayClosing.emptyMessage')}
                action={{ label: t('dayClosing.countToday'), onPress: onShowToday }}
              />
            }
            renderRow={(closing) => (
              <ListRow
                title={formatTitle(closing)}
                subtitle={closing.staffName}
                trailing={
                  <Column align="flex-end" gap="xs">
                    <AppText variant="amount">{formatMoney(closing.countedCash)}</AppText>
                    <DifferencePill difference={closing.difference} />
                  </Column>
                }
                onPress={() => setSelectedClosing(closing)}
              />
            )}
            onRefresh={closings.refetch}
            onEndReached={closings.loadMore}
          />
        )}
      </QueryState>
      {selectedClosing && (
        <Sheet title={formatTitle(selectedClosing)} onClose={() => setSelectedClosing(null)}>
          <SavedCount closing={selectedClosing} />
          <SectionTitle title={t('dayClosing.byMethod')} />
          <PaymentTotalsByMethod totals={selectedClosing.totals} />
          <SectionTitle title={t('dayClosing.byStaff')} />
          <PaymentTotalsByStaff totals={selectedClosing.totals} />
        </Sheet>
      )}
    </>
  );
}
