import type { EventEmitter } from 'node:events';
import type { IncomingMessage } from 'node:http';

// Both apply per server process. A refused client keeps polling, so it only learns of changes later.
export const MAX_SOCKETS_PER_ADDRESS = 1000;
export const MAX_SOCKETS_PER_TOKEN = 20;

/** Counts `socket` under `key` until it emits `close`. Returns false, and does not count it, if `key` is at the limit. */
export type AdmitSocket = (key: string, socket: EventEmitter) => boolean;

export function createSocketLimiter(maxSocketCount: number): AdmitSocket {
  const socketsByKey = new Map<string, Set<EventEmitter>>();
  return (key, socket) => {
    const sockets = socketsByKey.get(key) ?? new Set();
    if (sockets.size >= maxSocketCount) {
      return false;
    }
    socketsByKey.set(key, sockets.add(socket));
    socket.once('close', () => {
      sockets.delete(socket);
      if (sockets.size === 0) {
        socketsByKey.delete(key);
      }
    });
    return true;
  };
}

/** The equivalent of Express's `request.ip` for an upgrade request, which does not pass through Express. */
export function getClientAddress({ headers, socket }: IncomingMessage, trustedProxyCount: number): string {
  const forwardedAddresses = String(headers['x-forwarded-for'] ?? '').match(/[^,\s]+/g) ?? [];
  const [clientAddress] = [...forwardedAddresses, socket.remoteAddress].slice(-(trustedProxyCount + 1));
  return clientAddress ?? '';
}
