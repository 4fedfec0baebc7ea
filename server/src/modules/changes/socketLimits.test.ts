import { EventEmitter } from 'node:events';
import { expect, it } from 'vitest';
import { createSocketLimiter, getClientAddress } from './socketLimits.js';

it('admits a socket again after an earlier one has closed', () => {
  const admitSocket = createSocketLimiter(1);
  const firstSocket = new EventEmitter();
  admitSocket('key-1', firstSocket);

  firstSocket.emit('close');

  expect(admitSocket('key-1', new EventEmitter())).toBe(true);
});

it('counts each key separately', () => {
  const admitSocket = createSocketLimiter(1);
  admitSocket('key-1', new EventEmitter());

  expect(admitSocket('key-2', new EventEmitter())).toBe(true);
});

it.each([
  [0, '127.0.0.1'],
  [1, '192.0.2.2'],
  [2, '192.0.2.1'],
  [3, '192.0.2.1'],
])('takes the address behind %i trusted proxies to be %s', (trustedProxyCount, expectedAddress) => {
  const request = { headers: { 'x-forwarded-for': '192.0.2.1, 192.0.2.2' }, socket: { remoteAddress: '127.0.0.1' } };

  expect(getClientAddress(request, trustedProxyCount)).toBe(expectedAddress);
});
