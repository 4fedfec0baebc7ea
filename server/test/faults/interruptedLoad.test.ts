import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { expect, it, vi } from 'vitest';
import { orders, payments } from '../../src/database/schema/index.js';
import { ApiClient } from '../support/apiClient.js';
import { buildOrderInput } from '../support/orderFactories.js';
import {
  createProductionStore,
  PRODUCTION_APPLICATION_NAME,
  startProductionServer,
} from '../support/productionServer.js';
import { database } from '../support/testServer.js';

const CLIENT_COUNT = 8;
const ORDERS_PER_CLIENT = 8;
const FAULT_ORDER_COUNT = 20;

/** Orders and pays from several clients, which retry with the same Idempotency-Key, and injects one fault midway. */
async function runLoadWithFault(getServerUrl, injectFault) {
  const { store, item, ownerClient, memberTokens } = await createProductionStore(CLIENT_COUNT);
  const acknowledgedOrderIds = [];

  function callWithRetry(token, operationId, options) {
    const request = { ...options, idempotencyKey: randomUUID() };
    return vi.waitFor(() => new ApiClient(getServerUrl(), token).callOperation(operationId, request), {
      timeout: 45_000,
      interval: 200,
    });
  }

  async function runClient(memberToken) {
    for (let orderIndex = 0; orderIndex < ORDERS_PER_CLIENT; orderIndex += 1) {
      const { id: orderId } = await callWithRetry(memberToken, 'createOrder', { body: buildOrderInput(item) });
      await callWithRetry(ownerClient.token, 'recordPayment', { params: { orderId }, body: { paymentMethod: 'cash' } });
      if (acknowledgedOrderIds.push(orderId) === FAULT_ORDER_COUNT) {
        await injectFault();
      }
    }
  }

  await Promise.all(memberTokens.map(runClient));
  const storedRows = await database
    .select({ orderId: orders.id, paidAmount: payments.amount })
    .from(orders)
    .leftJoin(payments, eq(payments.orderId, orders.id))
    .where(eq(orders.storeId, store.id))
    .orderBy(orders.id);
  return { storedRows, acknowledgedRows: acknowledgedOrderIds.sort().map((orderId) => ({ orderId, paidAmount: 850 })) };
}

it('stores each acknowledged order and payment once when the server is killed and restarted', async () => {
  let server = await startProductionServer();

  const { storedRows, acknowledgedRows } = await runLoadWithFault(
    () => server.url,
    async () => {
      await server.stop('SIGKILL');
      server = await startProductionServer();
    },
  );

  expect(storedRows).toEqual(acknowledgedRows);
});

it("stores each acknowledged order and payment once when the server's database connections are terminated", async () => {
  const server = await startProductionServer();

  const { storedRows, acknowledgedRows } = await runLoadWithFault(
    () => server.url,
    async () => {
      const { rowCount } = await database.$client.query(
        'select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and application_name = $1',
        [PRODUCTION_APPLICATION_NAME],
      );
      expect(rowCount).toBeGreaterThan(0);
    },
  );

  expect(storedRows).toEqual(acknowledgedRows);
});
