import { memoizeByName } from '../names/memoize-by-name.ts';
import { type Clause, parseName } from '../names/parse-name.ts';
import { splitIntoWords } from '../names/split-into-words.ts';
import type { FoodPart } from './food-part.ts';
import { isIgnorable } from './is-ignorable.ts';
import { matchPart } from './match-part.ts';

/** Finds the foods of the table and of the vocabulary in `name`, clause by clause. */
export const listClauses = memoizeByName((name: string): Clause<FoodPart>[] =>
  parseName(splitIntoWords(name), { matchPart, isIgnorable }),
);
