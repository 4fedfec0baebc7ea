import { readServerConfiguration } from '../src/configuration.js';
import { runEntryPoint, stopOnSignal } from '../src/process.js';
import { createTemporaryDatabase, dropDatabase } from './databases.js';
import { startDevServer } from './devServer.js';

// Entry point for Playwright: the development server on loopback, with a database that is dropped at exit.
runEntryPoint(async () => {
  const databaseUrl = await createTemporaryDatabase('e2e');
  const configuration = readServerConfiguration({
    ...process.env,
    DATABASE_URL: databaseUrl,
    LISTEN_ADDRESS: '127.0.0.1',
  });
  const server = await startDevServer(configuration, {});
  stopOnSignal(async () => {
    await server.stop();
    await dropDatabase(databaseUrl);
  });
});
