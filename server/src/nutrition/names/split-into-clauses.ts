import { CONNECTORS } from './descriptors.ts';
import { hasFoodWord } from './qualifiers.ts';

/** Splits `words` at each separator. A clause of qualifiers alone stays with its neighbour. */
export function splitIntoClauses(
  words: readonly string[],
  separators: ReadonlySet<string> = CONNECTORS,
): (readonly string[])[] {
  const index = words.findIndex(
    (word, wordIndex) =>
      separators.has(word) &&
      hasFoodWord(words.slice(0, wordIndex)) &&
      hasFoodWord(words.slice(wordIndex)),
  );
  if (index === -1) return [words];
  return [words.slice(0, index), ...splitIntoClauses(words.slice(index + 1), separators)];
}
