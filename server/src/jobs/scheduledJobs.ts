import type { AppContext } from '../context.js';
import { deleteExpiredRateLimits } from '../http/rateLimit.js';
import { deleteExpiredCredentials } from '../modules/auth/auth.service.js';

/** A job is idempotent and handles everything that is due, so the next run makes up for a failed one. */
export interface ScheduledJob {
  name: string;
  cronPattern: string;
  run(context: AppContext): Promise<void>;
}

export const scheduledJobs: ScheduledJob[] = [
  { name: 'deleteExpiredCredentials', cronPattern: '17 * * * *', run: deleteExpiredCredentials },
  { name: 'deleteExpiredRateLimits', cronPattern: '47 * * * *', run: deleteExpiredRateLimits },
];
