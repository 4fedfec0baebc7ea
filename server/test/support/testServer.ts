import { afterAll, afterEach, beforeEach, inject, vi } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.js';
import { FakeClock, FakeEmailSender, FakePushSender } from '../../dev/fakes.js';
import { createApp } from '../../src/app.js';
import { readServerConfiguration } from '../../src/configuration.js';
import { closeContext, createContext } from '../../src/context.js';
import { createLogger } from '../../src/logger.js';
import { startHttpServer } from '../../src/server.js';

// Importing this module gives the test file its own database and its own server on loopback.

/** Monday 2027-02-01, 12:00 in America/New_York. */
export const DEFAULT_TIME = '2027-02-01T17:00:00Z';

export const clock = new FakeClock();
export const emailSender = new FakeEmailSender();
export const pushSender = new FakePushSender();
export const logLines: string[] = [];

const databaseUrl = await createTemporaryDatabase('test', inject('templateDatabaseUrl'));

export const context = createContext({
  configuration: readServerConfiguration({
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: 'https://dishbell.example',
    PORT: '0',
    LISTEN_ADDRESS: '127.0.0.1',
    TRUST_PROXY: '1',
  }),
  clock,
  logger: createLogger('info', { write: (line) => logLines.push(line) }),
  emailSender,
  pushSender,
});
export const { database } = context;

const server = await startHttpServer(context, createApp(context));
export const serverUrl = `http://127.0.0.1:${server.port}`;

clock.setTime(DEFAULT_TIME);

beforeEach(({ onTestFailed }) => {
  clock.setTime(DEFAULT_TIME);
  pushSender.pushes.length = 0;
  logLines.length = 0;
  onTestFailed(() => logLines.filter((line) => line.startsWith('{"level":50')).forEach((line) => console.error(line)));
});

afterEach(async () => {
  await context.backgroundTasks.waitUntilIdle();
  vi.restoreAllMocks();
});

afterAll(async () => {
  await server.stop();
  await closeContext(context);
  await dropDatabase(databaseUrl);
});
