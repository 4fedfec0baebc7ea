import { once } from 'node:events';
import { afterEach, expect, it, onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';
import { CHANGE_SOCKET_PATH } from '../../src/modules/changes/changeSocketServer.js';
import { openChangeSocket, subscribeToChanges } from '../support/changeSockets.js';
import { createStore } from '../support/factories.js';
import { serverUrl } from '../support/testServer.js';

/** `forwardedAddress` is only a header value; the connection goes to the test server on loopback. */
async function openForwardedSocket(forwardedAddress) {
  const socket = new WebSocket(serverUrl + CHANGE_SOCKET_PATH, { headers: { 'X-Forwarded-For': forwardedAddress } });
  await once(socket, 'open');
  onTestFinished(() => socket.terminate());
}

afterEach(() => {
  vi.useRealTimers();
});

it('responds 429 to the 1,001st socket of one IP address', async () => {
  // Stops the authentication timeout from closing the earlier sockets.
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'], shouldClearNativeTimers: true });
  for (let index = 0; index < 1000; index += 1) {
    await openForwardedSocket('192.0.2.1');
  }

  await expect(openForwardedSocket('192.0.2.1')).rejects.toThrow('Unexpected server response: 429');
});

it('closes the 21st socket of one token with 4429', async () => {
  const credentials = { type: 'staff', token: (await createStore()).ownerClient.token };
  await Promise.all(Array.from({ length: 20 }, () => subscribeToChanges(credentials)));
  const { socket, closeCode } = await openChangeSocket();

  socket.send(JSON.stringify(credentials));

  expect(await closeCode).toBe(4429);
});
