import { type Clause, parseName } from '../names/parse-name.ts';
import type { FoodPart } from './food-part.ts';
import { isIgnorable } from './is-ignorable.ts';
import { matchPart } from './match-part.ts';

/** Finds the foods of the table and of the vocabulary in `words`. */
export function parseWords(words: readonly string[]): Clause<FoodPart>[] {
  return parseName(words, { matchPart, isIgnorable });
}

export function listParts(words: readonly string[]): FoodPart[] {
  return parseWords(words).flatMap((clause) => clause.parts);
}

export function listUnknownWords(words: readonly string[]): string[] {
  return parseWords(words).flatMap((clause) => clause.unknownWords);
}
