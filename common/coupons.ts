import type { Coupon } from './api/memberApi.generated';
import type { Formatters } from './formatters';

/** "10%" or "$5". */
export function formatCouponValue(
  { type, value }: Pick<Coupon, 'type' | 'value'>,
  formatters: Pick<Formatters, 'formatShortMoney'>,
): string {
  return type === 'percent' ? `${value}%` : formatters.formatShortMoney(value);
}
