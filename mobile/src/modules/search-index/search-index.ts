export interface SearchEntry {
  recipeId: string;
  title: string;
  mainIngredients: string[];
  updatedAt: string;
}

/** The phone's own search, and the recipe names that its voice assistant knows. */
export interface SearchIndex {
  upsert(entries: SearchEntry[]): Promise<void>;
  remove(recipeIds: string[]): Promise<void>;
  /** Returns what is indexed now, including entries from earlier launches. */
  list(): Promise<SearchEntry[]>;
}
