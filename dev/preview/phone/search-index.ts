import { createStore, delMany, setMany, values } from 'idb-keyval';

import type { SearchEntry, SearchIndex } from '@/modules/search-index/search-index';

const entryStore = createStore('phone-search', 'entries');

export const browserSearchIndex: SearchIndex = {
  upsert: (entries) =>
    setMany(
      entries.map((entry) => [entry.recipeId, entry]),
      entryStore,
    ),
  remove: (recipeIds) => delMany(recipeIds, entryStore),
  list: () => values<SearchEntry>(entryStore),
};
