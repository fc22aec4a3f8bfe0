import { CONNECTORS, DESCRIPTORS } from './descriptors.ts';
import { MODIFIERS } from './modifiers.ts';

/** A claim after one of these is not about the food: "parmesan (optional for vegan)". */
// prettier-ignore
const CLAIM_CANCELING_WORDS = new Set([
  'non', 'for', 'if', 'unless', 'mostly', 'semi', 'optionally', 'preferably',
]);

/** Nor is a claim before one of these: "soy sauce (gluten-free if needed)". */
const CONDITION_WORDS = new Set(['if', 'when', 'optional']);

/** A qualifier may stand anywhere in a name. All other words are keywords, whose order matters. */
export function isQualifier(word: string): boolean {
  return DESCRIPTORS.has(word) || MODIFIERS.has(word);
}

export function getKeywords(words: readonly string[]): string[] {
  return words.filter((word) => !isQualifier(word));
}

/** False if `words` are only qualifiers and connectors. */
export function hasFoodWord(words: readonly string[]): boolean {
  return getKeywords(words).some((word) => !CONNECTORS.has(word));
}

/** Returns the qualifiers of `words`, without negated ones and canceled claims. */
export function listQualifiers(words: readonly string[]): string[] {
  const isCanceledClaim = (word: string, index: number): boolean =>
    MODIFIERS.get(word)?.removes !== undefined &&
    (CLAIM_CANCELING_WORDS.has(words[index - 1] ?? '') ||
      CONDITION_WORDS.has(words[index + 1] ?? ''));
  return words.filter(
    (word, index) =>
      isQualifier(word) && words[index - 1] !== 'not' && !isCanceledClaim(word, index),
  );
}
