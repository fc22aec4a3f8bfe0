import type { Recipe } from '@tamarindo/core';

import type { SearchEntry, SearchIndex } from '@/modules/search-index/search-index';

const MAIN_INGREDIENT_COUNT = 5;

/** The main ingredients are the heaviest ones, water aside. */
function buildSearchEntry({ id, title, ingredients, updatedAt }: Recipe): SearchEntry {
  const mainIngredients = ingredients
    .filter(({ food }) => food !== 'water')
    .sort((left, right) => (right.grams ?? 0) - (left.grams ?? 0))
    .slice(0, MAIN_INGREDIENT_COUNT)
    .map(({ name }) => name);
  return { recipeId: id, title, mainIngredients, updatedAt };
}

/** Makes `searchIndex` hold exactly the saved ones of `recipes`, writing only what differs. */
export async function indexRecipes(searchIndex: SearchIndex, recipes: Recipe[]): Promise<void> {
  const indexedEntries = await searchIndex.list();
  const indexedVersions = new Map(indexedEntries.map((entry) => [entry.recipeId, entry.updatedAt]));
  const savedRecipes = recipes.filter(({ status }) => status === 'saved');
  const savedIds = new Set(savedRecipes.map(({ id }) => id));

  const staleIds = [...indexedVersions.keys()].filter((id) => !savedIds.has(id));
  if (staleIds.length > 0) await searchIndex.remove(staleIds);

  const changedRecipes = savedRecipes.filter(
    ({ id, updatedAt }) => indexedVersions.get(id) !== updatedAt,
  );
  if (changedRecipes.length > 0) await searchIndex.upsert(changedRecipes.map(buildSearchEntry));
}
