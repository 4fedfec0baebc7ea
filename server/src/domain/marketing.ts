import { addDaysToDate, toInstant, toLocalDateTime } from './calendar.js';

export const COUPON_STATUSES = ['issued', 'reserved', 'used', 'expired'] as const;
export const AUTOMATION_TRIGGERS = ['joined', 'birthday', 'inactive'] as const;
/** Segments that a rule defines. `selected` is a list of member ids instead. */
export const RULE_SEGMENTS = ['all', 'new', 'frequent', 'inactive'] as const;
export const MEMBER_SEGMENTS = [...RULE_SEGMENTS, 'selected'] as const;

export type AutomationTrigger = (typeof AUTOMATION_TRIGGERS)[number];
export type RuleSegment = (typeof RULE_SEGMENTS)[number];

const QUIET_HOURS_END_TIME = '09:00';

/** The start of the local day after the last valid one. */
export function calculateCouponExpiry(issuedAt: Date, validDays: number, timeZone: string): Date {
  const issueDate = toLocalDateTime(issuedAt, timeZone).date;
  return toInstant({ date: addDaysToDate(issueDate, validDays + 1), time: '00:00' }, timeZone);
}

export function getLastValidDate(expiresAt: Date, timeZone: string): string {
  return toLocalDateTime(new Date(expiresAt.getTime() - 1), timeZone).date;
}

/** The birthdays (MM-DD) that fall on `date`. Outside leap years, 02-29 falls on February 28. */
export function listBirthdaysOnDate(date: string): string[] {
  const monthAndDay = date.slice(5);
  const isLeapDaySkipped = monthAndDay === '02-28' && addDaysToDate(date, 1).endsWith('03-01');
  return isLeapDaySkipped ? [monthAndDay, '02-29'] : [monthAndDay];
}

/** Scheduled coupon notifications become due at local midnight, and are deferred until the morning. */
export function isInQuietHours(now: Date, timeZone: string): boolean {
  return toLocalDateTime(now, timeZone).time < QUIET_HOURS_END_TIME;
}
