import { normalizeUnit } from '@tamarindo/core';

import type { WrittenIngredient, WrittenRecipe, WrittenStep } from './written-recipe.ts';

/** How far two measures of one amount may differ through rounding, as a share of the first. */
const MAX_CONVERSION_ERROR = 0.1;

function normalizeIngredient(ingredient: WrittenIngredient): WrittenIngredient {
  return {
    ...ingredient,
    // Models write 0 and "" for "none".
    quantity: ingredient.quantity || null,
    unit: normalizeUnit(ingredient.unit),
    note: ingredient.note || null,
    group: ingredient.group || null,
    food: ingredient.food.toLowerCase(),
  };
}

/** True for the second of two rows that were made from a line such as "1 cup (240 ml) milk". */
function isSecondMeasure(ingredient: WrittenIngredient, previous: WrittenIngredient): boolean {
  if (!ingredient.grams || !previous.grams) return false;
  return (
    ingredient.name === previous.name &&
    ingredient.note === previous.note &&
    ingredient.group === previous.group &&
    ingredient.unit !== previous.unit &&
    Math.abs(ingredient.grams - previous.grams) <= previous.grams * MAX_CONVERSION_ERROR
  );
}

function normalizeStep(step: WrittenStep, replacementIds: Map<string, string>): WrittenStep {
  const uses = step.uses.map((use) => ({ ...use, id: replacementIds.get(use.id) ?? use.id }));
  const distinctUses = [...new Map(uses.map((use) => [use.id, use])).values()];
  return { ...step, label: step.label || null, uses: distinctUses };
}

/** Corrects what needs no judgement, and keeps the fields that a task has added. */
export function normalizeRecipe(recipe: WrittenRecipe): WrittenRecipe {
  const ingredients: WrittenIngredient[] = [];
  const replacementIds = new Map<string, string>();
  for (const ingredient of recipe.ingredients.map(normalizeIngredient)) {
    const previous = ingredients.at(-1);
    if (previous && isSecondMeasure(ingredient, previous)) {
      replacementIds.set(ingredient.id, previous.id);
    } else {
      ingredients.push(ingredient);
    }
  }
  const steps = recipe.steps.map((step) => normalizeStep(step, replacementIds));
  return { ...recipe, ingredients, steps };
}
