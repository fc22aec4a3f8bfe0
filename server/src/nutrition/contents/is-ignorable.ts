import { hasAnyTag, MEAT_AND_SEAFOOD_TAGS } from '../food-tags.ts';
import { CONNECTORS, DESCRIPTORS } from '../names/descriptors.ts';
import { isQualifier } from '../names/qualifiers.ts';
import type { WordContext } from '../names/word-context.ts';
import type { FoodPart } from './food-part.ts';
import { FORM_WORDS, MEASURE_WORDS, NEUTRAL_WORDS, PLACE_WORDS } from './neutral-words.ts';

const ANIMAL_PART_WORDS = new Set(['fat', 'fillet', 'shell', 'tender']);

/** What a food may come with or in: "corn with husks", "potatoes in the skin". */
const ATTACHED_PART_WORDS = new Set(['frond', 'husk', 'pulp', 'skin']);

/** Ignored words that name a food when they end a phrase: "apple danish", "tomato and swiss". */
// prettier-ignore
const FOOD_NOUNS = new Set([
  'american', 'bavarian', 'bite', 'bitter', 'blue', 'danish', 'fancy', 'fillet', 'roast', 'single',
  'swiss', 'tender', 'thin',
]);

/** A prefix does not change whether a word adds an ingredient: "prechopped", "unrinsed". */
function isNeutral(word: string): boolean {
  const forms = [word, word.replace(/^(pre|un)(?=.+ed$)/, '')];
  return forms.some((form) => DESCRIPTORS.has(form) || NEUTRAL_WORDS.has(form));
}

/** True if a word outside every food's name adds no ingredient. */
export function isIgnorable(context: WordContext<FoodPart>): boolean {
  const { word, nextWords, previousKeyword, previousPart } = context;
  const followsAnimal = hasAnyTag(previousPart?.tags ?? [], MEAT_AND_SEAFOOD_TAGS);
  if (ANIMAL_PART_WORDS.has(word) && followsAnimal) return true;
  if (ATTACHED_PART_WORDS.has(word) && ['with', 'in'].includes(previousKeyword)) return true;
  const endsPhrase = CONNECTORS.has(nextWords[0] ?? ',');
  if (endsPhrase && (FOOD_NOUNS.has(word) || PLACE_WORDS.has(word))) return false;
  if (FORM_WORDS.has(word) && previousPart) return true;
  if (MEASURE_WORDS.has(word) && !previousPart && !endsPhrase) return true;
  return isNeutral(word) || isQualifier(word) || CONNECTORS.has(word) || PLACE_WORDS.has(word);
}
