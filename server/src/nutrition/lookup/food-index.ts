import type { Food } from '../food.ts';
import { FOODS } from '../foods/index.ts';
import { STATE_WORDS } from '../names/descriptors.ts';
import { getKeywords, isQualifier } from '../names/qualifiers.ts';
import { splitIntoWords } from '../names/split-into-words.ts';

/** Allows for qualifiers between the keywords of the longest name. */
const MAX_WORDS_PER_MATCH = 10;

interface IndexEntry {
  food: Food;
  /** The qualifiers that a name must have, in any order, to mean `food`. */
  qualifiers: readonly string[];
}

interface TableMatch extends IndexEntry {
  /** The number of words that the match covers, qualifiers included. */
  wordCount: number;
}

/** Keys have no spaces, so "pumpkin seed" and "pumpkinseed" are one name. */
function getKey(words: readonly string[]): string {
  return getKeywords(words).join('');
}

function buildIndex(): Map<string, IndexEntry[]> {
  const index = new Map<string, IndexEntry[]>();
  for (const food of FOODS) {
    for (const name of [food.name, ...(food.aliases ?? [])]) {
      const words = splitIntoWords(name);
      const key = getKey(words);
      index.set(key, [...(index.get(key) ?? []), { food, qualifiers: words.filter(isQualifier) }]);
    }
  }
  return index;
}

const ENTRIES_BY_KEY = buildIndex();
const FOODS_BY_NAME = new Map(FOODS.map((food) => [food.name, food]));

/** Returns the row that a `kindOf` or `madeWith` link names. */
export function getRow(name: string | undefined): Food | undefined {
  return name === undefined ? undefined : FOODS_BY_NAME.get(name);
}

/** A state counts less than other qualifiers: "canned green beans" are not canned beans. */
function getSpecificity({ qualifiers }: IndexEntry): number {
  return qualifiers.reduce((sum, word) => sum + (STATE_WORDS.has(word) ? 2 : 3), 0);
}

/** Finds the most specific name that has the keywords of `words` and only these `qualifiers`. */
function findEntry(
  words: readonly string[],
  qualifiers: readonly string[],
): IndexEntry | undefined {
  return ENTRIES_BY_KEY.get(getKey(words))
    ?.filter((entry) => entry.qualifiers.every((word) => qualifiers.includes(word)))
    .sort((first, second) => getSpecificity(second) - getSpecificity(first))[0];
}

/** Finds the longest name of the food table that `words` start with, given these `qualifiers`. */
export function matchTable(
  words: readonly string[],
  qualifiers: readonly string[],
): TableMatch | null {
  for (let wordCount = Math.min(words.length, MAX_WORDS_PER_MATCH); wordCount > 0; wordCount--) {
    if (isQualifier(words[wordCount - 1] ?? '')) continue;
    const entry = findEntry(words.slice(0, wordCount), qualifiers);
    if (entry) return { ...entry, wordCount };
  }
  return null;
}

/**
 * Finds the row for `food` in the state that `qualifiers` name (cooked, canned), or that of a
 * more general food: cooked orzo is cooked pasta.
 */
export function findStateRow(food: Food, qualifiers: readonly string[]): Food | undefined {
  const words = splitIntoWords(food.name);
  const stateWords = qualifiers.filter((word) => STATE_WORDS.has(word) && !words.includes(word));
  if (stateWords.length === 0) return undefined;

  const stateRow = findEntry(words, [...words, ...stateWords])?.food;
  if (stateRow !== food) return stateRow;
  const generalFood = food.isDistinct ? undefined : getRow(food.kindOf);
  return generalFood && findStateRow(generalFood, stateWords);
}
