import { DESCRIPTORS, STATE_WORDS } from './descriptors.ts';
import type { Food } from './food.ts';
import { FOODS } from './foods/index.ts';
import { MODIFIERS } from './modifiers.ts';
import { splitIntoWords } from './name-words.ts';

export interface IndexEntry {
  food: Food;
  /** The qualifiers that a name must have, in any order, to mean `food`. */
  qualifiers: readonly string[];
}

/** A qualifier may stand anywhere in a name. All other words are keywords, whose order matters. */
export function isQualifier(word: string): boolean {
  return DESCRIPTORS.has(word) || MODIFIERS.has(word);
}

export function getKeywords(words: readonly string[]): string[] {
  return words.filter((word) => !isQualifier(word));
}

function buildIndex(): Map<string, IndexEntry[]> {
  const index = new Map<string, IndexEntry[]>();
  for (const food of FOODS) {
    for (const name of [food.name, ...(food.aliases ?? [])]) {
      const words = splitIntoWords(name);
      const key = getKeywords(words).join(' ');
      index.set(key, [...(index.get(key) ?? []), { food, qualifiers: words.filter(isQualifier) }]);
    }
  }
  return index;
}

const ENTRIES_BY_KEYWORDS = buildIndex();
const FOODS_BY_NAME = new Map(FOODS.map((food) => [food.name, food]));

/** A state counts less than other qualifiers: "canned green beans" are not canned beans. */
function getSpecificity({ qualifiers }: IndexEntry): number {
  return qualifiers.reduce((sum, word) => sum + (STATE_WORDS.has(word) ? 2 : 3), 0);
}

/** Finds the most specific name that has exactly these `keywords` and only these `qualifiers`. */
export function findEntry(
  keywords: readonly string[],
  qualifiers: readonly string[],
): IndexEntry | undefined {
  return ENTRIES_BY_KEYWORDS.get(keywords.join(' '))
    ?.filter((entry) => entry.qualifiers.every((word) => qualifiers.includes(word)))
    .sort((first, second) => getSpecificity(second) - getSpecificity(first))[0];
}

/**
 * Finds the row for `food` in the state that `qualifiers` name (cooked, canned), or that of a
 * more general food: cooked orzo is cooked pasta.
 */
export function findStateRow(food: Food, qualifiers: readonly string[]): Food | undefined {
  const words = splitIntoWords(food.name);
  const stateWords = qualifiers.filter((word) => STATE_WORDS.has(word) && !words.includes(word));
  if (stateWords.length === 0) return undefined;

  const stateRow = findEntry(getKeywords(words), [...words, ...stateWords])?.food;
  if (stateRow !== food) return stateRow;
  const generalFood = FOODS_BY_NAME.get(food.kindOf ?? '');
  return generalFood && findStateRow(generalFood, stateWords);
}

function followLinks(food: Food, getLinks: (food: Food) => (string | undefined)[]): string[] {
  const linkedFoods = getLinks(food).flatMap((name) => FOODS_BY_NAME.get(name ?? '') ?? []);
  return [food.name, ...linkedFoods.flatMap((linkedFood) => followLinks(linkedFood, getLinks))];
}

function removeStateWords(name: string): string {
  return splitIntoWords(name)
    .filter((word) => !STATE_WORDS.has(word))
    .join(' ');
}

/** True if `food` is `generalFood` or a kind of it, in any state. */
export function isKindOf(food: Food, generalFood: Food): boolean {
  const names = followLinks(food, ({ kindOf }) => [kindOf]);
  return names.map(removeStateWords).includes(removeStateWords(generalFood.name));
}

/** True if `food` is `component`, a kind of it, or made with either. */
export function isMadeWith(food: Food, component: Food): boolean {
  const names = followLinks(food, ({ kindOf, madeWith = [] }) => [kindOf, ...madeWith]);
  return names.includes(component.name);
}
