import type { SocketCredentials, SocketMessage } from './changeSocket.generated';
import { API_BASE_PATH } from './httpClient';

const MIN_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 15_000;
const CONNECT_TIMEOUT_MS = 15_000;
// The server sends a heartbeat every 25 s.
const IDLE_TIMEOUT_MS = 60_000;

export type { SocketCredentials };

type ResourceTag = SocketMessage['tags'][number];

interface ChangeSocketOptions<Tag extends ResourceTag> {
  serverUrl: string;
  credentials: SocketCredentials;
  /** The cache tags that this client knows. */
  tags: readonly Tag[];
  /** Receives every tag after each connection, because changes made before it were not announced. */
  onChange(changedTags: Tag[]): void;
}

/** Keeps a WebSocket to the server open, and reports which resources changed. Returns a function that closes it. */
export function connectChangeSocket<Tag extends ResourceTag>({
  serverUrl,
  credentials,
  tags,
  onChange,
}: ChangeSocketOptions<Tag>): () => void {
  let socket: WebSocket;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function restartTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function closeSocket(): void {
    clearTimeout(timer);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }

  function scheduleReconnect(): void {
    closeSocket();
    const delayMs = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
    failureCount += 1;
    // Jitter spreads out the devices that reconnect after a server restart.
    restartTimer(openSocket, delayMs * (1 + Math.random()));
  }

  function handleMessage(message: SocketMessage): void {
    failureCount = 0;
    restartTimer(scheduleReconnect, IDLE_TIMEOUT_MS);
    const changedTags = tags.filter((tag) => message.type === 'ready' || message.tags.includes(tag));
    if (changedTags.length > 0) {
      onChange(changedTags);
    }
  }

  function openSocket(): void {
    socket = new WebSocket(`${serverUrl.replace(/^http/, 'ws')}${API_BASE_PATH}/changes`);
    socket.onopen = () => socket.send(JSON.stringify(credentials));
    socket.onmessage = (event) => handleMessage(JSON.parse(event.data));
    socket.onclose = scheduleReconnect;
    restartTimer(scheduleReconnect, CONNECT_TIMEOUT_MS);
  }

  openSocket();
  return closeSocket;
}
