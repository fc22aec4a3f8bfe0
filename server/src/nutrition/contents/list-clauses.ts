import type { FoodTag } from '../food-tags.ts';
import { memoizeByName } from '../names/memoize-by-name.ts';
import { type Clause, type Lexicon, parseName } from '../names/parse-name.ts';
import { splitIntoAlternatives } from '../names/split-into-alternatives.ts';
import { splitIntoWords } from '../names/split-into-words.ts';
import type { FoodPart } from './food-part.ts';
import { isIgnorable } from './is-ignorable.ts';
import { matchPart } from './match-part.ts';

const DIET_LEXICON: Lexicon<FoodPart> = { matchPart, isIgnorable };

/** Finds the foods of the table and of the vocabulary in every alternative of `name`. */
export const listClauses = memoizeByName((name: string): Clause<FoodPart>[] =>
  splitIntoAlternatives(splitIntoWords(name), DIET_LEXICON).flatMap((words) =>
    parseName(words, DIET_LEXICON),
  ),
);

/** Returns the tags of `name` if its alternatives share no ending: "butter or white beans". */
export function listLiteralTags(name: string): FoodTag[] {
  const clauses = parseName(splitIntoWords(name), DIET_LEXICON);
  return clauses.flatMap((clause) => clause.parts).flatMap((part) => part.tags);
}
