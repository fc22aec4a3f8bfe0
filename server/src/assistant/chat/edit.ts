import { NO_WISHES, type Recipe, rescaleRecipe } from '@tamarindo/core';

import { checkRecipe, checkWishes, createFault, type Fault } from '../../writer/index.ts';
import type { ChatReply, DraftedRecipe } from '../reply-formats.ts';
import { resolveWishes } from '../wishes.ts';
import { buildDraftView, convertToWrittenRecipe } from './draft-view.ts';
import { matchIngredients } from './match-rows.ts';
import { isScaledByModel, mergeEdit } from './merge-edit.ts';
import { removeOutdatedPictures } from './remove-outdated-pictures.ts';

/** Finds the faults that an import or a hand edit left, which the cook has not asked to correct. */
export function findDraftFaults(draft: Recipe): Fault[] {
  const written = convertToWrittenRecipe(buildDraftView(draft));
  // An ingredient's fault is never minor, so the costly table look-ups are skipped.
  const ingredientIds = written.ingredients.map(({ id }) => id);
  return [...checkRecipe(written), ...checkWishes(written, draft.wishes, ingredientIds)];
}

/**
 * A wish stated now applies to every ingredient. A standing wish applies to those that the model
 * brings in, because one that was already in the draft is there by the cook's own hand edit.
 */
function checkEditWishes(recipe: DraftedRecipe, draft: Recipe): Fault[] {
  const matches = matchIngredients(recipe, draft);
  const unchangedIds = recipe.ingredients
    .filter(({ name, food }, index) => {
      const previous = matches[index];
      return previous?.name === name && (previous.food?.toLowerCase() ?? food) === food;
    })
    .map(({ id }) => id);
  const { diets, excludedFoods } = recipe.wishes;
  const allWishes = { ...resolveWishes(draft.wishes, recipe.wishes), servings: null };
  return [
    ...checkWishes(recipe, { ...NO_WISHES, diets, excludedFoods }),
    ...checkWishes(recipe, allWishes, unchangedIds),
  ];
}

export function checkEdit({ recipe, scaleToServings }: ChatReply, draft: Recipe): Fault[] {
  if (!recipe) {
    const message = 'Kind "edit" needs a recipe or scaleToServings.';
    return scaleToServings === null ? [createFault('invalid', 'empty_edit', message)] : [];
  }
  const faults = checkEditWishes(recipe, draft);
  if (isScaledByModel(recipe, draft)) {
    const message = `Write the recipe for the draft's ${draft.servings} servings, and put the new number in scaleToServings.`;
    faults.push(createFault('minor', 'scaled_by_model', message));
  }
  return faults;
}

function applyRecipe(draft: Recipe, recipe: DraftedRecipe, outdatedPictures: string[]): Recipe {
  const merged = mergeEdit(removeOutdatedPictures(draft, recipe, outdatedPictures), recipe);
  return { ...merged, wishes: resolveWishes(draft.wishes, recipe.wishes) };
}

/** Builds the next version of `draft`. */
export function applyEdit(
  { recipe, scaleToServings, outdatedPictures }: ChatReply,
  draft: Recipe,
): Recipe {
  const edited = recipe ? applyRecipe(draft, recipe, outdatedPictures) : draft;
  const servings = scaleToServings ?? recipe?.wishes.servings ?? recipe?.servings ?? draft.servings;
  return {
    ...rescaleRecipe(edited, servings),
    wishes: servings === draft.servings ? edited.wishes : { ...edited.wishes, servings },
    status: 'draft',
    draftVersion: draft.draftVersion + 1,
    // The later `updatedAt` wins a sync conflict, and the phone's clock may be ahead of ours.
    updatedAt: new Date(Math.max(Date.now(), Date.parse(draft.updatedAt) + 1)).toISOString(),
  };
}
