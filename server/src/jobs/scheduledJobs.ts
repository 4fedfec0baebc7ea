import type { AppContext } from '../context.js';
import { deleteExpiredRateLimits } from '../http/rateLimit.js';
import { deleteExpiredCredentials } from '../modules/auth/auth.service.js';
import { runAutomations } from '../modules/automations/automations.jobs.js';
import { expireCoupons, sendCouponReminders } from '../modules/coupons/coupons.jobs.js';
import { sendReservationReminders } from '../modules/reservations/reservationNotifications.js';

/** A job is idempotent and handles everything that is due, so the next run retries the work of a failed one. */
export interface ScheduledJob {
  name: string;
  cronPattern: string;
  run(context: AppContext): Promise<void>;
}

export const scheduledJobs: ScheduledJob[] = [
  { name: 'deleteExpiredCredentials', cronPattern: '17 * * * *', run: deleteExpiredCredentials },
  { name: 'deleteExpiredRateLimits', cronPattern: '47 * * * *', run: deleteExpiredRateLimits },
  // Hourly, because each store's day begins in its own time zone.
  { name: 'expireCoupons', cronPattern: '1 * * * *', run: expireCoupons },
  { name: 'runAutomations', cronPattern: '2 * * * *', run: runAutomations },
  { name: 'sendCouponReminders', cronPattern: '3 * * * *', run: sendCouponReminders },
  { name: 'sendReservationReminders', cronPattern: '*/5 * * * *', run: sendReservationReminders },
];
