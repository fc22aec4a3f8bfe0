import { CONNECTORS } from './descriptors.ts';
import { isQualifier, listQualifiers } from './qualifiers.ts';

/** A word of a clause, and its surroundings. */
export interface WordContext<Part> {
  word: string;
  previousWords: readonly string[];
  nextWords: readonly string[];
  /** The qualifiers of the whole clause. */
  qualifiers: readonly string[];
  /** The nearest earlier word that is not a qualifier. */
  previousKeyword: string;
  /** The last food found, unless a connector follows it. */
  previousPart: Part | undefined;
}

/** `parts` are the foods found in `words` before `index`. */
export function getWordContext<Part>(
  words: readonly string[],
  index: number,
  parts: readonly Part[],
): WordContext<Part> {
  const previousWords = words.slice(0, index);
  const previousKeyword = previousWords.findLast((word) => !isQualifier(word)) ?? '';
  return {
    word: words[index] ?? '',
    previousWords,
    nextWords: words.slice(index + 1),
    qualifiers: listQualifiers(words),
    previousKeyword,
    previousPart: CONNECTORS.has(previousKeyword) ? undefined : parts.at(-1),
  };
}
