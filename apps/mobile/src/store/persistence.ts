import { RehydrateError, rememberEnhancer } from 'redux-remember';
import type { KeyValueStorage } from '../services/storage';
import { persistedKeys } from './rootReducer';

type Migration = (sliceName: string, state: unknown) => unknown;

/** migrations[n] upgrades a slice from version n + 1. Append one when a stored shape changes. */
const migrations: Migration[] = [];

interface StoredSlice {
  version: number;
  state: unknown;
}

interface PersistenceCallbacks {
  onReadError: (error: Error) => void;
  onWriteError: () => void;
}

/** Stores each persisted slice under its own key, with its format version. */
export function createPersistenceEnhancer(
  storage: KeyValueStorage,
  callbacks: PersistenceCallbacks,
) {
  let hasReadFailed = false;
  const driver = {
    getItem: (key: string) => storage.getItem(key),
    // After a failed read the state is empty, and writing it would erase the stored queue.
    setItem: (key: string, value: string) =>
      hasReadFailed ? undefined : storage.setItem(key, value),
  };
  return rememberEnhancer(driver, persistedKeys, {
    prefix: 'state:',
    serialize: (state: unknown) => JSON.stringify({ version: migrations.length + 1, state }),
    unserialize: parseSlice,
    errorHandler: error => {
      if (error instanceof RehydrateError) {
        hasReadFailed = true;
        callbacks.onReadError(error);
      } else {
        callbacks.onWriteError();
      }
    },
  });
}

/** Returns undefined for corrupt JSON, so that only this slice returns to its initial state. */
function parseSlice(content: string, sliceName: string): unknown {
  let stored: StoredSlice | null;
  try {
    stored = JSON.parse(content);
  } catch {
    return undefined;
  }
  return stored
    ? migrations
        .slice(stored.version - 1)
        .reduce((state, migrate) => migrate(sliceName, state), stored.state)
    : undefined;
}
