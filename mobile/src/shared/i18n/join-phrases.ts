const WORD_JOINER = '\u2060';

/** Japanese may wrap after any character. A heading built here wraps only between `phrases`. */
export function joinPhrases(...phrases: string[]): string {
  return phrases.map((phrase) => [...phrase].join(WORD_JOINER)).join('');
}
