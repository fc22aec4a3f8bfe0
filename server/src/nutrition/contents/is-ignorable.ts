import { hasAnyTag, MEAT_AND_SEAFOOD_TAGS } from '../food-tags.ts';
import { CONNECTORS } from '../names/descriptors.ts';
import { isQualifier } from '../names/qualifiers.ts';
import type { WordContext } from '../names/word-context.ts';
import type { FoodPart } from './food-part.ts';
import { FORM_WORDS, MEASURE_WORDS, NEUTRAL_WORDS, PLACE_WORDS } from './neutral-words.ts';

const ANIMAL_PART_WORDS = new Set(['fat', 'fillet', 'shell', 'tender']);

/** Ignored words that name a food when they end a phrase: "apple danish", "tomato and swiss". */
// prettier-ignore
const FOOD_NOUNS = new Set([
  'american', 'bavarian', 'bite', 'bitter', 'blue', 'danish', 'fancy', 'fillet', 'roast', 'single',
  'swiss', 'tender', 'thin',
]);

/** True if a word outside every food's name adds no ingredient. */
export function isIgnorable({ word, nextWords, previousPart }: WordContext<FoodPart>): boolean {
  const followsAnimal = hasAnyTag(previousPart?.tags ?? [], MEAT_AND_SEAFOOD_TAGS);
  if (ANIMAL_PART_WORDS.has(word) && followsAnimal) return true;
  const endsPhrase = CONNECTORS.has(nextWords[0] ?? ',');
  if (endsPhrase && (FOOD_NOUNS.has(word) || PLACE_WORDS.has(word))) return false;
  if (FORM_WORDS.has(word) && previousPart) return true;
  if (MEASURE_WORDS.has(word) && !previousPart && !endsPhrase) return true;
  return isQualifier(word) || [CONNECTORS, NEUTRAL_WORDS, PLACE_WORDS].some((set) => set.has(word));
}
