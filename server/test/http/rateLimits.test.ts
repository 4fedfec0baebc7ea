import { expect, it } from 'vitest';
import { rateLimits } from '../../src/database/schema/index.js';
import { deleteExpiredRateLimits } from '../../src/http/rateLimit.js';
import { createClient, createStore, generateEmail, generatePhone } from '../support/factories.js';
import { buildOrderInput, createOrderingStore, submitOrder } from '../support/orderFactories.js';
import { context, database } from '../support/testServer.js';

/** Sends `requestCount` requests in sequence, and returns the one-based numbers of those that respond 429. */
async function listLimitedRequestNumbers(requestCount, sendRequest) {
  const requestNumbers = [];
  for (let requestNumber = 1; requestNumber <= requestCount; requestNumber += 1) {
    if ((await sendRequest()).status === 429) {
      requestNumbers.push(requestNumber);
    }
  }
  return requestNumbers;
}

it('refuses registration 301 from one IP address at one store', async () => {
  const { store } = await createStore();
  const client = createClient();
  const sendRegistration = () =>
    client.sendRequest('registerMember', {
      params: { storeSlug: store.slug },
      body: { phone: generatePhone(), name: 'Mara Quill', consent: true },
    });

  expect(await listLimitedRequestNumbers(301, sendRegistration)).toEqual([301]);
});

it('refuses order 31 from one device', async () => {
  const fixture = await createOrderingStore();

  expect(await listLimitedRequestNumbers(31, () => submitOrder(fixture))).toEqual([31]);
});

it('returns the order for a repeated Idempotency-Key after the device has reached its limit', async () => {
  const fixture = await createOrderingStore();
  const request = { body: buildOrderInput(fixture.item), idempotencyKey: 'key-1' };
  await fixture.memberClient.callOperation('createOrder', request);
  await Promise.all(Array.from({ length: 29 }, () => submitOrder(fixture)));

  expect((await fixture.memberClient.sendRequest('createOrder', request)).body.number).toBe(1);
});

it('refuses sign-in code 101 from one IP address', async () => {
  const client = createClient();
  const sendCodeRequest = () => client.sendRequest('sendSignInCode', { body: { email: generateEmail() } });

  expect(await listLimitedRequestNumbers(101, sendCodeRequest)).toEqual([101]);
});

it('deletes only the counters whose window has ended', async () => {
  await database.delete(rateLimits);
  await database.insert(rateLimits).values([
    { key: 'ended', expire: 0 },
    { key: 'current', expire: Number.MAX_SAFE_INTEGER },
  ]);

  await deleteExpiredRateLimits(context);

  expect(await database.select().from(rateLimits)).toMatchObject([{ key: 'current' }]);
});
