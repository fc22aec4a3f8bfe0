import { matchTable } from '../lookup/food-index.ts';

const MAX_WORD_LENGTH = 20;

/** Splits a name of the food table that is written as one word: "bayleaf", "blackpepper". */
export function splitCompound(word: string): string[] {
  if (word.length > MAX_WORD_LENGTH) return [word];
  const pairs = Array.from(word, (_, index) => [word.slice(0, index), word.slice(index)]);
  // The table's keys join keywords already, so only a name with a qualifier is left to find.
  return pairs.find((pair) => matchTable(pair, pair)?.qualifiers.length === 1) ?? [word];
}
