import { hasAnyTag, NON_VEGETARIAN_TAGS } from '../food-tags.ts';
import { findFood } from '../lookup/find-food.ts';
import { getRow } from '../lookup/food-index.ts';
import type { Clause } from '../names/parse-name.ts';
import { STYLE_WORDS } from '../vocabulary/words/style-words.ts';
import { type FoodPart, isPartKindOf } from './food-part.ts';

/** Foods that dishes are named after, as are all meat and fish: "garlic noodles", "orange tofu". */
// prettier-ignore
const DISH_BASES = [
  'rice', 'brown rice', 'pasta', 'noodle', 'egg noodle', 'rice noodle', 'couscous', 'cornmeal',
  'potato', 'sweet potato', 'french fries', 'potato chips', 'tortilla chips', 'popcorn', 'nuts',
  'egg', 'tofu', 'tempeh', 'paneer', 'bean', 'lentil', 'chickpea', 'chili', 'mushroom', 'truffle',
  'asparagus', 'broccoli', 'brussels sprout', 'carrot', 'cauliflower', 'corn', 'eggplant',
  'green bean', 'pea', 'spinach',
].flatMap((name) => findFood(name) ?? []);

/** True if both parts can describe one food: "penne noodles", "turkey salami". */
function areRelated(first: FoodPart, second: FoodPart): boolean {
  return (
    isPartKindOf(first, second.row ?? second.generalRow) ||
    isPartKindOf(second, first.row ?? first.generalRow) ||
    [first, second].every((part) => isPartKindOf(part, getRow('legume'))) ||
    hasAnyTag(first.tags, second.tags) ||
    [first, second].every(({ tags }) => hasAnyTag(tags, NON_VEGETARIAN_TAGS))
  );
}

/** A dish has more in it than its name lists: "sesame chicken" is battered. */
export function isUnknownDish({ parts, ignoredWords }: Clause<FoodPart>): boolean {
  const hasStyleWord = ignoredWords.some((word) => STYLE_WORDS.has(word));
  const lastPart = parts.at(-1);
  if (!lastPart) return hasStyleWord;
  if (lastPart.row?.hasFlavors) return false;

  const isDishBase =
    hasAnyTag(lastPart.tags, NON_VEGETARIAN_TAGS) ||
    DISH_BASES.some((row) => isPartKindOf(lastPart, row));
  const hasOtherFood = parts.slice(0, -1).some((part) => !areRelated(part, lastPart));
  return isDishBase && (hasStyleWord || hasOtherFood);
}
