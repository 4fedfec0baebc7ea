import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { rateLimits } from '../../src/database/schema/index.js';
import { routes } from '../../src/routes.js';
import { createPopulatedStore, getAdmittedClient } from '../support/populatedStore.js';
import { database } from '../support/testServer.js';
import { buildValidRequest, listRequestFields, replaceField } from '../support/validRequests.js';

const SAMPLE_OPTIONS = { seed: 20270201, numRuns: 2 };
const INVALID_VALUES = ['a\0b', 'x'.repeat(3000)];
const INVALID_TYPE_VALUES = [undefined, null, {}];
const NUMBER_VALUES = [1e308, 2 ** 31, 1_000_000_000, -1_000_000_000, 0, ...fc.sample(fc.double(), SAMPLE_OPTIONS)];
const DATE_VALUES = ['2027-02-30', '0000-01-01', '9999-12-31', '2099-12-31', '2000-01-01'];
const TEXT_VALUES = [
  ' ',
  '99999999999999999999',
  "%_\\'; --",
  '__proto__',
  ...fc.sample(fc.string({ unit: 'grapheme', minLength: 1 }), SAMPLE_OPTIONS),
];

function listBoundaryValues(validValue) {
  if (typeof validValue === 'number') {
    return [...NUMBER_VALUES, ...INVALID_TYPE_VALUES];
  }
  if (typeof validValue !== 'string') {
    return [[], ...INVALID_TYPE_VALUES];
  }
  const startsWithDate = /^\d{4}-\d\d-\d\d/.test(validValue);
  return [
    ...(startsWithDate ? DATE_VALUES.map((date) => date + validValue.slice(10)) : TEXT_VALUES),
    ...INVALID_TYPE_VALUES,
  ];
}

const sharedStore = await createPopulatedStore();
const routesWithInput = routes.filter((route) => route.paramsSchema || route.querySchema || route.bodySchema);

/** Sends the route's valid request with one field at a time replaced by each of `listValues(validValue)`. */
async function sendMutatedRequests(route, fixture, listValues) {
  const client = await getAdmittedClient(route, fixture);
  const request = buildValidRequest(route, fixture);
  const results = [];
  for (const { path, value: validValue } of listRequestFields(request)) {
    for (const value of listValues(validValue)) {
      // A rate limit would refuse the request before the code under test.
      await database.delete(rateLimits);
      const { status, body } = await client.sendRequest(route.operationId, replaceField(request, path, value));
      results.push({
        field: path.join('.'),
        value,
        status,
        isRefusal: status >= 400 && status < 500 && 'code' in body,
      });
    }
  }
  return results;
}

it.each(routesWithInput)('$operationId refuses a NUL character or oversized text in each field', async (route) => {
  const results = await sendMutatedRequests(route, sharedStore, () => INVALID_VALUES);

  expect(results.filter((result) => !result.isRefusal).map((result) => result.field)).toEqual([]);
});

it.each(routesWithInput)('$operationId accepts a boundary value or refuses it with a 4xx code', async (route) => {
  const fixture = route.method === 'get' ? sharedStore : await createPopulatedStore();

  const results = await sendMutatedRequests(route, fixture, listBoundaryValues);

  expect(results.filter((result) => result.status >= 300 && !result.isRefusal)).toEqual([]);
});

describe.each(routes.filter((route) => route.bodySchema && !route.maxFileBytes))('$operationId', (route) => {
  it.each([
    ['truncated JSON', 'REQUEST_MALFORMED', '{"name":'],
    ['an array as the body', 'VALIDATION_FAILED', '[]'],
    ['a body of 300 kB', 'PAYLOAD_TOO_LARGE', JSON.stringify({ name: 'x'.repeat(300_000) })],
  ])('refuses %s with %s', async (_description, expectedCode, body) => {
    const client = await getAdmittedClient(route, sharedStore);

    const response = await client.sendRequest(route.operationId, {
      ...buildValidRequest(route, sharedStore),
      body,
      headers: { 'Content-Type': 'application/json' },
    });

    expect(response.body.code).toBe(expectedCode);
  });
});

it.each(routes.filter((route) => route.idempotent))('$operationId requires an Idempotency-Key', async (route) => {
  const client = await getAdmittedClient(route, sharedStore);

  const response = await client.sendRequest(route.operationId, {
    ...buildValidRequest(route, sharedStore),
    idempotencyKey: null,
  });

  expect(response.body.code).toBe('IDEMPOTENCY_KEY_INVALID');
});
