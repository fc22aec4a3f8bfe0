import {
  DAIRY_TAGS,
  FOOD_TAGS,
  type FoodTag,
  hasAnyTag,
  NON_VEGAN_TAGS,
  NON_VEGETARIAN_TAGS,
  NUT_TAGS,
} from '../food-tags.ts';
import { getRow } from '../lookup/food-index.ts';
import { isQualifier } from '../names/qualifiers.ts';
import { VOCABULARY } from '../vocabulary/index.ts';
import type { NameGroup } from '../vocabulary/name-group.ts';
import type { FoodPart, PartMatch } from './food-part.ts';
import { createNameMatcher } from './name-matcher.ts';

type PartMatcher = (words: readonly string[]) => PartMatch | null;

const DIET_TAGS: readonly FoodTag[] = [...NON_VEGAN_TAGS, ...NUT_TAGS, 'gluten'];
const NON_DIET_TAGS = FOOD_TAGS.filter((tag) => !DIET_TAGS.includes(tag));

/** A group settles only the diets. Which meat or nut, and whether soy or garlic, stays possible. */
export function createPart({ tags = [], possibleTags = [], kindOf }: Partial<NameGroup>): FoodPart {
  const relatedTags = [NON_VEGETARIAN_TAGS, DAIRY_TAGS, NUT_TAGS]
    .filter((tagClass) => hasAnyTag([...tags, ...possibleTags], tagClass))
    .flat();
  return {
    tags,
    possibleTags: [...possibleTags, ...relatedTags, ...NON_DIET_TAGS],
    generalRow: getRow(kindOf),
  };
}

/** Returns a function that finds the longest food name of `groups` that its `words` start with. */
export function createPartMatcher(groups: readonly NameGroup[]): PartMatcher {
  const matchName = createNameMatcher(
    groups.map((group) => ({ ...group, part: createPart(group) })),
  );
  return (words) => {
    const match = matchName(words);
    if (!match) return null;
    const { group, wordCount } = match;
    const qualifiers = words.slice(0, wordCount).filter(isQualifier);
    return { part: group.part, wordCount, qualifiers };
  };
}

export const matchVocabulary = createPartMatcher(VOCABULARY);
