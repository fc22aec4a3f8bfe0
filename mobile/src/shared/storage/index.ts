export {
  clearStorage,
  createScopedStorage,
  type KeyValueStorage,
  type StorageClient,
} from './key-value-storage';
export { createPersistedStore, type PersistedStore, type ReadonlyStore } from './persisted-store';
export { getDeviceStorage, getUserStorage, setRootStorage } from './root-storage';
export { decodeStoredValue, encodeStoredValue } from './stored-value';
