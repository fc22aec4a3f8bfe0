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

/** Corrects the unknown words, and lets them share the ending of a list: "navy, pink or red beans". */
function repairUnknownWords(words: readonly string[]): string[] {
  const unknownWords = parseName(words, DIET_LEXICON).flatMap((clause) => clause.unknownWords);
  return words.map((word, index) => {
    if (unknownWords.includes(word)) return correctSpelling(word);
    const isListComma = word === ',' && index < words.lastIndexOf('or');
    return isListComma && unknownWords.includes(words[index - 1] ?? '') ? 'or' : word;
  });
}

/** Finds the brands in `name`, and its foods of the table and of the vocabulary. */
export const analyzeName = memoizeByName((name: string): NameAnalysis => {
  const { words: unbrandedWords, brands } = removeBrands(splitIntoWords(name));
  const words = repairUnknownWords(unbrandedWords);
  const literalParts = parseName(words, DIET_LEXICON).flatMap((clause) => clause.parts);
  return {
    clauses: splitIntoAlternatives(words, DIET_LEXICON).flatMap((alternative) =>
      parseName(alternative, DIET_LEXICON),
    ),
    literalTags: literalParts.flatMap((part) => part.tags),
    brands,
  };
});
