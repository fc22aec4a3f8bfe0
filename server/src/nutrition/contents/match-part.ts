import { hasAnyTag, MEAT_AND_SEAFOOD_TAGS } from '../food-tags.ts';
import { applyModifiers } from '../names/modifiers.ts';
import { isQualifier } from '../names/qualifiers.ts';
import type { WordContext } from '../names/word-context.ts';
import type { FoodPart, PartMatch } from './food-part.ts';
import { matchLongestName } from './match-longest-name.ts';

type Context = WordContext<FoodPart>;

const MILK_ANIMALS = new Set(['buffalo', 'camel', 'cow', 'ewe', 'goat', 'sheep', 'yak']);

const SEASONING_WORDS = new Set(['seasoning', 'spice', 'rub']);

/** Matches "goat butter" as butter, which has no meat. */
function matchAnimalDairy({ word, nextWords, qualifiers }: Context): PartMatch | null {
  const match = MILK_ANIMALS.has(word) ? matchLongestName(nextWords, qualifiers) : null;
  if (!match?.part.tags.includes('dairy') || match.part.tags.includes('gluten')) return null;
  return { ...match, wordCount: match.wordCount + 1 };
}

/** Finds a name that shares a word with the previous food: "oil spray" in "coconut oil spray". */
function matchOverlappingName({ word, previousKeyword, previousPart }: Context): PartMatch | null {
  if (!previousPart || isQualifier(word)) return null;
  const match = matchLongestName([previousKeyword, word], []);
  return match?.wordCount === 2 ? { ...match, wordCount: 1 } : null;
}

/** True if the food is what the ingredient is used for: "lamb seasoning", "oil for the fish". */
function isPurpose({ previousWords, nextWords }: Context, { part, wordCount }: PartMatch): boolean {
  const isBeforeSeasoning = SEASONING_WORDS.has(nextWords[wordCount - 1] ?? '');
  return (
    previousWords.findLast((word) => word !== 'the') === 'for' ||
    (isBeforeSeasoning && hasAnyTag([...part.tags, ...part.possibleTags], MEAT_AND_SEAFOOD_TAGS))
  );
}

/** "Pigeon pea flour" has no wheat, but "noodle flour" does. */
function isFlourOfOtherFood({ word, previousPart }: Context, { wordCount }: PartMatch): boolean {
  return word === 'flour' && wordCount === 1 && previousPart !== undefined;
}

function applyContext(match: PartMatch, context: Context): FoodPart {
  const modifiers = context.qualifiers.filter((word) => !match.qualifiers.includes(word));
  const { tags, possibleTags } = applyModifiers(match.part, modifiers);
  return isFlourOfOtherFood(context, match) || isPurpose(context, match)
    ? { ...match.part, tags: [], possibleTags: [...tags, ...possibleTags] }
    : { ...match.part, tags, possibleTags };
}

/** Finds the food whose name starts at `context.word`, with the tags that it has in `context`. */
export function matchPart(context: Context): PartMatch | null {
  const match =
    matchAnimalDairy(context) ??
    matchLongestName([context.word, ...context.nextWords], context.qualifiers) ??
    matchOverlappingName(context);
  return match && { ...match, part: applyContext(match, context) };
}
