import { findLanguage } from '@tamarindo/core';

import { findFood } from '../../nutrition/index.ts';
import type { WrittenRecipe } from '../written-recipe.ts';

/** Food names that steps also use as verbs, or for the dish and its parts. */
// prettier-ignore
const AMBIGUOUS_STEMS = new Set([
  'batter', 'bread', 'broth', 'burger', 'cake', 'cheese', 'cookie', 'cream', 'crumb', 'crust',
  'custard', 'dough', 'dressing', 'fillet', 'frosting', 'gravy', 'icing', 'loaf', 'mince',
  'noodle', 'pasta', 'pastry', 'roll', 'sandwich', 'sauce', 'sole', 'spread', 'steak', 'toast',
  'wrap',
]);

/** Bounds the work for a draft whose steps name hundreds of foods. */
const MAX_FOOD_WORD_COUNT = 10;

function listWords(text: string): string[] {
  return text.toLowerCase().match(/\p{L}+/gu) ?? [];
}

function getStem(word: string): string {
  return word.replace(/s$/, '');
}

/** Returns the ids that steps use but the ingredient list lacks. */
export function findUnlistedIds({ ingredients, steps }: WrittenRecipe): string[] {
  const listedIds = new Set(ingredients.map(({ id }) => id));
  const usedIds = new Set(steps.flatMap((step) => step.uses.map(({ id }) => id)));
  return [...usedIds].filter((id) => !listedIds.has(id));
}

/** Returns the foods that only a step's text names. The food table reads English only. */
export function findUnlistedFoodWords({
  title,
  language,
  ingredients,
  steps,
}: WrittenRecipe): string[] {
  if (findLanguage(language) !== 'en') return [];
  const listedText = [title, ...ingredients.map(({ name, food }) => `${name} ${food}`)].join(' ');
  const ignoredStems = new Set([...AMBIGUOUS_STEMS, ...listWords(listedText).map(getStem)]);
  const stepWords = new Set(steps.flatMap(({ text }) => listWords(text)));
  return [...stepWords]
    .filter((word) => !ignoredStems.has(getStem(word)) && findFood(word))
    .slice(0, MAX_FOOD_WORD_COUNT);
}
