import { hasAnyTag } from '../food-tags.ts';
import { getKeywords } from '../names/qualifiers.ts';
import type { WordContext } from '../names/word-context.ts';
import { NEUTRAL_WORDS } from '../vocabulary/words/neutral-words.ts';
import type { TrailingWords } from '../vocabulary/words/trailing-words.ts';
import type { FoodPart } from './food-part.ts';

/** Finds the first of `groups` that has `context.word` and may follow the food before it. */
export function findTrailingWords(
  groups: readonly TrailingWords[],
  { word, previousWords, previousPart }: WordContext<FoodPart>,
): TrailingWords | undefined {
  if (!previousPart) return undefined;
  const foodWord = getKeywords(previousWords).findLast((keyword) => !NEUTRAL_WORDS.has(keyword));
  const mayFollow = ({ afterTags, afterWords }: TrailingWords): boolean =>
    (!afterTags && !afterWords) ||
    hasAnyTag(previousPart.tags, afterTags ?? []) ||
    afterWords?.has(foodWord ?? '') === true;
  return groups.find((group) => group.words.has(word) && mayFollow(group));
}
