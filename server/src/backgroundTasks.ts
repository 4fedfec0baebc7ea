import type { Logger } from 'pino';

/** Work that a response does not wait for. A failure is logged, and shutdown waits for what is running. */
export interface BackgroundTasks {
  run(taskName: string, task: () => Promise<unknown>): void;
  waitUntilIdle(): Promise<void>;
}

export function createBackgroundTasks(logger: Logger): BackgroundTasks {
  const runningTasks = new Set<Promise<unknown>>();
  return {
    run(taskName, task) {
      const promise = task()
        .catch((error: unknown) => logger.error({ err: error, taskName }, 'background task failed'))
        .finally(() => runningTasks.delete(promise));
      runningTasks.add(promise);
    },
    async waitUntilIdle() {
      while (runningTasks.size > 0) {
        await Promise.all(runningTasks);
      }
    },
  };
}
