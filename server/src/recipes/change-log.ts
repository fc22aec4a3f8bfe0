import type { RecipeChanges } from '@tamarindo/core';
import { and, between, eq, sql } from 'drizzle-orm';

import { users } from '../accounts/tables.ts';
import { type Database, getSingleRow } from '../database/database.ts';
import { selectRecipes } from './recipe-rows.ts';
import { recipes, recipeTombstones } from './tables.ts';

interface ChangeQuery {
  ownerId: string;
  afterChangeNumber: number;
  pageSize: number;
}

/**
 * The user's row stays locked until commit, so change numbers follow commit order. A number is at
 * least the time in milliseconds, so changes after a database restore lie beyond every old cursor.
 */
export async function allocateChangeNumber(
  transaction: Database,
  ownerId: string,
): Promise<number> {
  const nowMs = sql`(extract(epoch from now()) * 1000)::bigint`;
  const rows = await transaction
    .update(users)
    .set({ lastChangeNumber: sql`greatest(${users.lastChangeNumber} + 1, ${nowMs})` })
    .where(eq(users.id, ownerId))
    .returning({ changeNumber: users.lastChangeNumber });
  return getSingleRow(rows).changeNumber;
}

async function getLastChangeNumber(database: Database, ownerId: string): Promise<number> {
  const [row] = await database
    .select({ changeNumber: users.lastChangeNumber })
    .from(users)
    .where(eq(users.id, ownerId));
  return row?.changeNumber ?? 0;
}

export async function listChanges(
  database: Database,
  { ownerId, afterChangeNumber, pageSize }: ChangeQuery,
): Promise<RecipeChanges> {
  // Changes that commit while this page is read get higher numbers, and go to the next page.
  const lastNumber = await getLastChangeNumber(database, ownerId);
  if (afterChangeNumber === lastNumber) {
    return { recipes: [], deleted: [], cursor: String(lastNumber), more: false };
  }
  // A cursor beyond the log comes from before a database restore: start again.
  const firstNumber = afterChangeNumber > lastNumber ? 1 : afterChangeNumber + 1;

  const [isRecipeInRange, isTombstoneInRange] = [recipes, recipeTombstones].map((table) =>
    and(eq(table.ownerId, ownerId), between(table.changeNumber, firstNumber, lastNumber)),
  );
  const [storedRecipes, tombstones] = await Promise.all([
    selectRecipes(database, isRecipeInRange, pageSize + 1),
    database
      .select()
      .from(recipeTombstones)
      .where(isTombstoneInRange)
      .orderBy(recipeTombstones.changeNumber)
      .limit(pageSize + 1),
  ]);

  const changeNumbers = [...storedRecipes, ...tombstones].map((change) => change.changeNumber);
  const nextPageNumber = changeNumbers.sort((left, right) => left - right)[pageSize];
  const cursor = nextPageNumber === undefined ? lastNumber : nextPageNumber - 1;
  return {
    recipes: storedRecipes
      .filter(({ changeNumber }) => changeNumber <= cursor)
      .map(({ recipe }) => recipe),
    deleted: tombstones
      .filter(({ changeNumber }) => changeNumber <= cursor)
      .map(({ id, deletedAt }) => ({ id, deletedAt: deletedAt.toISOString() })),
    cursor: String(cursor),
    more: nextPageNumber !== undefined,
  };
}
