import { once } from 'node:events';
import { expect, it, onTestFinished, vi } from 'vitest';
import { startJobRunner } from '../../src/jobs/runner.js';
import { ApiClient } from '../support/apiClient.js';
import { generateEmail } from '../support/factories.js';
import { buildOrderInput } from '../support/orderFactories.js';
import { createProductionStore, startProductionServer } from '../support/productionServer.js';
import { context, database } from '../support/testServer.js';

function startTwoServers() {
  return Promise.all([startProductionServer(), startProductionServer()]);
}

/** Counts one task only: a server of an earlier test can be killed with one of its own scheduled jobs queued. */
async function countQueuedJobs(jobName) {
  return (await database.$client.query('select from graphile_worker.jobs where task_identifier = $1', [jobName]))
    .rowCount;
}

it('gives distinct numbers to concurrent orders on two server processes', async () => {
  const servers = await startTwoServers();
  const { item, memberTokens } = await createProductionStore(20);

  const orders = await Promise.all(
    memberTokens.map((token, index) =>
      new ApiClient(servers[index % 2].url, token).callOperation('createOrder', { body: buildOrderInput(item) }),
    ),
  );

  expect(new Set(orders.map((order) => order.number)).size).toBe(20);
});

it('shares a rate limit between two server processes', async () => {
  const [firstServer, secondServer] = await startTwoServers();
  const request = { body: { email: generateEmail() } };
  await Promise.all(
    Array.from({ length: 10 }, () => new ApiClient(firstServer.url).callOperation('sendSignInCode', request)),
  );

  expect((await new ApiClient(secondServer.url).sendRequest('sendSignInCode', request)).status).toBe(429);
});

it('runs a scheduled job once when two job runners share the database', async () => {
  vi.useFakeTimers({ toFake: ['Date'], now: new Date('2024-01-01T11:59:59.900Z') });
  onTestFinished(() => vi.useRealTimers());
  const job = { name: 'countRuns', cronPattern: '0 12 * * *', run: vi.fn(async () => {}) };
  const runners = [await startJobRunner(context, [job]), await startJobRunner(context, [job])];
  await Promise.all(runners.map((runner) => once(runner.events, 'cron:prematureTimer')));

  vi.setSystemTime(new Date('2024-01-01T12:00:00.100Z'));
  await Promise.all(runners.map((runner) => once(runner.events, 'cron:scheduled')));
  await vi.waitUntil(async () => (await countQueuedJobs(job.name)) === 0, { timeout: 20_000 });
  await Promise.all(runners.map((runner) => runner.stop()));

  expect(job.run).toHaveBeenCalledOnce();
});
