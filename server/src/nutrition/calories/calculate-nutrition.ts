import { type Nutrition, type NutritionRequest, nutritionSchema } from '@tamarindo/core';

import type { Nutrients } from '../food.ts';
import { applyFatAbsorption, subtractLostFat } from './cooking-fat.ts';
import { type WeighedIngredient, weighIngredient } from './weigh-ingredient.ts';

/** The share of a recipe's kcal that may be left out as unknown. */
const MAX_UNKNOWN_KCAL_SHARE = 0.1;

/** Beyond this share, ingredients without an amount are more than seasoning "to taste". */
const MAX_UNMEASURED_COUNT_SHARE = 2 / 3;

/** Only for judging whether an unknown food is small enough to leave out. */
const GUESSED_PER_100G: Nutrients = { kcal: 200, proteinG: 0, carbsG: 0, fatG: 0 };

function sumNutrient(ingredients: readonly WeighedIngredient[], nutrient: keyof Nutrients): number {
  return ingredients.reduce(
    (sum, { food, grams }) => sum + ((food?.per100g ?? GUESSED_PER_100G)[nutrient] * grams) / 100,
    0,
  );
}

/** Works out one serving from the food table. Returns null if too much of the recipe is unknown. */
export function calculateNutrition(request: NutritionRequest): Nutrition | null {
  const unmeasuredCount = request.ingredients.filter(
    ({ quantity, grams }) => quantity === null && grams === null,
  ).length;
  if (unmeasuredCount > request.ingredients.length * MAX_UNMEASURED_COUNT_SHARE) return null;

  const ingredients = applyFatAbsorption(
    request.ingredients.map(weighIngredient).map(subtractLostFat),
  );
  const knownIngredients = ingredients.filter(({ isKnown }) => isKnown);
  const totalKcal = sumNutrient(ingredients, 'kcal');
  const unknownKcal = totalKcal - sumNutrient(knownIngredients, 'kcal');
  if (totalKcal === 0 || unknownKcal > totalKcal * MAX_UNKNOWN_KCAL_SHARE) return null;

  const sumPerServing = (nutrient: keyof Nutrients): number =>
    Math.round(sumNutrient(knownIngredients, nutrient) / request.servings);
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
