import { normalizeUnit } from '@tamarindo/core';

import { createFault, type Fault } from '../fault.ts';
import type { WrittenIngredient, WrittenRecipe } from '../written-recipe.ts';

/** Generous limits that catch a wrong unit or a misplaced digit. The first match applies. */
const SERVING_LIMITS = [
  { food: /\bwater$/, maxGrams: Infinity },
  { food: /\bsalt$/, maxGrams: 15 },
  { food: /\b(baking (soda|powder)|black pepper|cayenne( pepper)?|nutmeg)$/, maxGrams: 12 },
  { food: /\b(stock|broth|dashi)$/, maxGrams: 1000 },
];
const DEFAULT_MAX_GRAMS_PER_SERVING = 750;
const MAX_TOTAL_GRAMS_PER_SERVING = 1800;
const MIN_TOTAL_GRAMS_PER_SERVING = 5;

const NUMBER_AND_WORD = /(?<!\d)(\d+(?:[.,]\d+)?)\s*(\p{Script=Latin}+|克|毫升|큰술|작은술)/gu;

/** The cook reads `quantity`, so a metric weight there overrides the model's `grams`. */
function getGrams({ quantity, unit, grams }: WrittenIngredient): number {
  if (quantity !== null && unit === 'g') return quantity;
  if (quantity !== null && unit === 'kg') return quantity * 1000;
  return grams ?? 0;
}

function getMaxGramsPerServing(ingredient: WrittenIngredient): number {
  const limit = SERVING_LIMITS.find(({ food }) => food.test(ingredient.food));
  return limit?.maxGrams ?? DEFAULT_MAX_GRAMS_PER_SERVING;
}

function createAmountFault(subject: string, gramsPerServing: number): Fault {
  const message = `${subject} comes to ${Math.round(gramsPerServing)} g a serving. Check the amounts, their units and the servings.`;
  return createFault('minor', 'implausible_amount', message);
}

export function checkAmounts({ ingredients, servings }: WrittenRecipe): Fault[] {
  const portions = ingredients
    .map((ingredient) => ({
      id: ingredient.id,
      grams: getGrams(ingredient) / servings,
      maxGrams: getMaxGramsPerServing(ingredient),
    }))
    .filter(({ maxGrams }) => Number.isFinite(maxGrams));
  const faults = portions
    .filter(({ grams, maxGrams }) => grams > maxGrams)
    .map(({ id, grams }) => createAmountFault(`Ingredient "${id}"`, grams));

  const totalGrams = portions.reduce((sum, { grams }) => sum + grams, 0);
  const isTooSmall = totalGrams > 0 && totalGrams < MIN_TOTAL_GRAMS_PER_SERVING;
  if (isTooSmall || totalGrams > MAX_TOTAL_GRAMS_PER_SERVING) {
    faults.push(createAmountFault('The whole dish', totalGrams));
  }
  return faults;
}

function repeatsAmount(text: string, ingredients: WrittenIngredient[]): boolean {
  return [...text.matchAll(NUMBER_AND_WORD)].some(([, number = '', word = '']) => {
    const quantity = Number(number.replace(',', '.'));
    const unit = normalizeUnit(word);
    return (
      unit !== null && ingredients.some((row) => row.quantity === quantity && row.unit === unit)
    );
  });
}

/** An amount in a step's text would go stale when the servings change. */
export function checkAmountsInSteps({ ingredients, steps }: WrittenRecipe): Fault[] {
  return steps
    .filter(({ text }) => repeatsAmount(text, ingredients))
    .map(({ id }) => {
      const message = `Step "${id}" repeats an ingredient's amount. Name the ingredient without it.`;
      return createFault('minor', 'amount_in_step', message);
    });
}
