import { type KeyValueStorage } from '../../adapters/KeyValueStorage';
import { getUserStorageKey, readStoredJson } from './storage';

/** One account's copy of server data. It can be rebuilt, so a storage failure is a cache miss. */
export interface DeviceCache {
  read<Data>(key: string): Promise<Data | undefined>;
  write(key: string, data: unknown, isPinned?: boolean): Promise<void>;
  /** Deletes every entry and ignores later writes. */
  clear(): Promise<void>;
}

/** Repeats its key, so that a value that the cache did not write there reads as a miss. */
interface StoredEntry<Data> {
  key: string;
  data: Data;
}

interface IndexEntry {
  key: string;
  length: number;
  isPinned: boolean;
}

// Android's AsyncStorage holds 6 MB in total and about 2 MB an entry; drafts and the job queue need the rest.
export const MAX_CACHE_LENGTH = 2_500_000;
export const MAX_ENTRY_LENGTH = 900_000;

export function createDeviceCache(storage: KeyValueStorage, uid: string): DeviceCache {
  const prefix = getUserStorageKey('cache', uid);
  const indexKey = `${prefix}#index`;
  const pendingData = new Map<string, unknown>();
  let lastOperation: Promise<void> = Promise.resolve();
  let isCleared = false;

  function enqueueOperation(operation: () => Promise<void>): Promise<void> {
    lastOperation = lastOperation.then(operation).catch(() => undefined);
    return lastOperation;
  }

  /** Makes `entry` the newest in the index and evicts the oldest unpinned entries that no longer fit. */
  async function reserveEntry(entry: IndexEntry): Promise<void> {
    const storedIndex = await readStoredJson<IndexEntry[]>(storage, indexKey);
    const olderEntries = Array.isArray(storedIndex) ? storedIndex.filter(({ key }) => key !== entry.key) : [];
    let totalLength = olderEntries.reduce((sum, { length }) => sum + length, entry.length);
    const keptEntries: IndexEntry[] = [];
    for (const olderEntry of olderEntries) {
      if (olderEntry.isPinned || totalLength <= MAX_CACHE_LENGTH) {
        keptEntries.push(olderEntry);
      } else {
        totalLength -= olderEntry.length;
        await storage.removeItem(prefix + olderEntry.key);
      }
    }
    await storage.setItem(indexKey, JSON.stringify([...keptEntries, entry]));
  }

  return {
    async read<Data>(key: string) {
      const entry = await readStoredJson<StoredEntry<Data> | null>(storage, prefix + key);
      return entry?.key === key ? entry.data : undefined;
    },

    write(key, data, isPinned = false) {
      pendingData.set(key, data);
      return enqueueOperation(async () => {
        // An earlier operation has already stored the newest data for `key`.
        if (isCleared || !pendingData.has(key)) return;
        const json = JSON.stringify({ key, data: pendingData.get(key) } satisfies StoredEntry<unknown>);
        pendingData.delete(key);
        if (json.length > MAX_ENTRY_LENGTH) return;
        await reserveEntry({ key, length: json.length, isPinned });
        await storage.setItem(prefix + key, json);
      });
    },

    clear() {
      isCleared = true;
      return enqueueOperation(async () => {
        const storageKeys = await storage.getAllKeys();
        await storage.multiRemove(storageKeys.filter((storageKey) => storageKey.startsWith(prefix)));
      });
    },
  };
}
