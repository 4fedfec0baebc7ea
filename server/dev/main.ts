import { networkInterfaces } from 'node:os';
import { readServerConfiguration } from '../src/configuration.js';
import { runEntryPoint, stopOnSignal } from '../src/process.js';
import { createDatabaseIfAbsent, getDevelopmentDatabaseUrl } from './databases.js';
import { DEMO_STORE_SLUG, TEST_LOGINS } from './demo/testLogins.js';
import { startDevServer } from './devServer.js';

// Vite serves the member page during development and forwards /api to this server.
const MEMBER_PAGE_PORT = 5173;
const EXPO_PORT = 8081;

function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((address) => address?.family === 'IPv4' && !address.internal)?.address ?? 'localhost';
}

function formatRows(rows: Record<string, string>): string {
  return Object.entries(rows)
    .map(([label, value]) => `  ${label.padEnd(16)}${value}`)
    .join('\n');
}

runEntryPoint(async () => {
  const configuration = readServerConfiguration({
    DATABASE_URL: getDevelopmentDatabaseUrl(),
    PUBLIC_URL: `http://${getLanAddress()}:${MEMBER_PAGE_PORT}`,
    ...process.env,
  });
  const links = {
    'Staff app': `http://localhost:${EXPO_PORT}`,
    'Member page': `${configuration.publicUrl}/s/${DEMO_STORE_SLUG}`,
    'Sign-in codes': `http://localhost:${configuration.port}/dev`,
  };
  await createDatabaseIfAbsent(configuration.databaseUrl);
  const server = await startDevServer(configuration, links);
  stopOnSignal(server.stop);
  console.log(`\nDishbell is running\n${formatRows(links)}\n\nTest logins\n${formatRows(TEST_LOGINS)}\n`);
});
