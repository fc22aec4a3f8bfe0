import {
  createScopedStorage,
  decodeStoredValue,
  encodeStoredValue,
  type KeyValueStorage,
} from '@/shared/storage';

import { isEntryEmpty, type RecipeEntry, recipeEntrySchema } from '../model/recipe-entry';

const KEY_PREFIX = 'recipe/';

export type EntriesById = ReadonlyMap<string, RecipeEntry>;

export async function readEntries(
  userStorage: KeyValueStorage,
): Promise<{ entries: EntriesById; damagedIds: string[] }> {
  const storage = createScopedStorage(userStorage, KEY_PREFIX);
  const ids = [...(await storage.getAllKeys())];
  const readPair = async (id: string): Promise<[string, string | null]> => [
    id,
    await storage.getItem(id).catch(() => null),
  ];
  // On Android, one unreadable row fails the whole batch.
  const pairs = await storage.multiGet(ids).catch(() => Promise.all(ids.map(readPair)));

  const entries = new Map<string, RecipeEntry>();
  const damagedIds: string[] = [];
  for (const [id, text] of pairs) {
    const entry = decodeStoredValue(text, recipeEntrySchema);
    if (entry) entries.set(id, entry);
    else damagedIds.push(id);
  }
  return { entries, damagedIds };
}

export async function removeEntries(userStorage: KeyValueStorage, ids: string[]): Promise<void> {
  await createScopedStorage(userStorage, KEY_PREFIX).multiRemove(ids);
}

export async function writeEntries(
  userStorage: KeyValueStorage,
  entries: [string, RecipeEntry][],
): Promise<void> {
  const pairs = entries
    .filter(([, entry]) => !isEntryEmpty(entry))
    .map(([id, entry]): [string, string] => [id, encodeStoredValue(entry)]);
  const emptyIds = entries.filter(([, entry]) => isEntryEmpty(entry)).map(([id]) => id);
  // Both are queued at once, so that a later write cannot come between them.
  await Promise.all([
    createScopedStorage(userStorage, KEY_PREFIX).multiSet(pairs),
    removeEntries(userStorage, emptyIds),
  ]);
}
