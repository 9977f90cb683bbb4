import type { AppServices } from '../../src/services';
import type { FakeDevice } from './device';

export function createFakeMessaging(device: FakeDevice): Pick<AppServices, 'push' | 'socket'> {
  return {
    socket: { subscribe: () => () => undefined },
    push: {
      register: async () => 'fake-push-token',
      onMessage: () => () => undefined,
      show: async ({ title, body }) =>
        device.recordEvent({ kind: 'notification', detail: `${title}: ${body}` }),
    },
  };
}
