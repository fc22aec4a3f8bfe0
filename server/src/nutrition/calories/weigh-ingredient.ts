import type { NutritionRequest } from '@tamarindo/core';

import type { Food } from '../food.ts';
import { findClosestFood } from '../lookup/find-closest-food.ts';
import { getUnitGrams } from './weights.ts';

type RequestIngredient = NutritionRequest['ingredients'][number];

export interface WeighedIngredient {
  ingredient: RequestIngredient;
  food: Food | null;
  grams: number;
  /** False if the table lacks the food or its weight; `grams` is then a rough guess. */
  isKnown: boolean;
}

/** Only for judging whether an unknown ingredient is small enough to leave out. */
const GUESSED_UNIT_GRAMS = 100;
const GUESSED_PORTIONS = {
  name: 'unknown food',
  unitGrams: { cup: 200, slice: 25, package: 300, loaf: 500 },
};

/** Finds the table's food and the edible grams of `ingredient`, which are 0 without an amount. */
export function weighIngredient(ingredient: RequestIngredient): WeighedIngredient {
  const { name, unit } = ingredient;
  const quantity = ingredient.quantity ?? 0;
  const foodName = ingredient.food || name;
  const food = findClosestFood(unit === 'can' ? `canned ${foodName}` : foodName);
  const unitGrams = quantity === 0 ? 0 : food && getUnitGrams(food, unit, name);
  const grams = ingredient.grams ?? (unitGrams === null ? null : quantity * unitGrams);
  if (food && grams !== null) return { ingredient, food, grams, isKnown: true };

  const guessedUnitGrams = getUnitGrams(GUESSED_PORTIONS, unit, name) ?? GUESSED_UNIT_GRAMS;
  return { ingredient, food, grams: grams ?? quantity * guessedUnitGrams, isKnown: false };
}
