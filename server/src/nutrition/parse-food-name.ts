import { CONNECTORS, CUT_WORDS } from './descriptors.ts';
import type { Food } from './food.ts';
import {
  findEntry,
  findStateRow,
  getKeywords,
  type IndexEntry,
  isQualifier,
} from './food-index.ts';
import { hasAnyTag, MEAT_TAGS, SEAFOOD_TAGS } from './food-tags.ts';
import { memoizeByName } from './memoize-by-name.ts';
import { applyModifiers, type Contents } from './modifiers.ts';

const MAX_KEYWORDS_PER_NAME = 5;

/** After an unknown word these may be made of anything: "tigernut milk", "cassava flour". */
// prettier-ignore
const SUBSTITUTABLE_WORDS = new Set([
  'milk', 'cream', 'butter', 'yogurt', 'flour', 'noodle', 'steak', 'meat',
]);

export interface ParsedFoodName {
  /** The foods named, in order, with the name's modifiers applied to their tags. */
  foods: (Food & Contents)[];
  unknownWords: string[];
}

interface Match {
  entry: IndexEntry;
  keywordCount: number;
}

function findLongestMatch(keywords: string[], qualifiers: string[]): Match | null {
  for (let count = Math.min(keywords.length, MAX_KEYWORDS_PER_NAME); count > 0; count--) {
    const entry = findEntry(keywords.slice(0, count), qualifiers);
    if (entry) return { entry, keywordCount: count };
  }
  return null;
}

function resolveEntry(entry: IndexEntry, qualifiers: string[]): Food & Contents {
  const { name, tags = [], possibleTags = [] } = entry.food;
  const unusedQualifiers = qualifiers.filter((word) => !entry.qualifiers.includes(word));
  const stateRow = findStateRow(entry.food, unusedQualifiers);
  const food = stateRow ? { ...stateRow, kindOf: name } : entry.food;
  return { ...food, ...applyModifiers({ tags, possibleTags }, unusedQualifiers) };
}

function isCutOf(word: string, food: Food | undefined): boolean {
  return CUT_WORDS.has(word) && hasAnyTag(food?.tags ?? [], [...MEAT_TAGS, ...SEAFOOD_TAGS]);
}

function parsePhrase(words: readonly string[]): ParsedFoodName {
  const qualifiers = words.filter(isQualifier);
  const keywords = getKeywords(words);
  const { foods, unknownWords }: ParsedFoodName = { foods: [], unknownWords: [] };

  let nextIndex = 0;
  for (const [index, word] of keywords.entries()) {
    if (index < nextIndex) continue;
    const previousWord = keywords[index - 1] ?? '';
    if (!CONNECTORS.has(previousWord) && isCutOf(word, foods.at(-1))) continue;

    const mayBeSubstitute = SUBSTITUTABLE_WORDS.has(word) && unknownWords.includes(previousWord);
    const match = mayBeSubstitute ? null : findLongestMatch(keywords.slice(index), qualifiers);
    if (match) {
      foods.push(resolveEntry(match.entry, qualifiers));
      nextIndex = index + match.keywordCount;
    } else if (!CONNECTORS.has(word)) {
      unknownWords.push(word);
    }
  }
  return { foods, unknownWords };
}

/** Splits `words` at each separator. A clause of qualifiers alone stays with its neighbour. */
export function splitIntoClauses(
  words: readonly string[],
  separators: ReadonlySet<string>,
): (readonly string[])[] {
  const namesFood = (clause: readonly string[]): boolean =>
    getKeywords(clause).some((word) => !CONNECTORS.has(word));
  const index = words.findIndex(
    (word, wordIndex) =>
      separators.has(word) &&
      namesFood(words.slice(0, wordIndex)) &&
      namesFood(words.slice(wordIndex)),
  );
  if (index === -1) return [words];
  return [words.slice(0, index), ...splitIntoClauses(words.slice(index + 1), separators)];
}

/** Finds every table food that `words` name, preferring long names: "peanut butter" is one food. */
export const parseFoodName = memoizeByName((words: readonly string[]): ParsedFoodName => {
  const wholeName = parsePhrase(words);
  if (wholeName.foods.length <= 1) return wholeName;

  // A qualifier covers only its own clause: "vegan pasta with bacon" has pork.
  const clauses = splitIntoClauses(words, CONNECTORS).map(parsePhrase);
  return {
    foods: clauses.flatMap((clause) => clause.foods),
    unknownWords: clauses.flatMap((clause) => clause.unknownWords),
  };
});
