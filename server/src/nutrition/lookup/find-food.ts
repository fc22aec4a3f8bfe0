import type { Food } from '../food.ts';
import { splitIntoAlternatives } from '../names/split-into-alternatives.ts';
import { splitIntoClauses } from '../names/split-into-clauses.ts';
import { splitIntoWords } from '../names/split-into-words.ts';
import { findTableFoods, TABLE_LEXICON } from './find-table-foods.ts';
import { isKindOf } from './food-links.ts';

/** Returns the one food that `words` name, or null if they name none or a mixture. */
export function findSingleFood(words: readonly string[]): Food | null {
  const { foods, unknownWords } = findTableFoods(words);
  if (unknownWords.length > 0) return null;

  // "Cheddar cheese" names one food twice.
  const specificFood = foods.find((food) => foods.every((other) => isKindOf(food, other)));
  if (specificFood) return specificFood;

  const lastFood = foods.at(-1);
  if (!lastFood?.hasFlavors || splitIntoClauses(words).length > 1) return null;
  return { ...lastFood, tags: [...new Set(foods.flatMap((food) => food.tags))] };
}

/** Returns the words of `name`; of "butter or margarine", those of the first alternative. */
export function getFirstAlternative(name: string): readonly string[] {
  return splitIntoAlternatives(splitIntoWords(name), TABLE_LEXICON)[0] ?? [];
}

/**
 * Finds the one food that an English `name` means; of alternatives, the first. Returns null for
 * a mixture or a name with an unknown word, since no match is better than a wrong match.
 */
export function findFood(name: string): Food | null {
  return findSingleFood(getFirstAlternative(name));
}
