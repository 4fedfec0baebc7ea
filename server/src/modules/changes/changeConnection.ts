import { WebSocket } from 'ws';
import type { AppContext } from '../../context.js';
import type { ResourceTag } from '../../domain/resourceTags.js';
import type { ChangeBroker } from './changeBroker.js';
import { findChangeScope, parseCredentials, type ChangeScope } from './changeScope.js';
import type { SocketCredentials, SocketMessage } from './changes.schemas.js';
import type { AdmitSocket } from './socketLimits.js';

const AUTHENTICATION_TIMEOUT_MS = 10_000;
const HEARTBEAT_INTERVAL_MS = 25_000;

export const CLOSE_CODES = {
  goingAway: 1001,
  internalError: 1011,
  unauthenticated: 4401,
  timeout: 4408,
  tooManySockets: 4429,
};

/**
 * Serves one socket. The client's first message holds its credentials. The server sends `ready`, and then
 * `change` and `heartbeat` messages. They carry resource tags only; clients read the data through the HTTP API.
 */
export function handleChangeConnection(
  context: AppContext,
  broker: ChangeBroker,
  admitByToken: AdmitSocket,
  socket: WebSocket,
): void {
  function sendMessage(type: SocketMessage['type'], tags: readonly ResourceTag[] = []): void {
    const message: SocketMessage = { type, tags: [...tags] };
    socket.send(JSON.stringify(message));
  }

  function runTask(taskName: string, task: () => Promise<void>): void {
    context.backgroundTasks.run(taskName, () =>
      task().catch((error: unknown) => {
        socket.close(CLOSE_CODES.internalError);
        throw error;
      }),
    );
  }

  /** Checks the credentials again, so that a revoked token loses its socket. */
  async function sendHeartbeat(credentials: SocketCredentials, scope: ChangeScope): Promise<void> {
    socket.ping();
    if ((await findChangeScope(context, credentials))?.storeId === scope.storeId) {
      sendMessage('heartbeat');
    } else {
      socket.close(CLOSE_CODES.unauthenticated);
    }
  }

  function startHeartbeat(credentials: SocketCredentials, scope: ChangeScope): void {
    let isPongOutstanding = false;
    const interval = setInterval(() => {
      if (isPongOutstanding) {
        socket.terminate();
        return;
      }
      isPongOutstanding = true;
      runTask('sendHeartbeat', () => sendHeartbeat(credentials, scope));
    }, HEARTBEAT_INTERVAL_MS);
    socket.on('pong', () => (isPongOutstanding = false));
    socket.on('close', () => clearInterval(interval));
  }

  async function authenticateSocket(credentials: SocketCredentials | undefined): Promise<void> {
    const scope = credentials && (await findChangeScope(context, credentials));
    if (socket.readyState !== WebSocket.OPEN) {
      return;
    }
    if (!scope) {
      socket.close(CLOSE_CODES.unauthenticated);
    } else if (!admitByToken(credentials.token, socket)) {
      socket.close(CLOSE_CODES.tooManySockets);
    } else {
      const unsubscribe = broker.subscribe(scope, (tags) => sendMessage('change', tags));
      socket.on('close', unsubscribe);
      startHeartbeat(credentials, scope);
      sendMessage('ready');
    }
  }

  const authenticationTimeout = setTimeout(() => socket.close(CLOSE_CODES.timeout), AUTHENTICATION_TIMEOUT_MS);
  socket.on('close', () => clearTimeout(authenticationTimeout));
  socket.on('error', (error) => context.logger.debug({ err: error }, 'change socket failed'));
  socket.once('message', (data: Buffer) => {
    clearTimeout(authenticationTimeout);
    runTask('authenticateSocket', () => authenticateSocket(parseCredentials(data.toString())));
  });
}
