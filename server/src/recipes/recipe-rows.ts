import { assignPositions, listPictureIds, type Recipe } from '@tamarindo/core';
import { and, eq, type SQL } from 'drizzle-orm';

import type { Database } from '../database/database.ts';
import { chatMessages, ingredients, nutrition, recipes, steps } from './tables.ts';

interface StoredRecipe {
  recipe: Recipe;
  changeNumber: number;
}

/** Reads whole recipes in one statement, in the order that they last changed. */
export async function selectRecipes(
  database: Database,
  where: SQL | undefined,
  limit: number,
): Promise<StoredRecipe[]> {
  const rows = await database.query.recipes.findMany({
    where,
    limit,
    orderBy: recipes.changeNumber,
    columns: { pictureIds: false },
    with: {
      ingredients: { columns: { recipeId: false }, orderBy: ingredients.position },
      steps: { columns: { recipeId: false }, orderBy: steps.position },
      messages: { columns: { recipeId: false, position: false }, orderBy: chatMessages.position },
      nutrition: { columns: { recipeId: false } },
    },
  });
  return rows.map(({ changeNumber, ...row }) => ({
    changeNumber,
    recipe: {
      ...row,
      nutrition: row.nutrition && { ...row.nutrition, perServing: true },
      messages: row.messages.map((message) => ({
        ...message,
        createdAt: message.createdAt.toISOString(),
      })),
      createdAt: row.createdAt.toISOString(),
      updatedAt: row.updatedAt.toISOString(),
    },
  }));
}

export function matchRecipe(ownerId: string, recipeId: string): SQL | undefined {
  return and(eq(recipes.ownerId, ownerId), eq(recipes.id, recipeId));
}

async function insertChildRows(transaction: Database, recipe: Recipe): Promise<void> {
  const recipeId = recipe.id;
  const buildRows = <Child extends object>(
    children: Child[],
  ): (Child & { recipeId: string; position: number })[] =>
    assignPositions(children.map((child) => ({ ...child, recipeId })));

  if (recipe.ingredients.length > 0) {
    await transaction.insert(ingredients).values(buildRows(recipe.ingredients));
  }
  if (recipe.steps.length > 0) {
    await transaction.insert(steps).values(buildRows(recipe.steps));
  }
  if (recipe.messages.length > 0) {
    const messages = recipe.messages.map((message) => ({
      ...message,
      createdAt: new Date(message.createdAt),
    }));
    await transaction.insert(chatMessages).values(buildRows(messages));
  }
  if (recipe.nutrition) {
    await transaction.insert(nutrition).values({ ...recipe.nutrition, recipeId });
  }
}

/** Inserts a recipe with its child rows. Returns false when its id is already taken. */
export async function insertRecipe(
  transaction: Database,
  { recipe, changeNumber }: StoredRecipe,
): Promise<boolean> {
  const { rowCount } = await transaction
    .insert(recipes)
    .values({
      ...recipe,
      changeNumber,
      pictureIds: listPictureIds(recipe),
      createdAt: new Date(recipe.createdAt),
      updatedAt: new Date(recipe.updatedAt),
    })
    .onConflictDoNothing();
  if (rowCount === 0) return false;
  await insertChildRows(transaction, recipe);
  return true;
}
