import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createHttpClient } from './httpClient';

async function sendToMockServer(handleRequest, options = {}) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close());
  const sendRequest = createHttpClient({
    serverUrl: `http://127.0.0.1:${server.address().port}`,
    getToken: () => 'token-1',
    getLanguage: () => 'en',
    onUnauthorized: vi.fn(),
    ...options,
  });
  return sendRequest({ url: '/orders' });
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
