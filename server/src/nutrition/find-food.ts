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

function isTableName(words: readonly string[]): boolean {
  const { foods, unknownWords } = parseFoodName(words);
  return foods.length === 1 && unknownWords.length === 0;
}

/** In "chicken or vegetable stock cube" the last words belong to both alternatives. */
export function getFirstAlternative(words: readonly string[]): readonly string[] {
  const [firstAlternative = [], ...otherAlternatives] = splitIntoClauses(
    words,
    ALTERNATIVE_SEPARATORS,
  );
  const [lastName = []] = splitIntoClauses(otherAlternatives.at(-1) ?? [], CONNECTORS);
  const completedNames = lastName
    .map((_, index) => lastName.slice(index + 1))
    .filter((ending) => getKeywords(ending).some((word) => !CONNECTORS.has(word)))
    .map((ending) => [...firstAlternative, ...ending]);
  return completedNames.find(isTableName) ?? firstAlternative;
}

/**
 * Finds the one food that an English `name` means; of alternatives, the first. Returns null for
 * a mixture or a name with an unknown word, since no match is better than a wrong match.
 */
export function findFood(name: string): Food | null {
  return findSingleFood(getFirstAlternative(splitIntoWords(name)));
}
