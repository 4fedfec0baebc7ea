import { useState } from 'react';
import { useGetDaySummaryQuery, type DaySummary } from '@/common/api/staffApi.generated';
import type { QueryResult } from '@/src/components/feedback/QueryState';
import { usePolling } from '@/src/hooks/usePolling';

export type RelativeDay = 'today' | 'yesterday';

interface DaySummaryQuery extends QueryResult<DaySummary> {
  selectedDay: RelativeDay;
  selectDay(day: RelativeDay): void;
}

/** The server proposes the date. It is then fixed, so that neither midnight nor a payment changes it during a count. */
export function useDaySummary(): DaySummaryQuery {
  const [businessDate, setBusinessDate] = useState<string>();
  const { data, error, refetch } = useGetDaySummaryQuery({ businessDate }, usePolling());
  if (businessDate === undefined && data) {
    setBusinessDate(data.businessDate);
  }
  return {
    data: data?.businessDate === businessDate ? data : undefined,
    error,
    refetch,
    selectedDay: businessDate === data?.today ? 'today' : 'yesterday',
    selectDay: (day) => setBusinessDate(data?.[day]),
  };
}
