import type { Notification } from '@dorobar/shared/api';
import { v4 as generateUuid } from 'uuid';
import type { Unsubscribe } from './device';
import type { SocketService } from './socket';
import type { KeyValueStorage } from './storage';

/** The device's notification tray. */
export interface NotificationPresenter {
  /** Resolves whatever the answer. Without the permission, show displays nothing. */
  requestPermission(): Promise<void>;
  show(notification: Notification): Promise<void>;
  dismissThread(threadId: string): Promise<void>;
  dismissAll(): Promise<void>;
  /** Reports the url of each tapped notification, including the one that launched the app. */
  onPress(listener: (url: string) => void): Unsubscribe;
}

export interface PushService extends NotificationPresenter {
  /** Returns this installation's push token. Shows no prompt. */
  register(): Promise<string>;
  onMessage(listener: (notification: Notification) => void): Unsubscribe;
}

const TOKEN_KEY = 'push:token';

/** Receives notifications over the server's own socket, without a push vendor. */
export function createPushService(
  socket: SocketService,
  storage: KeyValueStorage,
  presenter: NotificationPresenter,
): PushService {
  return {
    ...presenter,

    async register() {
      const token = (await storage.getItem(TOKEN_KEY)) ?? generateUuid();
      await storage.setItem(TOKEN_KEY, token);
      return token;
    },

    onMessage(listener) {
      const receivedIds = new Set<string>();
      return socket.subscribe(({ notification }) => {
        if (!notification) {
          return;
        }
        if (!receivedIds.has(notification.id)) {
          receivedIds.add(notification.id);
          listener(notification);
        }
        // A duplicate is acknowledged too: it means that the first acknowledgement was lost.
        socket.send({ type: 'acknowledge', notificationId: notification.id });
      });
    },
  };
}
