import { on, once } from 'node:events';
import { onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import { CHANGE_SOCKET_PATH } from '../../src/modules/changes/changeSocketServer.js';
import { context, serverUrl } from './testServer.js';

/** Opens a socket to the test server without authenticating. */
export async function openChangeSocket(url = serverUrl) {
  await context.backgroundTasks.waitUntilIdle();
  const socket = new WebSocket(url.replace('http', 'ws') + CHANGE_SOCKET_PATH);
  onTestFinished(() => socket.terminate());
  const messages = on(socket, 'message');
  const closeCode = once(socket, 'close').then(([code]) => code);
  await once(socket, 'open');

  async function readMessage() {
    return JSON.parse((await messages.next()).value[0].toString());
  }

  /** Returns every tag received up to and including the first message that has `finalTag`. */
  async function readTagsUntil(finalTag) {
    const tags = [];
    while (!tags.includes(finalTag)) {
      tags.push(...(await readMessage()).tags);
    }
    return tags;
  }

  return { socket, closeCode, readMessage, readTagsUntil };
}

/** Opens a socket and waits for its `ready` message. */
export async function subscribeToChanges(credentials, url?) {
  const connection = await openChangeSocket(url);
  connection.socket.send(JSON.stringify(credentials));
  await connection.readMessage();
  return connection;
}
