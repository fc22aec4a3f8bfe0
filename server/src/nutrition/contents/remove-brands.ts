import { CONNECTORS } from '../names/descriptors.ts';
import { hasFoodWord } from '../names/qualifiers.ts';
import { type BrandGroup, BRANDS } from '../vocabulary/brands.ts';
import { matchLongestName } from './match-longest-name.ts';
import { createNameMatcher } from './name-matcher.ts';

interface UnbrandedName {
  words: string[];
  brands: BrandGroup[];
}

const matchBrand = createNameMatcher(BRANDS);

/** Removes each brand that stands before a food or another brand, and is not part of a longer name. */
export function removeBrands(words: readonly string[]): UnbrandedName {
  const result: UnbrandedName = { words: [], brands: [] };
  let remainingWords = words;
  while (remainingWords.length > 0) {
    const foodWordCount = matchLongestName(remainingWords, [])?.wordCount ?? 0;
    const brand = matchBrand(remainingWords);
    const nextWords = remainingWords.slice(brand?.wordCount);
    const isBeforeFood = !CONNECTORS.has(nextWords[0] ?? ',') && hasFoodWord(nextWords);
    const isBeforeBrand = nextWords[0] === 'or' && matchBrand(nextWords.slice(1)) !== null;
    if (brand && brand.wordCount >= foodWordCount && (isBeforeFood || isBeforeBrand)) {
      result.brands.push(brand.group);
      remainingWords = isBeforeBrand ? nextWords.slice(1) : nextWords;
    } else {
      const wordCount = Math.max(foodWordCount, 1);
      result.words.push(...remainingWords.slice(0, wordCount));
      remainingWords = remainingWords.slice(wordCount);
    }
  }
  return result;
}
