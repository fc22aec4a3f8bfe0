import type { Recipe, Wishes } from '@tamarindo/core';

import { buildDraft, checkWishes, type Fault } from '../writer/index.ts';
import type { DraftedRecipe } from './reply-formats.ts';
import { resolveWishes } from './wishes.ts';

export function checkNewRecipe(recipe: DraftedRecipe | null, standingWishes: Wishes): Fault[] {
  return recipe ? checkWishes(recipe, resolveWishes(standingWishes, recipe.wishes)) : [];
}

export function buildNewDraft(
  recipe: DraftedRecipe,
  standingWishes: Wishes,
  ownerId: string,
): Recipe {
  return { ...buildDraft(recipe, ownerId), wishes: resolveWishes(standingWishes, recipe.wishes) };
}
