import {
  type Ingredient,
  normalizeUnit,
  type Recipe,
  rescaleRecipe,
  type Step,
} from '@tamarindo/core';

import { buildDraft, type WrittenRecipe } from '../../writer/index.ts';
import { matchIngredients, matchSteps } from './match-rows.ts';

function hasSameAmount(edited: Ingredient, previous: Ingredient | undefined): boolean {
  return edited.quantity === previous?.quantity && edited.unit === normalizeUnit(previous.unit);
}

function mergeIngredient(edited: Ingredient, previous: Ingredient | undefined): Ingredient {
  if (!previous) return edited;
  const { id, toBuy, unit, evidence } = previous;
  return hasSameAmount(edited, previous)
    ? { ...edited, id, toBuy, unit, evidence }
    : { ...edited, id, toBuy };
}

function mergeStep(
  edited: Step,
  previous: Step | undefined,
  keptIngredientIds: Map<string, string | undefined>,
): Step {
  const ingredients = edited.ingredients.map(({ ingredientId, share }) => ({
    ingredientId: keptIngredientIds.get(ingredientId) ?? ingredientId,
    share,
  }));
  const { id, imageUrl } = previous ?? edited;
  return { ...edited, id, imageUrl, ingredients };
}

/** Undoes a model's own scaling: kept ingredients get their previous amounts back. */
function revertScaling(
  edited: Recipe,
  servings: number,
  matches: (Ingredient | undefined)[],
): Recipe {
  const rescaled = rescaleRecipe(edited, servings);
  const ingredients = rescaled.ingredients.map((ingredient, index) => {
    const { quantity, unit, grams } = matches[index] ?? ingredient;
    return { ...ingredient, quantity, unit, grams };
  });
  return { ...rescaled, ingredients };
}

/** True if the model changed the servings itself, which is our arithmetic to do. */
export function isScaledByModel(written: WrittenRecipe, draft: Recipe): boolean {
  return draft.ingredients.length > 0 && written.servings !== draft.servings;
}

/** Gives `draft` the content of `written`. Rows that remain keep their ids, evidence and pictures. */
export function mergeEdit(draft: Recipe, written: WrittenRecipe): Recipe {
  const ingredientMatches = matchIngredients(written, draft);
  const stepMatches = matchSteps(written, draft);
  const built = buildDraft(written, draft.ownerId);
  const edited = isScaledByModel(written, draft)
    ? revertScaling(built, draft.servings, ingredientMatches)
    : built;

  const keptIngredientIds = new Map(
    edited.ingredients.map(({ id }, index) => [id, ingredientMatches[index]?.id]),
  );
  const isNutritionCurrent =
    draft.nutrition?.estimated === false &&
    edited.ingredients.length === draft.ingredients.length &&
    edited.ingredients.every((row, index) => hasSameAmount(row, ingredientMatches[index]));
  const { title, description, cover, servings, prepMin, cookMin, difficulty, language } = edited;
  return {
    ...draft,
    title,
    description,
    cover,
    servings,
    prepMin,
    cookMin,
    difficulty,
    language,
    ingredients: edited.ingredients.map((row, index) =>
      mergeIngredient(row, ingredientMatches[index]),
    ),
    steps: edited.steps.map((row, index) => mergeStep(row, stepMatches[index], keptIngredientIds)),
    nutrition: isNutritionCurrent ? draft.nutrition : edited.nutrition,
  };
}
