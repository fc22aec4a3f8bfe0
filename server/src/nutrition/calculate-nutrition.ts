import { type Nutrition, type NutritionRequest, nutritionSchema } from '@tamarindo/core';

import { findFood } from './find-food.ts';
import type { Food, Nutrients } from './food.ts';
import { getUnitGrams } from './weights.ts';

type RequestIngredient = NutritionRequest['ingredients'][number];

interface WeighedIngredient {
  /** Null if the food or its weight is unknown; `grams` is then a rough guess. */
  per100g: Nutrients | null;
  grams: number;
}

/** The share of a recipe's weight, water aside, that may be left out as unknown. */
const MAX_UNKNOWN_WEIGHT_SHARE = 0.1;

/** Beyond this share, ingredients without an amount are more than seasoning "to taste". */
const MAX_UNMEASURED_COUNT_SHARE = 2 / 3;

/** Only for judging whether an unknown ingredient is small enough to leave out. */
const GUESSED_UNIT_GRAMS = 100;
const GUESSED_PORTIONS = { unitGrams: { cup: 200, slice: 25, package: 300 } };

/** More frying fat than this is a bath, of which the food absorbs only a share. */
const MAX_PAN_FAT_GRAMS = 120;
const ABSORBED_FAT_SHARE = 0.15;
const MIN_FRYING_FAT_PERCENT = 99;

function findIngredientFood({ food, name, unit }: RequestIngredient): Food | null {
  const foodName = food || name;
  return findFood(unit === 'can' ? `canned ${foodName}` : foodName);
}

function isFryingBath(
  { food, name }: RequestIngredient,
  fatPercent: number,
  grams: number,
): boolean {
  return (
    fatPercent >= MIN_FRYING_FAT_PERCENT &&
    grams > MAX_PAN_FAT_GRAMS &&
    /\bfrying\b/i.test(`${food} ${name}`)
  );
}

function weighIngredient(ingredient: RequestIngredient): WeighedIngredient {
  const { name, unit } = ingredient;
  const quantity = ingredient.quantity ?? 0;
  const food = findIngredientFood(ingredient);
  const unitGrams = food && getUnitGrams(food, unit, name);
  const grams = ingredient.grams ?? (unitGrams === null ? null : quantity * unitGrams);

  if (!food || grams === null) {
    const guessedUnitGrams = getUnitGrams(GUESSED_PORTIONS, unit, name) ?? GUESSED_UNIT_GRAMS;
    return { per100g: null, grams: grams ?? quantity * guessedUnitGrams };
  }
  const eatenShare = isFryingBath(ingredient, food.per100g.fatG, grams) ? ABSORBED_FAT_SHARE : 1;
  return { per100g: food.per100g, grams: grams * eatenShare };
}

function sumGrams(ingredients: readonly WeighedIngredient[]): number {
  return ingredients.reduce((sum, { grams }) => sum + grams, 0);
}

/** Works out one serving from the food table. Returns null if too much of the recipe is unknown. */
export function calculateNutrition(request: NutritionRequest): Nutrition | null {
  const unmeasuredCount = request.ingredients.filter(
    ({ quantity, grams }) => quantity === null && grams === null,
  ).length;
  if (unmeasuredCount > request.ingredients.length * MAX_UNMEASURED_COUNT_SHARE) return null;

  const ingredients = request.ingredients
    .map(weighIngredient)
    .filter(({ per100g }) => per100g?.kcal !== 0);
  const totalGrams = sumGrams(ingredients);
  const unknownGrams = sumGrams(ingredients.filter(({ per100g }) => !per100g));
  if (totalGrams === 0 || unknownGrams > totalGrams * MAX_UNKNOWN_WEIGHT_SHARE) return null;

  const sumPerServing = (nutrient: keyof Nutrients): number => {
    const total = ingredients.reduce(
      (sum, { per100g, grams }) => sum + ((per100g?.[nutrient] ?? 0) * grams) / 100,
      0,
    );
    return Math.round(total / request.servings);
  };
  // Absurd quantities give figures beyond the schema's limits.
  const result = nutritionSchema.safeParse({
    kcal: sumPerServing('kcal'),
    proteinG: sumPerServing('proteinG'),
    carbsG: sumPerServing('carbsG'),
    fatG: sumPerServing('fatG'),
    source: 'dataSource',
  });
  return result.data ?? null;
}
