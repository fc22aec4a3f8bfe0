import type { Recipe } from '@tamarindo/core';
import { and, eq, lte } from 'drizzle-orm';

import { lockUser } from '../accounts/users.ts';
import type { Database } from '../database/database.ts';
import { clampToNow } from './client-time.ts';
import { findRecipeState, getRecipe } from './recipe-rows.ts';
import { recipes } from './tables.ts';
import { replaceWithTombstone } from './tombstones.ts';

/** Deletes a recipe and the older drafts that edit it. Returns the recipe when a later edit wins. */
export async function deleteRecipe(
  database: Database,
  deletion: { ownerId: string; id: string; deletedAt?: string; draftOnly?: boolean },
): Promise<Recipe | null> {
  const { ownerId, id, draftOnly } = deletion;

  return database.transaction(async (transaction) => {
    await lockUser(transaction, ownerId);
    const deletedAt = clampToNow(deletion.deletedAt);

    const stored = await findRecipeState(transaction, ownerId, id);
    if (stored && (stored.updatedAt > deletedAt || (draftOnly && stored.status === 'saved'))) {
      return getRecipe(transaction, ownerId, id);
    }

    const olderDrafts = await transaction
      .select({ id: recipes.id })
      .from(recipes)
      .where(
        and(
          eq(recipes.ownerId, ownerId),
          eq(recipes.originalId, id),
          eq(recipes.status, 'draft'),
          lte(recipes.updatedAt, deletedAt),
        ),
      );
    for (const recipe of [{ id }, ...olderDrafts]) {
      await replaceWithTombstone(transaction, { ownerId, id: recipe.id, deletedAt });
    }
    return null;
  });
}
