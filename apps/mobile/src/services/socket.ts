import type { ClientEvent, ServerEvent } from '@dorobar/shared/api';
import type { Unsubscribe } from './device';

/** The app's single WebSocket. */
export interface SocketService {
  /**
   * Replaces any current connection at once, then reconnects with backoff until disconnect is
   * called or the server refuses token, which calls onUnauthenticated.
   */
  connect(token: string, onUnauthenticated: () => void): void;
  disconnect(): void;
  /** Drops event unless the connection is open. */
  send(event: ClientEvent): void;
  subscribe(listener: (event: ServerEvent) => void): Unsubscribe;
}

const UNAUTHENTICATED_CLOSE_CODE = 4401;
const PING_DELAY_MS = 25_000;
const RESPONSE_TIMEOUT_MS = 15_000;
const FIRST_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 30_000;

export function createSocketService(baseUrl: string): SocketService {
  const url = `${baseUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/ws`;
  const listeners = new Set<(event: ServerEvent) => void>();
  let connection: WebSocket | undefined;
  /** The one pending step: the next ping, the response timeout or the next connection attempt. */
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleStep(step: () => void, delayMs: number) {
    clearTimeout(timer);
    timer = setTimeout(step, delayMs);
  }

  function send(event: ClientEvent) {
    if (connection?.readyState === WebSocket.OPEN) {
      connection.send(JSON.stringify(event));
    }
  }

  function disconnect() {
    clearTimeout(timer);
    if (connection) {
      connection.onopen = connection.onmessage = connection.onclose = null;
      connection.close();
      connection = undefined;
    }
  }

  function connect(token: string, onUnauthenticated: () => void) {
    let failureCount = 0;

    function openConnection() {
      disconnect();
      scheduleStep(scheduleReconnection, RESPONSE_TIMEOUT_MS);
      connection = new WebSocket(url);
      connection.onopen = () => send({ type: 'authenticate', token });
      connection.onmessage = ({ data }) => handleEvent(JSON.parse(data));
      connection.onclose = ({ code }) => {
        if (code === UNAUTHENTICATED_CLOSE_CODE) {
          disconnect();
          onUnauthenticated();
        } else {
          scheduleReconnection();
        }
      };
    }

    function handleEvent(event: ServerEvent) {
      // Only a pong resets the backoff: a server can also fail right after ready.
      if (event.type === 'pong') {
        failureCount = 0;
      }
      scheduleStep(sendPing, PING_DELAY_MS);
      listeners.forEach(listener => listener(event));
    }

    function sendPing() {
      send({ type: 'ping' });
      scheduleStep(scheduleReconnection, RESPONSE_TIMEOUT_MS);
    }

    function scheduleReconnection() {
      disconnect();
      scheduleStep(openConnection, getReconnectDelayMs(failureCount++));
    }

    openConnection();
  }

  return {
    connect,
    disconnect,
    send,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

/** The jitter spreads the reconnections that follow a server restart. */
function getReconnectDelayMs(failureCount: number) {
  const backoffMs = Math.min(FIRST_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  return (backoffMs * (1 + Math.random())) / 2;
}
