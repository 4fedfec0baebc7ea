import { Logger, parseCronItems, run, type Runner } from 'graphile-worker';
import type { AppContext } from '../context.js';
import { scheduledJobs, type ScheduledJob } from './scheduledJobs.js';

/** graphile-worker coordinates through PostgreSQL, so each scheduled run happens on one server process only. */
export function startJobRunner(context: AppContext, jobs: ScheduledJob[] = scheduledJobs): Promise<Runner> {
  return run({
    connectionString: context.configuration.databaseUrl,
    concurrency: 1,
    maxPoolSize: 3,
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => context.logger[level === 'error' ? 'error' : 'debug'](message)),
    parsedCronItems: parseCronItems(jobs.map((job) => ({ task: job.name, match: job.cronPattern }))),
    taskList: Object.fromEntries(
      jobs.map((job) => [
        job.name,
        // The error is logged here because graphile-worker would log and store its query parameters.
        () =>
          job
            .run(context)
            .catch((error: unknown) => context.logger.error({ err: error, jobName: job.name }, 'job failed')),
      ]),
    ),
  });
}
