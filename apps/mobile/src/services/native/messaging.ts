import type { AppServices } from '..';
import { createPushService } from '../push';
import { createSocketService } from '../socket';
import type { KeyValueStorage } from '../storage';
import { createNotifeePresenter } from './notifeePresenter';

/** Call once, while the entry point loads: it registers Notifee's only background handler. */
export function createNativeMessaging(
  baseUrl: string,
  keyValueStorage: KeyValueStorage,
): Pick<AppServices, 'push' | 'socket'> {
  const socket = createSocketService(baseUrl);
  return { socket, push: createPushService(socket, keyValueStorage, createNotifeePresenter()) };
}
