import type { Logger } from 'pino';
import type { Clock } from './adapters/clock.js';
import type { EmailSender } from './adapters/emailSender.js';
import type { PushSender } from './adapters/pushSender.js';
import { createBackgroundTasks, type BackgroundTasks } from './backgroundTasks.js';
import type { ServerConfiguration } from './configuration.js';
import { createDatabase, type Database } from './database/connection.js';

/** The dependencies that an entry point injects. */
interface AppDependencies {
  configuration: ServerConfiguration;
  clock: Clock;
  logger: Logger;
  emailSender: EmailSender;
  /** Null where no push service is connected; notifications then reach the inbox only. */
  pushSender: PushSender | null;
}

/** The first argument of every service. */
export interface AppContext extends AppDependencies {
  database: Database;
  backgroundTasks: BackgroundTasks;
}

export function createContext(dependencies: AppDependencies): AppContext {
  return {
    ...dependencies,
    database: createDatabase(dependencies.configuration.databaseUrl, dependencies.logger),
    backgroundTasks: createBackgroundTasks(dependencies.logger),
  };
}

export async function closeContext(context: AppContext): Promise<void> {
  await context.backgroundTasks.waitUntilIdle();
  await context.database.$client.end();
}
