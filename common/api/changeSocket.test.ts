import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { connectChangeSocket } from './changeSocket';

function createConnection() {
  const sockets = [];
  vi.stubGlobal('WebSocket', function createMockSocket(url) {
    sockets.push({ url, send: vi.fn(), close: vi.fn() });
    return sockets.at(-1);
  });
  const onChange = vi.fn();
  const disconnect = connectChangeSocket({
    serverUrl: 'https://dishbell.example',
    credentials: { type: 'staff', token: 'token-1' },
    tags: ['Orders', 'Menu'],
    onChange,
  });
  return { sockets, onChange, disconnect };
}

beforeEach(() => {
  vi.useFakeTimers();
  vi.spyOn(Math, 'random').mockReturnValue(0);
});

afterEach(() => {
  vi.clearAllTimers();
});

it('sends the token in the first message and not in the URL', () => {
  const { sockets } = createConnection();

  sockets[0].onopen();

  expect(sockets[0].url).toBe('wss://dishbell.example/api/v1/changes');
  expect(sockets[0].send).toHaveBeenCalledWith('{"type":"staff","token":"token-1"}');
});

it('reports only the tags that the client knows', () => {
  const { sockets, onChange } = createConnection();

  sockets[0].onmessage({ data: '{"type":"change","tags":["Ledger","Orders"]}' });

  expect(onChange).toHaveBeenCalledWith(['Orders']);
});

it('reports every tag once a connection is ready', () => {
  const { sockets, onChange } = createConnection();

  sockets[0].onmessage({ data: '{"type":"ready","tags":[]}' });

  expect(onChange).toHaveBeenCalledWith(['Orders', 'Menu']);
});

it('doubles the reconnection delay after each failure', () => {
  const { sockets } = createConnection();
  sockets[0].onclose();
  vi.advanceTimersByTime(500);
  sockets[1].onclose();

  vi.advanceTimersByTime(999);
  expect(sockets).toHaveLength(2);
  vi.advanceTimersByTime(1);
  expect(sockets).toHaveLength(3);
});

it('reconnects when no heartbeat arrives for 60 s', () => {
  const { sockets } = createConnection();
  sockets[0].onmessage({ data: '{"type":"ready","tags":[]}' });

  vi.advanceTimersByTime(60_500);

  expect(sockets).toHaveLength(2);
});

it('does not reconnect after it is disconnected', () => {
  const { sockets, disconnect } = createConnection();
  sockets[0].onclose();

  disconnect();
  vi.advanceTimersByTime(60_000);

  expect(sockets).toHaveLength(1);
});
