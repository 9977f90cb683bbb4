import type { User } from '@dorobar/shared/api';
import type { KeyValueStorage } from '../../src/services/storage';
import { createFakeApi, FakeFailure } from '../fakes/api';
import { createFakeDevice, type DeviceSettings } from '../fakes/device';
import { createFakeServices } from '../fakes/services';
import { createMemoryStorage } from '../fakes/storage';
import { buildNeighborhood, buildPage } from './fixtures';

export interface EnvironmentOptions {
  /** Starts signed in as this user. */
  user?: User;
  device?: Partial<DeviceSettings>;
  /** The storage of an earlier environment, to simulate a restart. */
  storage?: KeyValueStorage;
}

export type TestEnvironment = ReturnType<typeof createTestEnvironment>;

/** Creates a fake device and an API that answers the requests of the app's start. */
export function createTestEnvironment({
  user,
  device: settings,
  storage = createMemoryStorage(),
}: EnvironmentOptions = {}) {
  const api = createFakeApi();
  const device = createFakeDevice(settings);
  const services = createFakeServices(device, storage, {
    baseUrl: 'https://dorobar.test',
    adapter: api.adapter,
  });

  api.respond('get', '/coverage', { neighborhood: buildNeighborhood() });
  api.respond('get', '/places', { ...buildPage([]), radiusMeters: 10_000 });
  api.respond('get', '/popular-places', buildPage([]));
  api.respond('get', '/me', user ?? new FakeFailure(0));
  api.respond('get', '/me/saved-places', buildPage([]));
  api.respond('get', '/me/unread', { messageCount: 0 });

  if (user) {
    void services.tokenStorage.writeToken(`token-${user.id}`);
    void storage.setItem('state:session', JSON.stringify({ version: 1, state: { user } }));
  }
  return { api, device, services, storage };
}
