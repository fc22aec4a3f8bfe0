import { CONNECTORS } from '../names/descriptors.ts';
import { getKeywords, isQualifier } from '../names/qualifiers.ts';
import { splitIntoClauses } from '../names/split-into-clauses.ts';
import type { WordContext } from '../names/word-context.ts';
import { PRODUCTS } from '../vocabulary/words/trailing-words.ts';
import { applyContext } from './apply-context.ts';
import { findTrailingWords } from './find-trailing-words.ts';
import type { FoodPart, PartMatch } from './food-part.ts';
import { isIgnorable } from './is-ignorable.ts';
import { matchLongestName } from './match-longest-name.ts';
import { createPart } from './match-vocabulary.ts';

type Context = WordContext<FoodPart>;

const MILK_ANIMALS = new Set(['buffalo', 'camel', 'cow', 'ewe', 'goat', 'sheep', 'yak']);

/** Names of foods that are adjectives before another food: "crisp white wine". */
const ADJECTIVE_HOMONYMS = new Set(['crisp', 'tart']);

/** Before another food, "soy" may mean either: "soy mozzarella", "soy vinaigrette". */
const SOYBEAN_OR_SOY_SAUCE: FoodPart = { tags: ['soy'], possibleTags: ['gluten'] };

/** Matches "goat butter" as butter, which has no meat. */
function matchAnimalDairy({ word, nextWords, qualifiers }: Context): PartMatch | null {
  const match = MILK_ANIMALS.has(word) ? matchLongestName(nextWords, qualifiers) : null;
  if (!match?.part.tags.includes('dairy') || match.part.tags.includes('gluten')) return null;
  const listedWordCount = matchLongestName([word, ...nextWords], qualifiers)?.wordCount ?? 0;
  return { ...match, wordCount: Math.max(match.wordCount + 1, listedWordCount) };
}

/** Finds a name that shares a word with the previous food: "oil spray" in "coconut oil spray". */
function matchOverlappingName({ word, previousKeyword, previousPart }: Context): PartMatch | null {
  if (!previousPart || isQualifier(word)) return null;
  const match = matchLongestName([previousKeyword, word], []);
  return match?.wordCount === 2 ? { ...match, wordCount: 1 } : null;
}

/** Finds a name whose two words stand apart: "gunpowder tea" in "gunpowder green tea". */
function matchInterruptedName({ word, nextWords }: Context): PartMatch | null {
  const [phrase = []] = splitIntoClauses([word, ...nextWords]);
  const match = getKeywords(phrase.slice(1))
    .map((keyword) => matchLongestName([word, keyword], []))
    .find((candidate) => candidate?.wordCount === 2);
  return match ? { ...match, wordCount: 1 } : null;
}

function matchProductWord(context: Context): PartMatch | null {
  const product = findTrailingWords(PRODUCTS, context);
  if (!product) return null;
  return { part: { ...createPart(product), isProduct: true }, wordCount: 1, qualifiers: [] };
}

/** Matches a word that would be unknown without the words around it. */
function matchDependentWord(context: Context): PartMatch | null {
  return isIgnorable(context) ? null : (matchProductWord(context) ?? matchInterruptedName(context));
}

/** A one-word name may mean something else before another word. */
function resolveHomonym(match: PartMatch, context: Context): PartMatch | null {
  const { word, nextWords, previousPart } = context;
  const [nextKeyword = ','] = getKeywords(nextWords);
  if (match.wordCount > 1 || CONNECTORS.has(nextKeyword)) return match;
  if (word === 'soy') return { ...match, part: SOYBEAN_OR_SOY_SAUCE };
  return ADJECTIVE_HOMONYMS.has(word) && !previousPart ? null : match;
}

/** Finds the food whose name starts at `context.word`, with the tags that it has in `context`. */
export function matchPart(context: Context): PartMatch | null {
  const nameMatch =
    matchAnimalDairy(context) ??
    matchLongestName([context.word, ...context.nextWords], context.qualifiers) ??
    matchOverlappingName(context) ??
    matchDependentWord(context);
  const match = nameMatch && resolveHomonym(nameMatch, context);
  return match && { ...match, part: applyContext(match, context) };
}
