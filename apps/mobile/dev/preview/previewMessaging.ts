import type { AppServices } from '../../src/services';
import type { FakeDevice } from '../fakes/device';

export function createPreviewMessaging(
  _device: FakeDevice,
  { push, socket }: AppServices,
): Pick<AppServices, 'push' | 'socket'> {
  return { push, socket };
}
