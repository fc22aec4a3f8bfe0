import {
  assignPositions,
  type ChatMessage,
  listPictureIds,
  type Nutrition,
  type Recipe,
} from '@tamarindo/core';
import { and, desc, eq, isNull, type SQL } from 'drizzle-orm';

import { type Database, getSingleRow } from '../database/database.ts';
import { chatMessages, ingredients, nutrition, recipes, steps } from './tables.ts';

type RecipeRow = Omit<Recipe, 'nutrition' | 'messages' | 'createdAt' | 'updatedAt'> & {
  nutrition: Omit<Nutrition, 'perServing'> | null;
  messages: (Omit<ChatMessage, 'createdAt'> & { createdAt: Date })[];
  createdAt: Date;
  updatedAt: Date;
};

/** Reads a recipe with its child rows in one statement, without the columns that only we use. */
export const WHOLE_RECIPE_SELECTION = {
  columns: { pictureIds: false, changeNumber: false, sizeBytes: false },
  with: {
    ingredients: { columns: { recipeId: false }, orderBy: ingredients.position },
    steps: { columns: { recipeId: false }, orderBy: steps.position },
    messages: { columns: { recipeId: false, position: false }, orderBy: chatMessages.position },
    nutrition: { columns: { recipeId: false } },
  },
} as const;

export function convertRecipeRow(row: RecipeRow): Recipe {
  return {
    ...row,
    nutrition: row.nutrition && { ...row.nutrition, perServing: true },
    messages: row.messages.map((message) => ({
      ...message,
      createdAt: message.createdAt.toISOString(),
    })),
    createdAt: row.createdAt.toISOString(),
    updatedAt: row.updatedAt.toISOString(),
  };
}

export function matchRecipe(ownerId: string, recipeId: string): SQL | undefined {
  return and(eq(recipes.ownerId, ownerId), eq(recipes.id, recipeId));
}

export async function findRecipeState(
  database: Database,
  ownerId: string,
  recipeId: string,
): Promise<Pick<RecipeRow, 'status' | 'updatedAt'> | undefined> {
  const [row] = await database
    .select({ status: recipes.status, updatedAt: recipes.updatedAt })
    .from(recipes)
    .where(matchRecipe(ownerId, recipeId));
  return row;
}

/** Returns the latest recipe from the post at `sourceUrl`, leaving out drafts that edit another. */
export async function findImportedRecipeId(
  database: Database,
  ownerId: string,
  sourceUrl: string,
): Promise<string | undefined> {
  const [row] = await database
    .select({ id: recipes.id })
    .from(recipes)
    .where(
      and(
        eq(recipes.ownerId, ownerId),
        eq(recipes.sourceUrl, sourceUrl),
        isNull(recipes.originalId),
      ),
    )
    .orderBy(desc(recipes.updatedAt))
    .limit(1);
  return row?.id;
}

export async function getRecipe(
  database: Database,
  ownerId: string,
  recipeId: string,
): Promise<Recipe> {
  const where = matchRecipe(ownerId, recipeId);
  const rows = await database.query.recipes.findMany({ ...WHOLE_RECIPE_SELECTION, where });
  return convertRecipeRow(getSingleRow(rows));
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
  recipe: Recipe,
  changeNumber: number,
): Promise<boolean> {
  const { rowCount } = await transaction
    .insert(recipes)
    .values({
      ...recipe,
      changeNumber,
      pictureIds: listPictureIds(recipe),
      sizeBytes: Buffer.byteLength(JSON.stringify(recipe)),
      createdAt: new Date(recipe.createdAt),
      updatedAt: new Date(recipe.updatedAt),
    })
    .onConflictDoNothing();
  if (rowCount === 0) return false;
  await insertChildRows(transaction, recipe);
  return true;
}
