import { createScopedStorage, type KeyValueStorage } from './key-value-storage';

let rootStorage: KeyValueStorage | undefined;

export function setRootStorage(storage: KeyValueStorage): void {
  rootStorage = storage;
}

function getScope(prefix: string): KeyValueStorage {
  if (!rootStorage) throw new Error('Storage was used before launch()');
  return createScopedStorage(rootStorage, prefix);
}

/** Holds what outlives a sign-out, such as the theme. */
export function getDeviceStorage(): KeyValueStorage {
  return getScope('device/');
}

export function getUserStorage(userId: string): KeyValueStorage {
  return getScope(`user/${userId}/`);
}
