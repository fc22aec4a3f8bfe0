import type { FoodTag } from '../food-tags.ts';
import { memoizeByName } from '../names/memoize-by-name.ts';
import { type Clause, type Lexicon, parseName } from '../names/parse-name.ts';
import { splitIntoAlternatives } from '../names/split-into-alternatives.ts';
import { splitIntoWords } from '../names/split-into-words.ts';
import type { BrandGroup } from '../vocabulary/brands.ts';
import { correctSpelling } from './correct-spelling.ts';
import type { FoodPart } from './food-part.ts';
import { isIgnorable } from './is-ignorable.ts';
import { matchPart } from './match-part.ts';
import { removeBrands } from './remove-brands.ts';

export interface NameAnalysis {
  /** The clauses of every alternative. */
  clauses: Clause<FoodPart>[];
  /** The name's tags if its alternatives share no ending: "butter or white beans". */
  literalTags: FoodTag[];
  brands: BrandGroup[];
}

const DIET_LEXICON: Lexicon<FoodPart> = { matchPart, isIgnorable };

function correctUnknownWords(words: readonly string[]): string[] {
  const unknownWords = parseName(words, DIET_LEXICON).flatMap((clause) => clause.unknownWords);
  return words.map((word) => (unknownWords.includes(word) ? correctSpelling(word) : word));
}

/** Finds the brands in `name`, and its foods of the table and of the vocabulary. */
export const analyzeName = memoizeByName((name: string): NameAnalysis => {
  const { words: unbrandedWords, brands } = removeBrands(splitIntoWords(name));
  const words = correctUnknownWords(unbrandedWords);
  const literalParts = parseName(words, DIET_LEXICON).flatMap((clause) => clause.parts);
  return {
    clauses: splitIntoAlternatives(words, DIET_LEXICON).flatMap((alternative) =>
      parseName(alternative, DIET_LEXICON),
    ),
    literalTags: literalParts.flatMap((part) => part.tags),
    brands,
  };
});
