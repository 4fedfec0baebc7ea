import express from 'express';
import { systemClock } from '../src/adapters/clock.js';
import { createApp } from '../src/app.js';
import type { ServerConfiguration } from '../src/configuration.js';
import { createContext } from '../src/context.js';
import { migrateDatabase } from '../src/database/migrations.js';
import { createLogger } from '../src/logger.js';
import { startServer, type RunningServer } from '../src/server.js';
import { seedDemoStore } from './demo/seedDemoStore.js';
import { TEST_LOGINS } from './demo/testLogins.js';
import { createDevRouter } from './devPage.js';
import { FakeEmailSender, FakePushSender } from './fakes.js';

/** Starts the real app with fake senders, the demo store and the /dev page. */
export async function startDevServer(
  configuration: ServerConfiguration,
  links: Record<string, string>,
): Promise<RunningServer> {
  await migrateDatabase(configuration.databaseUrl);
  const emailSender = new FakeEmailSender();
  const pushSender = new FakePushSender();
  const context = createContext({
    configuration,
    clock: systemClock,
    logger: createLogger('warn'),
    emailSender,
    pushSender,
  });
  await seedDemoStore(context);
  const app = express();
  app.use('/dev', createDevRouter({ emailSender, pushSender, links, testLogins: TEST_LOGINS }));
  app.use(createApp(context));
  return startServer(context, app);
}
