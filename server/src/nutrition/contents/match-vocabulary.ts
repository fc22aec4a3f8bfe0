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
import { splitIntoWords } from '../names/split-into-words.ts';
import { VOCABULARY } from '../vocabulary/index.ts';
import { listNames, type NameGroup } from '../vocabulary/name-group.ts';
import type { FoodPart, PartMatch } from './food-part.ts';

const MAX_WORDS_PER_NAME = 6;

const DIET_TAGS: readonly FoodTag[] = [...NON_VEGAN_TAGS, ...NUT_TAGS, 'gluten'];
const NON_DIET_TAGS = FOOD_TAGS.filter((tag) => !DIET_TAGS.includes(tag));

/** A group settles only the diets. Which meat or nut, and whether soy or garlic, stays possible. */
function createPart({ tags = [], possibleTags = [], kindOf }: NameGroup): FoodPart {
  const relatedTags = [NON_VEGETARIAN_TAGS, DAIRY_TAGS, NUT_TAGS]
    .filter((tagClass) => hasAnyTag([...tags, ...possibleTags], tagClass))
    .flat();
  return {
    tags,
    possibleTags: [...possibleTags, ...relatedTags, ...NON_DIET_TAGS],
    generalRow: getRow(kindOf),
  };
}

/** Keys have no spaces, so "sea bream" and "seabream" are one name. */
const PARTS_BY_KEY = new Map(
  VOCABULARY.flatMap((group) => {
    const part = createPart(group);
    return listNames(group).map((name) => [splitIntoWords(name).join(''), part] as const);
  }),
);

/** Finds the longest name of the vocabulary that `words` start with. */
export function matchVocabulary(words: readonly string[]): PartMatch | null {
  for (let wordCount = Math.min(words.length, MAX_WORDS_PER_NAME); wordCount > 0; wordCount--) {
    const nameWords = words.slice(0, wordCount);
    const part = PARTS_BY_KEY.get(nameWords.join(''));
    if (part) return { part, wordCount, qualifiers: nameWords.filter(isQualifier) };
  }
  return null;
}
