import { and, eq, lt, type SQL } from 'drizzle-orm';

import type { Database } from '../database/database.ts';
import { allocateChangeNumber } from './change-log.ts';
import { matchRecipe } from './recipe-rows.ts';
import { recipes, recipeTombstones } from './tables.ts';

export function matchTombstone(ownerId: string, recipeId: string): SQL | undefined {
  return and(eq(recipeTombstones.ownerId, ownerId), eq(recipeTombstones.id, recipeId));
}

/** Deletes the recipe's rows, if it has any, and records the deletion for other phones. */
export async function replaceWithTombstone(
  transaction: Database,
  tombstone: { ownerId: string; id: string; deletedAt: Date },
): Promise<void> {
  const { ownerId, id, deletedAt } = tombstone;
  const changeNumber = await allocateChangeNumber(transaction, ownerId);
  await transaction.delete(recipes).where(matchRecipe(ownerId, id));
  await transaction
    .insert(recipeTombstones)
    .values({ ...tombstone, changeNumber })
    .onConflictDoUpdate({
      target: [recipeTombstones.ownerId, recipeTombstones.id],
      set: { deletedAt, changeNumber },
      setWhere: lt(recipeTombstones.deletedAt, deletedAt),
    });
}
