import { CONNECTORS } from './descriptors.ts';
import { hasFoodWord } from './qualifiers.ts';

const ALTERNATIVE_SEPARATORS = new Set(['or']);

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

/**
 * Splits `words` at "or". In "chicken or vegetable stock cube" the last words belong to both
 * alternatives, so each takes the longest ending with which it passes `isSingleName`.
 */
export function splitIntoAlternatives(
  words: readonly string[],
  isSingleName: (words: readonly string[]) => boolean,
): (readonly string[])[] {
  const alternatives = splitIntoClauses(words, ALTERNATIVE_SEPARATORS);
  const lastAlternative = alternatives.at(-1) ?? [];
  const [lastName = []] = splitIntoClauses(lastAlternative);
  const endings = lastName.map((_, index) => lastName.slice(index + 1)).filter(hasFoodWord);
  const appendEnding = (alternative: readonly string[]): readonly string[] =>
    endings.map((ending) => [...alternative, ...ending]).find(isSingleName) ?? alternative;
  return [...alternatives.slice(0, -1).map(appendEnding), lastAlternative];
}
