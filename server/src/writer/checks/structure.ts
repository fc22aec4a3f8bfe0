import { LIMITS } from '@tamarindo/core';

import { createFault, type Fault } from '../fault.ts';
import type { WrittenRecipe } from '../written-recipe.ts';
import { findUnlistedIds } from './unlisted-foods.ts';

/** Leaves room for thirds that were rounded up. */
const MAX_TOTAL_SHARE = 1.05;

// Row counts are checked here because large `maxItems` values can make a service refuse a schema.
function checkRows(name: string, rows: { id: string }[], maxCount: number): Fault[] {
  if (rows.length === 0 || rows.length > maxCount) {
    const message = `The recipe has ${rows.length} ${name}; it needs 1 to ${maxCount}.`;
    return [createFault('invalid', 'row_count', message)];
  }
  if (new Set(rows.map(({ id }) => id)).size < rows.length) {
    return [createFault('invalid', 'duplicate_id', `Two ${name} have the same id.`)];
  }
  return [];
}

export function checkStructure({ ingredients, steps }: WrittenRecipe): Fault[] {
  return [
    ...checkRows('ingredients', ingredients, LIMITS.ingredientCount),
    ...checkRows('steps', steps, LIMITS.stepCount),
  ];
}

export function checkIngredientUse(recipe: WrittenRecipe): Fault[] {
  const faults = findUnlistedIds(recipe).map((id) =>
    createFault('minor', 'unlisted_ingredient', `A step uses "${id}", which is not an ingredient.`),
  );
  const uses = recipe.steps.flatMap((step) => step.uses);
  for (const { id, quantity } of recipe.ingredients) {
    const totalShare = uses.reduce((sum, use) => sum + (use.id === id ? use.share : 0), 0);
    if (totalShare === 0) {
      faults.push(createFault('minor', 'unused_ingredient', `No step uses ingredient "${id}".`));
    } else if (quantity !== null && totalShare > MAX_TOTAL_SHARE) {
      const message = `The shares of ingredient "${id}" add up to more than 1. List it only where it is first measured out.`;
      faults.push(createFault('minor', 'overused_ingredient', message));
    }
  }
  return faults;
}
