import type { Server } from 'node:net';

export function getListeningPort(server: Server): number {
  const address = server.address();
  if (address === null || typeof address === 'string') {
    throw new Error(`expected a TCP address, received ${address}`);
  }
  return address.port;
}
