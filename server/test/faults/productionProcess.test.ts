import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, it, onTestFinished } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.js';
import { createApp } from '../../src/app.js';
import { closeContext, createContext } from '../../src/context.js';
import { routes } from '../../src/routes.js';
import { startHttpServer } from '../../src/server.js';
import { ApiClient } from '../support/apiClient.js';
import { generateEmail } from '../support/factories.js';
import { createPopulatedStore } from '../support/populatedStore.js';
import { startProductionServer } from '../support/productionServer.js';
import { context, serverUrl } from '../support/testServer.js';
import { buildValidRequest } from '../support/validRequests.js';

const runCommand = promisify(execFile);

async function startServerOnRestoredBackup() {
  const backupDirectory = await mkdtemp(join(tmpdir(), 'dishbell-backup-'));
  const backupPath = join(backupDirectory, 'dishbell.dump');
  const databaseUrl = await createTemporaryDatabase('restore');
  await runCommand('pg_dump', ['--format=custom', `--file=${backupPath}`, context.configuration.databaseUrl]);
  await runCommand('pg_restore', ['--no-owner', `--dbname=${databaseUrl}`, backupPath]);
  const restoredContext = createContext({ ...context, configuration: { ...context.configuration, databaseUrl } });
  const server = await startHttpServer(restoredContext, createApp(restoredContext));
  onTestFinished(async () => {
    await server.stop();
    await closeContext(restoredContext);
    await dropDatabase(databaseUrl);
    await rm(backupDirectory, { recursive: true });
  });
  return `http://127.0.0.1:${server.port}`;
}

function readEveryRoute(url, fixture) {
  return Promise.all(
    routes
      .filter((route) => route.method === 'get')
      .map(async (route) => {
        const { token } = route.accessRule === 'member' ? fixture.memberClient : fixture.ownerClient;
        return new ApiClient(url, token).callOperation(route.operationId, buildValidRequest(route, fixture));
      }),
  );
}

it('gives the same response on every GET route, photos included, after pg_dump and pg_restore', async () => {
  const fixture = await createPopulatedStore();

  const restoredServerUrl = await startServerOnRestoredBackup();

  expect(await readEveryRoute(restoredServerUrl, fixture)).toEqual(await readEveryRoute(serverUrl, fixture));
});

it('responds EMAIL_UNAVAILABLE while SMTP is down', async () => {
  const { url, smtpServer } = await startProductionServer();
  smtpServer.isAvailable = false;

  const response = await new ApiClient(url).sendRequest('sendSignInCode', { body: { email: generateEmail() } });

  expect(response.body.code).toBe('EMAIL_UNAVAILABLE');
});

it('signs in with a code sent over SMTP after an outage', async () => {
  const { url, smtpServer } = await startProductionServer();
  const client = new ApiClient(url);
  const email = generateEmail();
  smtpServer.isAvailable = false;
  await client.sendRequest('sendSignInCode', { body: { email } });

  smtpServer.isAvailable = true;
  await client.callOperation('sendSignInCode', { body: { email } });

  expect((await client.sendRequest('signIn', { body: { email, code: smtpServer.getLatestSignInCode() } })).status).toBe(
    200,
  );
});

it('exits with code 0 on SIGTERM', async () => {
  const server = await startProductionServer();

  expect(await server.stop('SIGTERM')).toBe(0);
});

it('serves no /dev page', async () => {
  const { url } = await startProductionServer();

  expect((await fetch(`${url}/dev`)).status).toBe(404);
});
