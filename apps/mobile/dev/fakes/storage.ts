import type { KeyValueStorage, TokenStorage } from '../../src/services/storage';

const TOKEN_KEY = 'keychain:token';

export function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async key => void values.delete(key),
  };
}

export function createFakeTokenStorage(storage: KeyValueStorage): TokenStorage {
  return {
    readToken: () => storage.getItem(TOKEN_KEY),
    writeToken: token => storage.setItem(TOKEN_KEY, token),
    deleteToken: () => storage.removeItem(TOKEN_KEY),
  };
}
