import { createStore, delMany, get, getMany, keys, set, setMany } from 'idb-keyval';

import type { PictureFiles } from '@/modules/picture-files/picture-files';
import type { TokenVault } from '@/modules/token-vault/token-vault';
import type { KeyValueStorage } from '@/shared/storage';

const TOKEN_KEY = 'session-token';
const valueStore = createStore('app-storage', 'values');
const pictureStore = createStore('app-pictures', 'pictures');

/** IndexedDB, because AsyncStorage's browser version is capped at localStorage's 5 MB. */
export const browserStorage: KeyValueStorage = {
  getItem: async (key) => (await get(key, valueStore)) ?? null,
  getAllKeys: () => keys<string>(valueStore),
  async multiGet(storageKeys) {
    const values = await getMany(storageKeys, valueStore);
    return storageKeys.map((key, index) => [key, values[index] ?? null]);
  },
  multiSet: (pairs) => setMany(pairs, valueStore),
  multiRemove: (storageKeys) => delMany(storageKeys, valueStore),
};

export const browserTokenVault: TokenVault = {
  read: async () => localStorage.getItem(TOKEN_KEY),
  write: async (token) => localStorage.setItem(TOKEN_KEY, token),
  clear: async () => localStorage.removeItem(TOKEN_KEY),
};

export const browserPictureFiles: PictureFiles = {
  async findUri(pictureId) {
    const blob = await get<Blob>(pictureId, pictureStore);
    return blob ? URL.createObjectURL(blob) : null;
  },
  async download(pictureId, { url, headers }) {
    const response = await fetch(url, { headers });
    if (!response.ok) throw new Error(`GET ${url} answered ${response.status}`);
    const blob = await response.blob();
    await set(pictureId, blob, pictureStore);
    return URL.createObjectURL(blob);
  },
  listIds: () => keys<string>(pictureStore),
  remove: (pictureIds) => delMany(pictureIds, pictureStore),
};
