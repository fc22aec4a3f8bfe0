import type { Recipe } from '@tamarindo/core';
import { z } from 'zod';

const pendingChangeSchema = z.object({
  /** Orders the outbox. */
  sequence: z.number(),
  changedAt: z.string(),
  replacesDraftId: z.string().optional(),
  /** Set on a change to a draft, which must not apply if another phone has saved that draft since. */
  draftOnly: z.boolean().optional(),
});
export type PendingChange = z.infer<typeof pendingChangeSchema>;

/** Recipes are validated before they are stored. Doing it again in full would slow every launch. */
function hasRecipeShape(value: unknown): boolean {
  const recipe = value as Partial<Recipe> | null;
  return (
    typeof recipe?.title === 'string' &&
    [recipe.ingredients, recipe.steps, recipe.messages, recipe.cover?.ingredients].every(
      Array.isArray,
    )
  );
}

/** A recipe and its outbox record share one storage key, so that no crash can separate them. */
export const recipeEntrySchema = z.object({
  /** Null once the recipe is deleted. */
  recipe: z.custom<Recipe>(hasRecipeShape).nullable(),
  /** Null once the server has the change. */
  pendingChange: pendingChangeSchema.nullable(),
});
export type RecipeEntry = z.infer<typeof recipeEntrySchema>;

/** An entry whose deletion the server knows of has nothing left to store. */
export function isEntryEmpty(entry: RecipeEntry): boolean {
  return entry.recipe === null && entry.pendingChange === null;
}
