import { type Contents, hasAnyTag, MEAT_AND_SEAFOOD_TAGS } from '../food-tags.ts';
import { CUT_WORDS } from './descriptors.ts';
import { splitIntoClauses } from './split-into-clauses.ts';
import { getWordContext, type WordContext } from './word-context.ts';

/** What the parser knows: the table alone for calories, the table and the vocabulary for diets. */
export interface Lexicon<Part> {
  /** Finds the food whose name starts at `context.word` and covers `wordCount` words. */
  matchPart: (context: WordContext<Part>) => { part: Part; wordCount: number } | null;
  /** True if a word outside every food's name adds nothing. */
  isIgnorable: (context: WordContext<Part>) => boolean;
}

/** A phrase of a name, between connectors such as "with". */
export interface Clause<Part> {
  /** The foods named, in order. */
  parts: Part[];
  ignoredWords: string[];
  /** The words outside the parts that may stand for an ingredient. */
  unknownWords: string[];
}

/** After an unknown word these may be made of anything: "quandong milk". */
// prettier-ignore
const GENERIC_FOOD_WORDS = new Set([
  'butter', 'cream', 'flour', 'meat', 'milk', 'noodle', 'steak', 'yogurt',
]);

/** True for "steak" in "tuna steak", which has no beef. */
function isCut({ word, previousPart }: WordContext<Contents>): boolean {
  return CUT_WORDS.has(word) && hasAnyTag(previousPart?.tags ?? [], MEAT_AND_SEAFOOD_TAGS);
}

function parseClause<Part extends Contents>(
  words: readonly string[],
  lexicon: Lexicon<Part>,
): Clause<Part> {
  const clause: Clause<Part> = { parts: [], ignoredWords: [], unknownWords: [] };

  let nextIndex = 0;
  for (const [index, word] of words.entries()) {
    if (index < nextIndex) continue;
    const context = getWordContext(words, index, clause.parts);
    if (isCut(context)) continue;

    const isGeneric =
      GENERIC_FOOD_WORDS.has(word) && clause.unknownWords.includes(context.previousKeyword);
    const match = isGeneric ? null : lexicon.matchPart(context);
    if (match) {
      clause.parts.push(match.part);
      nextIndex = index + match.wordCount;
    } else if (lexicon.isIgnorable(context)) {
      clause.ignoredWords.push(word);
    } else {
      clause.unknownWords.push(word);
    }
  }
  return clause;
}

/**
 * Finds the foods of `lexicon` in `words`, clause by clause, since a qualifier covers only its own
 * clause: "vegan pasta with bacon" has pork.
 */
export function parseName<Part extends Contents>(
  words: readonly string[],
  lexicon: Lexicon<Part>,
): Clause<Part>[] {
  // A single food may have a connector in its name: "sweet and sour sauce".
  const wholeName = parseClause(words, lexicon);
  if (wholeName.parts.length <= 1) return [wholeName];
  return splitIntoClauses(words).map((clauseWords) => parseClause(clauseWords, lexicon));
}
