import { findFood } from '../find-food.ts';
import { isKindOf } from '../food-index.ts';
import { FOOD_TAGS, type FoodTag, hasAnyTag, NON_VEGETARIAN_TAGS } from '../food-tags.ts';
import { memoizeByName } from '../memoize-by-name.ts';
import type { Contents } from '../modifiers.ts';
import type { FoodPart } from './food-part.ts';
import { type Clause, parseClauses } from './parse-clauses.ts';

/** Foods that dishes are named after, as are all meat and fish: "garlic noodles", "orange tofu". */
// prettier-ignore
const DISH_BASES = [
  'rice', 'brown rice', 'pasta', 'noodle', 'egg noodle', 'rice noodle', 'couscous', 'cornmeal',
  'potato', 'sweet potato', 'french fries', 'potato chips', 'tortilla chips', 'popcorn', 'nuts',
  'egg', 'tofu', 'tempeh', 'paneer', 'bean', 'lentil', 'chickpea', 'chili', 'mushroom', 'truffle',
  'asparagus', 'broccoli', 'brussels sprout', 'carrot', 'cauliflower', 'corn', 'eggplant',
  'green bean', 'pea', 'spinach',
].flatMap((name) => findFood(name) ?? []);

/** Unknown words that make the tags of the known foods beside them uncertain: "mock chicken". */
const UNCERTAIN_TAGS_BY_WORD = new Map<string, readonly FoodTag[]>([
  ...['mock', 'faux', 'fake', 'substitute', 'alternative', 'replacement'].map(
    (word) => [word, FOOD_TAGS] as const,
  ),
  ...['flourless', 'wheatfree', 'grainfree', 'keto', 'paleo'].map(
    (word) => [word, ['gluten']] as const,
  ),
]);

/** `splitIntoWords` drops emoji, which may stand for a food. */
const EMOJI_PATTERN = /\p{Emoji_Presentation}/u;

function isPartKindOf(part: FoodPart, { row: generalRow }: Pick<FoodPart, 'row'>): boolean {
  const row = part.row ?? part.generalRow;
  return row !== undefined && generalRow !== undefined && isKindOf(row, generalRow);
}

/** True if both parts can describe one food: "penne noodles", "turkey salami". */
function areRelated(first: FoodPart, second: FoodPart): boolean {
  return (
    isPartKindOf(first, second) ||
    isPartKindOf(second, first) ||
    isPartKindOf(first, { row: second.generalRow }) ||
    hasAnyTag(first.tags, second.tags) ||
    [first, second].every(({ tags }) => hasAnyTag(tags, NON_VEGETARIAN_TAGS))
  );
}

/** A dish has more in it than its name lists: "sesame chicken" is battered. */
function isUnknownDish({ parts, hasPlaceWord }: Clause): boolean {
  const lastPart = parts.at(-1);
  if (!lastPart) return hasPlaceWord;
  if (lastPart.row?.hasFlavors) return false;

  const isDishBase =
    hasAnyTag(lastPart.tags, NON_VEGETARIAN_TAGS) ||
    DISH_BASES.some((row) => isPartKindOf(lastPart, { row }));
  const hasOtherFood = parts.slice(0, -1).some((part) => !areRelated(part, lastPart));
  return isDishBase && (hasPlaceWord || hasOtherFood);
}

function listCertainTags({ parts, unknownWords }: Clause): FoodTag[] {
  const uncertainTags = unknownWords.flatMap((word) => UNCERTAIN_TAGS_BY_WORD.get(word) ?? []);
  return parts.flatMap((part) => part.tags).filter((tag) => !uncertainTags.includes(tag));
}

/** In "chorizo sausage" the specific food settles what the general food leaves open. */
function listPossibleTags({ parts }: Clause): FoodTag[] {
  const isGeneral = (part: FoodPart): boolean =>
    parts.some((other) => isPartKindOf(other, part) && !isPartKindOf(part, other));
  return parts.filter((part) => !isGeneral(part)).flatMap((part) => part.possibleTags);
}

/** Returns the tags of all foods in `name`. With an unknown word or dish, any tag is possible. */
export const getContents = memoizeByName((name: string): Contents => {
  const clauses = parseClauses(name);
  const isKnown =
    !EMOJI_PATTERN.test(name) &&
    clauses.some(({ parts }) => parts.length > 0) &&
    clauses.every((clause) => clause.unknownWords.length === 0 && !isUnknownDish(clause));
  return {
    tags: clauses.flatMap(listCertainTags),
    possibleTags: isKnown ? clauses.flatMap(listPossibleTags) : FOOD_TAGS,
  };
});
