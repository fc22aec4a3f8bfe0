import isDeepEqual from 'fast-deep-equal';
import type { z } from 'zod';

import { type Recipe, recipeSchema } from './recipe.ts';

/** The part of a recipe that an edit changes and an undo restores. */
export const recipeContentSchema = recipeSchema.omit({
  id: true,
  ownerId: true,
  status: true,
  originalId: true,
  originalVersion: true,
  draftVersion: true,
  messages: true,
  createdAt: true,
  updatedAt: true,
});
export type RecipeContent = z.infer<typeof recipeContentSchema>;

const CONTENT_KEYS = recipeContentSchema.keyof().options;

export function getRecipeContent(recipe: Recipe): RecipeContent {
  return Object.fromEntries(CONTENT_KEYS.map((key) => [key, recipe[key]])) as RecipeContent;
}

export function hasSameContent(left: RecipeContent, right: RecipeContent): boolean {
  return CONTENT_KEYS.every((key) => isDeepEqual(left[key], right[key]));
}
