import { hasAnyTag, MEAT_AND_SEAFOOD_TAGS, NON_VEGETARIAN_TAGS } from '../food-tags.ts';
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
  'green bean', 'pea', 'spinach', 'wild rice', 'quinoa',
].flatMap((name) => findFood(name) ?? []);

const FLAVORED_KINDS = ['sausage', 'chicken sausage', 'turkey sausage', 'gelatin'].map(getRow);

/** Descriptors of cuisines whose sauces and soups often have nuts: "Thai dressing". */
// prettier-ignore
const NUT_CUISINES = new Set([
  'asian', 'brazilian', 'chinese', 'indian', 'lebanese', 'mexican', 'moroccan', 'persian',
  'sicilian', 'spanish', 'thai', 'turkish', 'vietnamese',
]);

/** Descriptors that make a dish of a plain meat: "Korean beef", but not "Irish beef". */
// prettier-ignore
const DISH_CUISINES = new Set([
  ...NUT_CUISINES, 'cantonese', 'greek', 'hawaiian', 'italian', 'japanese', 'korean', 'shanghai',
  'taiwanese', 'tuscan',
]);

// prettier-ignore
const PLAIN_MEAT_ROW_NAMES = new Set([
  'beef', 'chicken', 'chicken wing', 'duck', 'lamb', 'pork', 'pork rib', 'short rib', 'shrimp',
]);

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

function isMeatOrSeafood({ tags }: FoodPart): boolean {
  return hasAnyTag(tags, MEAT_AND_SEAFOOD_TAGS);
}

/** True if other foods in the name are flavors of `part`: "apple chicken sausage". */
function hasFlavors(part: FoodPart): boolean {
  return part.row?.hasFlavors ?? FLAVORED_KINDS.some((row) => isPartKindOf(part, row));
}

/** A dish has more in it than its name lists: "sesame chicken" and "veal marsala" have flour. */
export function isUnknownDish({ parts, ignoredWords }: Clause<FoodPart>): boolean {
  const hasStyleWord = ignoredWords.some((word) => STYLE_WORDS.has(word));
  const lastPart = parts.at(-1);
  if (!lastPart) return hasStyleWord;
  if (lastPart.isProduct || lastPart.row === getRow('salad dressing')) {
    return hasStyleWord || ignoredWords.some((word) => NUT_CUISINES.has(word));
  }
  if (hasFlavors(lastPart)) return false;
  const isPlainMeat = PLAIN_MEAT_ROW_NAMES.has(lastPart.row?.name ?? '');
  if (isPlainMeat && ignoredWords.some((word) => DISH_CUISINES.has(word))) return true;

  const mainParts = hasAnyTag(lastPart.tags, ['alcohol', 'cheese']) ? parts : [lastPart];
  const hasDishBase =
    mainParts.some(isMeatOrSeafood) || DISH_BASES.some((row) => isPartKindOf(lastPart, row));
  const hasOtherFood = parts.slice(0, -1).some((part) => !areRelated(part, lastPart));
  return hasDishBase && (hasStyleWord || hasOtherFood);
}
