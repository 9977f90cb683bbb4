import { createStore } from '../../src/store/createStore';
import { connectivityChanged } from '../../src/store/slices/connectivity';
import type { TestEnvironment } from './environment';

/** Starts the store without screens. It follows the fake device's connectivity. */
export async function startStore({ services }: TestEnvironment) {
  const runtime = await createStore(services);
  services.connectivity.subscribe(isOnline =>
    runtime.store.dispatch(connectivityChanged(isOnline)),
  );
  return runtime;
}
