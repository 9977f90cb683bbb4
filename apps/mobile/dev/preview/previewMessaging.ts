import type { AppServices } from '../../src/services';
import { createPushService } from '../../src/services/push';
import { createSocketService } from '../../src/services/socket';
import type { FakeDevice } from '../fakes/device';
import { createFakePresenter } from '../fakes/messaging';

/** The real socket and push logic, with the control panel in place of the notification tray. */
export function createPreviewMessaging(
  device: FakeDevice,
  { server, keyValueStorage }: AppServices,
): Pick<AppServices, 'push' | 'socket'> {
  const socket = createSocketService(server.baseUrl);
  return { socket, push: createPushService(socket, keyValueStorage, createFakePresenter(device)) };
}
