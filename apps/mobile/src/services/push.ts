import type { Notification } from '@dorobar/shared/api';
import type { Unsubscribe } from './device';

export interface PushService {
  /** Asks for the notification permission and returns this installation's push token. */
  register(): Promise<string>;
  onMessage(listener: (notification: Notification) => void): Unsubscribe;
  show(notification: Notification): Promise<void>;
}
