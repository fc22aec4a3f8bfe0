import type { Contents } from '../food-tags.ts';
import { type Lexicon, parseName } from './parse-name.ts';
import { hasFoodWord } from './qualifiers.ts';
import { splitIntoClauses } from './split-into-clauses.ts';

const ALTERNATIVE_SEPARATORS = new Set(['or']);

function isSingleName<Part extends Contents>(
  words: readonly string[],
  lexicon: Lexicon<Part>,
): boolean {
  const [clause, ...otherClauses] = parseName(words, lexicon);
  return (
    otherClauses.length === 0 && clause?.parts.length === 1 && clause.unknownWords.length === 0
  );
}

/**
 * Splits `words` at "or". In "chicken or vegetable stock cube" the last words belong to both
 * alternatives, so each takes the longest ending with which it is one name of `lexicon`.
 */
export function splitIntoAlternatives<Part extends Contents>(
  words: readonly string[],
  lexicon: Lexicon<Part>,
): (readonly string[])[] {
  const alternatives = splitIntoClauses(words, ALTERNATIVE_SEPARATORS);
  const lastAlternative = alternatives.at(-1) ?? [];
  const [lastName = []] = splitIntoClauses(lastAlternative);
  const endings = lastName.map((_, index) => lastName.slice(index + 1)).filter(hasFoodWord);
  const appendEnding = (alternative: readonly string[]): readonly string[] =>
    endings
      .map((ending) => [...alternative, ...ending])
      .find((name) => isSingleName(name, lexicon)) ?? alternative;
  return [...alternatives.slice(0, -1).map(appendEnding), lastAlternative];
}
