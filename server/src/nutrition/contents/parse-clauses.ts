import { CONNECTORS, CUT_WORDS } from '../descriptors.ts';
import { isQualifier } from '../food-index.ts';
import { type FoodTag, hasAnyTag, MEAT_TAGS, SEAFOOD_TAGS } from '../food-tags.ts';
import { memoizeByName } from '../memoize-by-name.ts';
import { applyModifiers, MODIFIERS } from '../modifiers.ts';
import { splitIntoWords } from '../name-words.ts';
import { splitIntoClauses } from '../parse-food-name.ts';
import type { FoodPart, PartMatch } from './food-part.ts';
import { matchLongestName } from './match-longest-name.ts';
import { FORM_WORDS, NEUTRAL_WORDS, PLACE_WORDS } from './neutral-words.ts';

/** A phrase of a name, between connectors such as "with". */
export interface Clause {
  parts: FoodPart[];
  /** The words outside the parts that may stand for an ingredient. */
  unknownWords: string[];
  hasPlaceWord: boolean;
}

/** A word and its surroundings. */
interface WordContext {
  word: string;
  previousWords: readonly string[];
  nextWords: readonly string[];
  /** The nearest earlier word that is not a qualifier. */
  previousKeyword: string;
  /** The last food found, unless a connector follows it. */
  previousPart: FoodPart | undefined;
}

const ANIMAL_TAGS: readonly FoodTag[] = [...MEAT_TAGS, ...SEAFOOD_TAGS];

/** A claim after one of these is not about the food: "parmesan (optional for vegan)". */
const CLAIM_CANCELING_WORDS = new Set(['not', 'non', 'for', 'if', 'unless']);

const MILK_ANIMALS = new Set(['buffalo', 'camel', 'cow', 'ewe', 'goat', 'sheep', 'yak']);

const SEASONING_WORDS = new Set(['seasoning', 'spice', 'rub']);

/** After an unknown word these may be made of anything: "quandong milk". */
// prettier-ignore
const GENERIC_FOOD_WORDS = new Set([
  'butter', 'cream', 'flour', 'meat', 'milk', 'noodle', 'steak', 'yogurt',
]);

/** Ignored words that name a food when they end a phrase: "apple danish", "tomato and swiss". */
// prettier-ignore
const FOOD_NOUNS = new Set([
  'american', 'bavarian', 'bite', 'bitter', 'blue', 'danish', 'fancy', 'fillet', 'roast', 'single',
  'swiss', 'tender', 'thin',
]);

function listQualifiers(words: readonly string[]): string[] {
  const isCanceledClaim = (word: string, index: number): boolean =>
    MODIFIERS.get(word)?.removes !== undefined && CLAIM_CANCELING_WORDS.has(words[index - 1] ?? '');
  return words.filter((word, index) => isQualifier(word) && !isCanceledClaim(word, index));
}

/** True for "steak" in "tuna steak", which has no beef. */
function isCut({ word, previousPart }: WordContext): boolean {
  const isCutWord = CUT_WORDS.has(word) || ['fillet', 'tender', 'shell', 'fat'].includes(word);
  return isCutWord && hasAnyTag(previousPart?.tags ?? [], ANIMAL_TAGS);
}

/** True for "goat" in "goat butter", which has no meat. */
function isMilkSource({ word, nextWords }: WordContext): boolean {
  if (!MILK_ANIMALS.has(word)) return false;
  const nextTags = matchLongestName(nextWords, [])?.part.tags ?? [];
  return nextTags.includes('dairy') && !nextTags.includes('gluten');
}

/** Finds a name that shares a word with the previous food: "oil spray" in "coconut oil spray". */
function matchOverlappingName({
  word,
  previousKeyword,
  previousPart,
}: WordContext): PartMatch | null {
  if (!previousPart || isQualifier(word)) return null;
  const match = matchLongestName([previousKeyword, word], []);
  return match?.wordCount === 2 ? { ...match, wordCount: 1 } : null;
}

function matchFood(context: WordContext, qualifiers: readonly string[]): PartMatch | null {
  return (
    matchLongestName([context.word, ...context.nextWords], qualifiers) ??
    matchOverlappingName(context)
  );
}

/** True if the food is what the ingredient is used for: "lamb seasoning", "oil for the fish". */
function isPurpose(
  { previousWords, nextWords }: WordContext,
  { part, wordCount }: PartMatch,
): boolean {
  const isBeforeSeasoning = SEASONING_WORDS.has(nextWords[wordCount - 1] ?? '');
  return (
    previousWords.findLast((word) => word !== 'the') === 'for' ||
    (isBeforeSeasoning && hasAnyTag([...part.tags, ...part.possibleTags], ANIMAL_TAGS))
  );
}

function resolvePart(
  context: WordContext,
  match: PartMatch,
  qualifiers: readonly string[],
): FoodPart {
  const modifiers = qualifiers.filter((word) => !match.qualifiers.includes(word));
  const { tags, possibleTags } = applyModifiers(match.part, modifiers);
  // "Pigeon pea flour" has no wheat, but "noodle flour" does.
  const isFlourOfOtherFood =
    context.word === 'flour' && match.wordCount === 1 && context.previousPart !== undefined;
  return isFlourOfOtherFood || isPurpose(context, match)
    ? { ...match.part, tags: [], possibleTags: [...tags, ...possibleTags] }
    : { ...match.part, tags, possibleTags };
}

/** True if a word outside every food's name adds no ingredient. */
function isIgnorable({ word, nextWords, previousPart }: WordContext): boolean {
  const endsPhrase = CONNECTORS.has(nextWords[0] ?? ',');
  if (FOOD_NOUNS.has(word) && endsPhrase) return false;
  if (FORM_WORDS.has(word) && previousPart) return true;
  return isQualifier(word) || [CONNECTORS, NEUTRAL_WORDS, PLACE_WORDS].some((set) => set.has(word));
}

function getWordContext(
  words: readonly string[],
  index: number,
  parts: readonly FoodPart[],
): WordContext {
  const previousWords = words.slice(0, index);
  const previousKeyword = previousWords.findLast((word) => !isQualifier(word)) ?? '';
  return {
    word: words[index] ?? '',
    previousWords,
    nextWords: words.slice(index + 1),
    previousKeyword,
    previousPart: CONNECTORS.has(previousKeyword) ? undefined : parts.at(-1),
  };
}

function parseClause(words: readonly string[]): Clause {
  const qualifiers = listQualifiers(words);
  const clause: Clause = { parts: [], unknownWords: [], hasPlaceWord: false };

  let nextIndex = 0;
  for (const [index, word] of words.entries()) {
    if (index < nextIndex) continue;
    const context = getWordContext(words, index, clause.parts);
    if (isCut(context) || isMilkSource(context)) continue;

    const isGeneric =
      GENERIC_FOOD_WORDS.has(word) && clause.unknownWords.includes(context.previousKeyword);
    const match = isGeneric ? null : matchFood(context, qualifiers);
    if (match) {
      clause.parts.push(resolvePart(context, match, qualifiers));
      nextIndex = index + match.wordCount;
    } else if (!isIgnorable(context)) {
      clause.unknownWords.push(word);
    } else if (PLACE_WORDS.has(word)) {
      clause.hasPlaceWord = true;
    }
  }
  return clause;
}

/** Finds the foods of the table and of the vocabulary in `name`, clause by clause. */
export const parseClauses = memoizeByName((name: string): Clause[] => {
  const words = splitIntoWords(name);
  // A single food may have a connector in its name: "sweet and sour sauce".
  const wholeName = parseClause(words);
  if (wholeName.parts.length <= 1 && !wholeName.hasPlaceWord) return [wholeName];
  return splitIntoClauses(words, CONNECTORS).map(parseClause);
});
