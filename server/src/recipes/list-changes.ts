import type { RecipeChanges } from '@tamarindo/core';
import { and, between, eq, type SQL, sql } from 'drizzle-orm';

import { users } from '../accounts/tables.ts';
import type { ServerContext } from '../context.ts';
import { prepareOnce } from '../database/prepare-once.ts';
import type { ServerLimits } from '../limits.ts';
import { convertRecipeRow, WHOLE_RECIPE_SELECTION } from './recipe-rows.ts';
import { recipes, recipeTombstones } from './tables.ts';

interface Change {
  changeNumber: number;
  sizeBytes?: number;
}

function matchChangeRange(table: typeof recipes | typeof recipeTombstones): SQL | undefined {
  return and(
    eq(table.ownerId, sql.placeholder('ownerId')),
    between(table.changeNumber, sql.placeholder('firstNumber'), sql.placeholder('lastNumber')),
  );
}

const getLastNumberQuery = prepareOnce((database) =>
  database
    .select({ lastNumber: users.lastChangeNumber })
    .from(users)
    .where(eq(users.id, sql.placeholder('ownerId')))
    .prepare('last_change_number'),
);

const getRecipeSizesQuery = prepareOnce((database) =>
  database
    .select({ changeNumber: recipes.changeNumber, sizeBytes: recipes.sizeBytes })
    .from(recipes)
    .where(matchChangeRange(recipes))
    .orderBy(recipes.changeNumber)
    .limit(sql.placeholder('limit'))
    .prepare('changed_recipe_sizes'),
);

const getTombstonesQuery = prepareOnce((database) =>
  database
    .select()
    .from(recipeTombstones)
    .where(matchChangeRange(recipeTombstones))
    .orderBy(recipeTombstones.changeNumber)
    .limit(sql.placeholder('limit'))
    .prepare('changed_tombstones'),
);

const getRecipesQuery = prepareOnce((database) =>
  database.query.recipes
    .findMany({
      ...WHOLE_RECIPE_SELECTION,
      where: matchChangeRange(recipes),
      orderBy: recipes.changeNumber,
    })
    .prepare('changed_recipes'),
);

/** Returns the first change that does not fit on the page. A page always takes at least one. */
function findNextPageStart(changes: Change[], limits: ServerLimits): Change | undefined {
  const sortedChanges = changes.toSorted((left, right) => left.changeNumber - right.changeNumber);
  let pageBytes = 0;
  for (const [index, change] of sortedChanges.entries()) {
    if (index === limits.changesPerPage || pageBytes >= limits.bytesPerPage) return change;
    pageBytes += change.sizeBytes ?? 0;
  }
  return undefined;
}

export async function listChanges(
  { database, limits }: ServerContext,
  ownerId: string,
  afterChangeNumber: number,
): Promise<RecipeChanges> {
  // Changes that commit while this page is read get higher numbers, and go to the next page.
  const [user] = await getLastNumberQuery(database).execute({ ownerId });
  const lastNumber = user?.lastNumber ?? 0;
  if (afterChangeNumber === lastNumber) {
    return { recipes: [], deleted: [], cursor: String(lastNumber), more: false };
  }
  // A cursor beyond the log comes from before a database restore: start again.
  const firstNumber = afterChangeNumber > lastNumber ? 1 : afterChangeNumber + 1;

  const range = { ownerId, firstNumber, lastNumber, limit: limits.changesPerPage + 1 };
  const [recipeSizes, tombstones] = await Promise.all([
    getRecipeSizesQuery(database).execute(range),
    getTombstonesQuery(database).execute(range),
  ]);
  const nextPageStart = findNextPageStart([...recipeSizes, ...tombstones], limits);
  const cursor = nextPageStart ? nextPageStart.changeNumber - 1 : lastNumber;
  const recipeRows = await getRecipesQuery(database).execute({ ...range, lastNumber: cursor });

  return {
    recipes: recipeRows.map(convertRecipeRow),
    deleted: tombstones
      .filter(({ changeNumber }) => changeNumber <= cursor)
      .map(({ id, deletedAt }) => ({ id, deletedAt: deletedAt.toISOString() })),
    cursor: String(cursor),
    more: nextPageStart !== undefined,
  };
}
