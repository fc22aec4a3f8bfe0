import type { FoodTag } from '../food-tags.ts';
import { memoizeByName } from '../names/memoize-by-name.ts';
import type { Clause } from '../names/parse-name.ts';
import { splitIntoWords } from '../names/split-into-words.ts';
import type { BrandGroup } from '../vocabulary/brands.ts';
import { correctSpelling } from './correct-spelling.ts';
import { expandVarieties } from './expand-varieties.ts';
import type { FoodPart } from './food-part.ts';
import { listAlternatives } from './list-alternatives.ts';
import { listParts, listUnknownWords, parseWords } from './parse-words.ts';
import { removeBrands } from './remove-brands.ts';
import { rewritePhrases } from './rewrite-phrases.ts';
import { splitCompound } from './split-compound.ts';

export interface NameAnalysis {
  /** The clauses of every alternative. */
  clauses: Clause<FoodPart>[];
  /** The name's tags if its alternatives share no ending: "butter or chopped nuts". */
  literalTags: FoodTag[];
  brands: BrandGroup[];
}

function repairUnknownWords(words: readonly string[]): string[] {
  const unknownWords = listUnknownWords(words);
  return words.flatMap((word) =>
    unknownWords.includes(word) ? splitCompound(correctSpelling(word)) : word,
  );
}

/** Finds the brands in `name`, and its foods of the table and of the vocabulary. */
export const analyzeName = memoizeByName((name: string): NameAnalysis => {
  const text = expandVarieties(rewritePhrases(name));
  const { words: unbrandedWords, brands } = removeBrands(splitIntoWords(text));
  const words = repairUnknownWords(unbrandedWords);
  return {
    clauses: listAlternatives(words).flatMap(parseWords),
    literalTags: listParts(words).flatMap((part) => part.tags),
    brands,
  };
});
