import type { Diet } from '@tamarindo/core';

import { CONNECTORS } from './descriptors.ts';
import { findSingleFood } from './find-food.ts';
import { isKindOf } from './food-index.ts';
import {
  DAIRY_TAGS,
  FOOD_TAGS,
  type FoodTag,
  hasAnyTag,
  NON_VEGAN_TAGS,
  NON_VEGETARIAN_TAGS,
  NUT_TAGS,
} from './food-tags.ts';
import { memoizeByName } from './memoize-by-name.ts';
import type { Contents } from './modifiers.ts';
import { splitIntoWords } from './name-words.ts';
import { parseFoodName, splitIntoClauses } from './parse-food-name.ts';

const FORBIDDEN_TAGS: Record<Diet, readonly FoodTag[]> = {
  vegetarian: NON_VEGETARIAN_TAGS,
  vegan: NON_VEGAN_TAGS,
  'gluten-free': ['gluten'],
  'dairy-free': DAIRY_TAGS,
  'nut-free': NUT_TAGS,
};

/** A meat or fish named after another food has more in it: "sesame chicken" is battered. */
function isUnknownDish(words: readonly string[]): boolean {
  const lastFoodTags = parseFoodName(words).foods.at(-1)?.tags ?? [];
  return hasAnyTag(lastFoodTags, NON_VEGETARIAN_TAGS) && findSingleFood(words) === null;
}

/** Returns the tags of all foods in `name`. With an unknown word or dish, any tag is possible. */
export const getContents = memoizeByName((name: string): Contents => {
  const words = splitIntoWords(name);
  const { foods, unknownWords } = parseFoodName(words);
  const hasUnknownDish =
    foods.length > 1 && splitIntoClauses(words, CONNECTORS).some(isUnknownDish);
  const isKnown = foods.length > 0 && unknownWords.length === 0 && !hasUnknownDish;
  // In "chorizo sausage" the specific row settles what the general row leaves open.
  const specificFoods = foods.filter(
    (food) => !foods.some((other) => isKindOf(other, food) && !isKindOf(food, other)),
  );
  return {
    tags: foods.flatMap((food) => food.tags),
    possibleTags: isKnown ? specificFoods.flatMap((food) => food.possibleTags) : FOOD_TAGS,
  };
});

export function areTagsAllowed(tags: readonly FoodTag[], diet: Diet): boolean {
  return !hasAnyTag(tags, FORBIDDEN_TAGS[diet]);
}

/** Returns null if the table does not know the food, or if the answer depends on the brand. */
export function isFoodAllowed(name: string, diet: Diet): boolean | null {
  const { tags, possibleTags } = getContents(name);
  if (!areTagsAllowed(tags, diet)) return false;
  return areTagsAllowed(possibleTags, diet) ? true : null;
}
