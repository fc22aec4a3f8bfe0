import { parseInstagramLink, type Recipe } from '@tamarindo/core';

/** Returns the recipe that was imported from the post at the canonical `postUrl`. */
export function findImportedRecipe(recipes: Recipe[], postUrl: string): Recipe | undefined {
  return recipes.find(({ sourceUrl, originalId }) => {
    if (!sourceUrl || originalId) return false;
    const link = parseInstagramLink(sourceUrl);
    return link.isValid && link.url === postUrl;
  });
}
