import { useFormatters } from '@/src/hooks/useFormatters';
import { useMembership } from '@/src/hooks/useMembership';

/** Returns a function that formats an instant as a time, with its date unless that is the current businessDate. */
export function useInstantFormatter(): (instant: string | number) => string {
  const { businessDate } = useMembership().store;
  const { formatTime, formatDateTime, getBusinessDate } = useFormatters();
  return (instant) => (getBusinessDate(instant) === businessDate ? formatTime(instant) : formatDateTime(instant));
}
