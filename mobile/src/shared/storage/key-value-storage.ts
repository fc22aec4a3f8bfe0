import { AppError } from '../api/app-error';

/** The part of AsyncStorage that the app uses. Writes apply in the order that they are called. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(pairs: [string, string][]): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
}

/** State that loads from a storage, and writes to it until it is closed. */
export interface StorageClient {
  open(storage: KeyValueStorage): Promise<void>;
  close(): void;
}

/** Returns a view of `storage` that holds only the keys under `prefix`, without the prefix. */
export function createScopedStorage(storage: KeyValueStorage, prefix: string): KeyValueStorage {
  const addPrefix = (key: string): string => prefix + key;
  const removePrefix = (key: string): string => key.slice(prefix.length);
  return {
    getItem: (key) => storage.getItem(addPrefix(key)),
    async getAllKeys() {
      const keys = await storage.getAllKeys();
      return keys.filter((key) => key.startsWith(prefix)).map(removePrefix);
    },
    async multiGet(keys) {
      const pairs = await storage.multiGet(keys.map(addPrefix));
      return pairs.map(([key, value]) => [removePrefix(key), value]);
    },
    async multiSet(pairs) {
      // AsyncStorage refuses an empty list.
      if (pairs.length === 0) return;
      await storage
        .multiSet(pairs.map(([key, value]) => [addPrefix(key), value]))
        .catch((cause) => {
          throw new AppError('storage_failed', { cause });
        });
    },
    async multiRemove(keys) {
      if (keys.length > 0) await storage.multiRemove(keys.map(addPrefix));
    },
  };
}

export async function clearStorage(storage: KeyValueStorage): Promise<void> {
  await storage.multiRemove([...(await storage.getAllKeys())]);
}
