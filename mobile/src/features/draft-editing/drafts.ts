import { hasSameContent, type Recipe, recipeSchema } from '@tamarindo/core';

import type { RecipeRepository } from '@/entities/recipe';

export function createBlankDraft(
  fields: Pick<Recipe, 'id' | 'ownerId' | 'title' | 'language'>,
): Recipe {
  const now = new Date().toISOString();
  return recipeSchema.parse({
    ...fields,
    origin: 'manual',
    status: 'draft',
    servings: 2,
    prepMin: 0,
    cookMin: 0,
    difficulty: 'easy',
    ingredients: [],
    steps: [],
    createdAt: now,
    updatedAt: now,
  });
}

/** Returns a draft that edits `recipe`, leaving `recipe` itself as it is until the draft is saved. */
export function createEditingCopy(recipe: Recipe, draftId: string): Recipe {
  return {
    ...recipe,
    id: draftId,
    status: 'draft',
    originalId: recipe.id,
    originalVersion: recipe.draftVersion,
  };
}

/** Returns the draft to open for a recipe: itself, the draft that already edits it, or a new copy. */
export function resolveDraft(
  repository: RecipeRepository,
  recipeId: string,
  generateId: () => string,
): Recipe | null {
  const recipe = repository.findRecipe(recipeId);
  if (recipe?.status !== 'saved') return recipe;
  return repository.listDraftsOf(recipeId)[0] ?? createEditingCopy(recipe, generateId());
}

/** Every draft has unsaved changes, except an unchanged copy of a saved recipe. */
export function hasUnsavedChanges(repository: RecipeRepository, draft: Recipe): boolean {
  const original = repository.findRecipe(draft.originalId);
  return original === null || !hasSameContent(original, draft);
}
