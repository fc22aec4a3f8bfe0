import { CONNECTORS } from './descriptors.ts';
import type { Food } from './food.ts';
import { getKeywords, isKindOf } from './food-index.ts';
import { splitIntoWords } from './name-words.ts';
import { parseFoodName, splitIntoClauses } from './parse-food-name.ts';

const ALTERNATIVE_SEPARATORS = new Set(['or']);

/** Returns the one food that `words` name, or null if they name none or a mixture. */
export function findSingleFood(words: readonly string[]): Food | null {
  const { foods, unknownWords } = parseFoodName(words);
  if (unknownWords.length > 0) return null;

  // "Cheddar cheese" names one food twice.
  const specificFood = foods.find((food) => foods.every((other) => isKindOf(food, other)));
  if (specificFood) return specificFood;

  const lastFood = foods.at(-1);
  if (!lastFood?.hasFlavors || splitIntoClauses(words, CONNECTORS).length > 1) return null;
  return { ...lastFood, tags: [...new Set(foods.flatMap((food) => food.tags))] };
}

/**
 * Finds the one food that an English `name` means; of alternatives, the first. Returns null for
 * a mixture or a name with an unknown word, since no match is better than a wrong match.
 */
export function findFood(name: string): Food | null {
  const [firstAlternative = [], ...otherAlternatives] = splitIntoClauses(
    splitIntoWords(name),
    ALTERNATIVE_SEPARATORS,
  );
  // In "chicken or vegetable stock" the last word belongs to both alternatives.
  const sharedWords = getKeywords(otherAlternatives.at(-1) ?? [])
    .filter((word) => !CONNECTORS.has(word))
    .slice(1)
    .slice(-1);
  const completedWords = [...firstAlternative, ...sharedWords];
  const { foods, unknownWords } = parseFoodName(completedWords);
  const isTableName = foods.length === 1 && unknownWords.length === 0;
  return findSingleFood(isTableName ? completedWords : firstAlternative);
}
