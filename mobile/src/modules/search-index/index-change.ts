import type { SearchEntry } from './search-index';

export interface IndexChange {
  upserted: SearchEntry[];
  removedIds: string[];
  /** The whole index after the change, most recently updated first. */
  entries: SearchEntry[];
}
