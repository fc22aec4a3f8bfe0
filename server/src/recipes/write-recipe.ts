import { assignPositions, type Recipe } from '@tamarindo/core';
import { eq } from 'drizzle-orm';

import { lockUser } from '../accounts/users.ts';
import type { ServerContext } from '../context.ts';
import type { Database } from '../database/database.ts';
import { ApiError } from '../http/api-error.ts';
import { allocateChangeNumber } from './change-log.ts';
import { clampToNow } from './client-time.ts';
import { findRecipeState, getRecipe, insertRecipe, matchRecipe } from './recipe-rows.ts';
import { recipes, recipeTombstones } from './tables.ts';
import { matchTombstone, replaceWithTombstone } from './tombstones.ts';

/** Removes an earlier tombstone of `recipe`, or throws a 410 when the deletion came later. */
async function supersedeTombstone(transaction: Database, recipe: Recipe): Promise<void> {
  const [tombstone] = await transaction
    .delete(recipeTombstones)
    .where(matchTombstone(recipe.ownerId, recipe.id))
    .returning();
  if (tombstone && tombstone.deletedAt >= new Date(recipe.updatedAt)) {
    throw new ApiError('recipe_deleted', `Recipe ${recipe.id} was deleted after updatedAt`);
  }
}

async function removeReplacedDraft(
  transaction: Database,
  recipe: Recipe,
  draftId: string,
): Promise<void> {
  const { ownerId } = recipe;
  const deletedAt = new Date(recipe.updatedAt);
  const [draft] = await transaction.select().from(recipes).where(matchRecipe(ownerId, draftId));
  // Another phone has saved the draft or edited it since.
  if (draft && (draft.status !== 'draft' || draft.updatedAt > deletedAt)) return;
  await replaceWithTombstone(transaction, { ownerId, id: draftId, deletedAt });
}

/** Throws a 409 when the user cannot store another recipe. */
export async function checkRecipeCount(
  transaction: Database,
  ownerId: string,
  maxCount: number,
): Promise<void> {
  if ((await transaction.$count(recipes, eq(recipes.ownerId, ownerId))) >= maxCount) {
    throw new ApiError('recipe_limit', `The limit of ${maxCount} recipes per user is reached`);
  }
}

/** Stores `incomingRecipe` unless the stored version is at least as recent. Returns the winner. */
export async function writeRecipe(
  { database, limits }: Pick<ServerContext, 'database' | 'limits'>,
  incomingRecipe: Recipe,
  { replacesDraftId, draftOnly }: { replacesDraftId?: string; draftOnly?: boolean } = {},
): Promise<Recipe> {
  const { id, ownerId } = incomingRecipe;

  return database.transaction(async (transaction) => {
    await lockUser(transaction, ownerId);
    const updatedAt = clampToNow(incomingRecipe.updatedAt);
    const recipe = {
      ...incomingRecipe,
      ingredients: assignPositions(incomingRecipe.ingredients),
      steps: assignPositions(incomingRecipe.steps),
      updatedAt: updatedAt.toISOString(),
    };

    const stored = await findRecipeState(transaction, ownerId, id);
    if (stored && (stored.updatedAt >= updatedAt || (draftOnly && stored.status === 'saved'))) {
      return getRecipe(transaction, ownerId, id);
    }

    if (stored) {
      await transaction.delete(recipes).where(matchRecipe(ownerId, id));
    } else {
      await supersedeTombstone(transaction, recipe);
      await checkRecipeCount(transaction, ownerId, limits.recipesPerUser);
    }

    const changeNumber = await allocateChangeNumber(transaction, ownerId);
    const isInserted = await insertRecipe(transaction, recipe, changeNumber);
    if (!isInserted) throw new ApiError('not_found', `This account has no recipe ${id}`);

    if (replacesDraftId && replacesDraftId !== id) {
      await removeReplacedDraft(transaction, recipe, replacesDraftId);
    }
    return recipe;
  });
}
