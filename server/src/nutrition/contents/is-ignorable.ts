import { CONNECTORS, DESCRIPTORS } from '../names/descriptors.ts';
import { isQualifier } from '../names/qualifiers.ts';
import type { WordContext } from '../names/word-context.ts';
import { LEADING_WORDS, ORIGIN_WORDS } from '../vocabulary/words/leading-words.ts';
import { NEUTRAL_WORDS } from '../vocabulary/words/neutral-words.ts';
import { ATTACHED_PART_WORDS, FORM_WORDS } from '../vocabulary/words/part-words.ts';
import { STYLE_WORDS } from '../vocabulary/words/style-words.ts';
import { FOOD_FORMS } from '../vocabulary/words/trailing-words.ts';
import { findTrailingWords } from './find-trailing-words.ts';
import type { FoodPart } from './food-part.ts';

const NEGATIONS = new Set(['no', 'non', 'not', 'without']);
const ATTACHING_WORDS = new Set(['and', 'in', 'with', 'without']);

/** After "a" these refer to the foods before them: "mint, dill or a mixture". */
const MIXTURE_WORDS = new Set(['mix', 'mixture']);

/** Ignored words that name a food when they end a phrase: "apple danish", "tomato and swiss". */
// prettier-ignore
const FOOD_NOUNS = new Set([
  'american', 'bavarian', 'bite', 'bitter', 'blue', 'crinkle', 'danish', 'fancy', 'fillet', 'roast',
  'single', 'special', 'swiss', 'tender', 'thin',
]);

/** An affix does not change whether a word adds an ingredient: "prechopped", "mildly". */
function isNeutral(word: string): boolean {
  const forms = [
    word,
    word.replace(/^((pre|un)(?=.+ed$)|non|semi|over|under|ultra|super)/, ''),
    word.replace(/(?<=.{4})(ly|ish|est)$/, ''),
  ];
  return forms.some((form) => DESCRIPTORS.has(form) || NEUTRAL_WORDS.has(form));
}

/** True if a word that may be a food follows in the same phrase. */
function isBeforeFood(nextWords: readonly string[]): boolean {
  return !CONNECTORS.has(nextWords.find((word) => !isNeutral(word) && !isQualifier(word)) ?? ',');
}

/** True if a word outside every food's name adds no ingredient. */
export function isIgnorable(context: WordContext<FoodPart>): boolean {
  const { word, previousWords, nextWords, previousKeyword, previousPart } = context;
  const [nextWord = ','] = nextWords;
  if (NEGATIONS.has(word)) return isNeutral(nextWord) || ATTACHED_PART_WORDS.has(nextWord);
  if (ATTACHED_PART_WORDS.has(word) && ATTACHING_WORDS.has(previousKeyword)) return true;
  if (findTrailingWords(FOOD_FORMS, context)) return true;
  if (MIXTURE_WORDS.has(word) && previousWords.at(-1) === 'a') return true;
  if (ORIGIN_WORDS.has(word) && previousKeyword === 'from') return true;
  if (FOOD_NOUNS.has(word) && CONNECTORS.has(nextWord)) return false;
  if (FORM_WORDS.has(word) && previousPart) return true;
  if ((LEADING_WORDS.has(word) || STYLE_WORDS.has(word)) && isBeforeFood(nextWords)) return true;
  return isNeutral(word) || isQualifier(word) || CONNECTORS.has(word);
}
