import { createSocketService } from './socket';

function connectSocket() {
  const connections = [];
  global.WebSocket = class {
    static OPEN = 1;
    readyState = 1;
    sentEvents = [];
    close = jest.fn();
    send = frame => this.sentEvents.push(JSON.parse(frame));
    emitEvent = event => this.onmessage({ data: JSON.stringify(event) });
    constructor(url) {
      this.url = url;
      connections.push(this);
    }
  };
  const socket = createSocketService('https://dorobar.test');
  const onUnauthenticated = jest.fn();
  socket.connect('secret', onUnauthenticated);
  connections[0].onopen();
  connections[0].emitEvent({ type: 'ready' });
  return { socket, connections, onUnauthenticated };
}

beforeEach(() => jest.spyOn(Math, 'random').mockReturnValue(1));
afterEach(() => Math.random.mockRestore());

it('sends the token in the first frame and not in the URL', () => {
  const { connections } = connectSocket();

  expect(connections[0].url).toBe('wss://dorobar.test/ws');
  expect(connections[0].sentEvents).toEqual([{ type: 'authenticate', token: 'secret' }]);
});

it('keeps a connection that answers its ping', () => {
  const { connections } = connectSocket();

  jest.advanceTimersByTime(25_000);
  connections[0].emitEvent({ type: 'pong' });
  jest.advanceTimersByTime(24_000);

  expect(connections[0].sentEvents.at(-1)).toEqual({ type: 'ping' });
  expect(connections).toHaveLength(1);
});

it('replaces a connection that does not answer its ping', () => {
  const { connections } = connectSocket();

  jest.advanceTimersByTime(41_000);

  expect(connections[0].close).toHaveBeenCalled();
  expect(connections).toHaveLength(2);
});

it('doubles the reconnection delay up to 30 seconds', () => {
  const { connections } = connectSocket();

  const delaysMs = Array.from({ length: 7 }, () => {
    const closedAt = Date.now();
    connections.at(-1).onclose({ code: 1006 });
    jest.advanceTimersToNextTimer();
    return Date.now() - closedAt;
  });

  expect(delaysMs).toEqual([1_000, 2_000, 4_000, 8_000, 16_000, 30_000, 30_000]);
});

it('ends the backoff when connect is called', () => {
  const { socket, connections, onUnauthenticated } = connectSocket();
  connections[0].onclose({ code: 1006 });

  socket.connect('secret', onUnauthenticated);
  expect(connections).toHaveLength(2);
  jest.advanceTimersByTime(5_000);

  expect(connections).toHaveLength(2);
});

it.each([1001, 1006, 1008, 1011, 1013])('keeps the session after close code %d', code => {
  const { connections, onUnauthenticated } = connectSocket();

  connections[0].onclose({ code });
  jest.advanceTimersByTime(1_000);

  expect(onUnauthenticated).not.toHaveBeenCalled();
  expect(connections).toHaveLength(2);
});

it('reports close code 4401 and stops reconnecting', () => {
  const { connections, onUnauthenticated } = connectSocket();

  connections[0].onclose({ code: 4401 });
  jest.advanceTimersByTime(60_000);

  expect(onUnauthenticated).toHaveBeenCalledTimes(1);
  expect(connections).toHaveLength(1);
});

it('stays closed after disconnect', () => {
  const { socket, connections } = connectSocket();

  socket.disconnect();
  jest.advanceTimersByTime(60_000);

  expect(connections[0].close).toHaveBeenCalled();
  expect(connections).toHaveLength(1);
});
