import { z } from 'zod';
import { useStore } from 'zustand';

import { createPersistedStore } from '@/shared/storage';

const MAX_REMEMBERED_RECIPES = 20;

const progressSchema = z.object({
  stepId: z.string().nullable(),
  /** Null means the recipe's own servings. */
  servings: z.number().nullable(),
  checkedIngredientIds: z.array(z.string()),
});
export type CookingProgress = z.infer<typeof progressSchema>;

const NO_PROGRESS: CookingProgress = { stepId: null, servings: null, checkedIngredientIds: [] };

/** Where the cook is in each recipe that they have started, most recent first. */
export const cookingStore = createPersistedStore(
  'cooking',
  z.object({ recipes: z.array(progressSchema.extend({ recipeId: z.string() })) }),
  { recipes: [] },
);

function getProgress(recipeId: string): CookingProgress {
  return (
    cookingStore.getState().recipes.find((progress) => progress.recipeId === recipeId) ??
    NO_PROGRESS
  );
}

function listOtherRecipes(recipeId: string): (CookingProgress & { recipeId: string })[] {
  return cookingStore.getState().recipes.filter((progress) => progress.recipeId !== recipeId);
}

export function useCookingProgress(recipeId: string): CookingProgress {
  return useStore(cookingStore, () => getProgress(recipeId));
}

export function updateCookingProgress(recipeId: string, changes: Partial<CookingProgress>): void {
  const recipes = [
    { ...getProgress(recipeId), ...changes, recipeId },
    ...listOtherRecipes(recipeId),
  ];
  void cookingStore.update({ recipes: recipes.slice(0, MAX_REMEMBERED_RECIPES) });
}

export function resetCookingProgress(recipeId: string): void {
  void cookingStore.update({ recipes: listOtherRecipes(recipeId) });
}
