import { hasAnyTag, MEAT_AND_SEAFOOD_TAGS } from '../food-tags.ts';
import { getRow } from '../lookup/food-index.ts';
import { CONNECTORS } from '../names/descriptors.ts';
import { applyModifiers } from '../names/modifiers.ts';
import { getKeywords, isQualifier } from '../names/qualifiers.ts';
import type { WordContext } from '../names/word-context.ts';
import { type FoodPart, isPartKindOf, type PartMatch } from './food-part.ts';
import { matchLongestName } from './match-longest-name.ts';

type Context = WordContext<FoodPart>;

const MILK_ANIMALS = new Set(['buffalo', 'camel', 'cow', 'ewe', 'goat', 'sheep', 'yak']);

const SEASONING_WORDS = new Set(['seasoning', 'spice', 'rub']);

/** Names of foods that are adjectives before another food: "crisp white wine". */
const ADJECTIVE_HOMONYMS = new Set(['crisp', 'tart']);

/** Before another food, "soy" may mean either: "soy mozzarella", "soy vinaigrette". */
const SOYBEAN_OR_SOY_SAUCE: FoodPart = { tags: ['soy'], possibleTags: ['gluten'] };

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

/** A one-word name may mean something else before another word. */
function resolveHomonym(match: PartMatch, context: Context): PartMatch | null {
  const { word, nextWords, previousPart } = context;
  const [nextKeyword = ','] = getKeywords(nextWords);
  if (match.wordCount > 1 || CONNECTORS.has(nextKeyword)) return match;
  if (word === 'soy') return { ...match, part: SOYBEAN_OR_SOY_SAUCE };
  return ADJECTIVE_HOMONYMS.has(word) && !previousPart ? null : match;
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

/** Dried pasta is wheat and water, but fresh pasta is made with egg. */
function addEggToFreshPasta(part: FoodPart, qualifiers: readonly string[]): FoodPart {
  const isFreshPasta = qualifiers.includes('fresh') && isPartKindOf(part, getRow('pasta'));
  return isFreshPasta ? { ...part, tags: [...part.tags, 'egg'] } : part;
}

function applyContext(match: PartMatch, context: Context): FoodPart {
  const qualifiers = context.qualifiers.filter((word) => !match.qualifiers.includes(word));
  const { tags, possibleTags } = applyModifiers(
    addEggToFreshPasta(match.part, qualifiers),
    qualifiers,
  );
  return isFlourOfOtherFood(context, match) || isPurpose(context, match)
    ? { ...match.part, tags: [], possibleTags: [...tags, ...possibleTags] }
    : { ...match.part, tags, possibleTags };
}

/** Finds the food whose name starts at `context.word`, with the tags that it has in `context`. */
export function matchPart(context: Context): PartMatch | null {
  const nameMatch =
    matchAnimalDairy(context) ??
    matchLongestName([context.word, ...context.nextWords], context.qualifiers) ??
    matchOverlappingName(context);
  const match = nameMatch && resolveHomonym(nameMatch, context);
  return match && { ...match, part: applyContext(match, context) };
}
