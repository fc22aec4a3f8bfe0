import { findEntry, getKeywords, isQualifier } from '../food-index.ts';
import { FOODS } from '../foods/index.ts';
import { splitIntoWords } from '../name-words.ts';
import type { PartMatch } from './food-part.ts';

/** Allows for qualifiers between the keywords of the longest name. */
const MAX_WORDS_PER_MATCH = 10;

/** Gives the table's spacing for another one: "pot sticker", "pumpkinseed". */
const KEYWORDS_BY_JOINED_KEYWORDS = new Map(
  FOODS.flatMap((food) => [food.name, ...(food.aliases ?? [])])
    .map((name) => getKeywords(splitIntoWords(name)))
    .map((keywords) => [keywords.join(''), keywords]),
);

/** Finds the longest name of the food table that `words` start with, given these `qualifiers`. */
export function matchTable(
  words: readonly string[],
  qualifiers: readonly string[],
): PartMatch | null {
  for (let wordCount = Math.min(words.length, MAX_WORDS_PER_MATCH); wordCount > 0; wordCount--) {
    if (isQualifier(words[wordCount - 1] ?? '')) continue;

    const keywords = getKeywords(words.slice(0, wordCount));
    const tableKeywords = KEYWORDS_BY_JOINED_KEYWORDS.get(keywords.join(''));
    if (!tableKeywords) continue;

    const entry = findEntry(keywords, qualifiers) ?? findEntry(tableKeywords, qualifiers);
    if (!entry) continue;

    const { tags = [], possibleTags = [] } = entry.food;
    return {
      part: { tags, possibleTags, row: entry.food },
      wordCount,
      qualifiers: entry.qualifiers,
    };
  }
  return null;
}
