import type { ClientEvent, ServerEvent } from '@dorobar/shared/api';
import { createPushService, type NotificationPresenter } from '../../src/services/push';
import type { SocketService } from '../../src/services/socket';
import type { FakeDevice } from './device';
import { createMemoryStorage } from './storage';

interface FakeSocket extends SocketService {
  /** Set while the app is connected. */
  connection?: { token: string; onUnauthenticated: () => void };
  sentEvents: ClientEvent[];
  /** Delivers a scripted event as if the server had sent it. */
  emitEvent(event: ServerEvent): void;
}

/** A PushService and its socket, driven by socket.emitEvent. */
export function createFakeMessaging(device: FakeDevice) {
  const socket = createFakeSocket();
  const push = createPushService(socket, createMemoryStorage(), createFakePresenter(device));
  return { socket, push };
}

function createFakeSocket() {
  let listeners: ((event: ServerEvent) => void)[] = [];
  const socket: FakeSocket = {
    sentEvents: [],
    connect: (token, onUnauthenticated) => (socket.connection = { token, onUnauthenticated }),
    disconnect: () => (socket.connection = undefined),
    send: event => socket.sentEvents.push(event),
    emitEvent: event => listeners.forEach(listener => listener(event)),
    subscribe(listener) {
      listeners = [...listeners, listener];
      return () => void (listeners = listeners.filter(other => other !== listener));
    },
  };
  return socket;
}

/** Records each notification as a device event. The event log is append-only, so nothing is dismissed. */
export function createFakePresenter(device: FakeDevice): NotificationPresenter {
  let pressListener: ((url: string) => void) | undefined;
  return {
    requestPermission: async () => undefined,
    show: async ({ title, body, url }) =>
      device.recordEvent({
        kind: 'notification',
        detail: `${title}: ${body}`,
        onPress: () => pressListener?.(url),
      }),
    dismissThread: async () => undefined,
    dismissAll: async () => undefined,
    onPress(listener) {
      pressListener = listener;
      return () => void (pressListener = undefined);
    },
  };
}
