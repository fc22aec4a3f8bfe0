import type { Nutrition, NutritionRequest } from '@tamarindo/core';

import type { Nutrients } from '../food.ts';
import { calculateNutrition } from './calculate-nutrition.ts';

const KCAL_PER_GRAM = { protein: 4, carbs: 4, fat: 9 };

/** As a share of the stated kcal. */
const MAX_KCAL_DIFFERENCE = 0.2;

function doMacrosMatchKcal({ kcal, proteinG, carbsG, fatG }: Nutrients): boolean {
  const macroKcal =
    proteinG * KCAL_PER_GRAM.protein + carbsG * KCAL_PER_GRAM.carbs + fatG * KCAL_PER_GRAM.fat;
  // All zeros agree with each other, but mean that the model gave no figures.
  return kcal > 0 && Math.abs(kcal - macroKcal) <= kcal * MAX_KCAL_DIFFERENCE;
}

/**
 * Keeps `aiValues` if their kcal and macros agree within 20%. Otherwise the food table's figures
 * replace them, and if the table cannot tell, they are kept and marked as estimated.
 */
export function verifyNutrition(aiValues: Nutrients, request: NutritionRequest): Nutrition {
  const aiNutrition: Nutrition = { ...aiValues, perServing: true, source: 'ai', estimated: false };
  if (doMacrosMatchKcal(aiValues)) return aiNutrition;
  return calculateNutrition(request) ?? { ...aiNutrition, estimated: true };
}
