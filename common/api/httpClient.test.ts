import { once } from 'node:events';
import { createServer } from 'node:http';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createHttpClient } from './httpClient';

async function connectToMockServer(handleRequest, options = {}) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close());
  return createHttpClient({
    serverUrl: `http://127.0.0.1:${server.address().port}`,
    getToken: () => 'token-1',
    getLanguage: () => 'en',
    onUnauthorized: vi.fn(),
    ...options,
  });
}

async function sendToMockServer(handleRequest, options?) {
  return (await connectToMockServer(handleRequest, options))({ url: '/orders' });
}

it('sends the token as a bearer header', async () => {
  const result = await sendToMockServer((request, response) =>
    response.end(JSON.stringify(request.headers.authorization)),
  );

  expect(result.data).toBe('Bearer token-1');
});

it('calls onUnauthorized after a 401', async () => {
  const onUnauthorized = vi.fn();

  await sendToMockServer((_request, response) => response.writeHead(401).end('{"code":"UNAUTHENTICATED"}'), {
    onUnauthorized,
  });

  expect(onUnauthorized).toHaveBeenCalledOnce();
});

it('accepts a 204 without a body', async () => {
  expect((await sendToMockServer((_request, response) => response.writeHead(204).end())).error).toBeUndefined();
});

it.each([200, 502])('reports an HTML page with status %i as UNREACHABLE', async (status) => {
  const result = await sendToMockServer((_request, response) => response.writeHead(status).end('<html></html>'));

  expect(result.error.code).toBe('UNREACHABLE');
});

describe('conditional requests', () => {
  /** The mock server responds with `server.version`, which is also its ETag, and records each status. */
  async function connectToVersionedServer(options?) {
    const server = { version: 1, statuses: [] };
    const sendRequest = await connectToMockServer((request, response) => {
      const etag = `W/"${server.version}"`;
      const status = request.headers['if-none-match'] === etag ? 304 : 200;
      server.statuses.push(status);
      response.writeHead(status, { ETag: etag }).end(JSON.stringify({ version: server.version }));
    }, options);
    return { server, sendRequest };
  }

  it('gets a 304 for each unchanged poll', async () => {
    const { server, sendRequest } = await connectToVersionedServer();

    await sendRequest({ url: '/orders' });
    await sendRequest({ url: '/orders' });
    await sendRequest({ url: '/orders' });

    expect(server.statuses).toEqual([200, 304, 304]);
  });

  it('returns the latest data after a 304', async () => {
    const { server, sendRequest } = await connectToVersionedServer();
    await sendRequest({ url: '/orders' });
    server.version = 2;
    await sendRequest({ url: '/orders' });

    expect(await sendRequest({ url: '/orders' })).toEqual({ data: { version: 2 } });
  });

  it.each([
    ['other params', { params: { offset: 50 } }],
    ['a POST', { method: 'POST' }],
    ['a file download', { responseType: 'text' }],
  ])('sends no If-None-Match for %s', async (_description, overrides) => {
    const { server, sendRequest } = await connectToVersionedServer();
    await sendRequest({ url: '/orders' });

    await sendRequest({ url: '/orders', ...overrides });

    expect(server.statuses).toEqual([200, 200]);
  });

  it('discards its responses when the token changes', async () => {
    const getToken = vi.fn().mockReturnValueOnce('token-1').mockReturnValue('token-2');
    const { server, sendRequest } = await connectToVersionedServer({ getToken });
    await sendRequest({ url: '/orders' });

    await sendRequest({ url: '/orders' });

    expect(server.statuses).toEqual([200, 200]);
  });

  it('keeps only the 100 most recently used responses', async () => {
    const { server, sendRequest } = await connectToVersionedServer();
    for (let index = 0; index <= 100; index += 1) {
      await sendRequest({ url: `/orders/${index}` });
    }

    await sendRequest({ url: '/orders/1' });
    await sendRequest({ url: '/orders/0' });

    expect(server.statuses.slice(-2)).toEqual([304, 200]);
  });
});
