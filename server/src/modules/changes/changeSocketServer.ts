import { once } from 'node:events';
import type { Server } from 'node:http';
import type { Duplex } from 'node:stream';
import { WebSocketServer } from 'ws';
import type { AppContext } from '../../context.js';
import { API_BASE_PATH } from '../../http/apiRouter.js';
import { createChangeBroker } from './changeBroker.js';
import { CLOSE_CODES, handleChangeConnection } from './changeConnection.js';
import { startChangeListener } from './changeListener.js';
import {
  createSocketLimiter,
  getClientAddress,
  MAX_SOCKETS_PER_ADDRESS,
  MAX_SOCKETS_PER_TOKEN,
} from './socketLimits.js';

export const CHANGE_SOCKET_PATH = `${API_BASE_PATH}/changes`;
const MAX_MESSAGE_BYTES = 1024;
const CLOSE_TIMEOUT_MS = 1000;

export interface ChangeSocketServer {
  /** Closes every socket with code 1001, after which clients reconnect to another process. */
  stop(): Promise<void>;
}

function refuseUpgrade(stream: Duplex): void {
  // Node removes its own error listener from an upgraded connection.
  stream.on('error', () => stream.destroy());
  stream.end('HTTP/1.1 429 Too Many Requests\r\nConnection: close\r\nContent-Length: 0\r\n\r\n', () =>
    stream.destroy(),
  );
}

export async function startChangeSocketServer(context: AppContext, httpServer: Server): Promise<ChangeSocketServer> {
  const broker = createChangeBroker();
  const listener = await startChangeListener(context, {
    onChange: (event) => broker.dispatchEvent(event),
    onListening: () => broker.invalidateAllTags(),
  });
  const socketServer = new WebSocketServer({ noServer: true, path: CHANGE_SOCKET_PATH, maxPayload: MAX_MESSAGE_BYTES });
  const admitByAddress = createSocketLimiter(MAX_SOCKETS_PER_ADDRESS);
  const admitByToken = createSocketLimiter(MAX_SOCKETS_PER_TOKEN);
  httpServer.on('upgrade', (request, stream, head) => {
    if (!admitByAddress(getClientAddress(request, context.configuration.trustedProxyCount), stream)) {
      refuseUpgrade(stream);
      return;
    }
    socketServer.handleUpgrade(request, stream, head, (socket) =>
      handleChangeConnection(context, broker, admitByToken, socket),
    );
  });
  return {
    async stop() {
      const closeEvent = once(socketServer, 'close');
      const timeout = setTimeout(() => socketServer.clients.forEach((socket) => socket.terminate()), CLOSE_TIMEOUT_MS);
      socketServer.close();
      socketServer.clients.forEach((socket) => socket.close(CLOSE_CODES.goingAway));
      await Promise.all([closeEvent, listener.stop()]);
      clearTimeout(timeout);
    },
  };
}
