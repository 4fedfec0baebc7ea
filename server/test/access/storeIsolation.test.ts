import { expect, it } from 'vitest';
import { routes } from '../../src/routes.js';
import { createPopulatedStore, getAdmittedClient } from '../support/populatedStore.js';
import { buildValidRequest, listRequestFields, replaceField } from '../support/validRequests.js';

// No request in this file changes a record, so the tests can share two stores.
const ownStore = await createPopulatedStore();
const otherStore = await createPopulatedStore();

const otherIdsByOwnId = new Map(Object.entries(ownStore.ids).map(([name, id]) => [id, otherStore.ids[name]]));

const foreignIdCases = routes.flatMap((route) => {
  const request = buildValidRequest(route, ownStore);
  return listRequestFields(request)
    .filter(({ value }) => otherIdsByOwnId.has(value))
    .map(({ path, value }) => [
      route.operationId,
      path.join('.'),
      route,
      replaceField(request, path, otherIdsByOwnId.get(value)),
    ]);
});

it.each(foreignIdCases)(
  "%s responds 404 to another store's id in %s",
  async (operationId, _fieldPath, route, request) => {
    const client = await getAdmittedClient(route, ownStore);

    expect(await client.sendRequest(operationId, request)).toMatchObject({ status: 404, body: { code: 'NOT_FOUND' } });
  },
);

it.each(routes.filter((route) => route.method === 'get' && route.responseSchema))(
  '$operationId returns no id of another store',
  async (route) => {
    const client = await getAdmittedClient(route, ownStore);

    const body = await client.callOperation(route.operationId, buildValidRequest(route, ownStore));

    expect(JSON.stringify(body)).not.toMatch(new RegExp(Object.values(otherStore.ids).join('|')));
  },
);
