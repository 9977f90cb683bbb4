import type { KeyValueStorage } from '../services/storage';

/** The number of responses kept per group. The least recently written one is dropped first. */
const groupCapacities = {
  businessStats: 5,
  config: 1,
  diary: 5,
  explore: 1,
  feeds: 6,
  leaderboards: 2,
  mapPins: 1,
  mapPlaces: 1,
  messages: 20,
  neighborhoods: 1,
  places: 50,
  profile: 5,
  reviews: 50,
  savedPlaceDetails: 100,
  savedPlaces: 5,
  threads: 25,
};

type CacheGroup = keyof typeof groupCapacities;

export interface CacheAddress {
  group: CacheGroup;
  /** Not needed in a group that holds one response. */
  key?: string;
}

export type OfflineCache = ReturnType<typeof createOfflineCache>;

/** Raise the version when a cached response changes shape. */
const KEY_PREFIX = 'cache:1';

/** Stores each response under its own storage key, apart from the drafts and the queue. */
export function createOfflineCache(storage: KeyValueStorage) {
  let pendingChanges = Promise.resolve();
  let clearCount = 0;

  /** Runs changes one at a time. A failed change only leaves the cache incomplete. */
  function enqueueChange(change: () => Promise<void>) {
    pendingChanges = pendingChanges.then(change).catch(() => undefined);
    return pendingChanges;
  }

  /** Returns undefined for a missing or unreadable value. */
  async function readJson(storageKey: string): Promise<unknown> {
    try {
      return JSON.parse((await storage.getItem(storageKey)) ?? '');
    } catch {
      return undefined;
    }
  }

  /** Replaces the group's list of storage keys and deletes the values that are no longer on it. */
  async function updateIndex(group: CacheGroup, update: (storageKeys: string[]) => string[]) {
    const indexKey = `${KEY_PREFIX}:${group}`;
    const storedIndex = await readJson(indexKey);
    const previousKeys: string[] = Array.isArray(storedIndex) ? storedIndex : [];
    const keptKeys = update(previousKeys).slice(0, groupCapacities[group]);
    const droppedKeys = previousKeys.filter(storageKey => !keptKeys.includes(storageKey));
    await Promise.all(droppedKeys.map(storageKey => storage.removeItem(storageKey)));
    await storage.setItem(indexKey, JSON.stringify(keptKeys));
  }

  function openEntry({ group, key = '' }: CacheAddress) {
    const entryKey = `${KEY_PREFIX}:${group}:${key}`;
    const initialClearCount = clearCount;
    const excludeEntry = (storageKeys: string[]) =>
      storageKeys.filter(storageKey => storageKey !== entryKey);
    return {
      read: () => pendingChanges.then(() => readJson(entryKey)),
      remove: () => enqueueChange(() => updateIndex(group, excludeEntry)),
      write: (data: unknown) =>
        enqueueChange(async () => {
          // A response that arrives after sign-out belongs to the previous account.
          if (clearCount === initialClearCount) {
            await updateIndex(group, storageKeys => [entryKey, ...excludeEntry(storageKeys)]);
            await storage.setItem(entryKey, JSON.stringify(data));
          }
        }),
    };
  }

  function clear() {
    clearCount += 1;
    const groups = Object.keys(groupCapacities) as CacheGroup[];
    return enqueueChange(async () => {
      await Promise.all(groups.map(group => updateIndex(group, () => [])));
    });
  }

  return { openEntry, clear };
}
