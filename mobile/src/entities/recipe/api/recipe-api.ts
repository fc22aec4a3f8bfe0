import {
  type Recipe,
  type RecipeChanges,
  recipeChangesSchema,
  recipeSchema,
} from '@tamarindo/core';

import type { ApiClient } from '@/shared/api';
import { hasErrorCode } from '@/shared/api/app-error';

import type { PendingChange } from '../model/recipe-entry';

/** Writes resolve to the server's version after the conflict rule: a recipe, or null when deleted. */
export interface RecipeApi {
  fetchChanges(cursor: string): Promise<RecipeChanges>;
  putRecipe(recipe: Recipe, change: PendingChange): Promise<Recipe | null>;
  deleteRecipe(recipeId: string, change: PendingChange): Promise<Recipe | null>;
}

export function createRecipeApi({ sendRequest }: ApiClient): RecipeApi {
  return {
    fetchChanges: (since) => sendRequest('/recipes', recipeChangesSchema, { params: { since } }),

    async putRecipe(recipe, { replacesDraftId, draftOnly }) {
      try {
        const data = { ...recipe, replacesDraftId, draftOnly };
        return await sendRequest(`/recipes/${recipe.id}`, recipeSchema, { method: 'PUT', data });
      } catch (error) {
        if (hasErrorCode(error, 'recipe_deleted')) return null;
        throw error;
      }
    },

    deleteRecipe: (recipeId, { changedAt, draftOnly }) =>
      sendRequest(`/recipes/${recipeId}`, recipeSchema.nullable(), {
        method: 'DELETE',
        params: { deletedAt: changedAt, draftOnly },
      }),
  };
}
