import type { Diet } from '@tamarindo/core';

import {
  DAIRY_TAGS,
  type FoodTag,
  hasAnyTag,
  NON_VEGAN_TAGS,
  NON_VEGETARIAN_TAGS,
  NUT_TAGS,
} from '../food-tags.ts';
import { getContents } from './get-contents.ts';

const FORBIDDEN_TAGS: Record<Diet, readonly FoodTag[]> = {
  vegetarian: NON_VEGETARIAN_TAGS,
  vegan: NON_VEGAN_TAGS,
  'gluten-free': ['gluten'],
  'dairy-free': DAIRY_TAGS,
  'nut-free': NUT_TAGS,
};

export function areTagsAllowed(tags: readonly FoodTag[], diet: Diet): boolean {
  return !hasAnyTag(tags, FORBIDDEN_TAGS[diet]);
}

/** Returns null if the table does not know the food, or if the answer depends on the brand. */
export function isFoodAllowed(name: string, diet: Diet): boolean | null {
  const { tags, possibleTags } = getContents(name);
  if (!areTagsAllowed(tags, diet)) return false;
  return areTagsAllowed(possibleTags, diet) ? true : null;
}
