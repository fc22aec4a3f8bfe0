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

/**
 * Returns the tags of all foods in `name`. Every other tag is possible if it has an unknown word,
 * or names a dish that the table lacks: "sesame chicken" is more than sesame and chicken.
 */
export function getContents(name: string): Contents {
  const words = splitIntoWords(name);
  const { foods } = parseFoodName(words);
  const isKnown =
    findSingleFood(words) !== null || splitIntoClauses(words, CONNECTORS).every(findSingleFood);
  // In "chorizo sausage" the specific row settles what the general row leaves open.
  const specificFoods = foods.filter(
    (food) => !foods.some((other) => isKindOf(other, food) && !isKindOf(food, other)),
  );
  return {
    tags: foods.flatMap((food) => food.tags),
    possibleTags: isKnown ? specificFoods.flatMap((food) => food.possibleTags) : FOOD_TAGS,
  };
}

export function areTagsAllowed(tags: readonly FoodTag[], diet: Diet): boolean {
  return !hasAnyTag(tags, FORBIDDEN_TAGS[diet]);
}

/** Returns null if the table does not know the food, or if the answer depends on the brand. */
export function isFoodAllowed(name: string, diet: Diet): boolean | null {
  const { tags, possibleTags } = getContents(name);
  if (!areTagsAllowed(tags, diet)) return false;
  return areTagsAllowed(possibleTags, diet) ? true : null;
}
