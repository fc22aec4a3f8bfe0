import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import { publishToShortcuts } from './publish-to-shortcuts';
import { publishToSpotlight } from './publish-to-spotlight';
import type { SearchEntry, SearchIndex } from './search-index';
import { createSerialQueue } from './serial-queue';

/** Neither platform returns whole entries, so the adapter records what it has published. */
const PUBLISHED_ENTRIES_KEY = 'device/search-index/v1';

async function readPublishedEntries(): Promise<SearchEntry[]> {
  const json = await AsyncStorage.getItem(PUBLISHED_ENTRIES_KEY);
  return json ? (JSON.parse(json) as SearchEntry[]) : [];
}

async function applyChange(upserted: SearchEntry[], removedIds: string[]): Promise<void> {
  const changedIds = new Set([...upserted.map(({ recipeId }) => recipeId), ...removedIds]);
  if (changedIds.size === 0) return;

  const unchanged = (await readPublishedEntries()).filter(
    ({ recipeId }) => !changedIds.has(recipeId),
  );
  const entries = [...upserted, ...unchanged].sort(
    (first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt),
  );
  const publish = Platform.OS === 'ios' ? publishToSpotlight : publishToShortcuts;
  await publish({ upserted, removedIds, entries });
  // Recorded last, so that the caller's next comparison with `list()` retries a failed change.
  await AsyncStorage.setItem(PUBLISHED_ENTRIES_KEY, JSON.stringify(entries));
}

export function createNativeSearchIndex(): SearchIndex {
  const runSerially = createSerialQueue();
  return {
    upsert: (entries) => runSerially(() => applyChange(entries, [])),
    remove: (recipeIds) => runSerially(() => applyChange([], recipeIds)),
    list: () => runSerially(readPublishedEntries),
  };
}
