import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { infiniteQueryOptions, toPagedList } from '@/common/api/paging';
import { staffApi, type DayClosing, type ListDayClosingsApiResponse } from '@/common/api/staffApi.generated';
import { AppText } from '@/src/components/AppText';
import { CardList } from '@/src/components/CardList';
import { EmptyState } from '@/src/components/feedback/EmptyState';
import { QueryState } from '@/src/components/feedback/QueryState';
import { IconTile } from '@/src/components/IconTile';
import { Column } from '@/src/components/layout/Column';
import { ListAndDetail } from '@/src/components/layout/ListAndDetail';
import { ListRow } from '@/src/components/ListRow';
import { useDateRangeFormatter } from '@/src/components/period/useDateRangeFormatter';
import { useFormatters } from '@/src/hooks/useFormatters';
import { useIsWide } from '@/src/hooks/useIsWide';
import { usePolling } from '@/src/hooks/usePolling';
import { DifferencePill } from './DifferencePill';
import { PastClosingPane, PastClosingSheet } from './PastClosingDetail';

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
  const isWide = useIsWide();
  const closings = toPagedList(useDayClosingPagesInfiniteQuery(undefined, usePolling()));
  const [selectedClosing, setSelectedClosing] = useState<DayClosing | null>(null);
  const paneClosing = selectedClosing ?? closings.data?.[0];
  const formatTitle = ({ businessDate }: DayClosing): string =>
    formatDateRange({ startDate: businessDate, endDate: businessDate });
  return (
    <>
      <QueryState query={closings}>
        {(entries) => (
          <ListAndDetail
            detail={isWide && paneClosing && <PastClosingPane title={formatTitle(paneClosing)} closing={paneClosing} />}
            list={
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
                    leading={
                      isWide && (
                        <IconTile
                          size={36}
                          icon="calendar-check-outline"
                          tone={closing.id === paneClosing?.id ? 'primary' : 'neutral'}
                        />
                      )
                    }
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
            }
          />
        )}
      </QueryState>
      {!isWide && selectedClosing && (
        <PastClosingSheet
          title={formatTitle(selectedClosing)}
          closing={selectedClosing}
          onClose={() => setSelectedClosing(null)}
        />
      )}
    </>
  );
}
