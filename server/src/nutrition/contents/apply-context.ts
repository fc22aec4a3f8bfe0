import { hasAnyTag, MEAT_AND_SEAFOOD_TAGS } from '../food-tags.ts';
import { getRow } from '../lookup/food-index.ts';
import { applyModifiers } from '../names/modifiers.ts';
import type { WordContext } from '../names/word-context.ts';
import { type FoodPart, isPartKindOf, type PartMatch } from './food-part.ts';

const SEASONING_WORDS = new Set(['seasoning', 'spice', 'rub']);

/** True if the food is what the ingredient is used for: "lamb seasoning", "oil for the fish". */
function isPurpose(
  { previousWords, nextWords }: WordContext<FoodPart>,
  { part, wordCount }: PartMatch,
): boolean {
  const isBeforeSeasoning = SEASONING_WORDS.has(nextWords[wordCount - 1] ?? '');
  return (
    previousWords.findLast((word) => word !== 'the') === 'for' ||
    (isBeforeSeasoning && hasAnyTag([...part.tags, ...part.possibleTags], MEAT_AND_SEAFOOD_TAGS))
  );
}

/** "Pigeon pea flour" has no wheat, but "noodle flour" does. */
function isFlourOfOtherFood(
  { word, previousPart }: WordContext<FoodPart>,
  { wordCount }: PartMatch,
): boolean {
  return word === 'flour' && wordCount === 1 && previousPart !== undefined;
}

/** Dried pasta is wheat and water, but fresh pasta is made with egg. */
function addEggToFreshPasta(part: FoodPart, qualifiers: readonly string[]): FoodPart {
  const isFreshPasta = qualifiers.includes('fresh') && isPartKindOf(part, getRow('pasta'));
  return isFreshPasta ? { ...part, tags: [...part.tags, 'egg'] } : part;
}

/** Returns the matched food with the tags that the words around it add, remove or make uncertain. */
export function applyContext(match: PartMatch, context: WordContext<FoodPart>): FoodPart {
  const qualifiers = context.qualifiers.filter((word) => !match.qualifiers.includes(word));
  const { tags, possibleTags } = applyModifiers(
    addEggToFreshPasta(match.part, qualifiers),
    qualifiers,
  );
  return isFlourOfOtherFood(context, match) || isPurpose(context, match)
    ? { ...match.part, tags: [], possibleTags: [...tags, ...possibleTags] }
    : { ...match.part, tags, possibleTags };
}
