import { matchTable } from '../lookup/food-index.ts';
import { isQualifier } from '../names/qualifiers.ts';
import type { PartMatch } from './food-part.ts';
import { matchVocabulary } from './match-vocabulary.ts';

/** The longer or more qualified name wins. If both have the same name, the table wins. */
export function matchLongestName(
  words: readonly string[],
  qualifiers: readonly string[],
): PartMatch | null {
  const tableMatch = matchTable(words, qualifiers);
  const vocabularyMatch = matchVocabulary(words);
  if (!tableMatch) return vocabularyMatch;

  if (vocabularyMatch) {
    const extraWordCount = vocabularyMatch.wordCount - tableMatch.wordCount;
    const isMoreQualified = vocabularyMatch.qualifiers.length > tableMatch.qualifiers.length;
    if (extraWordCount > 0 || (extraWordCount === 0 && isMoreQualified)) return vocabularyMatch;
  }
  // A longer name of the vocabulary may start after the qualifier.
  if (isQualifier(words[0] ?? '')) return null;

  const { food: row, ...match } = tableMatch;
  return { ...match, part: { tags: row.tags ?? [], possibleTags: row.possibleTags ?? [], row } };
}
