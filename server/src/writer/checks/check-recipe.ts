import type { Fault } from '../fault.ts';
import type { WrittenRecipe } from '../written-recipe.ts';
import { checkAmounts, checkAmountsInSteps } from './amounts.ts';
import { checkIngredientUse, checkStructure } from './structure.ts';
import { checkTimers } from './timers.ts';

const CHECKS = [checkStructure, checkIngredientUse, checkTimers, checkAmounts, checkAmountsInSteps];

/** Runs the checks that apply to every recipe, whatever the cook's wishes. */
export function checkRecipe(recipe: WrittenRecipe): Fault[] {
  return CHECKS.flatMap((check) => check(recipe));
}
