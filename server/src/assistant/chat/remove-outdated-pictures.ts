import type { Ingredient, Recipe } from '@tamarindo/core';

import type { WrittenRecipe } from '../../writer/index.ts';
import { formatStepId } from './draft-view.ts';
import { matchIngredients } from './match-rows.ts';

const COVER_ID = 'cover';
/** An ingredient below this share of the dish's weight, such as a spice, does not change a picture. */
const MIN_VISIBLE_WEIGHT_SHARE = 0.05;

function findRemovedVisibleIngredients(draft: Recipe, written: WrittenRecipe): Ingredient[] {
  const keptIngredients = matchIngredients(written, draft);
  const totalGrams = draft.ingredients.reduce((sum, { grams }) => sum + (grams ?? 0), 0);
  return draft.ingredients
    .filter((ingredient) => !keptIngredients.includes(ingredient))
    .filter(({ quantity, grams }) =>
      grams === null ? quantity !== null : grams >= totalGrams * MIN_VISIBLE_WEIGHT_SHARE,
    );
}

/**
 * Removes the pictures that the model reports in `outdatedIds`. Whatever it reports, a main
 * ingredient that `written` lacks takes the cover and the pictures of its steps with it.
 */
export function removeOutdatedPictures(
  draft: Recipe,
  written: WrittenRecipe,
  outdatedIds: string[],
): Recipe {
  const removedIngredients = findRemovedVisibleIngredients(draft, written);
  const steps = draft.steps.map((step, index) => {
    const showsRemovedIngredient = removedIngredients.some(
      ({ id, name }) =>
        step.ingredients.some(({ ingredientId }) => ingredientId === id) ||
        step.text.toLowerCase().includes(name.toLowerCase()),
    );
    const isOutdated = showsRemovedIngredient || outdatedIds.includes(formatStepId(index));
    return isOutdated ? { ...step, imageUrl: null } : step;
  });
  const isCoverOutdated = removedIngredients.length > 0 || outdatedIds.includes(COVER_ID);
  return { ...draft, steps, imageUrl: isCoverOutdated ? null : draft.imageUrl };
}
