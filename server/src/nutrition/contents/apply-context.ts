import { hasAnyTag, MEAT_AND_SEAFOOD_TAGS } from '../food-tags.ts';
import { getRow } from '../lookup/food-index.ts';
import { applyModifiers } from '../names/modifiers.ts';
import { isQualifier } from '../names/qualifiers.ts';
import type { WordContext } from '../names/word-context.ts';
import { type FoodPart, isPartKindOf, type PartMatch } from './food-part.ts';
import { listHiddenTags } from './list-hidden-tags.ts';

const SEASONING_WORDS = new Set(['seasoning', 'spice', 'rub']);
const DAIRY_WORDS = new Set(['butter', 'cream', 'milk', 'yogurt']);

/** The rows to which a modifier adds nothing. */
const UNMODIFIED_ROW_NAMES = new Map([
  [
    'creamy',
    [
      'peanut butter',
      'almond butter',
      'cashew butter',
      'nut butter',
      'sunflower seed butter',
      'tahini',
    ],
  ],
  [
    'wholegrain',
    ['rice', 'brown rice', 'quinoa', 'cornmeal', 'corn tortilla', 'mustard', 'honey mustard'],
  ],
  ['candied', ['citrus', 'citrus zest', 'cherry', 'ginger', 'dried fruit', 'mixed fruit']],
  ['crispy', ['apple', 'bacon', 'lettuce', 'pancetta', 'prosciutto']],
  ['fried', ['bacon', 'corn tortilla', 'egg', 'oil', 'pancetta', 'plantain', 'pork rind', 'sage']],
]);

/** True if the food is what the ingredient is used for: "lamb seasoning", "oil for the fish". */
function isPurpose(
  { previousWords, nextWords }: WordContext<FoodPart>,
  { part, wordCount }: PartMatch,
): boolean {
  const isBeforeSeasoning = SEASONING_WORDS.has(nextWords[wordCount - 1] ?? '');
  return (
    previousWords.findLast((word) => word !== 'the') === 'for' ||
    (isBeforeSeasoning && hasAnyTag([...part.tags, ...part.possibleTags], MEAT_AND_SEAFOOD_TAGS))
  );
}

/** "Pigeon pea flour" has no wheat, but "noodle flour" does. */
function isFlourOfOtherFood(
  { word, previousPart }: WordContext<FoodPart>,
  { wordCount }: PartMatch,
): boolean {
  return word === 'flour' && wordCount === 1 && previousPart !== undefined;
}

/** Dried pasta is wheat and water, but fresh pasta is made with egg. */
function isFreshPasta(part: FoodPart, qualifiers: readonly string[]): boolean {
  return qualifiers.includes('fresh') && isPartKindOf(part, getRow('pasta'));
}

/** A word inside a plant food's name may make it two foods: "coconut Greek yogurt". */
function isInterruptedDairyName(
  { wordCount, qualifiers }: PartMatch,
  { nextWords }: WordContext<FoodPart>,
): boolean {
  const [innerWord = '', lastWord = ''] = nextWords.slice(0, wordCount - 1).slice(-2);
  return DAIRY_WORDS.has(lastWord) && isQualifier(innerWord) && !qualifiers.includes(innerWord);
}

/** True if `modifier` only describes this food: "creamy peanut butter" has no cream. */
function isDescriptive(modifier: string, part: FoodPart): boolean {
  const rowNames = UNMODIFIED_ROW_NAMES.get(modifier) ?? [];
  return rowNames.some((name) => isPartKindOf(part, getRow(name)));
}

/** Returns the matched food with the tags that the words around it add, remove or make uncertain. */
export function applyContext(match: PartMatch, context: WordContext<FoodPart>): FoodPart {
  const qualifiers = context.qualifiers.filter(
    (word) => !match.qualifiers.includes(word) && !isDescriptive(word, match.part),
  );
  const contents = {
    tags: [...match.part.tags],
    possibleTags: [...match.part.possibleTags, ...listHiddenTags(match, context)],
  };
  if (isFreshPasta(match.part, qualifiers)) contents.tags.push('egg');
  if (isInterruptedDairyName(match, context)) contents.possibleTags.push('dairy');

  const { tags, possibleTags } = applyModifiers(contents, qualifiers);
  return isFlourOfOtherFood(context, match) || isPurpose(context, match)
    ? { ...match.part, tags: [], possibleTags: [...tags, ...possibleTags] }
    : { ...match.part, tags, possibleTags };
}
