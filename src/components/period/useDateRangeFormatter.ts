import type { DateRange } from '@/common/api/staffApi.generated';
import { useFormatters } from '../../hooks/useFormatters';
import { useMembership } from '../../hooks/useMembership';

/** Returns a function that formats a range of businessDates. The year is omitted within the current one. */
export function useDateRangeFormatter(): (range: DateRange) => string {
  const { formatDate } = useFormatters();
  const currentYear = useMembership().store.businessDate.slice(0, 4);
  return ({ startDate, endDate }) => {
    const options: Intl.DateTimeFormatOptions = { month: 'short', day: 'numeric' };
    const endYear = startDate.startsWith(currentYear) && endDate.startsWith(currentYear) ? undefined : 'numeric';
    if (startDate === endDate) {
      return formatDate(endDate, { ...options, weekday: 'short', year: endYear });
    }
    const startYear = startDate.slice(0, 4) === endDate.slice(0, 4) ? undefined : 'numeric';
    return `${formatDate(startDate, { ...options, year: startYear })} – ${formatDate(endDate, { ...options, year: endYear })}`;
  };
}
