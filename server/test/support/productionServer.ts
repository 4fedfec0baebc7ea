import { onTestFinished } from 'vitest';
import { startServerProcess } from '../../dev/serverProcess.js';
import { startLocalSmtpServer } from '../../dev/smtpServer.js';
import { registerMember } from './factories.js';
import { createOrderingStore } from './orderFactories.js';
import { clock, context } from './testServer.js';

export const PRODUCTION_APPLICATION_NAME = 'dishbell-production-test';

/** Runs the production entry point as a process on the test file's database, with its own local SMTP server. */
export async function startProductionServer(databaseUrl = context.configuration.databaseUrl) {
  const smtpServer = await startLocalSmtpServer();
  const server = await startServerProcess('exec node --import tsx src/main.ts', {
    DATABASE_URL: databaseUrl,
    SMTP_URL: smtpServer.url,
    PGAPPNAME: PRODUCTION_APPLICATION_NAME,
  });
  onTestFinished(async () => {
    await server.stop('SIGKILL');
    smtpServer.stop();
  });
  return { ...server, smtpServer };
}

/** Creates a store for a server on the system clock. It is about noon there, so no test crosses a businessDate. */
export async function createProductionStore(memberCount) {
  clock.setTime(new Date());
  const hoursBehindUtc = clock.now().getUTCHours() - 12;
  const fixture = await createOrderingStore({ timeZone: `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}` });
  const members = await Promise.all(Array.from({ length: memberCount }, () => registerMember(fixture.store)));
  return { ...fixture, memberTokens: members.map(({ memberClient }) => memberClient.token) };
}
