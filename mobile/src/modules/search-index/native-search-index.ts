import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import type { IndexChange } from './index-change';
import { publishToShortcuts } from './publish-to-shortcuts';
import { publishToSpotlight } from './publish-to-spotlight';
import type { SearchEntry, SearchIndex } from './search-index';
import { createSerialQueue } from './serial-queue';

/** Neither platform returns whole entries, so the adapter records what it has published. */
const PUBLISHED_ENTRIES_KEY = 'device/search-index/v1';

/** Keeps the work of republishing out of the app's startup. */
const REPUBLISH_DELAY_MS = 5000;

function publishChange(change: IndexChange): Promise<void> {
  return Platform.OS === 'ios' ? publishToSpotlight(change) : publishToShortcuts(change);
}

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
  await publishChange({ upserted, removedIds, entries });
  // Recorded last, so that the caller's next comparison with `list()` retries a failed change.
  await AsyncStorage.setItem(PUBLISHED_ENTRIES_KEY, JSON.stringify(entries));
}

/** The system can lose its index, and a backup restores Siri's recipe names without our record. */
async function republishEntries(): Promise<void> {
  const entries = await readPublishedEntries();
  await publishChange({ upserted: entries, removedIds: [], entries });
}

export function createNativeSearchIndex(): SearchIndex {
  const runSerially = createSerialQueue();
  setTimeout(() => {
    runSerially(republishEntries).catch((error: unknown) => {
      console.warn('Republishing the search index failed and is retried at the next launch', error);
    });
  }, REPUBLISH_DELAY_MS);

  return {
    upsert: (entries) => runSerially(() => applyChange(entries, [])),
    remove: (recipeIds) => runSerially(() => applyChange([], recipeIds)),
    list: () => runSerially(readPublishedEntries),
  };
}
